import boomerangImage from '@lobehub/fluent-emoji-3d/assets/1fa83.webp';
import {
  targetWorld,
  targetSender,
  targetReceiver,
  targetSelf,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createThrow } from '../../poses/slapstickMoves';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { ActionArt } from '../actionArt';

const RETRIEVE_MS = 160;
const THROW_MS = 660;
const EXIT_MS = 1120;
const HIT_MS = 1950;
const CATCH_MS = 2620;
const STOW_MS = 3220;

const IN_LEAD_HAND = targetSender('leadHand', { x: 22, y: -30 });

export const BOOMERANG: ActionArt = {
  icon: boomerangImage,
  durationMs: 3500,
  keyMs: HIT_MS + 50,
  sender: [
    { ...createReachBehind(RETRIEVE_MS), lookAt: 'partner' },
    ...createThrow(THROW_MS),
    { atMs: 1150, holdMs: 250, pose: POSES.sulk, expression: 'smug', headTurn: 1, advance: -56 },
    {
      atMs: 1600,
      ease: 'overshoot',
      holdMs: 560,
      pose: POSES.point,
      lookAt: { prop: 'boomerang' },
    },
    { atMs: CATCH_MS - 80, pose: POSES.wave },
    {
      atMs: CATCH_MS + 100,
      ease: 'overshoot',
      holdMs: 300,
      pose: POSES.brandish,
      lookAt: 'partner',
      leadArm: { handShape: 'grip' },
    },
    createReachBehind(STOW_MS),
  ],
  receiver: [
    {
      atMs: 500,
      moveMs: 200,
      pose: ARMS.shrugging,
      expression: 'scared',
      lookAt: { prop: 'boomerang' },
    },
    {
      atMs: THROW_MS + 110,
      moveMs: 130,
      holdMs: 260,
      pose: POSES.duck,
      squash: 0.22,
      torsoDegrees: -6,
      ...ARMS.out,
    },
    { atMs: 1260, ease: 'overshoot', pose: POSES.taunt, lookAt: 'partner' },
    ...createSwaying({ fromMs: 1360, toMs: 1660, count: 2 }),
    {
      atMs: 1820,
      holdMs: 90,
      pose: ARMS.limp,
      expression: 'confused',
      headTurn: -1,
      lookAt: { prop: 'boomerang' },
    },
    {
      atMs: HIT_MS,
      holdMs: 40,
      pose: LEGS.jumping,
      expression: 'hurt',
      rootDegrees: 12,
      torsoDegrees: -10,
      lift: 12,
      leadArm: ARMS.shrugging.leadArm,
      rearArm: ARMS.guard.rearArm,
    },
    {
      atMs: 2380,
      arc: 24,
      pose: LEGS.kneeling,
      advance: 10,
      torsoDegrees: 14,
      squash: 0.1,
      ...ARMS.out,
    },
    {
      atMs: 2620,
      expression: 'angry',
      lookAt: 'partner',
      squash: 0,
      torsoDegrees: 0,
      rearArm: { reach: targetSelf('back'), handShape: 'flat' },
      leadArm: ARMS.flexed.leadArm,
    },
    ...repeatKeyframes(
      { fromMs: 2720, toMs: 3100, count: 2 },
      { leadArm: { elbowDegrees: -44 } },
      { leadArm: { elbowDegrees: -80 } },
    ),
  ],
  props: [
    {
      name: 'boomerang',
      art: boomerangImage,
      size: 120,
      keyframes: [
        ...createRetrieval(RETRIEVE_MS, {
          at: targetSender('rearHand', { x: -14, y: -30 }),
          holdMs: THROW_MS - 360,
        }),
        { atMs: EXIT_MS, arc: 110, at: targetWorld(430, -300), degrees: 800 },
        {
          atMs: HIT_MS,
          moveMs: 320,
          ease: 'linear',
          holdMs: 40,
          at: targetReceiver('back', { x: -38 }),
          contact: targetReceiver('back'),
          degrees: 1460,
        },
        { atMs: 2260, ease: 'linear', arc: 20, at: targetWorld(230, -370), degrees: 1800 },
        { atMs: CATCH_MS, arc: 100, at: IN_LEAD_HAND, degrees: 2230 },
        ...createStowing(STOW_MS),
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.starBurst,
      atMs: HIT_MS - 80,
      at: targetWorld(160, -160),
      distance: 150,
      layer: 'behind',
    },
  ],
  camera: createPushIn({ fromMs: HIT_MS, toMs: HIT_MS + 100, x: 10, zoom: 1.18 }),
  ...createAccentTracks([
    { atMs: THROW_MS, sound: 'whoosh' },
    { atMs: HIT_MS, sound: 'bonk', impact: 'heavy' },
    { atMs: CATCH_MS, sound: 'clap', impact: 'tap' },
  ]),
};
