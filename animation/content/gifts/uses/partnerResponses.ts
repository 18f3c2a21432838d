import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSelf } from '../../../engine/clips/format/targets';
import { type Repetition, repeatKeyframes } from '../../../engine/clips/format/timing';
import { LEAD_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART, createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';

/** Poses of the partner who watches a use. */
export const WATCHING_POSES = {
  curious: {
    expression: 'happy',
    lookAt: LEAD_HAND,
    torsoDegrees: 5,
    headDegrees: 2,
    ...ARMS.behindBack,
  },
  hungry: {
    expression: 'pleading',
    lookAt: LEAD_HAND,
    torsoDegrees: 7,
    leadArm: ARMS.behindBack.leadArm,
    rearArm: { reach: targetSelf('belly'), handShape: 'flat' },
  },
  wary: { expression: 'confused', lookAt: LEAD_HAND, torsoDegrees: -9, rearArm: HAND_ON_HEART },
  puzzled: { ...POSES.think, lookAt: 'partner' },
  amazed: { ...POSES.gasp, lookAt: 'partner' },
  coveringEars: {
    expression: 'hurt',
    squash: 0.05,
    torsoDegrees: -12,
    leadArm: { reach: targetSelf('ear', { y: 14 }), handShape: 'flat' },
    rearArm: { reach: targetSelf('rearEar', { y: 14 }), handShape: 'flat' },
    ...LEGS.knockKneed,
  },
} satisfies Record<string, PoseSpec>;

/** Applauds with a smile, from any pose. */
export function createSmilingApplause(fromMs: number, toMs: number): ActorKeyframe[] {
  return createApplauding({ fromMs, toMs, count: Math.round((toMs - fromMs) / 240) }).map(
    keyframe => ({ ...keyframe, pose: POSES.stand, expression: 'happy', lookAt: 'partner' }),
  );
}

export function createDancing(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { pose: POSES.danceForward, expression: 'happy', lookAt: 'partner' },
    { pose: POSES.danceBack, expression: 'laughing' },
  );
}
