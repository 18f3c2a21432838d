import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import notesImage from '@lobehub/fluent-emoji-3d/assets/1f3b6.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createDimming } from '../../props/dimming';
import type { ActionArt } from '../actionArt';
import { ACOUSTIC_GUITAR, BALCONY } from './props/courtship';

const BALCONY_MS = 420;
const HIGH_NOTE_MS = 2150;
const CATCH_MS = 2700;
const END_MS = 3080;
const BALCONY_HEIGHT = 68;
const RETREAT = -36;

const ON_BALCONY: PoseSpec = { lift: BALCONY_HEIGHT, faceOffsetY: 5 };

export const SERENADE: ActionArt = {
  icon: notesImage,
  durationMs: 3500,
  keyMs: 1560,
  sender: [
    {
      atMs: 420,
      pose: POSES.kneel,
      expression: 'smug',
      advance: RETREAT,
      leadArm: positionHand(86, -6),
      rearArm: positionHand(-14, 16),
    },
    ...repeatKeyframes(
      { fromMs: 600, toMs: 1920, count: 4 },
      { expression: 'laughing', headDegrees: -13, squash: 0.03, rearArm: positionHand(-8, 46) },
      { expression: 'kissing', headDegrees: -5, squash: 0, rearArm: positionHand(-14, 16) },
    ),
    {
      atMs: HIGH_NOTE_MS,
      ease: 'overshoot',
      holdMs: 340,
      expression: 'laughing',
      torsoDegrees: -9,
      headDegrees: -10,
      squash: -0.05,
      rearArm: ARMS.wide.rearArm,
    },
    {
      atMs: CATCH_MS,
      holdMs: END_MS - CATCH_MS,
      expression: 'winking',
      torsoDegrees: 2,
      headDegrees: -4,
      squash: 0,
    },
  ],
  receiver: [
    {
      atMs: BALCONY_MS,
      moveMs: 300,
      holdMs: 200,
      pose: POSES.land,
      expression: 'surprised',
      ...ON_BALCONY,
    },
    { atMs: 860, pose: ARMS.onCheeks, expression: 'loving', ...ON_BALCONY },
    ...createSwaying({ fromMs: 1100, toMs: 1900, count: 2 }),
    { atMs: HIGH_NOTE_MS, expression: 'happy', leadArm: positionHand(84, -20) },
    {
      atMs: HIGH_NOTE_MS + 180,
      holdMs: END_MS - HIGH_NOTE_MS - 180,
      expression: 'kissing',
      torsoDegrees: 9,
      leadArm: positionHand(108, -36, 'open'),
    },
    { atMs: END_MS + 200, ease: 'accelerate', pose: POSES.land, expression: 'happy' },
  ],
  props: [
    createDimming(60, 3450, 0.8),
    {
      art: moonImage,
      size: 90,
      keyframes: [
        { atMs: 400, holdMs: END_MS - 400, layer: 'behind', at: targetWorld(-200, -386) },
      ],
    },
    {
      art: BALCONY,
      size: 230,
      pivot: { x: 0, y: 0.5 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: BALCONY_MS - 300, scaleY: 0, at: targetWorld(125, 8) },
        { atMs: BALCONY_MS, holdMs: END_MS - BALCONY_MS, scaleY: 1 },
        { atMs: END_MS + 200, ease: 'accelerate', scaleY: 0 },
      ],
    },
    {
      art: ACOUSTIC_GUITAR,
      size: 190,
      pivot: { x: -0.22, y: 0 },
      rotatesWithBone: true,
      keyframes: [
        {
          atMs: 340,
          holdMs: END_MS - 340,
          degrees: -22,
          at: targetSender('belly', { x: -4, y: 2 }),
        },
      ],
    },
    {
      art: roseImage,
      size: 92,
      pivot: { x: 0, y: 0.24 },
      keyframes: [
        { atMs: HIGH_NOTE_MS - 60, holdMs: 180, at: targetReceiver('leadHand') },
        {
          atMs: CATCH_MS,
          arc: 70,
          holdMs: END_MS - CATCH_MS,
          degrees: -275,
          at: targetSender('mouth'),
          contact: targetSender('mouth'),
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      type: 'stream',
      atMs: 600,
      durationMs: 1500,
      at: targetWorld(-60, -170),
      to: targetWorld(20, -410),
      count: 5,
      size: 48,
      distance: 0,
      spread: 110,
      lifetimeMs: 900,
    },
    {
      type: 'twinkle',
      particles: [heartImage],
      atMs: 1000,
      at: targetReceiver('head'),
      distance: 122,
    },
  ],
  haptics: [
    { atMs: 600, type: 'selection' },
    { atMs: CATCH_MS, type: 'success' },
  ],
};
