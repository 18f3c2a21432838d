import iceCreamImage from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillRoundedPath,
  listShapes,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { createPushIn } from '../../effects/accents';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createShakingOff } from '../../poses/slapstickMoves';
import { createLeadReachBehind, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP } from '../uses/handling';
import { createLicking } from '../uses/lick';
import { WATCHING_POSES } from '../uses/partnerResponses';

const FREEZE_MS = 1560;
const KNOCK_MS = 2460;
const STOW_MS = 3240;

const ICE_OUTLINE = { type: 'rect', x: -47, y: -45, width: 94, height: 90, rx: 14 } as const;
const ICE_BLOCK: Shape[] = [
  { ...ICE_OUTLINE, fill: createVerticalGradient('#7FEBFF', '#19B5FF'), opacity: 0.58 },
  { ...ICE_OUTLINE, stroke: '#F0FCFF', strokeWidth: 2 },
  strokePath('M-39 -20L-23 -37M-39 -8L-12 -37M28 38L39 26', '#FFFFFF', 3, 0.85),
];
const ICE_SHARD = [outlinePath('M-30 -36L38 -14L10 40L-34 16Z', '#9FE4FF', '#FFFFFF', 6)];

/** The image is close to some skin tones, so the clip draws a strawberry swirl. */
const CONE = listShapes({
  cone: fillRoundedPath('M-17 -4H17L0 47Z', '#E39A4A'),
  waffle: strokePath('M-12 2L7 22M0 0L11 12M12 2L-7 22M0 0L-11 12', '#B96F2A', 2),
  swirl: outlinePath(
    'M-18 -2Q-30 -12 -18 -20Q-22 -32 -8 -35Q0 -39 0 -48Q14 -42 12 -33Q23 -30 18 -20Q30 -12 18 -2Z',
    createVerticalGradient('#FFFFFF', '#FF8FBD'),
    '#E8568F',
    1.5,
  ),
  folds: strokePath('M-18 -20Q0 -14 18 -20M-8 -34Q2 -30 12 -33', '#E8568F', 1.5),
});

export const ICE_CREAM: GiftArt = {
  image: iceCreamImage,
  use: createLicking({
    treat: { art: CONE, size: 112, pivot: { x: 0, y: 0.38 }, tip: { x: -0.27, y: -0.2 } },
    uprightDegrees: 0,
    treatKeyframes: [{ atMs: FREEZE_MS, degrees: 24 }, ...createStowing(STOW_MS)],
    ending: {
      durationMs: 3500,
      keyMs: 1860,
      sender: [
        {
          atMs: 1440,
          expression: 'surprised',
          squash: -0.06,
          leadArm: positionHand(70, 46, 'grip'),
        },
        {
          atMs: FREEZE_MS + 40,
          expression: 'hurt',
          squash: 0.04,
          rearArm: ARMS.out.rearArm,
          ...LEGS.knockKneed,
        },
        ...createTrembling({ fromMs: 1660, toMs: KNOCK_MS, count: 7 }),
        ...createShakingOff({ fromMs: 2580, toMs: 2980, count: 2 }),
        { ...createLeadReachBehind(STOW_MS), expression: 'shy', lookAt: 'partner' },
      ],
      receiver: [
        { atMs: FREEZE_MS + 100, moveMs: 160, holdMs: 200, pose: WATCHING_POSES.amazed },
        { atMs: 2300, pose: ARMS.guard, expression: 'determined', advance: 44, torsoDegrees: -8 },
        {
          atMs: KNOCK_MS,
          ease: 'accelerate',
          holdMs: 80,
          advance: 60,
          torsoDegrees: 4,
          headDegrees: -12,
          leadArm: { reach: targetPartner('head', { x: 102, y: 30 }), handShape: 'fist' },
        },
        { atMs: 2860, holdMs: 340, pose: POSES.proud, advance: 20 },
      ],
      props: [
        {
          art: ICE_BLOCK,
          size: 200,
          rotatesWithBone: true,
          exit: 'cut',
          keyframes: [
            {
              atMs: FREEZE_MS,
              holdMs: KNOCK_MS - 2 - FREEZE_MS,
              at: targetSender('head', { y: -16 }),
            },
          ],
        },
      ],
      effects: [
        {
          type: 'twinkle',
          particles: [snowflakeImage],
          atMs: FREEZE_MS,
          durationMs: 600,
          at: targetSender('head', { y: -20 }),
          count: 4,
          size: 42,
          distance: 124,
        },
        {
          type: 'burst',
          particles: [ICE_SHARD],
          atMs: KNOCK_MS,
          at: targetSender('head'),
          count: 8,
          size: 46,
          distance: 170,
          spinDegrees: 200,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2800 }),
      accents: [
        { atMs: FREEZE_MS, sound: 'sparkle' },
        { atMs: KNOCK_MS, sound: 'crunch', impact: 'heavy' },
      ],
    },
  }),
};
