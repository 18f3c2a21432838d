import laughingImage from '@lobehub/fluent-emoji-3d/assets/1f923.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetPartner } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const POUNCE_MS = 900;
const TICKLING = { fromMs: 1000, toMs: 1910, count: 4 };
const COLLAPSE_MS = 2220;
const FEINT_MS = 2700;

function wiggleFingers(wristDegrees: number): PoseSpec {
  return {
    leadArm: {
      shoulderDegrees: -62,
      elbowDegrees: -56,
      handShape: 'open',
      wristDegrees,
      layer: 'front',
    },
    rearArm: {
      shoulderDegrees: -24,
      elbowDegrees: -74,
      handShape: 'open',
      wristDegrees: -wristDegrees,
      layer: 'front',
    },
  };
}

function tickleRibs(offsetY: number): PoseSpec {
  return {
    leadArm: {
      reach: targetPartner('ribs', { x: -22, y: offsetY + 14 }),
      handShape: 'open',
      wristDegrees: offsetY * 3,
    },
    rearArm: {
      reach: targetPartner('ribs', { x: 10, y: 20 - offsetY }),
      handShape: 'open',
      wristDegrees: -offsetY * 3,
    },
  };
}

const SQUIRMING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: -12,
  headDegrees: -14,
  leadArm: { shoulderDegrees: -130, elbowDegrees: -20, handShape: 'fist', layer: 'behind' },
};

export const TICKLE: ActionArt = {
  icon: laughingImage,
  durationMs: 3400,
  keyMs: 1520,
  sender: [
    {
      atMs: 220,
      expression: 'smug',
      lookAt: targetPartner('ribs'),
      torsoDegrees: 5,
      ...wiggleFingers(0),
    },
    ...repeatKeyframes({ fromMs: 300, toMs: 680, count: 3 }, wiggleFingers(30), wiggleFingers(-20)),
    {
      atMs: POUNCE_MS,
      arc: 24,
      expression: 'happy',
      lookAt: 'partner',
      advance: 116,
      torsoDegrees: 8,
      headDegrees: -24,
      ...LEGS.lunging,
      ...tickleRibs(0),
    },
    ...repeatKeyframes(TICKLING, tickleRibs(-7), tickleRibs(7)),
    {
      atMs: 2140,
      ease: 'decelerate',
      holdMs: 260,
      pose: POSES.proud,
      expression: 'laughing',
      advance: 60,
    },
    {
      atMs: FEINT_MS - 80,
      expression: 'smug',
      torsoDegrees: 14,
      ...LEGS.lunging,
      ...wiggleFingers(0),
    },
    ...repeatKeyframes(
      { fromMs: FEINT_MS, toMs: 3080, count: 3 },
      wiggleFingers(30),
      wiggleFingers(-20),
    ),
  ],
  receiver: [
    { atMs: 380, moveMs: 180, holdMs: 320, pose: POSES.cower, lookAt: targetPartner('leadHand') },
    { atMs: POUNCE_MS, pose: SQUIRMING, expression: 'surprised', rearArm: ARMS.wide.rearArm },
    ...repeatKeyframes(
      TICKLING,
      {
        pose: SQUIRMING,
        lift: 8,
        rearArm: ARMS.wide.rearArm,
        leadLeg: { hipDegrees: -36, kneeDegrees: 70 },
      },
      {
        pose: SQUIRMING,
        torsoDegrees: -6,
        squash: 0.05,
        rearArm: ARMS.shrugging.rearArm,
        ...LEGS.knockKneed,
      },
    ),
    { atMs: COLLAPSE_MS, arc: 24, pose: POSES.laugh, advance: -50, squash: 0.1, ...LEGS.sitting },
    { atMs: 2420, holdMs: 160, squash: 0, leadLeg: { hipDegrees: -96, kneeDegrees: 20 } },
    {
      atMs: FEINT_MS + 40,
      ease: 'decelerate',
      holdMs: 300,
      pose: POSES.sit,
      expression: 'pleading',
      lookAt: 'partner',
      torsoDegrees: -16,
      leadArm: {
        shoulderDegrees: -70,
        elbowDegrees: -10,
        wristDegrees: -60,
        handShape: 'open',
        layer: 'front',
      },
    },
  ],
  effects: [1100, 1500].map(atMs => ({
    ...EFFECTS.splash,
    atMs,
    at: targetReceiver('eyes'),
    count: 4,
    size: 22,
    distance: 130,
    layer: 'behind',
  })),
  camera: createPushIn({ fromMs: 1100, toMs: 1900, x: 60 }),
  ...createAccentTracks([
    { atMs: POUNCE_MS, sound: 'squeak', impact: 'tap' },
    { atMs: 1260, sound: 'squeak', impact: 'tap' },
    { atMs: 1650, sound: 'squeak', impact: 'tap' },
    { atMs: COLLAPSE_MS, sound: 'thud', impact: 'light' },
  ]),
};
