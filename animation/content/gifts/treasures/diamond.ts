import diamondImage from '@lobehub/fluent-emoji-3d/assets/1f48e.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { outlinePath } from '../../../engine/shapes/namedShapes';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createHeadShaking } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval, createStowing } from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const POLISHING = { fromMs: 960, toMs: 1440, count: 3 };
const SHINE_MS = 1680;
const GRAB_MS = 2860;

const ON_PALM = targetSender('leadHand', { x: 6, y: -46 });
const CLOTH = [
  outlinePath(
    'M-36 -30Q0 -44 34 -32Q26 4 40 34Q0 24 -30 40Q-22 0 -36 -30Z',
    '#FF8FB1',
    '#E8568F',
    4,
  ),
];

export const DIAMOND: GiftArt = {
  image: diamondImage,
  use: {
    durationMs: 3450,
    keyMs: 2300,
    sender: [
      ...createTakingOut({ expression: 'confused', lookAt: ON_PALM }),
      {
        atMs: 660,
        holdMs: 120,
        expression: 'kissing',
        headDegrees: 6,
        faceOffsetY: 5,
        leadArm: positionHand(74, 22, 'grip'),
        rearArm: ARMS.behindBack.rearArm,
      },
      ...repeatKeyframes(
        POLISHING,
        {
          expression: 'determined',
          leadArm: positionHand(88, 40, 'grip'),
          rearArm: positionHand(42, -8, 'flat'),
        },
        { rearArm: positionHand(52, 12, 'flat') },
      ),
      {
        atMs: SHINE_MS + 60,
        holdMs: 240,
        pose: POSES.leanBack,
        expression: 'hurt',
        leadArm: positionHand(104, 0, 'grip'),
        rearArm: ARMS.behindBack.rearArm,
      },
      {
        atMs: 2240,
        holdMs: 300,
        pose: POSES.proud,
        expression: 'happy',
        leadArm: positionHand(100, -14, 'grip'),
      },
      { atMs: GRAB_MS - 180, expression: 'surprised', lookAt: 'partner' },
      { atMs: GRAB_MS, pose: ARMS.behindBack, expression: 'smug', advance: -24, torsoDegrees: -8 },
      ...createHeadShaking({ fromMs: 2960, toMs: 3240, count: 2 }),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, pose: WATCHING_POSES.curious },
      { atMs: 1300, holdMs: SHINE_MS - 1300, advance: 10, torsoDegrees: 12 },
      {
        atMs: SHINE_MS + 120,
        holdMs: 240,
        pose: POSES.leanBack,
        expression: 'hurt',
        advance: -20,
        ...ARMS.overEyes,
      },
      { atMs: 2300, holdMs: 160, pose: POSES.adore, expression: 'starstruck' },
      { atMs: GRAB_MS, pose: POSES.lunge, advance: 50, ...ARMS.forward },
      { atMs: 3100, holdMs: 140, pose: POSES.sad, lookAt: 'partner', advance: 24 },
    ],
    props: [
      createRotatingRays({
        color: '#E3FBFF',
        size: 360,
        at: ON_PALM,
        fromMs: SHINE_MS + 100,
        toMs: 2560,
      }),
      {
        art: diamondImage,
        size: 88,
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: ON_PALM }),
          ...createStowing(GRAB_MS, LEAD_HAND),
        ],
      },
      {
        art: CLOTH,
        size: 58,
        keyframes: [
          ...createRetrieval(760, { at: targetSender('rearHand', { x: 12 }) }),
          ...createStowing(SHINE_MS + 60),
        ],
      },
    ],
    effects: [
      {
        type: 'pop',
        particles: [drawGlow('#FFFFFF')],
        atMs: SHINE_MS,
        at: ON_PALM,
        size: 340,
        lifetimeMs: 350,
      },
      {
        ...EFFECTS.sparkles,
        particles: ['#FFFFFF', '#FFF1B8'].map(drawSparkle),
        atMs: SHINE_MS,
        durationMs: 700,
        at: ON_PALM,
        count: 5,
        size: 40,
        distance: 60,
        lifetimeMs: 450,
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 700, toMs: 2700 }),
    ...createAccentTracks([
      { atMs: POLISHING.fromMs, sound: 'squeak' },
      { atMs: SHINE_MS, sound: 'sparkle', impact: 'light' },
      { atMs: GRAB_MS - 120, sound: 'whoosh' },
    ]),
  },
};
