import moonImage from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import {
  targetReceiver,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { drawString } from '../../props/handhelds';
import type { ActionArt } from '../actionArt';
import { createBed, IN_BED, ON_BED, ON_RECEIVER_HEAD, QUILT_SIZE, WORN_NIGHTCAP } from './bedtime';
import { drawQuilt } from './props/bedding';

const TOSS_MS = 900;
const TUCK_MS = 1250;
const LIGHTS_OUT_MS = 1950;
const END_MS = 3080;

const CORD_END = targetWorld(-18, -210);
const CORD_END_PULLED = targetWorld(-18, -170);

/** The moon and its cord share these keyframes, so they stay attached. */
const CORD_PULL: Prop['keyframes'] = [
  { atMs: 1450, holdMs: LIGHTS_OUT_MS - 1590, layer: 'behind', at: CORD_END },
  { atMs: LIGHTS_OUT_MS, holdMs: 80, at: CORD_END_PULLED },
  { atMs: 2500, ease: 'elastic', holdMs: END_MS - 2500, at: CORD_END },
];

export const GOOD_NIGHT: ActionArt = {
  icon: moonImage,
  durationMs: 3500,
  keyMs: 2750,
  sender: [
    { atMs: 420, pose: POSES.offer },
    { atMs: TOSS_MS - 180, torsoDegrees: -8, squash: 0.05, leadArm: positionHand(60, 30) },
    {
      atMs: TOSS_MS,
      ease: 'decelerate',
      holdMs: 380,
      pose: POSES.followThrough,
      expression: 'content',
    },
    {
      atMs: LIGHTS_OUT_MS - 280,
      holdMs: 140,
      pose: POSES.lookUp,
      expression: 'happy',
      leadArm: { reach: CORD_END },
    },
    { atMs: LIGHTS_OUT_MS, holdMs: 80, squash: 0.05, leadArm: { reach: CORD_END_PULLED } },
    {
      atMs: 2350,
      pose: POSES.stand,
      expression: 'kissing',
      rearArm: {
        aim: targetSelf('mouth', { x: 16, y: 6 }),
        handShape: 'point',
        wristDegrees: -46,
        layer: 'front',
      },
    },
    { atMs: END_MS, advance: -36, squash: 0.04 },
  ],
  receiver: [
    {
      atMs: 380,
      holdMs: 180,
      pose: ARMS.raised,
      expression: 'sleepy',
      squash: -0.06,
      headDegrees: -8,
    },
    { atMs: TOSS_MS, holdMs: TUCK_MS - TOSS_MS, arc: 30, pose: IN_BED, squash: 0.04 },
    { atMs: 1520, holdMs: LIGHTS_OUT_MS - 1520, expression: 'content', headDegrees: 5 },
    ...repeatKeyframes(
      { fromMs: 2200, toMs: END_MS, count: 2 },
      { expression: 'asleep', headDegrees: -15, squash: 0.05 },
      { headDegrees: -11, squash: 0 },
    ),
  ],
  props: [
    createBed(TOSS_MS - 160, END_MS),
    { art: drawString(4), size: 120, pivot: { x: 0, y: 0.5 }, keyframes: CORD_PULL },
    { art: moonImage, size: 130, pivot: { x: 0, y: 1.26 }, keyframes: CORD_PULL },
    {
      art: drawQuilt('#9C8CFF', '#5A4FE0'),
      size: QUILT_SIZE,
      keyframes: [
        {
          atMs: 400,
          holdMs: TOSS_MS - 460,
          scale: 0.5,
          degrees: -30,
          at: targetSender('leadHand', { x: 10, y: 10 }),
        },
        { atMs: TUCK_MS, arc: 30, holdMs: END_MS - TUCK_MS, ...ON_BED },
      ],
    },
    {
      ...WORN_NIGHTCAP,
      keyframes: [{ atMs: TUCK_MS + 120, holdMs: END_MS - TUCK_MS - 120, at: ON_RECEIVER_HEAD }],
    },
  ],
  effects: [
    {
      ...EFFECTS.snore,
      atMs: 2100,
      at: targetReceiver('headTop', { x: -50, y: -50 }),
      size: 58,
      distance: 60,
      lifetimeMs: 900,
    },
    ...[-200, 190].map(x => ({
      ...EFFECTS.sparkles,
      atMs: LIGHTS_OUT_MS,
      at: targetWorld(x, -396),
      size: 26,
      distance: 50,
    })),
  ],
  timeOfDay: [
    { atMs: LIGHTS_OUT_MS + 200, moveMs: 260, holdMs: 3000 - LIGHTS_OUT_MS, value: 'night' },
  ],
  haptics: [
    { atMs: TUCK_MS, type: 'light' },
    { atMs: LIGHTS_OUT_MS, type: 'selection' },
  ],
};
