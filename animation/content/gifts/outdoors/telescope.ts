import telescopeImage from '@lobehub/fluent-emoji-3d/assets/1f52d.webp';
import planetImage from '@lobehub/fluent-emoji-3d/assets/1fa90.webp';
import { targetSelf, targetWorld } from '../../../engine/clips/format/targets';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';
import { createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import {
  REACHING_BEHIND,
  createReachBehind,
  createRetrieval,
  createStowing,
} from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const RAISE_MS = 640;
const SIGHTING_MS = 1700;
const LOWER_MS = 2400;
const STOW_MS = 3200;
const PLANET = targetWorld(96, -392);
const SILVER = createVerticalGradient('#FFFFFF', '#B4B1CC');

/** The eyepiece is at x = -46. */
const EYEPIECE: Shape[] = [
  { type: 'rect', x: -46, y: -6, width: 40, height: 12, rx: 2, fill: SILVER },
  { type: 'rect', x: -47, y: -7.5, width: 9, height: 15, rx: 2, fill: '#5B4FE0' },
];
const TUBE: Shape[] = [
  { type: 'ellipse', cx: 42, rx: 6, ry: 12, fill: '#8FE3FF' },
  { type: 'rect', x: -18, y: -10, width: 54, height: 20, rx: 3, fill: SILVER },
  { type: 'rect', x: -20, y: -11, width: 6, height: 22, rx: 2, fill: '#FFC83D' },
  { type: 'rect', x: 28, y: -14, width: 14, height: 28, rx: 3, fill: '#5B4FE0' },
];

export const TELESCOPE: GiftArt = {
  image: telescopeImage,
  use: {
    durationMs: 3500,
    keyMs: 1950,
    sender: [
      createReachBehind(140),
      { atMs: 380, pose: POSES.offer, advance: -30, leadArm: positionHand(88, 0, 'grip') },
      {
        atMs: RAISE_MS,
        expression: 'winking',
        advance: -46,
        headDegrees: -12,
        leadArm: { reach: targetSelf('eye', { x: 58, y: 16 }), bend: 'forward' },
        rearArm: ARMS.onHips.rearArm,
      },
      { atMs: 1000, torsoDegrees: -10, headDegrees: -20, ...LEGS.apart },
      { atMs: 1380, torsoDegrees: 0, headDegrees: -8 },
      {
        atMs: SIGHTING_MS,
        holdMs: 460,
        expression: 'surprised',
        lookAt: PLANET,
        torsoDegrees: -10,
        headDegrees: -18,
        squash: -0.03,
      },
      {
        atMs: LOWER_MS,
        expression: 'laughing',
        torsoDegrees: 0,
        headDegrees: -10,
        faceOffsetY: -5,
        leadArm: positionHand(88, 24, 'grip'),
        rearArm: ARMS.raised.rearArm,
      },
      { atMs: 2700, arc: 24, holdMs: 200 },
      { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'happy', lookAt: 'partner' },
    ],
    receiver: [
      { atMs: 700, holdMs: 300, pose: POSES.think, lookAt: 'partner', advance: -50 },
      { atMs: 1400, holdMs: 300, pose: POSES.lookUp, lookAt: PLANET },
      {
        atMs: 2000,
        holdMs: 900,
        pose: POSES.lookUp,
        expression: 'surprised',
        leadArm: { shoulderDegrees: -120, elbowDegrees: -24, handShape: 'point' },
      },
      { atMs: 3150, pose: POSES.pleased, lookAt: 'partner' },
    ],
    props: [
      {
        art: planetImage,
        size: 124,
        entrance: 'fade',
        exit: 'fade',
        keyframes: [
          { atMs: 1200, scale: 0.15, layer: 'behind', at: PLANET },
          { atMs: SIGHTING_MS + 150, moveMs: 300, ease: 'overshoot', scale: 1 },
          { atMs: 2850, degrees: 16 },
          { atMs: 3150, scale: 0.15 },
        ],
      },
      {
        art: EYEPIECE,
        size: 150,
        pivot: { x: -0.08, y: 0.08 },
        parts: [
          {
            art: TUBE,
            keyframes: [
              { atMs: 0, x: -30 },
              { atMs: RAISE_MS + 160, moveMs: 160, ease: 'overshoot', x: 0 },
              { atMs: 2900, moveMs: 160, x: -30 },
            ],
          },
        ],
        keyframes: [
          ...createRetrieval(140, { at: LEAD_HAND }),
          { atMs: RAISE_MS, degrees: -10 },
          { atMs: 1000, degrees: -30 },
          { atMs: 1380, degrees: -8 },
          { atMs: SIGHTING_MS, holdMs: 460, degrees: -28 },
          { atMs: LOWER_MS, degrees: -10 },
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: SIGHTING_MS,
        durationMs: 800,
        at: PLANET,
        count: 4,
        distance: 74,
        layer: 'behind',
      },
    ],
    timeOfDay: [{ atMs: RAISE_MS, moveMs: 400, holdMs: 2400, value: 'night' }],
    ...createAccentTracks([
      { atMs: RAISE_MS + 100, sound: 'click' },
      { atMs: SIGHTING_MS, sound: 'sparkle', impact: 'tap' },
    ]),
  },
};
