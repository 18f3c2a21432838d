import type { Timing } from '../format/timing';
import type { Segment, Track } from '../sampler/motion';

export function getHoldEndMs({ atMs, holdMs = 0 }: Timing): number {
  return atMs + holdMs;
}

/** Returns the move into the keyframe with `timing`, which follows the one with `previous`. */
export function createSegment<Value>(
  previous: Timing,
  timing: Timing,
  value: Value,
): Segment<Value> {
  const { atMs, moveMs = Infinity, arc = 0 } = timing;
  const earliestMs = getHoldEndMs(previous);
  if (atMs < earliestMs) {
    throw new Error(`keyframe atMs ${atMs} precedes the end of the previous one at ${earliestMs}`);
  }
  const ease = timing.ease ?? (arc === 0 ? 'smooth' : 'linear');
  return { startMs: Math.max(earliestMs, atMs - moveMs), endMs: atMs, ease, arc, value };
}

export function createTrack<Value>(
  initialValue: Value,
  steps: { timing: Timing; value: Value }[],
): Track<Value> {
  const segments = steps.map(({ timing, value }, index) =>
    createSegment(steps[index - 1]?.timing ?? { atMs: 0 }, timing, value),
  );
  return { initialValue, segments };
}
