export type EasingName =
  | 'smooth'
  | 'linear'
  | 'accelerate'
  | 'decelerate'
  | 'anticipate'
  | 'overshoot'
  | 'elastic'
  | 'bounce';

export interface Timing {
  /** When the values of the keyframe are reached. */
  atMs: number;
  /** The length of the move into the keyframe. By default it takes all the available time. */
  moveMs?: number;
  /** How long the values stay before the next move starts. */
  holdMs?: number;
  /** The easing of the move into the keyframe. The default is `smooth`. */
  ease?: EasingName;
  /** The height of a parabola that is added to the move into the keyframe: a hop or a throw. */
  arc?: number;
}

export interface Repetition {
  fromMs: number;
  toMs: number;
  count: number;
}

/** Returns `count` cycles through `steps`, evenly spaced from `fromMs` to `toMs` inclusive. */
export function repeatKeyframes<const Steps extends object[]>(
  { fromMs, toMs, count }: Repetition,
  ...steps: Steps
): (Steps[number] & Timing)[] {
  const sequence = Array.from({ length: count }, () => steps).flat();
  const intervalMs = (toMs - fromMs) / (sequence.length - 1);
  return sequence.map((step, index) => ({
    ...step,
    atMs: Math.round(fromMs + index * intervalMs),
  }));
}
