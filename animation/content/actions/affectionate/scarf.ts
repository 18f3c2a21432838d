import scarfImage from '@lobehub/fluent-emoji-3d/assets/1f9e3.webp';
import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { createHeartsAbove } from '../../effects/headEffects';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying, createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { WRAPPED_SCARF } from '../../props/clothing';
import type { ActionArt } from '../actionArt';

const WRAP_MS = 1450;
const TUG_MS = 1750;

export const SCARF: ActionArt = {
  icon: scarfImage,
  durationMs: 3300,
  keyMs: TUG_MS + 180,
  sender: [
    { atMs: 380, moveMs: 180, holdMs: 120, pose: POSES.gasp },
    {
      atMs: 760,
      ease: 'overshoot',
      holdMs: 160,
      pose: POSES.present,
      leadArm: positionHand(100, -30),
    },
    {
      atMs: WRAP_MS - 80,
      holdMs: 140,
      pose: POSES.offer,
      advance: 92,
      headDegrees: -15,
      leadArm: { reach: targetPartner('shoulder'), handShape: 'fist' },
    },
    {
      atMs: TUG_MS,
      ease: 'overshoot',
      holdMs: 260,
      expression: 'laughing',
      torsoDegrees: 0,
      leadArm: { reach: targetPartner('belly', { x: 36, y: 4 }) },
      rearArm: ARMS.out.rearArm,
      ...LEGS.heelUp,
    },
    { atMs: 2450, holdMs: 480, pose: POSES.proud, expression: 'happy', advance: 16 },
  ],
  receiver: [
    { atMs: 200, pose: ARMS.crossed, expression: 'hurt', squash: 0.07, ...LEGS.knockKneed },
    ...createTrembling({ fromMs: 260, toMs: WRAP_MS - 60, count: 9 }),
    {
      atMs: WRAP_MS + 80,
      ease: 'overshoot',
      pose: ARMS.limp,
      expression: 'surprised',
      squash: -0.04,
      headDegrees: -6,
    },
    {
      atMs: TUG_MS + 100,
      holdMs: 200,
      expression: 'content',
      squash: 0.03,
      headDegrees: -9,
      rearArm: ARMS.onCheeks.rearArm,
    },
    { atMs: 2300, pose: POSES.adore },
    ...createSwaying({ fromMs: 2600, toMs: 2940, count: 1 }),
  ],
  props: [
    {
      art: drawGlow('#FFB347'),
      size: 330,
      exit: 'fade',
      keyframes: [{ atMs: TUG_MS, holdMs: 1200, layer: 'behind', at: targetReceiver('chin') }],
    },
    {
      art: scarfImage,
      size: 104,
      exit: 'cut',
      keyframes: [
        { atMs: 720, holdMs: 360, at: targetSender('leadHand', { x: 22, y: 10 }) },
        {
          atMs: WRAP_MS - 60,
          degrees: 360,
          scale: 0.8,
          at: targetReceiver('chest'),
          contact: targetReceiver('chest'),
        },
      ],
    },
    {
      art: WRAPPED_SCARF,
      size: 136,
      pivot: { x: 0, y: -0.24 },
      rotatesWithBone: true,
      keyframes: [{ atMs: WRAP_MS, holdMs: 1600, at: targetReceiver('chest', { x: -4, y: -24 }) }],
    },
  ],
  effects: [
    {
      type: 'fall',
      particles: [snowflakeImage, drawSparkle('#FFFFFF')],
      durationMs: WRAP_MS + 200,
      at: targetWorld(110, -420),
      count: 11,
      size: 40,
      layer: 'behind',
      spinDegrees: 90,
      distance: 380,
      spread: 380,
      lifetimeMs: 1100,
    },
    createHeartsAbove(targetReceiver, 2150),
  ],
  haptics: [
    { atMs: WRAP_MS, type: 'light' },
    { atMs: TUG_MS, type: 'selection' },
  ],
};
