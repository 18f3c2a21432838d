import type { Clip, Loop } from '../../engine/clips/format/clip';
import { findClipProblems } from '../../engine/clips/testing/findClipProblems';
import { getRig } from '../../engine/rig/getRig';
import { BODY_SHAPES, FACE_SHAPES } from '../closet/body/builds';

export const SMALLEST_SHAPES = {
  faceShape: 'face_shape_long',
  bodyShape: 'body_shape_slim',
} as const;
export const LARGEST_SHAPES = {
  faceShape: 'face_shape_full',
  bodyShape: 'body_shape_heavy',
} as const;

const RIGS = Object.entries({ smallest: SMALLEST_SHAPES, largest: LARGEST_SHAPES }).map(
  ([name, { faceShape, bodyShape }]) => ({
    name,
    rig: getRig({ face: FACE_SHAPES[faceShape], body: BODY_SHAPES[bodyShape] }),
  }),
);

/**
 * Checks `clip` with the smallest and the largest build in each role. The sampler mirrors a finished
 * frame, so one direction covers both.
 */
export function findProblemsOnEveryBuild(clip: Clip | Loop): string[] {
  const hasReceiver = !('isLoop' in clip) && clip.receiver !== undefined;
  return RIGS.flatMap(sender =>
    (hasReceiver ? RIGS : [sender]).flatMap(receiver =>
      findClipProblems(clip, { sender: sender.rig, receiver: receiver.rig }).map(
        problem => `${sender.name} to ${receiver.name}: ${problem}`,
      ),
    ),
  );
}
