import bubbleTeaImage from '@lobehub/fluent-emoji-3d/assets/1f9cb.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { drawDot } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createLeadReachBehind, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { createDrinking } from '../uses/drink';
import { CLOSE_UP, GRIPPING_OUT, type Handheld, holdAtMouth } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const SUCKING_MS = 1720;
const POP_MS = 2260;
const STOW_MS = 3240;

const CUP: Handheld = {
  art: bubbleTeaImage,
  size: 104,
  pivot: { x: 0.34, y: 0.16 },
  tip: { x: 0, y: -0.42 },
};
const TILTED_DEGREES = -26;

export const BUBBLE_TEA: GiftArt = {
  image: bubbleTeaImage,
  use: createDrinking({
    cup: CUP,
    uprightDegrees: 0,
    tiltedDegrees: TILTED_DEGREES,
    openingPose: POSES.stand,
    watching: WATCHING_POSES.curious,
    // A pearl blocks the straw, so the suction crushes the cup.
    cupKeyframes: [
      { atMs: SUCKING_MS, moveMs: 140, degrees: TILTED_DEGREES },
      { atMs: POP_MS, scaleX: 0.6 },
      { atMs: POP_MS + 300, ease: 'elastic', scaleX: 1, degrees: 6 },
      ...createStowing(STOW_MS),
    ],
    ending: {
      durationMs: 3500,
      keyMs: 1040,
      sender: [
        { atMs: 1580, expression: 'confused', headDegrees: 6 },
        {
          atMs: SUCKING_MS,
          expression: 'kissing',
          headDegrees: 0,
          leadArm: holdAtMouth(CUP, TILTED_DEGREES),
          rearArm: ARMS.swungBack.rearArm,
        },
        { atMs: POP_MS, squash: -0.1, ...LEGS.kneeUp },
        {
          atMs: POP_MS + 120,
          ease: 'decelerate',
          pose: POSES.leanBack,
          expression: 'surprised',
          advance: -16,
          leadArm: GRIPPING_OUT,
        },
        ...repeatKeyframes(
          { fromMs: 2580, toMs: 3000, count: 2 },
          {
            pose: ARMS.onCheeks,
            expression: 'chewing',
            squash: 0.05,
            headDegrees: -8,
            leadArm: GRIPPING_OUT,
          },
          { squash: 0, headDegrees: 3 },
        ),
        { ...createLeadReachBehind(STOW_MS), expression: 'content' },
      ],
      receiver: [
        { atMs: SUCKING_MS, pose: WATCHING_POSES.puzzled },
        {
          atMs: POP_MS,
          pose: ARMS.guard,
          expression: 'determined',
          torsoDegrees: 10,
          ...LEGS.bent,
        },
        { atMs: POP_MS + 200, ease: 'decelerate', pose: POSES.cheer },
        { atMs: 2660, ease: 'accelerate', pose: POSES.land },
        ...createSmilingApplause(2820, 3260),
      ],
      effects: [
        {
          type: 'stream',
          particles: [drawDot('#5A2E2E')],
          atMs: 800,
          durationMs: 260,
          at: targetSender('leadHand', { x: -30, y: 14 }),
          to: targetSender('mouth'),
          count: 3,
          size: 12,
          distance: 0,
          spread: 0,
          lifetimeMs: 240,
        },
        {
          type: 'burst',
          particles: [drawDot('#5A2E2E')],
          atMs: POP_MS,
          at: targetSender('leadHand', { x: -10, y: -50 }),
          count: 5,
          size: 14,
          distance: 80,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2200 }),
      accents: [
        { atMs: SUCKING_MS + 200, sound: 'squeak' },
        { atMs: POP_MS, sound: 'pop', impact: 'light' },
      ],
    },
  }),
};
