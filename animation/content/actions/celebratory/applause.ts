import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import clappingImage from '@lobehub/fluent-emoji-3d/assets/1f44f.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const OVATION_MS = 1050;
const BOW_MS = 1650;
const CATCH_MS = 2350;
const END_MS = 2850;
const AUDIENCE_POSITIONS = [-218, -14, 226];

function createAudienceHands(x: number, index: number): Prop {
  const entranceMs = OVATION_MS + index * 70;
  return {
    art: clappingImage,
    size: 96,
    keyframes: [
      { atMs: entranceMs, layer: 'front', scaleX: x > 0 ? 1 : -1, at: targetWorld(x, -32) },
      ...repeatKeyframes(
        { fromMs: entranceMs + 110, toMs: END_MS, count: 7 },
        { scale: 0.86, degrees: 8 },
        { scale: 1.05, degrees: -8 },
      ),
    ],
  };
}

export const APPLAUSE: ActionArt = {
  icon: clappingImage,
  durationMs: 3200,
  keyMs: BOW_MS + 100,
  sender: [
    { atMs: 160, expression: 'content', headDegrees: -6 },
    ...createClapping({ fromMs: 300, toMs: 900, count: 2 }),
    { atMs: OVATION_MS - 50, expression: 'laughing', torsoDegrees: -4, ...LEGS.heelUp },
    ...createClapping({ fromMs: OVATION_MS + 30, toMs: END_MS, count: 9 }),
  ],
  receiver: [
    { atMs: 420, holdMs: 120, expression: 'confused', headTurn: -1 },
    {
      atMs: 800,
      holdMs: 200,
      expression: 'surprised',
      headTurn: 1,
      rearArm: positionHand(0, 0, 'open'),
    },
    { atMs: 1340, ease: 'overshoot', pose: POSES.welcome, advance: -20 },
    { atMs: BOW_MS, holdMs: 280, pose: POSES.bow, torsoDegrees: 20, headDegrees: 4 },
    { atMs: CATCH_MS - 100, holdMs: 100, pose: POSES.present, leadArm: positionHand(100, -36) },
    {
      atMs: CATCH_MS + 200,
      ease: 'overshoot',
      holdMs: 300,
      expression: 'winking',
      leadArm: positionHand(88, 4),
      ...LEGS.heelUp,
    },
  ],
  props: [
    ...AUDIENCE_POSITIONS.map(createAudienceHands),
    {
      art: roseImage,
      size: 100,
      pivot: { x: 0, y: 0.32 },
      keyframes: [
        { atMs: CATCH_MS - 480, degrees: -360, at: targetWorld(-22, -40) },
        { atMs: CATCH_MS, arc: 280, holdMs: 500, degrees: 0, at: targetReceiver('leadHand') },
      ],
      entrance: 'cut',
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      atMs: OVATION_MS,
      at: targetSender('chest'),
      size: 26,
      distance: 50,
      lifetimeMs: 300,
    },
    { ...EFFECTS.sparkles, atMs: OVATION_MS, at: targetReceiver('head'), count: 4, distance: 124 },
  ],
  haptics: [
    { atMs: 500, type: 'light' },
    { atMs: 900, type: 'light' },
    { atMs: CATCH_MS, type: 'success' },
  ],
};
