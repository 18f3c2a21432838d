import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import notesImage from '@lobehub/fluent-emoji-3d/assets/1f3b6.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { ACOUSTIC_GUITAR } from './props/courtship';

const REVEAL_MS = 220;
const HIGH_NOTE_MS = 1900;
const THROW_MS = 2100;
const CATCH_MS = 2480;
const FLOURISH_MS = 3000;
const END_MS = 3040;
const ROSE = { prop: 'rose' };

export const SERENADE: ActionArt = {
  icon: notesImage,
  durationMs: 3500,
  keyMs: 1560,
  sender: [
    { atMs: REVEAL_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner' },
    {
      atMs: 480,
      pose: POSES.kneel,
      advance: -24,
      leadArm: positionHand(82, -4, 'grip'),
      rearArm: positionHand(-14, 16),
    },
    ...repeatKeyframes(
      { fromMs: 640, toMs: 1720, count: 4 },
      { expression: 'talking', headDegrees: -14, squash: 0.03, rearArm: positionHand(-8, 42) },
      { expression: 'happy', headDegrees: -8, squash: 0, rearArm: positionHand(-14, 16) },
    ),
    {
      atMs: HIGH_NOTE_MS,
      holdMs: 200,
      expression: 'laughing',
      torsoDegrees: -9,
      headDegrees: -10,
      squash: -0.05,
      ...ARMS.raised,
    },
    { atMs: CATCH_MS - 160, expression: 'surprised', lookAt: ROSE },
    {
      atMs: CATCH_MS,
      holdMs: 200,
      expression: 'smug',
      lookAt: 'partner',
      torsoDegrees: 2,
      headDegrees: -8,
      squash: 0,
      ...ARMS.out,
    },
    { atMs: FLOURISH_MS - 180, leadArm: positionHandAtMouth(24, 4) },
    {
      atMs: FLOURISH_MS,
      holdMs: 160,
      expression: 'laughing',
      lookAt: ROSE,
      leadArm: ARMS.raised.leadArm,
    },
  ],
  receiver: [
    { atMs: 300, expression: 'surprised', lookAt: 'partner' },
    { atMs: 520, ease: 'decelerate', holdMs: 140, pose: POSES.gasp },
    { atMs: 900, pose: ARMS.onCheeks, expression: 'shy', torsoDegrees: 8 },
    ...repeatKeyframes(
      { fromMs: 1150, toMs: 1500, count: 1 },
      { expression: 'loving', torsoDegrees: 10, headDegrees: 6 },
      { torsoDegrees: 3, headDegrees: -4 },
    ),
    { atMs: 1700, pose: REACHING_BEHIND, expression: 'happy' },
    { atMs: THROW_MS - 160, leadArm: positionHand(80, -14, 'grip') },
    {
      atMs: THROW_MS,
      holdMs: 260,
      lookAt: ROSE,
      torsoDegrees: 10,
      leadArm: positionHand(104, -40, 'open'),
    },
    {
      atMs: CATCH_MS + 100,
      holdMs: END_MS - CATCH_MS - 100,
      pose: POSES.giggle,
      lookAt: 'partner',
    },
    { atMs: END_MS + 300, pose: ARMS.clasped, expression: 'happy' },
  ],
  props: [
    {
      art: ACOUSTIC_GUITAR,
      size: 180,
      pivot: { x: -0.22, y: 0 },
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.7, degrees: -90, layer: 'behind', at: targetSender('belly') },
        { atMs: 360, scale: 1, degrees: -40, at: targetSender('belly', { x: 70 }) },
        { atMs: 480, degrees: -22, layer: 'held', at: targetSender('belly', { x: -4, y: 2 }) },
        { atMs: HIGH_NOTE_MS, moveMs: 160, degrees: -40, at: LEAD_HAND },
        {
          atMs: HIGH_NOTE_MS + 600,
          ease: 'linear',
          arc: 130,
          degrees: -200,
          layer: 'behind',
          at: targetWorld(-460, -330),
        },
      ],
    },
    {
      name: ROSE.prop,
      art: roseImage,
      size: 88,
      pivot: { x: 0, y: 0.24 },
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        ...createRetrieval(1700, { at: targetReceiver('leadHand') }),
        { atMs: THROW_MS, degrees: -30 },
        {
          atMs: CATCH_MS,
          ease: 'linear',
          arc: 60,
          holdMs: FLOURISH_MS - 180 - CATCH_MS,
          degrees: -275,
          at: targetSender('mouth'),
          contact: targetSender('mouth'),
        },
        { atMs: FLOURISH_MS, degrees: -340, at: LEAD_HAND },
        { atMs: 3480, ease: 'linear', degrees: -520, at: targetWorld(-20, -540) },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      type: 'stream',
      atMs: 640,
      durationMs: 1300,
      at: targetWorld(-50, -190),
      to: targetWorld(10, -390),
      count: 5,
      size: 44,
      distance: 0,
      spread: 70,
      lifetimeMs: 900,
      layer: 'behind',
    },
    {
      type: 'twinkle',
      particles: [heartImage],
      atMs: 1000,
      durationMs: 1800,
      at: targetReceiver('head'),
      distance: 116,
      layer: 'behind',
    },
  ],
  timeOfDay: [{ atMs: 280, moveMs: 240, holdMs: 2940, value: 'night' }],
  camera: createPushIn({ fromMs: 1200, toMs: 2900, zoom: 1.1, y: -214, x: 0 }),
  haptics: [
    { atMs: 640, type: 'selection' },
    { atMs: CATCH_MS, type: 'success' },
  ],
  sounds: [
    { atMs: 640, name: 'strum' },
    { atMs: 1340, name: 'strum' },
    { atMs: CATCH_MS, name: 'chime' },
  ],
};
