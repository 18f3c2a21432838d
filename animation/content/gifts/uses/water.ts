import seedlingImage from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1850;
const BLOOM_MS = 1400;
const SOIL = targetWorld(-6, 0);
const STEM_BASE = { x: 0, y: 0.44 };

const WATERING_CAN_ART: Shape[] = [
  { type: 'path', d: 'M-24 -14C-54 -22 -52 22 -24 18', stroke: '#1E9C8B', strokeWidth: 7 },
  { type: 'path', d: 'M10 18L38 -12', stroke: '#27B5A0', strokeWidth: 9 },
  {
    type: 'rect',
    x: -28,
    y: -22,
    width: 46,
    height: 52,
    rx: 9,
    fill: createVerticalGradient('#5FE3C8', '#1E9C8B'),
  },
  { type: 'ellipse', cx: -5, cy: -20, rx: 19, ry: 4, fill: '#14705F' },
  { type: 'ellipse', rx: 12, ry: 6, fill: '#FFC83D', transform: { x: 39, y: -14, rotate: 45 } },
];

interface WaterOptions {
  plant: GiftProp;
  reaction: Reaction;
}

export function createWateredGift({ plant, reaction }: WaterOptions): GiftArt {
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: BLOOM_MS + 130,
    sender: [
      {
        atMs: 340,
        expression: 'happy',
        advance: -60,
        faceOffsetY: 5,
        leadArm: positionHand(62, 14),
        rearArm: ARMS.onHips.rearArm,
      },
      ...repeatKeyframes(
        { fromMs: 560, toMs: BLOOM_MS, count: 2 },
        { expression: 'content', headDegrees: 7, leadArm: positionHand(72, -14), ...LEGS.heelUp },
        { leadArm: positionHand(66, -4) },
      ),
      {
        atMs: 1600,
        holdMs: 250,
        expression: 'starstruck',
        headDegrees: -8,
        faceOffsetY: -3,
        leadArm: positionHand(50, 40),
        ...LEGS.straight,
      },
    ],
    props: [
      {
        art: seedlingImage,
        size: 60,
        pivot: STEM_BASE,
        exit: 'cut',
        keyframes: [
          { atMs: 220, holdMs: 560, at: SOIL },
          { atMs: 1100, ease: 'elastic', scale: 1.3 },
          { atMs: BLOOM_MS, scaleX: 1.2, scaleY: 0.8 },
        ],
      },
      {
        ...plant,
        pivot: STEM_BASE,
        entrance: 'cut',
        keyframes: [
          { atMs: BLOOM_MS, scale: 0.35, layer: 'behind', at: SOIL },
          { atMs: USE_MS, ease: 'overshoot', scale: 1 },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
      {
        art: WATERING_CAN_ART,
        size: 104,
        pivot: { x: -0.42, y: 0 },
        keyframes: [
          { atMs: 280, at: LEAD_HAND },
          { atMs: 560, holdMs: 760, degrees: 38 },
          { atMs: 1560, degrees: 10 },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.waterStream,
        atMs: 520,
        durationMs: 700,
        at: targetSender('leadHand', { x: 80, y: 42 }),
        to: targetWorld(-2, -24),
        size: 17,
        distance: 16,
      },
      { ...EFFECTS.sparkleBurst, atMs: BLOOM_MS, at: targetWorld(-6, -130), count: 4 },
    ],
    haptics: [{ atMs: BLOOM_MS, type: 'success' }],
  });
  return { image: plant.art, use };
}
