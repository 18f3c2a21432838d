import popperImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { CONFETTI_CLOUD, PARTY_POPPER } from './props/party';

const MISFIRE_MS = 620;
const POP_MS = 1250;
const MUZZLE = targetWorld(10, -230);

const AIMING: PoseSpec = {
  headDegrees: -8,
  leadArm: positionHand(74, 16),
  rearArm: positionHand(44, 34),
  ...LEGS.apart,
};
const STRING_PULLED: PoseSpec = { torsoDegrees: -6, rearArm: positionHand(-40, 40) };

function createConfettiCloud(x: number, index: number): Prop {
  return {
    art: CONFETTI_CLOUD,
    size: 270,
    entrance: 'cut',
    exit: 'fade',
    keyframes: [
      {
        atMs: POP_MS,
        scale: 0.1,
        degrees: index * 70,
        layer: index === 0 ? 'front' : 'behind',
        at: MUZZLE,
      },
      { atMs: POP_MS + 360 + index * 60, ease: 'decelerate', scale: 1, at: targetWorld(x, -360) },
      {
        atMs: 2650 + index * 90,
        scale: 1.15,
        degrees: index * 70 + 50,
        at: targetWorld(x + 20, -120),
      },
    ],
  };
}

export const CONFETTI: ActionArt = {
  icon: popperImage,
  durationMs: 3100,
  keyMs: POP_MS + 330,
  sender: [
    { atMs: 320, ease: 'overshoot', holdMs: 180, pose: AIMING, expression: 'smug' },
    { atMs: MISFIRE_MS, ease: 'accelerate', ...STRING_PULLED },
    { atMs: 820, holdMs: 120, expression: 'confused', headDegrees: 4, headTurn: 1.2 },
    { atMs: POP_MS - 110, pose: AIMING, expression: 'determined', squash: 0.07, ...LEGS.bent },
    { atMs: POP_MS, ease: 'accelerate', ...STRING_PULLED },
    {
      atMs: POP_MS + 220,
      ease: 'decelerate',
      expression: 'laughing',
      advance: -24,
      travel: 'slide',
      squash: -0.03,
      rearArm: ARMS.raised.rearArm,
      ...LEGS.kneeUp,
    },
    { atMs: 1800, ...LEGS.apart },
    ...createBouncing({ fromMs: 1950, toMs: 2700, count: 3 }),
  ],
  receiver: [
    { atMs: 480, moveMs: 200, holdMs: 240, pose: POSES.cower, expression: 'hurt' },
    { atMs: 1020, holdMs: POP_MS - 1020, pose: POSES.think },
    { atMs: POP_MS + 160, ease: 'decelerate', holdMs: 80, pose: POSES.startled, lift: 30 },
    { atMs: 1680, ease: 'accelerate', pose: POSES.land, expression: 'starstruck' },
    {
      atMs: 1950,
      arc: 24,
      pose: POSES.welcome,
      expression: 'laughing',
      facing: 'away',
      ...LEGS.heelUp,
    },
    { atMs: 2220, arc: 24, facing: 'partner' },
    { atMs: 2420, holdMs: 340, expression: 'starstruck', faceOffsetY: -6, ...ARMS.raised },
  ],
  props: [
    {
      art: PARTY_POPPER,
      size: 135,
      pivot: { x: 0, y: 0.24 },
      keyframes: [
        { atMs: 280, holdMs: 700, degrees: 36, at: targetSender('leadHand') },
        { atMs: POP_MS, scaleX: 1.35, scaleY: 0.8 },
        { atMs: POP_MS + 220, ease: 'elastic', holdMs: 1100, scaleX: 1, scaleY: 1 },
      ],
    },
    ...[70, 200, -50].map(createConfettiCloud),
  ],
  effects: [{ ...EFFECTS.confettiBurst, atMs: POP_MS, at: MUZZLE, size: 36, distance: 110 }],
  haptics: [
    { atMs: MISFIRE_MS, type: 'selection' },
    { atMs: POP_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: POP_MS, strength: 6 }],
};
