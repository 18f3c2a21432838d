import { getCachedValue } from '@poppet/core';
import { getFaceKey, getFaceVariant, getNeutralFace, type FaceVariant } from '../rig/faceCells';
import { EXPRESSIONS, getHeadView, HEAD_VIEWS, IDLE_POSE, type Gaze, type Pose } from '../rig/pose';
import type { Motion } from './sampler/motion';
import { sampleClip } from './sampler/sampleClip';
import { VOICE_EXPRESSIONS } from './sampler/sampleLiveActor';
import type { ByRole, Role } from './world';

/** A gaze that lasts less than this can be missed, and is then replaced by `findLoadedCell`. */
const SAMPLE_INTERVAL_MS = 64;
const SKIPPED_FRAME_OFFSETS_MS = [48, 32, 16];
const FORWARD_GAZES: Gaze[] = ['ahead', 'aheadDown', 'aheadUp'];
const WATCHING_GAZES: Gaze[] = ['natural', ...FORWARD_GAZES];

export const NEUTRAL_FACES = HEAD_VIEWS.map(getNeutralFace);

const posesByMotion = new WeakMap<Motion, ByRole<Pose>[]>();

function haveSameViews(first: ByRole<Pose>, second: ByRole<Pose>): boolean {
  return (
    getHeadView(first.sender) === getHeadView(second.sender) &&
    getHeadView(first.receiver) === getHeadView(second.receiver)
  );
}

function samplePoses(motion: Motion): ByRole<Pose>[] {
  // A gaze follows a prop, but never a part of it or a particle.
  const props = motion.props.map(prop => ({ ...prop, parts: [] }));
  const actorMotion = { ...motion, props, emitters: [] };
  function sampleAt(timeMs: number): ByRole<Pose> {
    const { sender, receiver } = sampleClip(actorMotion, timeMs, 1).actors;
    return { sender: sender.state.pose, receiver: receiver.state.pose };
  }

  let previous = sampleAt(0);
  const samples = [sampleAt(motion.keyMs), previous];
  for (let timeMs = SAMPLE_INTERVAL_MS; timeMs < motion.durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    const current = sampleAt(timeMs);
    // A head passes through a view in a few frames while it turns.
    if (!haveSameViews(previous, current)) {
      samples.push(...SKIPPED_FRAME_OFFSETS_MS.map(offsetMs => sampleAt(timeMs - offsetMs)));
    }
    samples.push(current);
    previous = current;
  }
  return samples;
}

function listPoses(motion: Motion, role: Role): Pose[] {
  return getCachedValue(posesByMotion, motion, () => samplePoses(motion)).map(poses => poses[role]);
}

/** Returns the distinct faces of `poses` that are not in NEUTRAL_FACES. */
function listDistinctFaces(poses: Pose[], isBlinking = false): FaceVariant[] {
  const faces = poses.map(pose => getFaceVariant(pose, isBlinking));
  const facesByKey = new Map(faces.map(face => [getFaceKey(face), face]));
  for (const face of NEUTRAL_FACES) facesByKey.delete(getFaceKey(face));
  return [...facesByKey.values()];
}

/** An avatar blinks only in its loop. */
export function listLoopFaces(loop: Motion): FaceVariant[] {
  const poses = listPoses(loop, 'sender');
  const blinkingFaces = listDistinctFaces(poses, true).filter(({ isBlinking }) => isBlinking);
  return [...listDistinctFaces(poses), ...blinkingFaces];
}

export function listClipFaces(motion: Motion, role: Role): FaceVariant[] {
  return listDistinctFaces(listPoses(motion, role));
}

/** Returns the faces of an avatar that plays `loop` while it watches the partner's clip. */
export function listWatchingFaces(loop: Motion): FaceVariant[] {
  return listDistinctFaces(
    listPoses(loop, 'sender').flatMap(pose =>
      WATCHING_GAZES.map(gaze => ({ ...pose, gaze, headTurn: 1 })),
    ),
  );
}

export function listVoiceFaces(loop: Motion): FaceVariant[] {
  return listDistinctFaces(
    listPoses(loop, 'sender').flatMap(pose =>
      VOICE_EXPRESSIONS.map(expression => ({ ...pose, expression })),
    ),
  );
}

/** Returns each expression with the gazes toward the partner, which most clips consist of. */
export function listCommonFaces(): FaceVariant[] {
  return listDistinctFaces(
    FORWARD_GAZES.flatMap(gaze =>
      EXPRESSIONS.map(expression => ({ ...IDLE_POSE, expression, gaze })),
    ),
  );
}
