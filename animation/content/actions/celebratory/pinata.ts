import candyImage from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import lollipopImage from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import pinataImage from '@lobehub/fluent-emoji-3d/assets/1fa85.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createBouncing, createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { drawString } from '../../props/handhelds';
import type { ActionArt } from '../actionArt';
import { PINATA_STICK } from './props/party';

const CATCH_MS = 650;
const MISS_MS = 1100;
const HIT_MS = 1950;
const END_MS = 3100;
const PINATA_CENTER = targetWorld(-10, -340);
const PINATA_BELLY = targetWorld(-10, -310);
const SWEETS = [candyImage, lollipopImage];

const WINDING_UP: PoseSpec = {
  ...POSES.crouch,
  expression: 'determined',
  torsoDegrees: -10,
  faceOffsetY: -6,
  leadArm: positionHand(96, -10),
};
const SWINGING: PoseSpec = { ...POSES.swing, lift: 14, faceOffsetY: -5, ...LEGS.jumping };

/** The rope and the piñata share these keyframes, so they stay attached. */
const DANGLING: Prop['keyframes'] = [
  { atMs: 200, layer: 'behind', at: targetWorld(-10, -540) },
  { atMs: 560, ease: 'bounce', holdMs: 380, at: PINATA_CENTER },
  { atMs: MISS_MS, ease: 'decelerate', holdMs: 160, degrees: 14, at: targetWorld(-40, -430) },
  { atMs: 1650, ease: 'bounce', holdMs: HIT_MS - 1650, degrees: 0, at: PINATA_CENTER },
  { atMs: HIT_MS + 260, ease: 'decelerate', degrees: 22, at: targetWorld(-40, -372) },
  { atMs: END_MS, ease: 'elastic', degrees: 0, at: PINATA_CENTER },
];

export const PINATA: ActionArt = {
  icon: pinataImage,
  durationMs: 3450,
  keyMs: HIT_MS + 110,
  sender: [
    { atMs: 280, pose: POSES.brandish, expression: 'happy', advance: -20 },
    { atMs: 480, pose: POSES.present },
    {
      atMs: 880,
      holdMs: 220,
      expression: 'happy',
      advance: -50,
      faceOffsetY: -6,
      leadArm: { aim: targetWorld(40, -280), handShape: 'point' },
    },
    { atMs: 1320, pose: POSES.giggle },
    ...createBouncing({ fromMs: 1420, toMs: 1750, count: 2 }),
    { atMs: HIT_MS + 100, moveMs: 140, holdMs: 140, pose: POSES.gasp, faceOffsetY: -6 },
    ...createJump(2620),
    { atMs: 3020, pose: POSES.pleased },
  ],
  receiver: [
    { atMs: 380, pose: POSES.lookUp, expression: 'starstruck' },
    { atMs: CATCH_MS, advance: -40, leadArm: ARM_HOLDING_OUT },
    { atMs: MISS_MS - 160, pose: WINDING_UP },
    { atMs: MISS_MS, ease: 'decelerate', pose: SWINGING },
    {
      atMs: 1320,
      ease: 'accelerate',
      holdMs: 160,
      expression: 'confused',
      lift: 0,
      squash: 0.08,
      ...LEGS.bent,
    },
    { atMs: HIT_MS - 140, pose: WINDING_UP, expression: 'angry', squash: 0.14 },
    {
      atMs: HIT_MS,
      ease: 'decelerate',
      holdMs: 160,
      pose: SWINGING,
      expression: 'laughing',
      lift: 24,
    },
    { atMs: 2340, ease: 'accelerate', pose: POSES.land },
    {
      atMs: 2580,
      ease: 'overshoot',
      holdMs: 480,
      pose: POSES.welcome,
      expression: 'starstruck',
      faceOffsetY: -6,
    },
  ],
  props: [
    { art: drawString(3), size: 200, pivot: { x: 0, y: 0.5 }, keyframes: DANGLING },
    { art: pinataImage, size: 160, keyframes: DANGLING },
    {
      art: PINATA_STICK,
      size: 160,
      pivot: { x: 0, y: 0.36 },
      contactArea: { x: 0, y: -0.42, radius: 0.06 },
      keyframes: [
        { atMs: 240, holdMs: 100, degrees: 20, at: targetSender('leadHand') },
        { atMs: CATCH_MS, arc: 40, degrees: -14, at: targetReceiver('leadHand') },
        { atMs: MISS_MS - 160, degrees: 4 },
        { atMs: 1320, holdMs: 160, degrees: -120 },
        { atMs: HIT_MS - 140, degrees: 6 },
        { atMs: HIT_MS, ease: 'accelerate', holdMs: 160, degrees: -30, contact: PINATA_BELLY },
        { atMs: 2340, degrees: -100 },
      ],
    },
  ],
  effects: [
    {
      type: 'burst',
      particles: SWEETS,
      atMs: HIT_MS,
      at: PINATA_CENTER,
      count: 7,
      size: 48,
      distance: 220,
      layer: 'behind',
      spinDegrees: 300,
    },
    {
      type: 'fall',
      particles: SWEETS,
      atMs: HIT_MS + 40,
      at: targetWorld(-10, -310),
      count: 8,
      size: 46,
      distance: 300,
      spread: 170,
      lifetimeMs: 600,
      spinDegrees: 260,
    },
  ],
  haptics: [
    { atMs: MISS_MS, type: 'selection' },
    { atMs: HIT_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: HIT_MS, strength: 7 }],
};
