import { getCachedValue } from '@poppet/core';
import { getFaceKey, getFaceVariant, getNeutralFace, type FaceVariant } from '../rig/faceCells';
import { HEAD_VIEWS, type Gaze, type Pose } from '../rig/pose';
import type { Motion } from './sampler/motion';
import { sampleClip } from './sampler/sampleClip';
import { VOICE_EXPRESSIONS } from './sampler/sampleLiveActor';
import type { ByRole, Role } from './world';

const MAX_SAMPLE_COUNT = 80;
const MIN_SAMPLE_INTERVAL_MS = 32;
const WATCHING_GAZES: Gaze[] = ['natural', 'ahead', 'aheadUp', 'aheadDown'];

const posesByMotion = new WeakMap<Motion, ByRole<Pose>[]>();

function samplePoses(motion: Motion): ByRole<Pose>[] {
  const intervalMs = Math.max(MIN_SAMPLE_INTERVAL_MS, motion.durationMs / MAX_SAMPLE_COUNT);
  const length = Math.ceil(motion.durationMs / intervalMs);
  const times = [motion.keyMs, ...Array.from({ length }, (_, index) => index * intervalMs)];
  const actorMotion = { ...motion, emitters: [] };
  return times.map(timeMs => {
    const { sender, receiver } = sampleClip(actorMotion, timeMs, 1).actors;
    return { sender: sender.state.pose, receiver: receiver.state.pose };
  });
}

function listPoses(motion: Motion, role: Role): Pose[] {
  return getCachedValue(posesByMotion, motion, () => samplePoses(motion)).map(poses => poses[role]);
}

interface Activity {
  loop: Motion;
  /** Without a role, the avatar watches the clip. */
  clip: { motion: Motion; role: Role | null } | null;
  hasVoice: boolean;
}

/** Returns each face that a live avatar can show. It blinks only at rest, which saves images. */
export function listFaces({ loop, clip, hasVoice }: Activity): FaceVariant[] {
  const resting = listPoses(loop, 'sender');
  const watching = resting.flatMap(pose =>
    clip?.role === null ? WATCHING_GAZES.map(gaze => ({ ...pose, gaze, headTurn: 1 })) : [],
  );
  const speaking = resting.flatMap(pose =>
    hasVoice ? VOICE_EXPRESSIONS.map(expression => ({ ...pose, expression })) : [],
  );
  const acting = clip?.role ? listPoses(clip.motion, clip.role) : [];
  const faces = [
    ...HEAD_VIEWS.map(getNeutralFace),
    ...resting.map(pose => getFaceVariant(pose, true)),
    ...[...resting, ...watching, ...speaking, ...acting].map(pose => getFaceVariant(pose, false)),
  ];
  return [...new Map(faces.map(face => [getFaceKey(face), face])).values()];
}
