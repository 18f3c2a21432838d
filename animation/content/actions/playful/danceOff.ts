import mirrorBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SENDER_TURN = { fromMs: 240, toMs: 840, count: 2 };
const RECEIVER_TURN_MS = 1080;
const SPLIT_MS = 1940;
const FINALE_MS = 2860;

const UNIMPRESSED: PoseSpec = { ...POSES.sulk, headTurn: 1 };
const SPLIT_JUMP: PoseSpec = {
  expression: 'laughing',
  lift: 50,
  ...ARMS.raised,
  leadLeg: { hipDegrees: -86, kneeDegrees: 2 },
  rearLeg: { hipDegrees: 84, kneeDegrees: 2 },
};

const SPINNING: PoseSpec = { ...ARMS.flexed, leadLeg: { hipDegrees: -50, kneeDegrees: 100 } };

function createRobotPose(direction: 1 | -1): PoseSpec {
  return {
    expression: 'determined',
    headDegrees: 8 * direction,
    headTurn: direction,
    leadArm: {
      shoulderDegrees: -84,
      elbowDegrees: 84 * direction,
      handShape: 'open',
      layer: 'front',
    },
    rearArm: {
      shoulderDegrees: 84,
      elbowDegrees: 84 * direction,
      handShape: 'open',
      layer: 'front',
    },
    ...(direction === 1 ? LEGS.bent : LEGS.knockKneed),
  };
}

function createSpotlight(color: string, firstDegrees: number): Prop {
  return {
    art: [{ type: 'path', d: 'M0 -50L26 45Q0 54 -26 45Z', fill: color, opacity: 0.5 }],
    size: 420,
    pivot: { x: 0, y: -0.5 },
    entrance: 'fade',
    exit: 'fade',
    keyframes: [
      { atMs: 300, at: targetWorld(0, -400), degrees: firstDegrees, layer: 'behind' },
      ...repeatKeyframes(
        { fromMs: 1000, toMs: 3100, count: 2 },
        { degrees: -firstDegrees },
        { degrees: firstDegrees },
      ),
    ],
  };
}

export const DANCE_OFF: ActionArt = {
  icon: mirrorBallImage,
  durationMs: 3500,
  keyMs: SPLIT_MS + 60,
  sender: [
    ...repeatKeyframes(
      SENDER_TURN,
      { ease: 'overshoot', pose: POSES.danceBack, expression: 'smug', lookAt: 'partner' },
      { ease: 'overshoot', pose: POSES.danceForward },
    ),
    { atMs: RECEIVER_TURN_MS, holdMs: 120, pose: POSES.present, expression: 'smug' },
    { atMs: 1400, holdMs: 160, pose: UNIMPRESSED },
    { atMs: 1720, pose: POSES.crouch, expression: 'determined', advance: -20 },
    { atMs: SPLIT_MS, ease: 'decelerate', holdMs: 120, pose: SPLIT_JUMP },
    { atMs: 2240, ease: 'accelerate', pose: SPINNING },
    ...repeatKeyframes(
      { fromMs: 2340, toMs: 2680, count: 2 },
      { facing: 'away' },
      { facing: 'partner' },
    ),
    {
      atMs: FINALE_MS,
      ease: 'overshoot',
      holdMs: 340,
      pose: POSES.danceBack,
      expression: 'smug',
      advance: 20,
      travel: 'slide',
      ...LEGS.oneKnee,
    },
  ],
  receiver: [
    { atMs: 320, holdMs: 560, pose: UNIMPRESSED, lookAt: 'partner' },
    ...repeatKeyframes(
      { fromMs: RECEIVER_TURN_MS, toMs: 1680, count: 2 },
      { moveMs: 80, pose: createRobotPose(1) },
      { moveMs: 80, pose: createRobotPose(-1) },
    ),
    { atMs: 1800, ease: 'decelerate', pose: POSES.leanBack, advance: -70, travel: 'slide' },
    { atMs: 1980, holdMs: 540, pose: POSES.gasp, expression: 'surprised' },
    { atMs: FINALE_MS - 100, pose: POSES.pleased, advance: -30 },
    ...createClapping({ fromMs: FINALE_MS, toMs: 3240, count: 2 }),
  ],
  props: [
    createSpotlight('#FF5CC8', 20),
    createSpotlight('#8C7BFF', -20),
    {
      art: mirrorBallImage,
      size: 110,
      keyframes: [
        { atMs: 180, at: targetWorld(0, -530) },
        { atMs: 400, ease: 'overshoot', holdMs: 2750, at: targetWorld(0, -418) },
        { atMs: 3380, ease: 'accelerate', at: targetWorld(0, -530) },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.sparkles, atMs: 300, at: targetWorld(0, -404), distance: 70, lifetimeMs: 450 },
    {
      ...EFFECTS.confettiBurst,
      atMs: FINALE_MS - 100,
      at: targetWorld(0, -330),
      distance: 220,
      layer: 'behind',
    },
  ],
  timeOfDay: [{ atMs: 300, holdMs: 2850, value: 'night' }],
  camera: createPushIn({ fromMs: FINALE_MS - 100, toMs: 3100, x: 0, y: -226, zoom: 1.05 }),
  ...createAccentTracks([
    { atMs: 240, sound: 'strum' },
    { atMs: RECEIVER_TURN_MS, sound: 'zap', impact: 'tap' },
    { atMs: SPLIT_MS, sound: 'whoosh', impact: 'light' },
    { atMs: FINALE_MS, sound: 'fanfare', impact: 'light' },
  ]),
};
