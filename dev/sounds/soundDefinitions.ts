import type { SoundName } from '@poppet/animation/engine/clips/format/sounds';
import type { Layer } from './synthesizeSound';

const NOTE_HZ = {
  C4: 262,
  E4: 330,
  G4: 392,
  C5: 523,
  E5: 659,
  G5: 784,
  C6: 1047,
  E6: 1319,
  G6: 1568,
  C7: 2093,
  E7: 2637,
};

/** Repeats `layer` once for each note, `intervalMs` apart. */
function createArpeggio(
  notes: (keyof typeof NOTE_HZ)[],
  { intervalMs, ...layer }: Omit<Layer, 'fromHz'> & { intervalMs: number },
): Layer[] {
  return notes.map((note, index) => ({
    ...layer,
    startMs: index * intervalMs,
    fromHz: NOTE_HZ[note],
  }));
}

function repeatLayer(layer: Layer, startTimesMs: number[]): Layer[] {
  return startTimesMs.map(startMs => ({ ...layer, startMs }));
}

/** A phone's speaker plays little below 200 Hz, so every impact has a layer above that. */
export const SOUND_DEFINITIONS: Record<SoundName, Layer[]> = {
  pop: [{ source: 'sine', durationMs: 110, fromHz: 380, toHz: 1200 }],
  boing: [
    {
      source: 'bell',
      durationMs: 480,
      fromHz: 220,
      toHz: 460,
      vibrato: { rateHz: 17, depth: 0.22 },
    },
  ],
  whoosh: [{ source: 'noise', durationMs: 320, fromHz: 400, toHz: 1800, envelope: 'swell' }],
  chime: createArpeggio(['G5', 'C6'], { source: 'bell', durationMs: 560, intervalMs: 100 }),
  sparkle: createArpeggio(['E6', 'G6', 'C7', 'E7'], {
    source: 'sine',
    durationMs: 260,
    intervalMs: 60,
  }),
  thud: [
    { source: 'bell', durationMs: 200, fromHz: 240, toHz: 80 },
    { source: 'noise', durationMs: 90, fromHz: 400 },
  ],
  smack: [
    { source: 'noise', durationMs: 120, fromHz: 2200, toHz: 900 },
    { source: 'sine', durationMs: 130, fromHz: 420, toHz: 180, gain: 0.6 },
  ],
  bonk: [
    { source: 'sine', durationMs: 220, fromHz: 560, toHz: 400 },
    { source: 'sine', durationMs: 90, fromHz: 1450, toHz: 1200, gain: 0.4 },
  ],
  splat: [
    {
      source: 'noise',
      durationMs: 280,
      fromHz: 1500,
      toHz: 300,
      vibrato: { rateHz: 35, depth: 0.4 },
    },
    { source: 'sine', durationMs: 120, fromHz: 300, toHz: 110, gain: 0.4 },
  ],
  splash: [
    { source: 'noise', durationMs: 480, fromHz: 1200, toHz: 2800 },
    ...repeatLayer(
      { source: 'sine', durationMs: 70, fromHz: 700, toHz: 1400, gain: 0.2 },
      [120, 230, 310],
    ),
  ],
  squeak: [{ source: 'bell', durationMs: 170, fromHz: 1000, toHz: 1600, envelope: 'swell' }],
  kiss: [
    { source: 'sine', durationMs: 120, fromHz: 900, toHz: 2000, envelope: 'swell', gain: 0.4 },
    { source: 'sine', startMs: 120, durationMs: 70, fromHz: 1500, toHz: 700 },
    { source: 'noise', startMs: 120, durationMs: 40, fromHz: 2400, gain: 0.5 },
  ],
  clap: repeatLayer({ source: 'noise', durationMs: 130, fromHz: 1400 }, [0, 12, 25]),
  crunch: repeatLayer(
    { source: 'noise', durationMs: 80, fromHz: 2400, toHz: 1000 },
    [0, 45, 110, 160],
  ),
  gulp: [
    { source: 'bell', durationMs: 100, fromHz: 420, toHz: 200, envelope: 'swell' },
    { source: 'bell', startMs: 110, durationMs: 130, fromHz: 220, toHz: 520 },
  ],
  click: [
    { source: 'bell', durationMs: 50, fromHz: 1500 },
    { source: 'bell', startMs: 50, durationMs: 60, fromHz: 1000 },
  ],
  honk: [
    { source: 'brass', durationMs: 340, fromHz: 349, toHz: 335, envelope: 'sustain' },
    { source: 'brass', durationMs: 340, fromHz: 440, toHz: 422, envelope: 'sustain' },
  ],
  zap: [
    {
      source: 'string',
      durationMs: 300,
      fromHz: 1600,
      toHz: 260,
      vibrato: { rateHz: 45, depth: 0.15 },
    },
  ],
  slideUp: [{ source: 'sine', durationMs: 400, fromHz: 420, toHz: 1300, envelope: 'sustain' }],
  slideDown: [{ source: 'sine', durationMs: 440, fromHz: 1300, toHz: 360, envelope: 'sustain' }],
  strum: createArpeggio(['C4', 'E4', 'G4', 'C5', 'E5'], {
    source: 'string',
    durationMs: 620,
    intervalMs: 28,
  }),
  fanfare: [
    ...createArpeggio(['G4', 'C5', 'E5'], {
      source: 'brass',
      durationMs: 100,
      intervalMs: 110,
      envelope: 'sustain',
    }),
    {
      source: 'brass',
      startMs: 330,
      durationMs: 380,
      fromHz: NOTE_HZ.G5,
      envelope: 'sustain',
      vibrato: { rateHz: 6, depth: 0.008 },
    },
  ],
};
