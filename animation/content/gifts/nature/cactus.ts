import cactusImage from '@lobehub/fluent-emoji-3d/assets/1f335.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { LOOK_AT_PLANT, STEM_BASE, WATERING } from '../uses/water';

const PRICK_MS = 2100;
const SHAKING = { fromMs: 2520, toMs: 2940, count: 2 };
const SPINE = targetWorld(-60, -116);

/** The cactus sticks to the finger until it is shaken off. */
export const CACTUS: GiftArt = {
  image: cactusImage,
  use: {
    durationMs: 3500,
    keyMs: PRICK_MS - 20,
    sender: [
      ...WATERING.sender,
      {
        atMs: 2000,
        holdMs: PRICK_MS - 2000,
        pose: POSES.leanIn,
        expression: 'happy',
        leadArm: { reach: SPINE, handShape: 'point' },
      },
      { atMs: PRICK_MS + 1, expression: 'shouting' },
      {
        atMs: 2330,
        ease: 'decelerate',
        pose: POSES.jump,
        lift: 56,
        leadArm: positionHand(92, 0, 'point'),
      },
      ...repeatKeyframes(
        SHAKING,
        {
          expression: 'crying',
          lift: 0,
          squash: 0,
          leadArm: positionHand(92, 24, 'point'),
          ...LEGS.knockKneed,
        },
        { leadArm: positionHand(96, -34, 'point') },
      ),
      {
        atMs: 3160,
        holdMs: 140,
        pose: POSES.sad,
        lookAt: 'partner',
        leadArm: positionHandAtMouth(26, 22),
      },
    ],
    receiver: [
      ...WATERING.receiver,
      {
        atMs: 2000,
        holdMs: 140,
        pose: ARMS.guard,
        expression: 'scared',
        leadArm: positionHand(70, -30, 'open'),
      },
      { atMs: 2400, holdMs: 500, pose: POSES.gasp, expression: 'hurt' },
      { atMs: 3080, holdMs: 200, pose: POSES.duck, expression: 'scared' },
    ],
    props: [
      ...WATERING.props,
      {
        name: LOOK_AT_PLANT.prop,
        art: cactusImage,
        size: 170,
        pivot: STEM_BASE,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          ...WATERING.plantKeyframes,
          {
            atMs: PRICK_MS + 80,
            moveMs: 80,
            holdMs: SHAKING.toMs - PRICK_MS - 80,
            at: targetSender('leadHand', { x: 76, y: 100 }),
          },
          { atMs: 3400, arc: 120, degrees: 200, layer: 'behind', at: targetWorld(400, -560) },
        ],
      },
    ],
    effects: [WATERING.water, { ...EFFECTS.flash, atMs: PRICK_MS, at: SPINE }],
    camera: createPushIn({ fromMs: 1900, toMs: PRICK_MS + 60, x: -10, zoom: 1.18 }),
    ...createAccentTracks([
      ...WATERING.accents,
      { atMs: PRICK_MS, sound: 'zap', impact: 'heavy' },
      { atMs: SHAKING.toMs, sound: 'whoosh' },
    ]),
  },
};
