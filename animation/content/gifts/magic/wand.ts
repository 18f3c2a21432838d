import frogImage from '@lobehub/fluent-emoji-3d/assets/1f438.webp';
import wandImage from '@lobehub/fluent-emoji-3d/assets/1fa84.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const SPELL_MS = 1400;
const REVERSAL_MS = 2650;
const FROG_ON_GROUND = targetWorld(-125, 0);

/** The image of the frog is only a head. */
const FROG_BODY_ART: Shape[] = [
  { type: 'path', d: 'M-18 18L-38 2L-31 27M18 18L38 2L31 27', stroke: '#2FB872', strokeWidth: 14 },
  { type: 'ellipse', cy: 2, rx: 28, ry: 29, fill: createVerticalGradient('#2FB872', '#55DB8F') },
  { type: 'ellipse', cy: 7, rx: 16, ry: 21, fill: '#FFD566' },
  {
    type: 'path',
    d: 'M-20 0L-14 30h-8M20 0L14 30h8M-32 30h-13M32 30h13',
    stroke: '#27A565',
    strokeWidth: 8,
  },
];

const FROG_HOPS: Prop['keyframes'] = [
  { atMs: 1620, holdMs: 140, at: FROG_ON_GROUND },
  { atMs: 1860, scaleY: 0.75 },
  { atMs: 2180, arc: 90, scaleY: 1.05, degrees: -10 },
  { atMs: 2300, scaleY: 0.75, degrees: 0 },
  { atMs: REVERSAL_MS, ease: 'decelerate', scaleY: 1.1, at: targetWorld(-125, -130) },
];

export const WAND: GiftArt = {
  image: wandImage,
  use: {
    durationMs: 3500,
    keyMs: 900,
    sender: [
      { atMs: 280, expression: 'smug', leadArm: ARM_HOLDING_OUT, rearArm: ARMS.onHips.rearArm },
      ...repeatKeyframes(
        { fromMs: 460, toMs: 1080, count: 2 },
        {
          expression: 'talking',
          torsoDegrees: -6,
          leadArm: positionHand(100, -56),
          rearArm: ARMS.raised.rearArm,
          ...LEGS.apart,
        },
        { torsoDegrees: 3, leadArm: positionHand(84, 14) },
      ),
      {
        atMs: 1280,
        holdMs: 120,
        expression: 'surprised',
        torsoDegrees: -4,
        squash: -0.06,
        leadArm: positionHand(96, -56),
      },
      { atMs: 1520, holdMs: REVERSAL_MS - 1520, scale: 0.3, opacity: 0 },
      {
        atMs: 2860,
        ease: 'overshoot',
        pose: POSES.dizzy,
        scale: 1,
        opacity: 1,
        leadArm: ARM_HOLDING_OUT,
      },
      { atMs: 3200, expression: 'shy', torsoDegrees: 2, headDegrees: 6 },
    ],
    props: [
      {
        art: wandImage,
        size: 116,
        pivot: { x: -0.33, y: 0.33 },
        keyframes: [
          { atMs: 240, at: LEAD_HAND },
          ...repeatKeyframes(
            { fromMs: 460, toMs: 1080, count: 2 },
            { degrees: -44 },
            { degrees: 16 },
          ),
          { atMs: 1280, holdMs: 120, degrees: -76 },
          { atMs: 1850, arc: 90, holdMs: 800, degrees: 405, at: targetWorld(-50, -8) },
          { atMs: 2860, ease: 'overshoot', holdMs: 340, degrees: 340, at: LEAD_HAND },
        ],
      },
      {
        art: FROG_BODY_ART,
        size: 130,
        pivot: { x: 0, y: 0.34 },
        exit: 'cut',
        keyframes: FROG_HOPS,
      },
      { art: frogImage, size: 116, pivot: { x: 0, y: 0.88 }, exit: 'cut', keyframes: FROG_HOPS },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: 350,
        durationMs: 800,
        at: targetSender('leadHand', { x: 30, y: -76 }),
        distance: 54,
        lifetimeMs: 400,
      },
      ...[SPELL_MS, REVERSAL_MS - 60].map(atMs => ({
        ...EFFECTS.dust,
        particles: ['#C9A2FF', '#F3E6FF'].map(drawPuff),
        atMs,
        at: targetWorld(-125, -160),
        count: 6,
        size: 120,
        distance: 120,
        lifetimeMs: 450,
      })),
    ],
    haptics: [
      { atMs: SPELL_MS, type: 'heavy' },
      { atMs: REVERSAL_MS, type: 'light' },
    ],
  },
};
