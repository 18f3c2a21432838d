import balloonImage from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { HEART_BALLOONS } from './props/hearts';

const GRAB_MS = 1150;
const AIRBORNE_MS = 1750;
const RELEASE_MS = 2750;
const LANDING_MS = 3050;
const DRIFTING = { fromMs: 2250, toMs: RELEASE_MS, count: 1 };

const HOLDING_STRINGS = positionHand(-122, -30);

export const BALLOON_RIDE: ActionArt = {
  icon: balloonImage,
  durationMs: 3450,
  keyMs: 2250,
  sender: [
    { atMs: 340, ease: 'overshoot', holdMs: 120, pose: POSES.pleased, rearArm: HOLDING_STRINGS },
    { atMs: 820, expression: 'surprised', advance: 40, lift: 34, faceOffsetY: 6, ...LEGS.jumping },
    {
      atMs: GRAB_MS,
      holdMs: 140,
      expression: 'winking',
      advance: 80,
      lift: 46,
      leadArm: positionHand(92, 18),
    },
    { atMs: AIRBORNE_MS, expression: 'laughing', advance: 96, lift: 88, faceOffsetY: 2 },
    ...repeatKeyframes(
      DRIFTING,
      { advance: 70, lift: 94, rootDegrees: 4, ...LEGS.heelUp },
      { advance: 44, lift: 84, rootDegrees: -3, ...LEGS.jumping },
    ),
    { atMs: LANDING_MS, ease: 'accelerate', pose: POSES.land, advance: 20 },
  ],
  receiver: [
    { atMs: 440, holdMs: 200, pose: POSES.adore, expression: 'starstruck', faceOffsetY: -6 },
    { atMs: 920, pose: POSES.crouch, expression: 'surprised' },
    {
      atMs: GRAB_MS,
      holdMs: 140,
      pose: POSES.pleased,
      squash: -0.05,
      leadArm: { reach: targetPartner('leadHand', { x: 8 }), handShape: 'fist' },
    },
    {
      atMs: AIRBORNE_MS,
      expression: 'surprised',
      advance: -30,
      lift: 50,
      faceOffsetY: 7,
      ...LEGS.jumping,
    },
    ...repeatKeyframes(
      DRIFTING,
      {
        expression: 'loving',
        advance: -24,
        lift: 64,
        rootDegrees: 14,
        headDegrees: -14,
        faceOffsetY: -3,
        rearArm: ARMS.wide.rearArm,
      },
      { advance: 10, lift: 60, rootDegrees: 6, ...LEGS.heelUp },
    ),
    {
      atMs: LANDING_MS - 40,
      ease: 'accelerate',
      pose: POSES.land,
      expression: 'laughing',
      advance: 0,
    },
  ],
  props: [
    {
      art: HEART_BALLOONS,
      size: 220,
      pivot: { x: 0, y: 0.32 },
      exit: 'fade',
      keyframes: [
        { atMs: 300, layer: 'behind', degrees: 0, at: targetSender('rearHand') },
        { atMs: GRAB_MS, degrees: -16 },
        { atMs: AIRBORNE_MS, degrees: -32 },
        { atMs: RELEASE_MS, degrees: -22 },
        { atMs: 3250, arc: 10, degrees: 0, at: targetWorld(-220, -520) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.dust, atMs: GRAB_MS + 200, at: targetReceiver('ground') },
    {
      type: 'fall',
      particles: EFFECTS.sparkles.particles,
      atMs: AIRBORNE_MS - 200,
      durationMs: 1100,
      at: targetWorld(40, -110),
      count: 6,
      distance: 100,
      spread: 300,
    },
  ],
  haptics: [
    { atMs: GRAB_MS, type: 'light' },
    { atMs: LANDING_MS, type: 'light' },
  ],
};
