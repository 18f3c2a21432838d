import laughingImage from '@lobehub/fluent-emoji-3d/assets/1f923.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetReceiver } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawConfetti } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing, createHeadShaking } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { ActionArt } from '../actionArt';

const POUNCE_MS = 900;
const TICKLING = { fromMs: 1000, toMs: 1900, count: 4 };
const COLLAPSE_MS = 2200;

function wiggleFingers(wristDegrees: number): PoseSpec {
  return {
    leadArm: { ...ARMS.shrugging.leadArm, wristDegrees },
    rearArm: { ...ARMS.shrugging.rearArm, wristDegrees: -wristDegrees },
  };
}

function tickleRibs(offsetY: number): PoseSpec {
  return {
    leadArm: {
      reach: targetPartner('ribs', { y: offsetY }),
      handShape: 'open',
      wristDegrees: offsetY * 2,
    },
    rearArm: { aim: targetPartner('hip', { y: -offsetY * 2 }), handShape: 'open', layer: 'front' },
  };
}

export const TICKLE: ActionArt = {
  icon: laughingImage,
  durationMs: 3200,
  keyMs: 1514,
  sender: [
    { atMs: 240, expression: 'smug', torsoDegrees: 5, ...ARMS.shrugging },
    ...repeatKeyframes({ fromMs: 320, toMs: 680, count: 3 }, wiggleFingers(30), wiggleFingers(-20)),
    {
      atMs: POUNCE_MS,
      arc: 24,
      expression: 'teasing',
      advance: 100,
      torsoDegrees: 6,
      headDegrees: -20,
      ...LEGS.lunging,
      ...tickleRibs(0),
    },
    ...repeatKeyframes(TICKLING, tickleRibs(-12), tickleRibs(12)),
    { atMs: 2060, ease: 'decelerate', pose: POSES.pleased, advance: 70 },
    { atMs: 2320, pose: POSES.laugh, advance: 20 },
    ...createBouncing({ fromMs: 2420, toMs: 2820, count: 2 }),
  ],
  receiver: [
    { atMs: 400, moveMs: 180, pose: POSES.cower },
    ...createHeadShaking({ fromMs: 500, toMs: POUNCE_MS, count: 2 }),
    ...repeatKeyframes(
      TICKLING,
      {
        pose: POSES.laugh,
        torsoDegrees: -13,
        lift: 10,
        leadArm: { shoulderDegrees: -84, elbowDegrees: -50, handShape: 'open' },
        rearArm: ARMS.raised.rearArm,
        ...LEGS.kneeUp,
      },
      {
        pose: POSES.laugh,
        torsoDegrees: -5,
        squash: 0.07,
        leadArm: ARMS.flexed.leadArm,
        rearArm: ARMS.out.rearArm,
        ...LEGS.knockKneed,
      },
    ),
    { atMs: COLLAPSE_MS, arc: 24, pose: POSES.laugh, advance: -46, squash: 0.1, ...LEGS.sitting },
    ...repeatKeyframes(
      { fromMs: 2320, toMs: 2820, count: 3 },
      { squash: 0, leadLeg: { hipDegrees: -124 }, rearLeg: { hipDegrees: -80 } },
      { squash: 0.05, leadLeg: { hipDegrees: -88 }, rearLeg: { hipDegrees: -112 } },
    ),
  ],
  effects: [
    {
      type: 'twinkle',
      particles: ['#FF5C7A', '#FFFFFF'].map(drawConfetti),
      atMs: POUNCE_MS,
      durationMs: 900,
      at: targetReceiver('ribs', { x: -16 }),
      count: 4,
      size: 30,
      distance: 40,
      lifetimeMs: 260,
      spinDegrees: 90,
    },
    {
      type: 'rise',
      particles: [laughingImage],
      atMs: POUNCE_MS,
      at: targetReceiver('headTop', { y: -24 }),
      size: 54,
      spread: 200,
      distance: 70,
      spinDegrees: 30,
    },
  ],
  haptics: repeatKeyframes(TICKLING, { type: 'selection' }),
};
