import cloverImage from '@lobehub/fluent-emoji-3d/assets/1f340.webp';
import fortuneCookieImage from '@lobehub/fluent-emoji-3d/assets/1f960.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  type Target,
  targetPartner,
  targetReceiver,
  targetSelf,
  targetSender,
} from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath } from '../../../engine/shapes/paths';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawDot } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createDiscard, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const CRACK_MS = 1000;
const SHOW_MS = 1900;
const TOSS_MS = 2440;
const CATCH_MS = 2860;

const FORTUNE = listShapes({
  paper: outlinePath('M-48 -14H48V14H-48Z', '#FFFFFF', '#D9D0EC', 1.5),
  lines: strokePath('M-8 -5H10M16 -5H36M-8 5H28', '#E8456B', 3.5),
  clover: fillPath(
    repeatPath(createEllipsePath(-28, 0, 5), [{ x: -5 }, { x: 5 }, { y: -5 }, { y: 5 }]),
    '#2FB463',
  ),
});
const COOKIE_HALF = listShapes({
  shell: fillPath(
    'M-30 -34Q30 -40 42 24Q0 44 -30 26L-20 10L-32 -4L-20 -18Z',
    createVerticalGradient('#FFCB55', '#F09A3A'),
  ),
  fold: strokePath('M-10 18Q16 22 34 16', '#D9822B', 4),
});

/** Each half is tossed into a mouth. */
function createCookieHalf(hand: Target, mouth: Target, scaleX: number): Prop {
  return {
    art: COOKIE_HALF,
    size: 54,
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: CRACK_MS, holdMs: TOSS_MS - CRACK_MS, scaleX, layer: 'front', at: hand },
      { atMs: CATCH_MS, arc: 110, degrees: 300, scale: 0.6, at: mouth },
    ],
  };
}

export const FORTUNE_COOKIE: GiftArt = {
  image: fortuneCookieImage,
  use: {
    durationMs: 3500,
    keyMs: 1500,
    sender: [
      ...createTakingOut(),
      {
        atMs: 660,
        expression: 'determined',
        faceOffsetY: 5,
        squash: 0.05,
        leadArm: positionHand(64, 14, 'grip'),
        rearArm: positionHand(14, 16, 'grip'),
      },
      ...createTrembling({ fromMs: 720, toMs: CRACK_MS, count: 3 }),
      {
        atMs: 1140,
        ease: 'overshoot',
        pose: POSES.hold,
        expression: 'surprised',
        lookAt: targetSelf('hands'),
        leadArm: positionHand(96, 14, 'grip'),
        rearArm: positionHand(-22, 14, 'grip'),
      },
      { atMs: 1400, holdMs: 260, expression: 'confused', headDegrees: 9 },
      {
        atMs: SHOW_MS,
        ease: 'overshoot',
        holdMs: 340,
        expression: 'laughing',
        lookAt: 'partner',
        headDegrees: -8,
        faceOffsetY: 0,
        ...LEGS.heelUp,
      },
      {
        atMs: TOSS_MS + 60,
        holdMs: CATCH_MS - TOSS_MS - 60,
        pose: POSES.welcome,
        expression: 'laughing',
        faceOffsetY: -5,
      },
      { atMs: 3020, holdMs: 220, pose: ARMS.onBelly, expression: 'chewing', squash: 0.04 },
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 500, pose: WATCHING_POSES.curious },
      {
        atMs: 1460,
        holdMs: 240,
        expression: 'confused',
        lookAt: targetPartner('hands'),
        advance: 34,
        torsoDegrees: 14,
        faceOffsetY: 5,
      },
      { atMs: SHOW_MS + 60, holdMs: 400, pose: WATCHING_POSES.amazed, advance: 10 },
      { atMs: CATCH_MS, pose: POSES.leanIn, expression: 'laughing', headDegrees: -18 },
      { atMs: 3020, holdMs: 220, pose: POSES.thumbUp, expression: 'chewing' },
    ],
    props: [
      {
        art: fortuneCookieImage,
        size: 76,
        exit: 'cut',
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('leadHand', { y: -18 }) }),
          { atMs: 660, moveMs: 240, at: targetSender('hands', { y: -10 }) },
          { atMs: CRACK_MS, scaleX: 1.2, scaleY: 0.88 },
        ],
      },
      {
        art: FORTUNE,
        size: 104,
        entrance: 'cut',
        keyframes: [
          { atMs: CRACK_MS, scaleX: 0.4, at: targetSender('hands') },
          { atMs: 1140, ease: 'overshoot', holdMs: TOSS_MS - 1240, scaleX: 1 },
          ...createDiscard(TOSS_MS),
        ],
      },
      createCookieHalf(targetSender('leadHand', { x: 6, y: -10 }), targetReceiver('mouth'), 1),
      createCookieHalf(targetSender('rearHand', { x: -6, y: -10 }), targetSender('mouth'), -1),
    ],
    effects: [
      {
        type: 'burst',
        particles: [drawDot('#F2A63B')],
        atMs: CRACK_MS,
        at: targetSender('hands'),
        count: 5,
        size: 12,
      },
      {
        type: 'burst',
        particles: [cloverImage],
        atMs: SHOW_MS - 80,
        at: targetSender('chin'),
        count: 7,
        size: 54,
        distance: 170,
        lifetimeMs: 850,
        spinDegrees: 90,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 640, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: CRACK_MS, sound: 'crunch', impact: 'light' },
      { atMs: SHOW_MS - 80, sound: 'chime' },
    ]),
  },
};
