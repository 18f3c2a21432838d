import knotImage from '@lobehub/fluent-emoji-3d/assets/1faa2.webp';
import type { PoseSpec, ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { PropPart } from '../../../engine/clips/format/clip';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { type Accent, createAccentTracks } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { createClapping } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';
import { COILED_ROPE, ROPE_FLAG, SLACK_ROPE, TAUT_ROPE } from './props/tugRope';

const YANK_MS = 2200;
const CRASH_MS = 2560;
const RETRIEVE_MS = 200;
const UNCOIL_MS = 540;
const TIGHTEN_MS = 630;
const WIND_UP_MS = 2820;
const TOSS_MS = 2960;
const ROPE_Y = -122;

/** `ropeX` is the position of the flag. A negative value favors the sender. */
const HEAVES = [
  { atMs: 700, ropeX: 0 },
  { atMs: 1080, ropeX: -36 },
  { atMs: 1480, ropeX: 22 },
  { atMs: 1860, ropeX: 48 },
];
const HEAVE_TIMING = { holdMs: 180 };

const HOLDING_ROPE: PoseSpec = {
  leadArm: { reach: targetSelf('belly', { x: 66, y: -4 }), handShape: 'grip' },
  rearArm: { reach: targetSelf('belly', { x: 26 }), handShape: 'grip' },
};

/** `direction` is 1 for the sender and -1 for the receiver. */
function createHeaving(direction: 1 | -1): ActorKeyframe[] {
  return HEAVES.map(({ atMs, ropeX }): ActorKeyframe => {
    const advance = ropeX * direction;
    const isLosing = advance > 0;
    return {
      ...HEAVE_TIMING,
      atMs,
      advance,
      travel: isLosing ? 'slide' : 'step',
      expression: isLosing ? 'hurt' : 'angry',
      rootDegrees: isLosing ? -8 : -17,
      torsoDegrees: 6,
      headDegrees: -6,
      leadArm: { reach: targetWorld(ropeX - 62 * direction, ROPE_Y), handShape: 'grip' },
      rearArm: { reach: targetWorld(ropeX - 104 * direction, ROPE_Y), handShape: 'grip' },
      leadLeg: { hipDegrees: -22, kneeDegrees: 4 },
      rearLeg: { hipDegrees: 4, kneeDegrees: 44 },
    };
  });
}

/** The coil unwinds, tightens, goes slack on the release, and ripples as it is thrown away. */
const ROPE_PARTS: PropPart[] = [
  {
    art: COILED_ROPE,
    isBehind: true,
    keyframes: [{ atMs: UNCOIL_MS - 60, moveMs: 20, opacity: 0 }],
  },
  {
    art: SLACK_ROPE,
    isBehind: true,
    keyframes: [
      { atMs: 0, opacity: 0, scaleX: 0.4 },
      { atMs: UNCOIL_MS - 60, moveMs: 20, opacity: 1 },
      { atMs: TIGHTEN_MS - 20, scaleX: 1 },
      { atMs: TIGHTEN_MS, opacity: 0, scaleY: 0.6 },
      { atMs: YANK_MS - 20, moveMs: 20, opacity: 1 },
      { atMs: CRASH_MS - 120, scaleY: 1.4, degrees: -14 },
      { atMs: CRASH_MS + 80, scaleY: 0.8, degrees: 0 },
      { atMs: WIND_UP_MS, scaleX: 0.75, scaleY: 1 },
      ...repeatKeyframes(
        { fromMs: TOSS_MS, toMs: 3460, count: 2 },
        { scaleX: 0.65, scaleY: 1.4 },
        { scaleX: 0.85, scaleY: 0.7 },
      ),
    ],
  },
  {
    art: TAUT_ROPE,
    isBehind: true,
    keyframes: [
      { atMs: 0, opacity: 0 },
      { atMs: TIGHTEN_MS, moveMs: 20, opacity: 1 },
      { atMs: YANK_MS - 20, moveMs: 20, opacity: 0 },
    ],
  },
];

export const TUG_OF_WAR: ActionArt = {
  icon: knotImage,
  durationMs: 3500,
  keyMs: 1180,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), expression: 'smug', lookAt: 'partner' },
    { atMs: 400, pose: POSES.offer, leadArm: { handShape: 'grip' } },
    ...createHeaving(1),
    { atMs: YANK_MS - 40, expression: 'smug' },
    {
      atMs: YANK_MS + 80,
      ease: 'decelerate',
      holdMs: 420,
      pose: POSES.shrug,
      expression: 'smug',
    },
    { atMs: 2820, pose: POSES.proud },
    ...createClapping({ fromMs: 2920, toMs: 3240, count: 2 }),
  ],
  receiver: [
    { atMs: 420, pose: ARMS.forward, expression: 'determined', lookAt: 'partner' },
    ...createHeaving(-1),
    { atMs: YANK_MS, expression: 'shouting', rootDegrees: -22 },
    {
      atMs: YANK_MS + 120,
      ease: 'decelerate',
      pose: POSES.knockedBack,
      ...HOLDING_ROPE,
      expression: 'surprised',
      advance: -66,
    },
    {
      atMs: CRASH_MS,
      arc: 30,
      pose: POSES.sit,
      ...HOLDING_ROPE,
      expression: 'hurt',
      advance: -84,
      squash: 0.16,
    },
    {
      atMs: 2760,
      expression: 'confused',
      lookAt: targetSelf('leadHand'),
      squash: 0,
    },
    {
      atMs: TOSS_MS,
      holdMs: 160,
      expression: 'angry',
      lookAt: 'partner',
      leadArm: ARMS.raised.leadArm,
    },
  ],
  props: [
    {
      art: ROPE_FLAG,
      size: 400,
      parts: ROPE_PARTS,
      entrance: 'cut',
      exit: 'cut',
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, { at: targetSender('leadHand') }),
        { atMs: UNCOIL_MS, arc: 20, at: targetWorld(0, ROPE_Y + 10) },
        ...HEAVES.map(({ atMs, ropeX }) => ({
          ...HEAVE_TIMING,
          atMs,
          at: targetWorld(ropeX, ROPE_Y),
        })),
        {
          atMs: YANK_MS,
          moveMs: 60,
          holdMs: CRASH_MS - YANK_MS,
          at: targetReceiver('leadHand', { x: 62 }),
        },
        { atMs: WIND_UP_MS, at: targetReceiver('leadHand') },
        { atMs: TOSS_MS, layer: 'behind' },
        {
          atMs: 3460,
          ease: 'linear',
          arc: 160,
          at: targetWorld(500, -260),
          degrees: 80,
        },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.dust, atMs: 1400, at: targetSender('leadFoot'), layer: 'behind' },
    {
      ...EFFECTS.dust,
      atMs: CRASH_MS,
      at: targetReceiver('ground'),
      distance: 100,
      layer: 'behind',
    },
  ],
  camera: [
    { atMs: 1080, moveMs: 600, zoom: 1.16, at: targetWorld(-36, -188) },
    { atMs: 1860, zoom: 1.16, at: targetWorld(48, -188) },
    { atMs: YANK_MS + 200, zoom: 1 },
  ],
  ...createAccentTracks([
    ...HEAVES.slice(1).map(({ atMs }): Accent => ({ atMs, sound: 'squeak', impact: 'tap' })),
    { atMs: YANK_MS, sound: 'whoosh' },
    { atMs: CRASH_MS, sound: 'thud', impact: 'heavy' },
  ]),
};
