import cactusImage from '@lobehub/fluent-emoji-3d/assets/1f335.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createWateredGift } from '../uses/water';

const SPINE = targetWorld(-58, -112);

export const CACTUS = createWateredGift({
  plant: { art: cactusImage, size: 170 },
  reaction: {
    durationMs: 1650,
    sender: [
      {
        atMs: 300,
        holdMs: 80,
        pose: POSES.leanIn,
        expression: 'happy',
        leadArm: { reach: SPINE, handShape: 'point' },
      },
      {
        atMs: 560,
        ease: 'decelerate',
        pose: POSES.jump,
        expression: 'shouting',
        lift: 70,
        advance: -72,
      },
      { atMs: 760, ease: 'accelerate', pose: POSES.land, expression: 'hurt' },
      ...repeatKeyframes(
        { fromMs: 840, toMs: 1260, count: 3 },
        {
          expression: 'crying',
          squash: 0,
          leadArm: positionHand(84, -24, 'open'),
          ...LEGS.knockKneed,
        },
        { leadArm: positionHand(88, 12, 'open') },
      ),
    ],
    effects: [{ ...EFFECTS.impact, atMs: 340, at: SPINE, size: 60 }],
    haptics: [{ atMs: 360, type: 'heavy' }],
  },
});
