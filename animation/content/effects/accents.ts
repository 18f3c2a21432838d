import type { CameraKeyframe } from '../../engine/clips/format/camera';
import type { Clip } from '../../engine/clips/format/clip';
import type { SoundName } from '../../engine/clips/format/sounds';
import { targetWorld } from '../../engine/clips/format/targets';

const HIT_STOP_MS = 100;

const IMPACTS = {
  tap: { haptic: 'selection', shakeStrength: 0 },
  light: { haptic: 'light', shakeStrength: 3 },
  heavy: { haptic: 'heavy', shakeStrength: 8 },
} as const;

/** A moment that a sound marks, and optionally an impact. */
export interface Accent {
  atMs: number;
  sound: SoundName;
  /** Adds a haptic. `light` also shakes the camera, and `heavy` adds a hit stop to the shake. */
  impact?: keyof typeof IMPACTS;
}

/** Returns the four tracks that mark the same moments of a clip. */
export function createAccentTracks(
  accents: Accent[],
): Pick<Clip, 'sounds' | 'haptics' | 'shakes' | 'hitStops'> {
  const impacts = accents.flatMap(({ atMs, impact }) =>
    impact ? { atMs, ...IMPACTS[impact] } : [],
  );
  return {
    sounds: accents.map(({ atMs, sound }) => ({ atMs, name: sound })),
    haptics: impacts.map(({ atMs, haptic }) => ({ atMs, type: haptic })),
    shakes: impacts
      .filter(({ shakeStrength }) => shakeStrength > 0)
      .map(({ atMs, shakeStrength }) => ({ atMs, strength: shakeStrength })),
    hitStops: accents
      .filter(({ impact }) => impact === 'heavy')
      .map(({ atMs }) => ({ atMs, durationMs: HIT_STOP_MS })),
  };
}

interface PushIn {
  fromMs: number;
  toMs: number;
  x: number;
  /** The defaults of `y` and `zoom` frame two standing avatars from head to foot. */
  y?: number;
  zoom?: number;
}

/** Holds a closer view from `fromMs` to `toMs`, and then returns to the whole scene. */
export function createPushIn({ fromMs, toMs, x, y = -188, zoom = 1.22 }: PushIn): CameraKeyframe[] {
  return [
    { atMs: fromMs, moveMs: 400, holdMs: toMs - fromMs, zoom, at: targetWorld(x, y) },
    { atMs: toMs + 300, zoom: 1 },
  ];
}
