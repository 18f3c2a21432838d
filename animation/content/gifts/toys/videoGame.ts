import controllerImage from '@lobehub/fluent-emoji-3d/assets/1f3ae.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { fillPath, listShapes, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS, createDiscard } from '../uses/handling';

const WIN_MS = 2100;
const HIGH_FIVE_MS = 2760;
const SHOT_MS = 160;

const ALIENS = ['#12B886', '#FF3D7F', '#6C63FF'].map((color, index) => ({
  color,
  x: -70 + index * 74,
  hitMs: WIN_MS - (2 - index) * 480,
}));
const ALIEN_Y = -388;
const ACTIVE_ALIENS = targetWorld(0, ALIEN_Y);

const LEAD_THUMB_DOWN = {
  leadArm: positionHand(62, 30, 'thumbUp'),
  rearArm: positionHand(-22, 20, 'thumbUp'),
};
const REAR_THUMB_DOWN = {
  leadArm: positionHand(62, 20, 'thumbUp'),
  rearArm: positionHand(-22, 30, 'thumbUp'),
};

const HIGH_FIVE: ActorKeyframe = {
  atMs: HIGH_FIVE_MS,
  ease: 'accelerate',
  holdMs: 140,
  pose: LEGS.heelUp,
  expression: 'laughing',
  advance: 32,
  headDegrees: -10,
  leadArm: { reach: targetWorld(0, -236), handShape: 'flat' },
};

function drawAlien(color: string): Shape[] {
  return listShapes({
    body: outlinePath(
      'M-30 -40h12v12h36v-12h12v24h14v36h-14v20h-16v-16h-28v16h-16v-20h-14v-36h14Z',
      color,
      '#FFFFFF',
      4,
    ),
    eyes: fillPath('M-22 -10h14v16h-14ZM8 -10h14v16h-14Z', '#FFFFFF'),
  });
}

export const VIDEO_GAME: GiftArt = {
  image: controllerImage,
  use: {
    durationMs: 3450,
    keyMs: 1040,
    sender: [
      createReachBehind(TAKE_MS),
      {
        atMs: 400,
        expression: 'happy',
        lookAt: ACTIVE_ALIENS,
        faceOffsetY: -6,
        headDegrees: -8,
        ...LEAD_THUMB_DOWN,
        ...LEGS.apart,
      },
      ...repeatKeyframes(
        { fromMs: 620, toMs: 1400, count: 2 },
        { expression: 'determined', torsoDegrees: -11, ...REAR_THUMB_DOWN },
        { torsoDegrees: 8, ...LEAD_THUMB_DOWN },
      ),
      ...repeatKeyframes(
        { fromMs: 1540, toMs: WIN_MS, count: 4 },
        { expression: 'angry', torsoDegrees: 3, squash: 0.06, ...REAR_THUMB_DOWN, ...LEGS.bent },
        { squash: 0.03, ...LEAD_THUMB_DOWN },
      ),
      { atMs: 2340, ease: 'decelerate', pose: POSES.cheer, lookAt: 'partner' },
      { atMs: 2560, ease: 'accelerate', lift: 0, advance: 10, torsoDegrees: -8, ...LEGS.apart },
      HIGH_FIVE,
      { atMs: 3140, holdMs: 100, pose: POSES.proud, advance: 10 },
    ],
    receiver: [
      {
        atMs: 560,
        moveMs: 280,
        pose: POSES.gasp,
        lookAt: ACTIVE_ALIENS,
        headDegrees: -10,
        faceOffsetY: -6,
      },
      {
        atMs: 940,
        holdMs: 300,
        pose: POSES.point,
        expression: 'talking',
        headDegrees: -12,
        faceOffsetY: -6,
        leadArm: positionHand(84, -64, 'point'),
      },
      { atMs: 1500, pose: POSES.cower, faceOffsetY: -6 },
      ...createTrembling({ fromMs: 1600, toMs: WIN_MS, count: 4 }),
      { atMs: 2340, ease: 'decelerate', pose: POSES.cheer, lookAt: 'partner' },
      { atMs: 2560, ease: 'accelerate', lift: 0, advance: 10, torsoDegrees: -8, ...LEGS.apart },
      HIGH_FIVE,
      { atMs: 3140, holdMs: 100, pose: POSES.pleased, advance: 10 },
    ],
    props: [
      {
        art: controllerImage,
        size: 104,
        rotatesWithBone: true,
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: targetSender('chest', { x: 20, y: 8 }) }),
          ...createDiscard(WIN_MS + 100),
        ],
      },
      ...ALIENS.map(({ color, x, hitMs }): Prop => ({
        art: drawAlien(color),
        size: 58,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: 200, at: targetWorld(x, -520) },
          ...repeatKeyframes(
            { fromMs: 540, toMs: hitMs, count: 2 },
            { at: targetWorld(x - 24, ALIEN_Y - 18) },
            { at: targetWorld(x, ALIEN_Y) },
          ),
        ],
      })),
      ...ALIENS.map(({ x, hitMs }): Prop => ({
        art: [strokePath('M0 -36V36', '#FF3D7F', 22), strokePath('M0 -34V34', '#FFFFFF', 9)],
        size: 54,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          {
            atMs: hitMs - SHOT_MS,
            degrees: (x + 50) / 4,
            layer: 'behind',
            at: targetWorld(-50, -180),
          },
          { atMs: hitMs, ease: 'linear', at: targetWorld(x, ALIEN_Y) },
        ],
      })),
    ],
    effects: [
      ...ALIENS.map(({ x, hitMs }) => ({
        ...EFFECTS.impact,
        atMs: hitMs,
        at: targetWorld(x, ALIEN_Y),
      })),
      {
        ...EFFECTS.starBurst,
        atMs: WIN_MS + 100,
        at: ACTIVE_ALIENS,
        count: 6,
        distance: 130,
        layer: 'behind',
      },
      { ...EFFECTS.flash, atMs: HIGH_FIVE_MS, at: targetWorld(0, -244) },
    ],
    camera: createPushIn({ x: 0, fromMs: HIGH_FIVE_MS, toMs: 3000 }),
    ...createAccentTracks([
      ...ALIENS.map(({ hitMs }): Accent => ({ atMs: hitMs, sound: 'zap', impact: 'tap' })),
      { atMs: HIGH_FIVE_MS, sound: 'clap', impact: 'light' },
    ]),
  },
};
