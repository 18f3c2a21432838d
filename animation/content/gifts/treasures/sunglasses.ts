import sunglassesImage from '@lobehub/fluent-emoji-3d/assets/1f576-fe0f.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, GRIPPING_OUT, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const WORN_MS = 900;
const GLINT_MS = 1300;
const SHOT_MS = 1900;
const REMOVAL_MS = 2800;
const STOW_MS = 3260;

const HAND_ON_FRAME: ArmSpec = {
  reach: targetSelf('eyes', { x: 60, y: 14 }),
  bend: 'forward',
  handShape: 'grip',
};
const IN_HAND = targetSender('leadHand', { x: 10, y: -30 });

export const SUNGLASSES: GiftArt = {
  image: sunglassesImage,
  use: {
    durationMs: 3500,
    keyMs: SHOT_MS + 160,
    sender: [
      ...createTakingOut({ expression: 'smug' }),
      { atMs: WORN_MS, moveMs: 320, holdMs: 120, lookAt: 'partner', leadArm: HAND_ON_FRAME },
      {
        atMs: GLINT_MS,
        ease: 'overshoot',
        holdMs: 360,
        pose: POSES.proud,
        torsoDegrees: -8,
        ...ARMS.crossed,
      },
      {
        atMs: SHOT_MS,
        ease: 'overshoot',
        holdMs: 600,
        expression: 'happy',
        torsoDegrees: -8,
        leadArm: positionHand(104, 0, 'point'),
        rearArm: positionHand(36, 18, 'point'),
        ...LEGS.lunging,
      },
      { atMs: REMOVAL_MS - 100, holdMs: 100, pose: POSES.proud, leadArm: HAND_ON_FRAME },
      { atMs: 3000, holdMs: 60, leadArm: GRIPPING_OUT },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 500, pose: WATCHING_POSES.curious },
      { atMs: GLINT_MS + 120, holdMs: SHOT_MS - GLINT_MS - 120, pose: WATCHING_POSES.amazed },
      {
        atMs: SHOT_MS + 160,
        ease: 'decelerate',
        holdMs: 200,
        pose: POSES.leanBack,
        expression: 'loving',
        advance: -24,
        torsoDegrees: -16,
        rearArm: HAND_ON_HEART,
        ...LEGS.kneeUp,
      },
      // The partner fans their face.
      ...repeatKeyframes(
        { fromMs: 2500, toMs: 3220, count: 3 },
        {
          pose: LEGS.knockKneed,
          expression: 'content',
          headDegrees: -10,
          leadArm: positionHand(84, -40, 'open'),
        },
        { leadArm: positionHand(64, -22, 'open') },
      ),
    ],
    props: [
      {
        art: sunglassesImage,
        size: 128,
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: IN_HAND, scale: 0.8 }),
          { atMs: WORN_MS, moveMs: 320, holdMs: 120, scale: 1, at: targetSender('eyes', { y: 2 }) },
          { atMs: GLINT_MS, degrees: -14 },
          { atMs: REMOVAL_MS - 100, moveMs: 200, holdMs: 100, degrees: -10 },
          { atMs: 3000, scale: 0.8, at: IN_HAND },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'pop',
        particles: [drawSparkle('#FFFFFF')],
        atMs: GLINT_MS,
        at: targetSender('eye', { x: 20, y: -14 }),
        distance: 0,
        spinDegrees: 140,
        lifetimeMs: 600,
      },
      {
        ...EFFECTS.sparkleBurst,
        atMs: SHOT_MS,
        at: targetSender('leadHand', { x: 36 }),
        distance: 54,
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, x: 20, zoom: 1.28, fromMs: 800, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: GLINT_MS, sound: 'sparkle' },
      { atMs: SHOT_MS, sound: 'click', impact: 'tap' },
    ]),
  },
};
