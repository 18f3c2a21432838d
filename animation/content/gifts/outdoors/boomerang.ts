import boomerangImage from '@lobehub/fluent-emoji-3d/assets/1fa83.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { INVITING } from '../../pets/petPoses';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const THROW_MS = 700;
const HIT_MS = 2200;
const LOOK_AT_BOOMERANG = { prop: 'boomerang' };

export const BOOMERANG: GiftArt = {
  image: boomerangImage,
  use: {
    durationMs: 3450,
    keyMs: HIT_MS + 40,
    sender: [
      createReachBehind(120),
      { atMs: 360, pose: POSES.brandish, leadArm: positionHand(96, 0, 'grip') },
      {
        atMs: 580,
        expression: 'determined',
        torsoDegrees: -12,
        leadArm: positionHand(78, -10, 'grip'),
        ...LEGS.kneeUp,
      },
      {
        atMs: THROW_MS,
        ease: 'accelerate',
        holdMs: 240,
        pose: POSES.followThrough,
        expression: 'happy',
        lookAt: LOOK_AT_BOOMERANG,
      },
      { atMs: 1250, holdMs: 200, pose: INVITING, lookAt: targetWorld(400, -400), faceOffsetY: -5 },
      { atMs: 1750, holdMs: HIT_MS - 1790, pose: POSES.shrug, lookAt: 'partner' },
      {
        atMs: HIT_MS,
        holdMs: 120,
        pose: POSES.jump,
        expression: 'hurt',
        lift: 14,
        torsoDegrees: 10,
        headDegrees: -10,
        ...ARMS.forward,
      },
      { atMs: 2600, pose: POSES.kneel, expression: 'dizzy', advance: 34, travel: 'slide' },
      ...createReeling({ fromMs: 2780, toMs: 3150, count: 1 }),
    ],
    receiver: [
      { atMs: 450, holdMs: 200, expression: 'surprised', lookAt: LOOK_AT_BOOMERANG, advance: -50 },
      { atMs: 840, holdMs: 200, pose: POSES.duck, expression: 'scared' },
      { atMs: 1350, holdMs: 250, pose: POSES.lookUp, headTurn: -1 },
      { atMs: 1900, holdMs: 300, pose: POSES.point, expression: 'scared', advance: -56 },
      { atMs: 2360, holdMs: 300, pose: ARMS.overEyes, expression: 'hurt' },
      { atMs: 2950, holdMs: 250, pose: POSES.leanIn, expression: 'sad', lookAt: 'partner' },
    ],
    props: [
      {
        name: LOOK_AT_BOOMERANG.prop,
        art: boomerangImage,
        size: 108,
        exit: 'cut',
        keyframes: [
          ...createRetrieval(120, { at: targetSender('leadHand', { x: 26, y: -34 }), degrees: 75 }),
          { atMs: THROW_MS },
          { atMs: 1250, arc: 90, degrees: 1000, at: targetWorld(420, -380) },
          { atMs: 1300, opacity: 0 },
          { atMs: 1650, at: targetWorld(-420, -260) },
          { atMs: 1700, opacity: 1 },
          {
            atMs: HIT_MS,
            ease: 'linear',
            holdMs: 80,
            degrees: 1800,
            at: targetSender('rearHip', { x: -36, y: 10 }),
            contact: targetSender('rearHip'),
          },
          { atMs: 2650, arc: 90, degrees: 1500, at: targetWorld(-270, -34) },
          { atMs: 2950, arc: 40, degrees: 1300, at: targetWorld(-420, -34) },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.flash, atMs: HIT_MS, at: targetSender('rearHip', { x: -20 }), size: 150 },
      { ...EFFECTS.dizzyStars, atMs: 2400, durationMs: 800, at: targetSender('headTop') },
    ],
    camera: createPushIn({ fromMs: HIT_MS, toMs: 2800, x: -20, zoom: 1.18 }),
    ...createAccentTracks([
      { atMs: THROW_MS, sound: 'whoosh' },
      { atMs: HIT_MS, sound: 'bonk', impact: 'heavy' },
    ]),
  },
};
