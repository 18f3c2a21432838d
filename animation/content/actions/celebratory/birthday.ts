import cakeImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Role } from '../../../engine/clips/world';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createJump } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createLitCake } from '../../props/cake';
import { PARTY_HAT } from '../../props/clothing';
import type { ActionArt } from '../actionArt';
import { CONFETTI_CLOUD } from './props/party';

const BLOW_MS = 1850;
const CHEER_MS = 2600;
const END_MS = 3100;
const CAKE_ON_PALM = { x: 30, y: -62 };

const CARRYING_CAKE: PoseSpec = {
  headDegrees: -8,
  leadArm: { ...positionHand(82, 40, 'open'), wristDegrees: -30 },
  rearArm: ARMS.wide.rearArm,
};

function createPartyHat(wearer: Role, atMs: number): Prop {
  const at: Target = { owner: wearer, anchor: 'headTop', x: 0, y: 0 };
  return {
    art: PARTY_HAT,
    worn: { by: wearer },
    size: 104,
    pivot: { x: 0, y: 0.4 },
    rotatesWithBone: true,
    keyframes: [{ atMs, holdMs: END_MS - atMs, at }],
  };
}

export const BIRTHDAY: ActionArt = {
  icon: cakeImage,
  durationMs: 3400,
  keyMs: 1000,
  sender: [
    { atMs: 300, pose: CARRYING_CAKE, expression: 'laughing', advance: -30 },
    { atMs: 760, advance: 4 },
    ...repeatKeyframes(
      { fromMs: 960, toMs: 1640, count: 2 },
      { expression: 'laughing', headDegrees: -12 },
      { expression: 'talking', headDegrees: 0 },
    ),
    {
      atMs: BLOW_MS + 200,
      moveMs: 200,
      ease: 'decelerate',
      holdMs: 180,
      pose: POSES.recoil,
      leadArm: CARRYING_CAKE.leadArm,
      advance: -34,
      travel: 'slide',
    },
    {
      atMs: CHEER_MS,
      ease: 'overshoot',
      holdMs: END_MS - CHEER_MS,
      pose: CARRYING_CAKE,
      expression: 'laughing',
      rearArm: ARMS.raised.rearArm,
      ...LEGS.heelUp,
    },
  ],
  receiver: [
    { atMs: 520, moveMs: 200, ease: 'overshoot', holdMs: 160, pose: POSES.gasp },
    { atMs: 900, holdMs: 200, pose: POSES.adore, expression: 'starstruck' },
    { atMs: 1260, holdMs: 160, expression: 'content', ...LEGS.straight },
    { atMs: BLOW_MS - 140, pose: POSES.leanBack, expression: 'chewing', squash: -0.08 },
    {
      atMs: BLOW_MS,
      ease: 'accelerate',
      holdMs: 320,
      pose: POSES.leanIn,
      expression: 'kissing',
      headDegrees: -8,
    },
    ...createJump(CHEER_MS),
    { atMs: 3000, holdMs: 100, pose: POSES.pleased },
  ],
  props: [
    ...createLitCake({
      at: targetSender('leadHand', CAKE_ON_PALM),
      blowMs: BLOW_MS,
      blownDegrees: -70,
      endMs: END_MS,
    }),
    createPartyHat('sender', 240),
    createPartyHat('receiver', 620),
    {
      art: CONFETTI_CLOUD,
      size: 440,
      exit: 'fade',
      keyframes: [
        { atMs: CHEER_MS - 60, layer: 'behind', at: targetWorld(0, -320) },
        { atMs: END_MS, degrees: 20, scale: 1.3, at: targetWorld(0, -230) },
      ],
    },
  ],
  effects: [
    {
      type: 'stream',
      particles: EFFECTS.steam.particles,
      atMs: BLOW_MS - 40,
      durationMs: 320,
      at: targetReceiver('mouth', { x: 16 }),
      to: targetWorld(-90, -216),
      size: 32,
      distance: 0,
      lifetimeMs: 260,
    },
  ],
  haptics: [
    { atMs: BLOW_MS, type: 'light' },
    { atMs: CHEER_MS, type: 'success' },
  ],
};
