import kittenImage from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createCuddledGift } from '../uses/cuddle';

export const KITTEN = createCuddledGift({
  pet: { art: kittenImage, size: 110 },
  arrival: [
    { atMs: 200, at: targetWorld(35, -48) },
    { atMs: 560, moveMs: 260, arc: 22, at: targetWorld(0, -48) },
    { atMs: 780, scaleY: 0.8, at: targetWorld(4, -39) },
  ],
  reaction: {
    durationMs: 1400,
    sender: [
      ...repeatKeyframes(
        { fromMs: 220, toMs: 700, count: 2 },
        {
          expression: 'laughing',
          headDegrees: -7,
          leadArm: positionHand(88, 14, 'open'),
          rearArm: positionHand(44, 16, 'open'),
        },
        { headDegrees: 4 },
      ),
      { atMs: 900, holdMs: 180, expression: 'loving', ...LEGS.heelUp },
    ],
    gift: [
      ...repeatKeyframes(
        { fromMs: 220, toMs: 700, count: 2 },
        { degrees: 14, at: targetSender('chest', { x: 86, y: -34 }) },
        { degrees: 0 },
      ),
      { atMs: 1080 },
    ],
    effects: [
      {
        ...EFFECTS.heartBurst,
        atMs: 620,
        at: targetSender('headTop'),
        distance: 120,
        layer: 'behind',
      },
    ],
  },
});
