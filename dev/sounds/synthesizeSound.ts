export const SAMPLE_RATE = 22_050;
/** Every effect has this RMS level in its loudest window. */
const LOUDNESS_DBFS = -25;

const LOUDNESS_WINDOW_MS = 100;
const ATTACK_MS = 4;
const RELEASE_MS = 25;
/** The amplitude of a decaying layer is exp(-DECAY_EXPONENT) at its end. */
const DECAY_EXPONENT = 4;
const NOISE_DAMPING = 0.7;

/** The amplitude of each harmonic, from the fundamental up. */
const HARMONICS = {
  sine: [1],
  bell: [1, 0.2, 0.1],
  string: [1, 0.5, 0.3, 0.15, 0.08],
  brass: [1, 0.7, 0.5, 0.3, 0.2, 0.1],
};

export interface Layer {
  /** `noise` is filtered to a band around the frequency. */
  source: keyof typeof HARMONICS | 'noise';
  startMs?: number;
  durationMs: number;
  fromHz: number;
  /** The frequency glides here from `fromHz`. */
  toHz?: number;
  gain?: number;
  envelope?: 'decay' | 'sustain' | 'swell';
  /** `depth` is a fraction of the frequency. */
  vibrato?: { rateHz: number; depth: number };
}

/** Takes the frequency in Hz, and returns the next sample. */
type Oscillator = (frequency: number) => number;

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

function createToneOscillator(harmonics: number[]): Oscillator {
  let phase = 0;
  return frequency => {
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    return harmonics.reduce((sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)), 0);
  };
}

/** Seeded noise, so that a run reproduces the files, through a state variable band-pass filter. */
function createNoiseOscillator(): Oscillator {
  let seed = 1;
  let lowPass = 0;
  let bandPass = 0;
  return frequency => {
    seed = (seed * 48_271) % 2_147_483_647;
    const noise = seed / 2 ** 30 - 1;
    const coefficient = 2 * Math.sin((Math.PI * frequency) / SAMPLE_RATE);
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (noise - lowPass - NOISE_DAMPING * bandPass);
    return bandPass;
  };
}

/**
 * Returns the envelope at `timeMs`. It starts and ends at 0, because a discontinuity is an audible
 * click.
 */
function getAmplitude({ durationMs, envelope = 'decay', gain = 1 }: Layer, timeMs: number): number {
  const progress = timeMs / durationMs;
  const fade = Math.min(1, timeMs / ATTACK_MS, (durationMs - timeMs) / RELEASE_MS);
  const levels = {
    decay: Math.exp(-DECAY_EXPONENT * progress),
    sustain: 1,
    swell: Math.sin(Math.PI * progress) ** 2,
  };
  return gain * fade * levels[envelope];
}

function getFrequency({ fromHz, toHz = fromHz, durationMs, vibrato }: Layer, timeMs: number) {
  const glideHz = fromHz * (toHz / fromHz) ** (timeMs / durationMs);
  if (!vibrato) return glideHz;
  return glideHz * (1 + vibrato.depth * Math.sin((2 * Math.PI * vibrato.rateHz * timeMs) / 1000));
}

function mixLayer(samples: Float64Array, layer: Layer): void {
  const { source, startMs = 0, durationMs } = layer;
  const getNextSample =
    source === 'noise' ? createNoiseOscillator() : createToneOscillator(HARMONICS[source]);
  const range = samples.subarray(countSamples(startMs), countSamples(startMs + durationMs));
  range.forEach((sample, index) => {
    const timeMs = (index * 1000) / SAMPLE_RATE;
    range[index] =
      sample + getAmplitude(layer, timeMs) * getNextSample(getFrequency(layer, timeMs));
  });
}

/** Returns the RMS level of the loudest window of `samples`, which range from -1 to 1. */
export function measureLoudnessDbfs(samples: Float64Array): number {
  const windowLength = countSamples(LOUDNESS_WINDOW_MS);
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return 10 * Math.log10(maxEnergy / windowLength);
}

/** Returns the mix of `layers` at LOUDNESS_DBFS. */
export function synthesizeSound(layers: Layer[]): Float64Array {
  const endMs = Math.max(...layers.map(({ startMs = 0, durationMs }) => startMs + durationMs));
  const samples = new Float64Array(countSamples(endMs));
  for (const layer of layers) mixLayer(samples, layer);

  const gain = 10 ** ((LOUDNESS_DBFS - measureLoudnessDbfs(samples)) / 20);
  return samples.map(sample => sample * gain);
}
