import roseImage from '@lobehub/fluent-emoji-3d/assets/1f339.webp';
import clappingImage from '@lobehub/fluent-emoji-3d/assets/1f44f.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createApplauding, HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';

const OVATION_MS = 1000;
const BOW_MS = 1500;
const CATCH_MS = 2250;
const STOW_MS = 3100;
const CLAP_TIMES_MS = [480, 840, 1180, 1500, 1820];
const HAND_TRAVEL_MS = 130;
const ROSE = { prop: 'rose' };

export const APPLAUSE: ActionArt = {
  icon: clappingImage,
  durationMs: 3400,
  keyMs: BOW_MS + 20,
  sender: [
    { atMs: 180, expression: 'happy', lookAt: 'partner', advance: -16, headDegrees: -6 },
    ...CLAP_TIMES_MS.flatMap(atMs =>
      createApplauding({ fromMs: atMs - HAND_TRAVEL_MS, toMs: atMs, count: 1 }),
    ),
    { atMs: 1940, expression: 'laughing', ...LEGS.heelUp },
    ...createApplauding({ fromMs: 2040, toMs: 3000, count: 4 }),
  ],
  receiver: [
    {
      atMs: 480,
      moveMs: 200,
      holdMs: 80,
      expression: 'surprised',
      lookAt: targetPartner('leadHand'),
    },
    {
      atMs: 800,
      holdMs: OVATION_MS - 800,
      expression: 'shy',
      lookAt: 'partner',
      rearArm: HAND_ON_HEART,
    },
    { atMs: 1200, pose: POSES.welcome, advance: -26 },
    { atMs: BOW_MS, holdMs: 260, pose: POSES.bow, torsoDegrees: 22, headDegrees: 4 },
    { atMs: 2020, pose: POSES.present, expression: 'surprised', lookAt: ROSE },
    { atMs: CATCH_MS, holdMs: 80, expression: 'happy', leadArm: positionHand(96, -14, 'grip') },
    {
      atMs: 2600,
      holdMs: 280,
      expression: 'content',
      torsoDegrees: 3,
      headDegrees: 3,
      leadArm: positionHand(66, 22, 'grip'),
    },
    { atMs: STOW_MS, pose: REACHING_BEHIND, expression: 'shy', lookAt: 'partner' },
  ],
  props: [
    {
      name: ROSE.prop,
      art: roseImage,
      size: 100,
      pivot: { x: 0.02, y: 0.2 },
      entrance: 'cut',
      keyframes: [
        { atMs: CATCH_MS - 560, degrees: -360, at: targetWorld(-400, -330) },
        {
          atMs: CATCH_MS,
          ease: 'linear',
          arc: 170,
          degrees: -14,
          at: targetReceiver('leadHand'),
          contact: targetReceiver('leadHand'),
        },
        { atMs: 2600, degrees: -6 },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    ...CLAP_TIMES_MS.map(atMs => ({
      ...EFFECTS.flash,
      atMs: atMs - 60,
      at: targetSender('chest', { x: 76, y: -16 }),
      size: 76,
      lifetimeMs: 240,
    })),
    {
      ...EFFECTS.sparkles,
      atMs: OVATION_MS,
      at: targetReceiver('head'),
      count: 4,
      distance: 116,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: 700, toMs: 2900, zoom: 1.2, y: -186, x: 0 }),
  haptics: [
    { atMs: 480, type: 'light' },
    { atMs: 840, type: 'light' },
    { atMs: CATCH_MS, type: 'success' },
  ],
  sounds: CLAP_TIMES_MS.map(atMs => ({ atMs, name: 'clap' })),
};
