import pleadingFaceImage from '@lobehub/fluent-emoji-3d/assets/1f97a.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { createBouncing, createHeadShaking } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { ActionArt } from '../actionArt';
import { HALO } from './props/tokens';

const SLIDE_MS = 700;
const TUGGING = { fromMs: 1500, toMs: 2050, count: 3 };
const CONSENT_MS = 2550;

function gripHem(x: number): ArmSpec {
  return { reach: targetPartner('hip', { x }), handShape: 'fist' };
}

export const PRETTY_PLEASE: ActionArt = {
  icon: pleadingFaceImage,
  durationMs: 3400,
  keyMs: 1060,
  sender: [
    { atMs: 260, pose: POSES.crouch, expression: 'smug', advance: -30 },
    { atMs: SLIDE_MS, ease: 'decelerate', pose: POSES.plead, advance: 56, travel: 'slide' },
    ...createBouncing({ fromMs: 820, toMs: 1260, count: 2 }),
    ...repeatKeyframes(
      TUGGING,
      { advance: 96, travel: 'slide', headDegrees: -18, torsoDegrees: 2, leadArm: gripHem(0) },
      { torsoDegrees: -2, leadArm: gripHem(16) },
    ),
    { atMs: 2300, holdMs: CONSENT_MS - 2300, pose: POSES.plead, advance: 60, travel: 'slide' },
    { atMs: CONSENT_MS + 240, ease: 'decelerate', pose: POSES.cheer, lift: 64, advance: 16 },
    { atMs: CONSENT_MS + 500, ease: 'accelerate', pose: POSES.land, advance: 0 },
  ],
  receiver: [
    { atMs: 520, pose: POSES.sulk },
    ...createHeadShaking({ fromMs: 760, toMs: 1240, count: 2 }),
    ...repeatKeyframes(
      TUGGING,
      { expression: 'hurt', rootDegrees: -1, headDegrees: -12, headTurn: -1 },
      { rootDegrees: 3 },
    ),
    { atMs: 2300, pose: POSES.facepalm, torsoDegrees: 0, headDegrees: 2, squash: 0.05 },
    { atMs: CONSENT_MS, ease: 'overshoot', holdMs: 500, pose: POSES.thumbUp },
  ],
  props: [
    createRotatingRays({
      color: '#FF9EC7',
      size: 340,
      at: targetSender('eyes'),
      fromMs: SLIDE_MS,
      toMs: 2300,
    }),
    {
      art: HALO,
      size: 110,
      rotatesWithBone: true,
      keyframes: [
        {
          atMs: SLIDE_MS + 100,
          holdMs: CONSENT_MS - SLIDE_MS - 100,
          at: targetSender('aboveHead', { y: 6 }),
        },
      ],
    },
  ],
  effects: [
    { ...EFFECTS.dust, atMs: SLIDE_MS - 260, at: targetSender('ground', { x: -40 }) },
    { ...EFFECTS.sparkles, atMs: SLIDE_MS, durationMs: 1300, at: targetSender('eyes'), count: 4 },
    {
      ...EFFECTS.rain,
      atMs: TUGGING.fromMs,
      durationMs: 500,
      at: targetReceiver('temple'),
      count: 1,
      size: 34,
      distance: 40,
      spread: 0,
    },
  ],
  haptics: [
    { atMs: TUGGING.fromMs, type: 'selection' },
    { atMs: CONSENT_MS, type: 'success' },
  ],
};
