import revolvingHeartsImage from '@lobehub/fluent-emoji-3d/assets/1f49e.webp';
import discoBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import type { ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createDimming } from '../../props/dimming';
import type { ActionArt } from '../actionArt';
import { SPOTLIGHT } from './props/courtship';

const HOLD_MS = 1000;
const TWIRL_MS = 2150;
const DIP_MS = 2650;
const END_MS = 3080;
const STEPPING = { fromMs: 1380, toMs: 1820, count: 1 };

const HAND_IN_HAND: ArmSpec = { reach: targetPartner('leadHand', { x: 8 }), handShape: 'fist' };
const DANCE_HOLD: PoseSpec = { expression: 'content', headDegrees: -4, rearArm: ARMS.wide.rearArm };

export const SLOW_DANCE: ActionArt = {
  icon: revolvingHeartsImage,
  durationMs: 3500,
  keyMs: DIP_MS + 200,
  sender: [
    {
      atMs: 380,
      holdMs: 220,
      pose: POSES.bow,
      torsoDegrees: 16,
      headDegrees: 0,
      leadArm: { reach: targetWorld(-10, -140), handShape: 'open' },
    },
    { atMs: HOLD_MS, pose: DANCE_HOLD, advance: 46, leadArm: positionHand(72, -4) },
    ...repeatKeyframes(
      STEPPING,
      { advance: 86, torsoDegrees: 6 },
      { advance: 6, torsoDegrees: -6 },
    ),
    {
      atMs: TWIRL_MS - 80,
      holdMs: 260,
      expression: 'laughing',
      advance: 26,
      headDegrees: -10,
      leadArm: positionHand(96, -62, 'open'),
      rearArm: ARMS.behindBack.rearArm,
    },
    {
      atMs: DIP_MS,
      holdMs: END_MS - DIP_MS,
      expression: 'loving',
      advance: 76,
      torsoDegrees: 6,
      headDegrees: -6,
      leadArm: { reach: targetPartner('chest', { x: -14, y: 16 }), layer: 'behind' },
      rearArm: ARMS.raised.rearArm,
      ...LEGS.lunging,
    },
  ],
  receiver: [
    { atMs: 420, holdMs: 180, pose: POSES.gasp, expression: 'shy' },
    { atMs: HOLD_MS, pose: DANCE_HOLD, advance: 46, leadArm: HAND_IN_HAND },
    ...repeatKeyframes(
      STEPPING,
      { advance: 6, torsoDegrees: -6 },
      { advance: 86, torsoDegrees: 6 },
    ),
    {
      atMs: TWIRL_MS - 80,
      pose: POSES.welcome,
      expression: 'laughing',
      advance: 36,
      travel: 'slide',
      facing: 'away',
      lift: 8,
      ...LEGS.heelUp,
    },
    { atMs: TWIRL_MS + 180, facing: 'partner', advance: 44, travel: 'slide' },
    {
      atMs: DIP_MS,
      holdMs: END_MS - DIP_MS,
      advance: 86,
      travel: 'slide',
      lift: 0,
      rootDegrees: -28,
      torsoDegrees: -12,
      headDegrees: -6,
      leadArm: { reach: targetPartner('chest', { x: 8 }) },
      leadLeg: { hipDegrees: -52, kneeDegrees: 34 },
      rearLeg: { hipDegrees: 6, kneeDegrees: 18 },
    },
  ],
  inFront: [{ atMs: TWIRL_MS, role: 'receiver' }],
  props: [
    createDimming(60, 3450, 0.7),
    {
      art: SPOTLIGHT,
      size: 540,
      isLighting: true,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [{ atMs: 420, holdMs: END_MS - 320, layer: 'behind', at: targetWorld(0, -240) }],
    },
    {
      art: discoBallImage,
      size: 92,
      keyframes: [
        { atMs: 240, layer: 'behind', at: targetWorld(0, -520) },
        { atMs: 700, ease: 'overshoot', holdMs: END_MS - 700, at: targetWorld(0, -416) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.sparkles, atMs: 700, at: targetWorld(0, -410), size: 28, distance: 62 },
    ...[-200, 200].map(x => ({
      ...EFFECTS.risingNotes,
      atMs: HOLD_MS - 200,
      durationMs: 1100,
      at: targetWorld(x, -300),
      spread: 60,
    })),
    {
      ...EFFECTS.risingHearts,
      atMs: DIP_MS - 260,
      at: targetWorld(120, -300),
      count: 4,
      size: 44,
      lifetimeMs: 700,
    },
  ],
  haptics: [
    { atMs: HOLD_MS, type: 'selection' },
    { atMs: DIP_MS, type: 'success' },
  ],
};
