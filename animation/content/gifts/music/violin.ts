import violinImage from '@lobehub/fluent-emoji-3d/assets/1f3bb.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const BOW_ART: Shape[] = [
  { type: 'path', d: 'M3 46V-46', stroke: '#FFF3D6', strokeWidth: 2.5 },
  { type: 'path', d: 'M-2 48V-42L3 -47', stroke: '#4A2A22', strokeWidth: 3 },
];
const DOWN_BOW = positionHand(0, 40);
const UP_BOW = positionHand(28, 12);

export const VIOLIN: GiftArt = {
  image: violinImage,
  use: {
    durationMs: 3400,
    keyMs: 1020,
    sender: [
      {
        atMs: 320,
        expression: 'content',
        headDegrees: 9,
        leadArm: positionHand(98, 8),
        rearArm: DOWN_BOW,
      },
      ...repeatKeyframes(
        { fromMs: 680, toMs: 1700, count: 2 },
        { torsoDegrees: 4, rearArm: UP_BOW },
        { torsoDegrees: -8, rearArm: DOWN_BOW },
      ),
      ...repeatKeyframes(
        { fromMs: 1820, toMs: 2380, count: 4 },
        { expression: 'crying', squash: -0.04, rearArm: UP_BOW, ...LEGS.heelUp },
        { rearArm: positionHand(16, 24) },
      ),
      {
        atMs: 2740,
        holdMs: 300,
        pose: POSES.bow,
        torsoDegrees: 14,
        leadArm: positionHand(98, 8),
        rearArm: { ...ARMS.wide.rearArm, handShape: 'fist' },
      },
    ],
    props: [
      {
        art: violinImage,
        size: 128,
        pivot: { x: -0.33, y: 0.35 },
        rotatesWithBone: true,
        keyframes: [
          { atMs: 280, holdMs: 2760, degrees: 58, at: targetSender('chest', { x: 6, y: -18 }) },
        ],
      },
      {
        art: BOW_ART,
        size: 124,
        pivot: { x: 0, y: 0.42 },
        keyframes: [
          { atMs: 300, holdMs: 2080, degrees: 42, at: REAR_HAND },
          { atMs: 2740, holdMs: 300, degrees: -30 },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 450,
        durationMs: 1800,
        at: targetWorld(-4, -220),
        count: 4,
        size: 44,
        distance: 180,
        spread: 60,
        lifetimeMs: 1200,
      },
    ],
  },
};
