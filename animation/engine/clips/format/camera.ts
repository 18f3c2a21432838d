import type { Target } from './targets';
import type { Timing } from './timing';

export interface CameraKeyframe extends Timing {
  /** From 1, which shows the whole scene, to MAX_ZOOM. */
  zoom: number;
  /** The center of the picture, located at `atMs`. It defaults to that of the previous keyframe. */
  at?: Target;
}

export interface Shake {
  atMs: number;
  /** The amplitude in rig units. */
  strength: number;
}

/** Freezes avatars and props, which then catch up in twice `durationMs`. No other time shifts. */
export interface HitStop {
  atMs: number;
  durationMs: number;
}

export interface TimeOfDayKeyframe extends Timing {
  /** `current` is the chat's own setting, with which every clip starts and ends. */
  value: 'night' | 'day' | 'current';
}

/** Drawings are bitmaps at their layout size, so a closer camera would blur them. */
export const MAX_ZOOM = 1.6;
