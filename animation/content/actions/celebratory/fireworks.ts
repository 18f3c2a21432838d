import fireworksImage from '@lobehub/fluent-emoji-3d/assets/1f386.webp';
import type { ActorKeyframe, ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand, REAR_HAND } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { ARM_CLASPING } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { FINALE_MS, FIRST_BURST_MS, SHELL_PROPS, SHELLS } from './fireworkShells';
import { LONG_MATCH, SKYROCKET } from './props/pyrotechnics';

const REVEAL_MS = 160;
const PLANT_MS = 460;
const IGNITION_MS = 620;
const LAUNCH_MS = 940;
const ROCKET = { prop: 'rocket' };
const LAUNCH_PAD = targetWorld(0, 0);

const GAZING_UP: PoseSpec = { headDegrees: -16, faceOffsetY: -7, torsoDegrees: -5 };

/** The avatar covers its ears for the launch, follows the shells, and joins its partner for the finale. */
function createWatching(reaction: PoseSpec, handHold: ArmSpec): ActorKeyframe[] {
  return [
    {
      atMs: LAUNCH_MS,
      pose: POSES.gasp,
      expression: 'scared',
      lookAt: ROCKET,
      advance: -24,
      squash: 0.06,
    },
    {
      atMs: FIRST_BURST_MS + 60,
      holdMs: 100,
      pose: POSES.leanBack,
      expression: 'surprised',
      lookAt: targetWorld(0, -460),
      ...GAZING_UP,
    },
    { atMs: 1650, holdMs: 280, pose: GAZING_UP, expression: 'happy', ...reaction },
    {
      atMs: FINALE_MS,
      holdMs: 380,
      pose: GAZING_UP,
      expression: 'surprised',
      advance: 30,
      leadArm: handHold,
    },
    {
      atMs: 2900,
      holdMs: 300,
      expression: 'happy',
      lookAt: 'partner',
      headDegrees: -3,
      faceOffsetY: 0,
      torsoDegrees: 0,
    },
  ];
}

export const FIREWORKS: ActionArt = {
  icon: fireworksImage,
  durationMs: 3500,
  keyMs: FINALE_MS + 360,
  sender: [
    { atMs: REVEAL_MS, pose: ARMS.behindBack, expression: 'smug', lookAt: ROCKET },
    {
      atMs: PLANT_MS,
      pose: POSES.kneel,
      advance: 20,
      headDegrees: -4,
      leadArm: { reach: targetWorld(0, -66), handShape: 'grip' },
      rearArm: positionHand(0, 30, 'grip'),
    },
    {
      atMs: IGNITION_MS,
      holdMs: 80,
      leadArm: positionHand(50, 10, 'open'),
      rearArm: { reach: targetWorld(-60, -66), handShape: 'grip' },
    },
    ...createWatching(
      { leadArm: { aim: targetWorld(20, -300), handShape: 'point', layer: 'front' } },
      { reach: targetWorld(-4, -122), handShape: 'fist' },
    ),
  ],
  receiver: [
    {
      atMs: 380,
      holdMs: 300,
      pose: POSES.leanIn,
      expression: 'surprised',
      lookAt: ROCKET,
      advance: -16,
      faceOffsetY: 6,
    },
    ...createWatching(ARMS.clasped, ARM_CLASPING),
  ],
  props: [
    ...SHELL_PROPS,
    {
      name: ROCKET.prop,
      art: SKYROCKET,
      size: 150,
      pivot: { x: 0, y: 0.5 },
      exit: 'cut',
      keyframes: [
        { atMs: REVEAL_MS, scale: 0.3, layer: 'behind', at: targetSender('leadHand', { y: 20 }) },
        { atMs: PLANT_MS - 80, scale: 1, layer: 'held', at: targetSender('leadHand', { y: 66 }) },
        { atMs: PLANT_MS, holdMs: 160, at: LAUNCH_PAD },
        ...repeatKeyframes({ fromMs: 680, toMs: 880, count: 2 }, { degrees: 5 }, { degrees: -5 }),
        { atMs: LAUNCH_MS, degrees: 0, scaleY: 0.8 },
        {
          atMs: FIRST_BURST_MS,
          ease: 'accelerate',
          scale: 0.4,
          scaleY: 1.3,
          at: targetWorld(0, -310),
        },
      ],
    },
    {
      art: LONG_MATCH,
      size: 90,
      pivot: { x: -0.36, y: 0 },
      exit: 'cut',
      keyframes: [
        ...createRetrieval(REVEAL_MS + 60, { at: REAR_HAND, degrees: -20 }),
        { atMs: IGNITION_MS, holdMs: 80, degrees: 24 },
        {
          atMs: 1150,
          ease: 'linear',
          arc: 80,
          degrees: -300,
          layer: 'behind',
          at: targetWorld(-420, -80),
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.sparkles,
      atMs: IGNITION_MS,
      durationMs: 360,
      at: targetWorld(0, -42),
      distance: 20,
      lifetimeMs: 180,
    },
  ],
  timeOfDay: [{ atMs: 280, moveMs: 240, holdMs: 2960, value: 'night' }],
  camera: createPushIn({ fromMs: IGNITION_MS, toMs: LAUNCH_MS - 60, zoom: 1.22, y: -172, x: 0 }),
  shakes: [
    { atMs: FIRST_BURST_MS, strength: 6 },
    { atMs: FINALE_MS, strength: 9 },
  ],
  haptics: [
    { atMs: LAUNCH_MS, type: 'light' },
    ...SHELLS.map(({ atMs }): HapticKeyframe => ({ atMs, type: 'heavy' })),
  ],
  sounds: [
    { atMs: LAUNCH_MS, name: 'slideUp' },
    { atMs: FIRST_BURST_MS, name: 'thud' },
    { atMs: 1800, name: 'pop' },
    { atMs: FINALE_MS, name: 'sparkle' },
  ],
};
