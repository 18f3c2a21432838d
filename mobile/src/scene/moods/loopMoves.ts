import type { ActorKeyframe, PoseSpec } from '../clips/actorKeyframe';
import { repeatKeyframes, type Timing } from '../clips/timing';

interface Cycles {
  durationMs: number;
  count: number;
}

interface SwayPoses {
  back: PoseSpec;
  /** The low point that the body passes in both directions. */
  dip: PoseSpec;
  forward: PoseSpec;
}

/** Spaces `count` cycles through `steps` evenly, including the return to the first step. */
export function loopKeyframes<const Steps extends object[]>(
  { durationMs, count }: Cycles,
  ...steps: Steps
): (Steps[number] & Timing)[] {
  const intervalMs = durationMs / (count * steps.length);
  return repeatKeyframes({ fromMs: 0, toMs: durationMs - intervalMs, count }, ...steps);
}

/** Returns one cycle that starts and ends at `back`. */
export function createSway(durationMs: number, { back, dip, forward }: SwayPoses): ActorKeyframe[] {
  return [
    { atMs: 0, pose: back },
    { atMs: durationMs * 0.25, ease: 'accelerate', pose: dip },
    { atMs: durationMs * 0.5, ease: 'decelerate', pose: forward },
    { atMs: durationMs * 0.75, ease: 'accelerate', pose: dip },
    { atMs: durationMs, ease: 'decelerate', pose: back },
  ];
}
