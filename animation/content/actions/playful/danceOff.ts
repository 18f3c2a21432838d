import mirrorBallImage from '@lobehub/fluent-emoji-3d/assets/1faa9.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const SENDER_TURN = { fromMs: 240, toMs: 840, count: 2 };
const RECEIVER_TURN_MS = 1080;
const HEADSTAND_MS = 1980;
const FINALE_MS = 2860;

const UNIMPRESSED: PoseSpec = { ...POSES.sulk, headTurn: 1 };
const HEADSTAND: PoseSpec = {
  expression: 'laughing',
  rootDegrees: 180,
  lift: 138,
  ...ARMS.wide,
  leadLeg: { hipDegrees: -52, kneeDegrees: 8 },
  rearLeg: { hipDegrees: 30, kneeDegrees: 60 },
};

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
    art: [{ type: 'path', d: 'M0 -50L26 45Q0 54 -26 45Z', fill: color, opacity: 0.4 }],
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
  keyMs: FINALE_MS + 200,
  sender: [
    ...repeatKeyframes(
      SENDER_TURN,
      { ease: 'overshoot', pose: POSES.danceBack, expression: 'smug' },
      { ease: 'overshoot', pose: POSES.danceForward },
    ),
    { atMs: RECEIVER_TURN_MS, holdMs: 120, pose: POSES.present, expression: 'smug' },
    { atMs: 1400, holdMs: 160, pose: UNIMPRESSED },
    { atMs: 1720, pose: POSES.crouch, expression: 'determined', advance: -20 },
    { atMs: HEADSTAND_MS, arc: 30, pose: HEADSTAND },
    ...repeatKeyframes(
      { fromMs: 2100, toMs: 2460, count: 2 },
      { facing: 'away' },
      { facing: 'partner' },
    ),
    { atMs: 2700, arc: 30, pose: POSES.land },
    {
      atMs: FINALE_MS,
      ease: 'overshoot',
      holdMs: 340,
      pose: POSES.danceBack,
      expression: 'winking',
      advance: 0,
    },
  ],
  receiver: [
    { atMs: 320, holdMs: 560, pose: UNIMPRESSED },
    ...repeatKeyframes(
      { fromMs: RECEIVER_TURN_MS, toMs: 1680, count: 2 },
      { moveMs: 80, pose: createRobotPose(1) },
      { moveMs: 80, pose: createRobotPose(-1) },
    ),
    { atMs: 1860, ease: 'decelerate', pose: POSES.leanBack, advance: -70, travel: 'slide' },
    { atMs: 2100, holdMs: 420, pose: POSES.gasp, expression: 'starstruck' },
    {
      atMs: FINALE_MS,
      arc: 24,
      holdMs: 340,
      pose: POSES.danceBack,
      expression: 'laughing',
      advance: -10,
    },
  ],
  props: [
    createSpotlight('#FF5CC8', 20),
    createSpotlight('#8C7BFF', -20),
    {
      art: mirrorBallImage,
      size: 110,
      keyframes: [
        { atMs: 180, at: targetWorld(0, -480) },
        { atMs: 400, ease: 'overshoot', holdMs: 2750, at: targetWorld(0, -412) },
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
  haptics: [
    { atMs: RECEIVER_TURN_MS, type: 'selection' },
    { atMs: HEADSTAND_MS, type: 'light' },
    { atMs: FINALE_MS, type: 'success' },
  ],
};
