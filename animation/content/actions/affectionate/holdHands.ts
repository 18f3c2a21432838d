import twoHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f495.webp';
import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const BRUSH_MS = 800;
const CLASP_MS = 1500;
const SWINGING = { fromMs: 1950, toMs: 2790, count: 2 };

const LOOKING_AWAY: PoseSpec = {
  expression: 'shy',
  headDegrees: -6,
  headTurn: -1,
  rearArm: ARMS.behindBack.rearArm,
};
const FLINCH: ActorKeyframe = {
  atMs: BRUSH_MS + 220,
  ease: 'decelerate',
  holdMs: 140,
  pose: ARMS.clasped,
  expression: 'surprised',
  squash: -0.05,
  torsoDegrees: -6,
  headTurn: 1.2,
};
const SWING_UP: PoseSpec = {
  expression: 'laughing',
  lift: 10,
  squash: -0.02,
  headDegrees: -6,
  rearArm: ARMS.out.rearArm,
  ...LEGS.heelUp,
};
const SWING_DOWN: PoseSpec = { lift: 0, squash: 0.03, headDegrees: 3, ...LEGS.straight };

export const HOLD_HANDS: ActionArt = {
  icon: twoHeartsImage,
  durationMs: 3200,
  keyMs: 2200,
  sender: [
    { atMs: 460, pose: POSES.whistle, advance: 30 },
    { atMs: BRUSH_MS, holdMs: 80, leadArm: { reach: targetWorld(-18, -112), handShape: 'open' } },
    FLINCH,
    {
      atMs: CLASP_MS,
      holdMs: 200,
      pose: LOOKING_AWAY,
      headTurn: 1.2,
      leadArm: { reach: targetWorld(-4, -112), handShape: 'open' },
    },
    ...repeatKeyframes(
      SWINGING,
      { ...SWING_UP, leadArm: { reach: targetWorld(-4, -164), handShape: 'fist' } },
      { ...SWING_DOWN, leadArm: { reach: targetWorld(-4, -106) } },
    ),
  ],
  receiver: [
    { atMs: 520, pose: LOOKING_AWAY, advance: 30 },
    { atMs: BRUSH_MS, holdMs: 80, leadArm: { reach: targetWorld(22, -108), handShape: 'open' } },
    FLINCH,
    {
      atMs: CLASP_MS + 80,
      holdMs: 120,
      pose: LOOKING_AWAY,
      expression: 'content',
      headTurn: 1,
      leadArm: { reach: targetPartner('leadHand', { x: 10 }) },
    },
    ...repeatKeyframes(SWINGING, SWING_UP, SWING_DOWN),
  ],
  effects: [
    { ...EFFECTS.sparkleBurst, atMs: BRUSH_MS, at: targetWorld(0, -104), count: 4, distance: 50 },
    {
      ...EFFECTS.risingHearts,
      atMs: CLASP_MS + 80,
      at: targetWorld(0, -310),
      size: 50,
      spread: 60,
    },
  ],
  haptics: [
    { atMs: BRUSH_MS, type: 'selection' },
    { atMs: CLASP_MS + 80, type: 'light' },
  ],
};
