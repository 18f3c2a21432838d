import scarfImage from '@lobehub/fluent-emoji-3d/assets/1f9e3.webp';
import snowflakeImage from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import { targetPartner, targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawSparkle } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { REACHING_BEHIND, createRetrieval } from '../../poses/stowing';
import { WRAPPED_SCARF } from '../../props/clothing';
import type { ActionArt } from '../actionArt';
import { LOOSE_SCARF } from './props/looseScarf';

const REVEAL_MS = 560;
const WRAP_MS = 1450;
const TUG_MS = 1750;
const SNEEZE_MS = 2780;
const BLOWN_SCARF = { prop: 'blownScarf' };
const NECK = targetReceiver('chest', { x: -4, y: -20 });

export const SCARF: ActionArt = {
  icon: scarfImage,
  durationMs: 3500,
  keyMs: TUG_MS + 140,
  sender: [
    {
      atMs: 300,
      moveMs: 180,
      holdMs: 60,
      pose: ARMS.clasped,
      expression: 'surprised',
      lookAt: 'partner',
    },
    { atMs: REVEAL_MS, pose: REACHING_BEHIND, expression: 'smug' },
    {
      atMs: 840,
      ease: 'overshoot',
      holdMs: 160,
      pose: POSES.present,
      leadArm: positionHand(96, -40, 'grip'),
    },
    {
      atMs: WRAP_MS - 100,
      holdMs: 140,
      pose: POSES.offer,
      advance: 84,
      headDegrees: -10,
      leadArm: { reach: targetPartner('shoulder', { x: 8, y: 12 }), handShape: 'grip' },
    },
    {
      atMs: TUG_MS,
      ease: 'overshoot',
      holdMs: 280,
      advance: 76,
      torsoDegrees: 0,
      leadArm: { reach: targetPartner('belly', { x: 26, y: 4 }) },
      ...LEGS.heelUp,
    },
    { atMs: 2320, pose: POSES.proud, expression: 'happy', advance: 6 },
    {
      atMs: SNEEZE_MS - 140,
      expression: 'sleepy',
      torsoDegrees: -10,
      headDegrees: -14,
      squash: -0.05,
    },
    {
      atMs: SNEEZE_MS,
      ease: 'accelerate',
      holdMs: 140,
      pose: POSES.giggle,
      expression: 'hurt',
      torsoDegrees: 12,
      squash: 0.05,
    },
    { atMs: 3120, holdMs: 140, pose: ARMS.crossed, expression: 'shy', ...LEGS.knockKneed },
  ],
  receiver: [
    {
      atMs: 200,
      pose: ARMS.crossed,
      expression: 'sad',
      lookAt: targetPartner('leadHand'),
      squash: 0.07,
      ...LEGS.knockKneed,
    },
    ...createTrembling({ fromMs: 260, toMs: WRAP_MS - 160, count: 8 }),
    {
      atMs: WRAP_MS + 60,
      ease: 'overshoot',
      pose: ARMS.behindBack,
      expression: 'surprised',
      squash: -0.04,
      headDegrees: -6,
    },
    {
      atMs: TUG_MS + 100,
      holdMs: 200,
      expression: 'happy',
      lookAt: 'partner',
      squash: 0.02,
      headDegrees: -8,
    },
    {
      atMs: 2320,
      holdMs: SNEEZE_MS - 2340,
      pose: ARMS.clasped,
      expression: 'content',
      headDegrees: 8,
      squash: 0.04,
    },
    {
      atMs: SNEEZE_MS + 80,
      holdMs: 120,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: BLOWN_SCARF,
      ...ARMS.out,
    },
    {
      atMs: 3140,
      holdMs: 120,
      pose: POSES.stand,
      expression: 'laughing',
      headTurn: -1,
      rearArm: ARMS.raised.rearArm,
    },
  ],
  props: [
    {
      art: drawGlow('#FFB347'),
      size: 300,
      entrance: 'fade',
      exit: 'fade',
      keyframes: [{ atMs: TUG_MS, holdMs: 1100, layer: 'behind', at: targetReceiver('chin') }],
    },
    {
      ...LOOSE_SCARF,
      size: 140,
      exit: 'cut',
      keyframes: [
        ...createRetrieval(REVEAL_MS, { at: LEAD_HAND, degrees: 30 }),
        { atMs: 1040, degrees: -8 },
        { atMs: WRAP_MS - 140, degrees: -70 },
        {
          atMs: WRAP_MS,
          degrees: -100,
          layer: 'behind',
          at: NECK,
          contact: targetReceiver('chest'),
        },
        {
          atMs: WRAP_MS + 140,
          degrees: -50,
          layer: 'embraced',
          at: targetReceiver('chest', { x: -34, y: -20 }),
        },
        { atMs: TUG_MS, degrees: 0, scale: 0.6, at: targetReceiver('chest', { x: 16, y: -16 }) },
      ],
    },
    {
      art: WRAPPED_SCARF,
      size: 116,
      pivot: { x: 0, y: -0.24 },
      rotatesWithBone: true,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: WRAP_MS, layer: 'embraced', scaleX: 0.6, scaleY: 0.3, at: NECK },
        { atMs: TUG_MS, ease: 'accelerate', scaleX: 1, scaleY: 1.1 },
        { atMs: 2200, scaleY: 1 },
        { atMs: SNEEZE_MS + 60, moveMs: 80, scaleY: 0.4 },
      ],
    },
    {
      ...LOOSE_SCARF,
      name: BLOWN_SCARF.prop,
      size: 140,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        { atMs: SNEEZE_MS, degrees: -40, layer: 'embraced', at: NECK },
        { atMs: SNEEZE_MS + 160, ease: 'linear', degrees: -110, at: targetWorld(160, -180) },
        { atMs: 3460, ease: 'linear', arc: 30, degrees: -70, at: targetWorld(380, -320) },
      ],
    },
  ],
  effects: [
    {
      type: 'fall',
      particles: [snowflakeImage, drawSparkle('#FFFFFF')],
      at: targetWorld(0, -420),
      count: 9,
      size: 36,
      layer: 'behind',
      spinDegrees: 90,
      distance: 380,
      spread: 560,
      lifetimeMs: 1200,
    },
    { ...EFFECTS.heart, atMs: 2150, at: targetReceiver('temple', { x: 50, y: -40 }), size: 48 },
  ],
  camera: createPushIn({ fromMs: WRAP_MS - 100, toMs: 2700, x: 26, zoom: 1.24, y: -180 }),
  haptics: [
    { atMs: WRAP_MS, type: 'light' },
    { atMs: TUG_MS, type: 'selection' },
  ],
  sounds: [
    { atMs: WRAP_MS - 120, name: 'whoosh' },
    { atMs: TUG_MS, name: 'chime' },
    { atMs: SNEEZE_MS, name: 'squeak' },
  ],
};
