import cakeImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSender,
  targetWorld,
  type Target,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Role } from '../../../engine/clips/world';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import { createLitCake } from '../../props/cake';
import { PARTY_HAT } from '../../props/clothing';
import type { ActionArt } from '../actionArt';
import { createHatFlight, createHatThrow } from '../hatToss';
import { CONFETTI_CLOUD } from './props/party';

const REVEAL_MS = 200;
const BLOW_MS = 1800;
const CHEER_MS = 2500;
const LAUNCH_MS = 2660;
const TOSS_MS = 2900;
const SPLAT_MS = 3120;
const CAKE = { prop: 'cake' };

const CARRYING_CAKE: PoseSpec = {
  torsoDegrees: -3,
  headDegrees: -6,
  leadArm: positionHand(118, 30, 'grip'),
  rearArm: positionHand(50, 34, 'grip'),
};

/** The hat drops onto `wearer`, and leaves by the keyframes of `departure`. */
function createPartyHat(wearer: Role, departure: PropKeyframe[]): Prop {
  const at: Target = { owner: wearer, anchor: 'headTop', x: 0, y: 0 };
  return {
    art: PARTY_HAT,
    worn: { by: wearer },
    size: 104,
    pivot: { x: 0, y: 0.4 },
    rotatesWithBone: true,
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: 20, at: { ...at, y: -190 } },
      { atMs: 420, ease: 'bounce', at },
      ...departure,
    ],
  };
}

export const BIRTHDAY: ActionArt = {
  icon: cakeImage,
  durationMs: 3500,
  keyMs: 1200,
  sender: [
    { atMs: REVEAL_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: 'partner', advance: -20 },
    { atMs: 500, pose: CARRYING_CAKE, expression: 'happy', squash: 0.04 },
    { atMs: 800, advance: 6, squash: 0 },
    ...repeatKeyframes(
      { fromMs: 960, toMs: 1640, count: 2 },
      { expression: 'happy', headDegrees: -12 },
      { expression: 'talking', headDegrees: -3 },
    ),
    {
      atMs: BLOW_MS + 160,
      moveMs: 160,
      ease: 'decelerate',
      holdMs: 240,
      expression: 'hurt',
      headDegrees: -20,
      advance: -18,
      travel: 'slide',
    },
    {
      atMs: CHEER_MS,
      ease: 'overshoot',
      expression: 'laughing',
      squash: 0.06,
      headDegrees: -5,
      ...LEGS.heelUp,
    },
    {
      atMs: LAUNCH_MS,
      holdMs: 200,
      squash: -0.05,
      headDegrees: -12,
      leadArm: positionHand(104, -40, 'open'),
      rearArm: positionHand(70, -10, 'open'),
    },
    { atMs: SPLAT_MS, holdMs: 160, pose: POSES.gasp, lookAt: CAKE, faceOffsetY: 5 },
  ],
  receiver: [
    {
      atMs: 560,
      moveMs: 200,
      ease: 'overshoot',
      holdMs: 160,
      pose: POSES.gasp,
      lookAt: CAKE,
      advance: -16,
    },
    {
      atMs: 940,
      holdMs: 300,
      pose: ARMS.clasped,
      expression: 'happy',
      headDegrees: 6,
      faceOffsetY: 4,
    },
    { atMs: 1380, holdMs: 80, expression: 'content' },
    {
      atMs: BLOW_MS - 140,
      pose: POSES.leanBack,
      expression: 'chewing',
      squash: -0.08,
      ...ARMS.swungBack,
    },
    {
      atMs: BLOW_MS,
      ease: 'accelerate',
      holdMs: 320,
      pose: POSES.leanIn,
      expression: 'kissing',
      headTurn: 1.5,
      headDegrees: -6,
    },
    { atMs: 2340, pose: POSES.stand, expression: 'happy', lookAt: 'partner', advance: -40 },
    ...createApplauding({ fromMs: 2480, toMs: 2600, count: 1 }),
    ...createHatThrow(TOSS_MS),
    { atMs: SPLAT_MS + 60, holdMs: 100, pose: POSES.giggle, lookAt: CAKE },
  ],
  props: [
    {
      name: CAKE.prop,
      ...createLitCake(BLOW_MS, -70),
      size: 116,
      exit: 'fade',
      pivot: { x: 0, y: 0.46 },
      keyframes: [
        ...createRetrieval(REVEAL_MS + 60, {
          at: targetSender('hands', { x: 10, y: 2 }),
        }),
        { atMs: BLOW_MS + 160, moveMs: 160, degrees: -7 },
        { atMs: CHEER_MS, ease: 'elastic', degrees: 0 },
        { atMs: LAUNCH_MS, degrees: 4 },
        { atMs: SPLAT_MS, arc: 170, degrees: -12, at: targetWorld(10, -4) },
        {
          atMs: SPLAT_MS + 70,
          ease: 'decelerate',
          holdMs: 130,
          degrees: 0,
          scaleX: 1.45,
          scaleY: 0.4,
        },
      ],
    },
    createPartyHat('sender', [
      {
        atMs: BLOW_MS + 600,
        moveMs: 520,
        ease: 'linear',
        arc: 40,
        degrees: -200,
        at: targetWorld(-440, -380),
      },
    ]),
    createPartyHat('receiver', createHatFlight(TOSS_MS)),
    {
      art: CONFETTI_CLOUD,
      size: 440,
      entrance: 'cut',
      exit: 'fade',
      keyframes: [
        { atMs: CHEER_MS - 340, layer: 'behind', at: targetWorld(0, -690) },
        { atMs: 3200, ease: 'decelerate', degrees: 20, scale: 1.3, at: targetWorld(0, -250) },
      ],
    },
  ],
  effects: [
    {
      type: 'stream',
      particles: EFFECTS.steam.particles,
      atMs: BLOW_MS - 40,
      durationMs: 320,
      at: targetReceiver('mouth', { x: 24 }),
      to: targetWorld(-50, -226),
      size: 24,
      distance: 0,
      lifetimeMs: 260,
    },
  ],
  camera: createPushIn({ fromMs: 1000, toMs: 2200, zoom: 1.12, y: -212, x: 0 }),
  haptics: [
    { atMs: BLOW_MS, type: 'light' },
    { atMs: CHEER_MS, type: 'success' },
  ],
  sounds: [
    { atMs: 500, name: 'chime' },
    { atMs: BLOW_MS, name: 'whoosh' },
    { atMs: CHEER_MS - 200, name: 'fanfare' },
    { atMs: SPLAT_MS, name: 'splat' },
  ],
};
