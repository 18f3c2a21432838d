import { applyEasing } from './easing';
import { getArcHeight } from './interpolation';
import type { Track } from './motion';

export interface TrackPosition<Value> {
  from: Value;
  to: Value;
  /** `from` until the move is half done, and then `to`, for values that cannot be mixed. */
  nearest: Value;
  /** The eased progress, which some easings take outside 0 to 1. */
  weight: number;
  elapsedMs: number;
  moveMs: number;
  arcOffset: number;
}

export function seekTrack<Value>(track: Track<Value>, timeMs: number): TrackPosition<Value> {
  'worklet';
  let from = track.initialValue;
  for (const segment of track.segments) {
    if (timeMs >= segment.endMs) {
      from = segment.value;
    } else if (timeMs > segment.startMs) {
      const to = segment.value;
      const elapsedMs = timeMs - segment.startMs;
      const moveMs = segment.endMs - segment.startMs;
      const weight = applyEasing(segment.ease, elapsedMs / moveMs);
      const arcOffset = segment.arc * getArcHeight(elapsedMs / moveMs);
      return { from, to, nearest: weight < 0.5 ? from : to, weight, elapsedMs, moveMs, arcOffset };
    }
  }
  return { from, to: from, nearest: from, weight: 0, elapsedMs: 0, moveMs: 0, arcOffset: 0 };
}
