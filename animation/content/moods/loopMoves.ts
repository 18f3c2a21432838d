import type { ActorKeyframe, PoseSpec } from '../../engine/clips/format/actorKeyframe';
import { repeatKeyframes, type Repetition } from '../../engine/clips/format/timing';
import { positionHand } from '../poses/hands';

interface SwayPoses {
  back: PoseSpec;
  /** The low point that the body passes in both directions. */
  dip: PoseSpec;
  forward: PoseSpec;
}

/** Returns one cycle that starts and ends at `back`. */
export function createSwayCycle(
  durationMs: number,
  { back, dip, forward }: SwayPoses,
): ActorKeyframe[] {
  return [
    { atMs: 0, pose: back },
    { atMs: durationMs * 0.25, ease: 'accelerate', pose: dip },
    { atMs: durationMs * 0.5, ease: 'decelerate', pose: forward },
    { atMs: durationMs * 0.75, ease: 'accelerate', pose: dip },
    { atMs: durationMs, ease: 'decelerate', pose: back },
  ];
}

export function createHandRubbing(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { leadArm: positionHand(10, 4), rearArm: positionHand(-6, 16) },
    { leadArm: positionHand(10, 16), rearArm: positionHand(-6, 4) },
  );
}
