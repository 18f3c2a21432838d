import fishImage from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { HapticKeyframe, PropKeyframe } from '../../../engine/clips/format/clip';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';
import { TROUT } from './props/trout';

const TAP_TIMES_MS = [700, 1060];
const WIND_UP_MS = 1500;
const SLAP_MS = 1760;
const RELEASE_MS = 1920;
const CHEEK = targetReceiver('cheek');

export const FISH_SLAP: ActionArt = {
  icon: fishImage,
  durationMs: 3300,
  keyMs: RELEASE_MS - 20,
  sender: [
    { atMs: 320, holdMs: 140, pose: POSES.brandish, advance: -50 },
    ...TAP_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs, arc: 18, pose: POSES.swing, expression: 'happy', advance: -34, ...LEGS.heelUp },
      { atMs: atMs + 190, arc: 18, pose: POSES.brandish, expression: 'happy', advance: -54 },
    ]),
    {
      atMs: WIND_UP_MS,
      holdMs: 150,
      pose: POSES.swing,
      expression: 'determined',
      torsoDegrees: -20,
      headDegrees: 2,
      ...LEGS.kneeUp,
    },
    {
      atMs: SLAP_MS,
      ease: 'accelerate',
      holdMs: RELEASE_MS - SLAP_MS,
      pose: POSES.swing,
      expression: 'angry',
      advance: -6,
      travel: 'slide',
    },
    { atMs: 2060, ease: 'decelerate', torsoDegrees: 16, leadArm: { shoulderDegrees: -60 } },
    {
      atMs: 2380,
      ease: 'overshoot',
      holdMs: 560,
      pose: POSES.brandish,
      expression: 'winking',
    },
  ],
  receiver: [
    { atMs: 440, moveMs: 200, expression: 'confused', headDegrees: 4 },
    ...TAP_TIMES_MS.flatMap((atMs): ActorKeyframe[] => [
      { atMs: atMs + 50, moveMs: 60, expression: 'hurt', headDegrees: -10, headTurn: -0.4 },
      { atMs: atMs + 280, expression: 'bored', headDegrees: 0, headTurn: 1, ...ARMS.crossed },
    ]),
    { atMs: 1640, moveMs: 140, pose: POSES.gasp },
    { atMs: SLAP_MS + 50, moveMs: 50, holdMs: 110, pose: POSES.recoil },
    { atMs: 2200, arc: 50, pose: POSES.land, facing: 'away', advance: -70 },
    { atMs: 2480, holdMs: 440, pose: POSES.drenched, expression: 'sick', facing: 'partner' },
  ],
  props: [
    {
      art: TROUT,
      size: 170,
      pivot: { x: -0.32, y: 0 },
      contactArea: { x: 0.32, y: 0, radius: 0.17 },
      keyframes: [
        { atMs: 280, holdMs: 180, at: targetSender('leadHand'), degrees: -56 },
        ...TAP_TIMES_MS.flatMap((atMs): PropKeyframe[] => [
          { atMs, ease: 'accelerate', degrees: -20, contact: CHEEK },
          { atMs: atMs + 190, degrees: -60 },
        ]),
        { atMs: WIND_UP_MS, holdMs: 150, degrees: -100 },
        {
          atMs: SLAP_MS,
          ease: 'accelerate',
          holdMs: RELEASE_MS - SLAP_MS,
          degrees: -20,
          contact: CHEEK,
        },
        { atMs: 2060, ease: 'decelerate', degrees: 40 },
        ...repeatKeyframes(
          { fromMs: 2380, toMs: 2940, count: 3 },
          { degrees: -62 },
          { degrees: -38 },
        ),
      ],
    },
  ],
  effects: [
    { ...EFFECTS.impact, atMs: SLAP_MS, at: CHEEK, size: 64 },
    { ...EFFECTS.splash, atMs: SLAP_MS, at: targetReceiver('ear'), count: 8, distance: 170 },
    {
      ...EFFECTS.steam,
      particles: [drawPuff('#A5D65B')],
      atMs: 2200,
      at: targetReceiver('chest'),
      count: 4,
      size: 44,
      spread: 190,
      lifetimeMs: 600,
    },
  ],
  haptics: [
    ...TAP_TIMES_MS.map((atMs): HapticKeyframe => ({ atMs, type: 'selection' })),
    { atMs: SLAP_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: SLAP_MS, strength: 8 }],
};
