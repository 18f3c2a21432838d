import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import type { ArmSpec, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Prop, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes, type Timing } from '../../../engine/clips/format/timing';
import type { Point } from '../../../engine/shapes/shape';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { FINGER_ON_LIPS } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { BED, QUILT } from './props/bedding';

const GRAB_MS = 300;
const RELEASE_MS = 720;
const ARRIVAL_MS = 1120;
const QUILT_GRAB_MS = 1340;
const TUCK_MS = 1640;
const NIGHTFALL_MS = 1950;
const LEAN_MS = 2640;
const DROP_MS = 3100;
const BED_PROP = { prop: 'bed' };

/** Positions of the center of the bed. */
const BED_X = { offstageLeft: -476, released: -290, parked: 112, offstageRight: 490 };
/** The distance from the center of the bed to each of its ends. */
const BED_HALF_LENGTH = 118;
const FOOTBOARD_X = BED_X.parked - BED_HALF_LENGTH;
const FOLDED_QUILT_SCALE = 0.4;

const PULLING: Timing = { atMs: RELEASE_MS, ease: 'accelerate' };
const COASTING: Timing = { atMs: ARRIVAL_MS, ease: 'decelerate' };
const ROLLING_AWAY: Timing = { atMs: LEAN_MS + 620, moveMs: 620 };

const IN_BED: PoseSpec = {
  ...ARMS.limp,
  lift: 30,
  torsoDegrees: -14,
  leadLeg: { hipDegrees: -88, kneeDegrees: 4 },
  rearLeg: { hipDegrees: -86, kneeDegrees: 4 },
};

function gripHeadboard(bedX: number): ArmSpec {
  return { reach: targetWorld(bedX + BED_HALF_LENGTH, -160), handShape: 'grip' };
}

/** Moves a prop with the bed, at `offset` from the point on the ground under the bed's center. */
function createRolling(
  offset: Point,
  scaleX = 1,
  whileParked: PropKeyframe[] = [],
): Pick<Prop, 'entrance' | 'exit' | 'keyframes'> {
  const locate = (bedX: number) => targetWorld(bedX + offset.x, offset.y);
  return {
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: GRAB_MS, layer: 'behind', scaleX, at: locate(BED_X.offstageLeft) },
      { ...PULLING, at: locate(BED_X.released) },
      { ...COASTING, at: locate(BED_X.parked) },
      ...whileParked,
      { ...ROLLING_AWAY, at: locate(BED_X.offstageRight) },
    ],
  };
}

export const GOOD_NIGHT: ActionArt = {
  icon: moonImage,
  durationMs: 3500,
  keyMs: 2250,
  sender: [
    {
      atMs: GRAB_MS,
      expression: 'happy',
      advance: -118,
      headTurn: -1,
      rearArm: gripHeadboard(BED_X.offstageLeft + 32),
    },
    {
      ...PULLING,
      expression: 'determined',
      lookAt: BED_PROP,
      advance: 30,
      headTurn: 1,
      torsoDegrees: 12,
      rearArm: gripHeadboard(BED_X.released),
    },
    { atMs: 960, pose: POSES.present, expression: 'happy', lookAt: 'partner', advance: 20 },
    {
      atMs: QUILT_GRAB_MS,
      advance: 56,
      torsoDegrees: 10,
      headDegrees: -8,
      leadArm: { reach: targetWorld(FOOTBOARD_X + 30, -118), handShape: 'grip' },
    },
    {
      atMs: TUCK_MS,
      holdMs: 100,
      advance: 84,
      torsoDegrees: 12,
      leadArm: { reach: targetWorld(FOOTBOARD_X + 84, -134), handShape: 'flat' },
    },
    {
      atMs: 2080,
      holdMs: 320,
      pose: POSES.stand,
      expression: 'kissing',
      advance: 30,
      torsoDegrees: 5,
      rearArm: FINGER_ON_LIPS,
    },
    {
      atMs: LEAN_MS,
      pose: { ...LEGS.anklesCrossed, rearArm: ARMS.onHips.rearArm },
      expression: 'content',
      rootDegrees: 9,
      leadArm: { reach: targetWorld(FOOTBOARD_X, -122), handShape: 'flat' },
    },
    {
      atMs: LEAN_MS + 260,
      pose: { ...POSES.lunge, ...ARMS.forward },
      expression: 'surprised',
      advance: 60,
    },
    { atMs: DROP_MS + 80, holdMs: 80, pose: POSES.gasp, advance: 10 },
  ],
  receiver: [
    {
      atMs: 300,
      holdMs: 260,
      pose: ARMS.raised,
      expression: 'sleepy',
      squash: -0.06,
      headDegrees: -8,
    },
    { atMs: 720, pose: POSES.crouch, expression: 'surprised', lookAt: BED_PROP },
    {
      atMs: 980,
      ease: 'decelerate',
      pose: { ...ARMS.wide, ...LEGS.tucked },
      expression: 'happy',
      lift: 100,
    },
    {
      atMs: ARRIVAL_MS + 100,
      ease: 'accelerate',
      pose: IN_BED,
      lookAt: 'partner',
      advance: -24,
      squash: 0.1,
    },
    { atMs: TUCK_MS, expression: 'content', squash: 0, headDegrees: -4 },
    ...repeatKeyframes(
      { fromMs: NIGHTFALL_MS, toMs: DROP_MS - 160, count: 2 },
      { expression: 'asleep', torsoDegrees: -22, headDegrees: -12, squash: 0.04 },
      { headDegrees: -9, squash: 0 },
    ),
    {
      atMs: DROP_MS,
      ease: 'accelerate',
      holdMs: 100,
      pose: POSES.sit,
      expression: 'surprised',
      squash: 0.12,
    },
  ],
  props: [
    {
      name: BED_PROP.prop,
      art: BED,
      size: 260,
      pivot: { x: 0, y: 0.48 },
      ...createRolling({ x: 0, y: 0 }),
    },
    {
      art: QUILT,
      size: 226,
      pivot: { x: -0.48, y: 0 },
      ...createRolling({ x: -108, y: -86 }, FOLDED_QUILT_SCALE, [
        { atMs: QUILT_GRAB_MS, moveMs: 20, layer: 'embraced' },
        { atMs: TUCK_MS, scaleX: 1 },
      ]),
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: NIGHTFALL_MS,
      durationMs: 500,
      at: targetReceiver('temple', { x: 40, y: -30 }),
      size: 50,
      distance: 70,
      lifetimeMs: 700,
    },
  ],
  timeOfDay: [{ atMs: NIGHTFALL_MS, moveMs: 400, holdMs: DROP_MS - NIGHTFALL_MS, value: 'night' }],
  camera: createPushIn({ fromMs: TUCK_MS, toMs: LEAN_MS - 100, zoom: 1.2, x: 50, y: -190 }),
  ...createAccentTracks([
    { atMs: RELEASE_MS, sound: 'whoosh' },
    { atMs: ARRIVAL_MS + 100, sound: 'boing', impact: 'tap' },
    { atMs: NIGHTFALL_MS, sound: 'chime' },
    { atMs: DROP_MS, sound: 'thud', impact: 'light' },
  ]),
};
