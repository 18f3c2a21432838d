import lightBulbImage from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import bookImage from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import type { PropPart } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { addMirrorImage } from '../../../engine/shapes/transforms';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createNodding } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const PAGE_TURN_TIMES = [900, 1400];
const IDEA_MS = 2000;
const STOW_MS = 3240;
const ABOVE_HEAD = targetSender('aboveHead', { y: -6 });

const PAGE = listShapes({
  paper: outlinePath('M0 -20Q16 -28 36 -24V32Q16 28 0 34Z', '#FFFFFF', '#CFC8E0', 1),
  lines: strokePath('M7 -12H29M7 -3H29M7 6H29M7 15H22', '#8F8B9E', 2),
});

function createTurningPage(turnMs: number): PropPart {
  return { art: PAGE, keyframes: [{ atMs: turnMs + 260, moveMs: 260, scaleX: -1 }] };
}

export const BOOK: GiftArt = {
  image: bookImage,
  use: {
    durationMs: 3500,
    keyMs: 1300,
    sender: [
      createReachBehind(TAKE_MS),
      {
        atMs: 420,
        expression: 'neutral',
        lookAt: { prop: 'book' },
        headDegrees: 4,
        faceOffsetY: 7,
        leadArm: positionHand(92, 38, 'grip'),
        rearArm: positionHand(-14, 38, 'grip'),
      },
      ...repeatKeyframes(
        { fromMs: 700, toMs: 1760, count: 2 },
        { expression: 'talking', headDegrees: 2 },
        { expression: 'confused', headDegrees: 10 },
      ),
      {
        atMs: IDEA_MS,
        ease: 'overshoot',
        holdMs: 300,
        expression: 'surprised',
        lookAt: 'partner',
        squash: -0.05,
        headDegrees: -5,
        faceOffsetY: -4,
        rearArm: { ...positionHand(-84, -44, 'point'), bend: 'backward' },
      },
      ...repeatKeyframes(
        { fromMs: 2460, toMs: 3000, count: 2 },
        { expression: 'talking', squash: 0, headDegrees: 3 },
        { expression: 'smug', headDegrees: -6 },
      ),
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, pose: WATCHING_POSES.curious },
      {
        atMs: 1200,
        holdMs: 600,
        expression: 'confused',
        lookAt: { prop: 'book' },
        advance: 34,
        torsoDegrees: 14,
        faceOffsetY: 6,
        ...LEGS.heelUp,
      },
      {
        atMs: IDEA_MS + 140,
        holdMs: 240,
        pose: POSES.leanBack,
        expression: 'surprised',
        lookAt: ABOVE_HEAD,
        advance: 10,
        faceOffsetY: -6,
      },
      { atMs: 2560, pose: POSES.think, expression: 'happy', lookAt: 'partner' },
      ...createNodding({ fromMs: 2700, toMs: 3220, count: 2 }),
    ],
    props: [
      {
        name: 'book',
        art: bookImage,
        size: 120,
        parts: [{ art: addMirrorImage(PAGE) }, ...PAGE_TURN_TIMES.map(createTurningPage)],
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('chest', { x: 40, y: 14 }) }),
          ...createStowing(STOW_MS),
        ],
      },
      createRotatingRays({
        color: '#FFE97A',
        size: 190,
        at: ABOVE_HEAD,
        fromMs: IDEA_MS,
        toMs: 2900,
      }),
      {
        art: lightBulbImage,
        size: 84,
        exit: 'fade',
        keyframes: [
          { atMs: IDEA_MS - 140, scale: 0.3, layer: 'behind', at: targetSender('head') },
          { atMs: IDEA_MS + 60, ease: 'overshoot', holdMs: 840, scale: 1, at: ABOVE_HEAD },
        ],
      },
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 700, toMs: 1720 }),
    ...createAccentTracks([
      ...PAGE_TURN_TIMES.map((atMs): Accent => ({ atMs, sound: 'whoosh' })),
      { atMs: IDEA_MS, sound: 'chime', impact: 'tap' },
    ]),
  },
};
