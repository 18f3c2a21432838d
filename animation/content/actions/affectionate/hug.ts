import huggingImage from '@lobehub/fluent-emoji-3d/assets/1f917.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

/** The heads tilt apart, so that both faces show while the bodies touch. */
const EMBRACE: PoseSpec = {
  expression: 'content',
  torsoDegrees: 2,
  headDegrees: -19,
  headTurn: 0,
  leadArm: { reach: targetPartner('back', { x: -6, y: -16 }), handShape: 'open', layer: 'behind' },
  rearArm: { reach: targetPartner('ribs', { x: -8, y: -10 }), handShape: 'open' },
};
const ROCKING = { fromMs: 1350, toMs: 2150, count: 2 };

export const HUG: ActionArt = {
  icon: huggingImage,
  durationMs: 3100,
  keyMs: 1750,
  sender: [
    { atMs: 320, ease: 'overshoot', holdMs: 80, pose: POSES.welcome },
    { atMs: 860, advance: 76, expression: 'laughing' },
    { atMs: 1080, pose: EMBRACE, advance: 100, travel: 'slide', squash: 0.05, ...LEGS.heelUp },
    ...repeatKeyframes(
      ROCKING,
      { torsoDegrees: 7, squash: -0.02 },
      { torsoDegrees: -2, squash: 0.02 },
    ),
    { atMs: 2550, holdMs: 120, pose: POSES.pleased, advance: 52 },
  ],
  receiver: [
    { atMs: 380, moveMs: 180, expression: 'surprised', squash: -0.04, headDegrees: -5 },
    { atMs: 860, pose: POSES.welcome, advance: 48 },
    {
      atMs: 1080,
      pose: EMBRACE,
      advance: 54,
      squash: 0.05,
      rearArm: { reach: targetPartner('ribs', { x: -6, y: 20 }), handShape: 'open' },
    },
    ...repeatKeyframes(
      ROCKING,
      { torsoDegrees: -3, squash: -0.02 },
      { torsoDegrees: 6, squash: 0.02 },
    ),
    { atMs: 2550, holdMs: 200, pose: POSES.adore, advance: 10 },
  ],
  effects: [
    {
      ...EFFECTS.risingHearts,
      atMs: 1050,
      durationMs: 1100,
      at: targetWorld(22, -345),
      count: 4,
      spread: 190,
    },
  ],
  haptics: [{ atMs: 1080, type: 'light' }],
};
