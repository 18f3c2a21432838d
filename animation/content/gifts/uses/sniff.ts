import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect, Prop } from '../../../engine/clips/format/clip';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';

export const SNIFF_END_MS = 1400;

/** The first part of a clip, in which the sender takes out a flower and smells it. */
export const SNIFF = {
  sender: [
    createReachBehind(140),
    {
      atMs: 420,
      ease: 'overshoot',
      holdMs: 100,
      pose: POSES.stand,
      expression: 'happy',
      lookAt: LEAD_HAND,
      leadArm: positionHand(96, 14, 'grip'),
    },
    ...repeatKeyframes(
      { fromMs: 740, toMs: 1100, count: 2 },
      {
        expression: 'content',
        headDegrees: 9,
        faceOffsetY: 6,
        squash: 0.02,
        leadArm: positionHand(80, 26, 'grip'),
      },
      { faceOffsetY: 2, squash: -0.02 },
    ),
    {
      atMs: SNIFF_END_MS,
      torsoDegrees: -6,
      headDegrees: -6,
      faceOffsetY: -4,
      squash: -0.07,
      rearArm: ARMS.out.rearArm,
    },
  ] satisfies ActorKeyframe[],
  receiver: [
    { atMs: 480, holdMs: 200, expression: 'surprised', lookAt: targetPartner('leadHand') },
    {
      atMs: 1100,
      holdMs: SNIFF_END_MS - 1100,
      pose: POSES.leanIn,
      expression: 'happy',
      lookAt: 'partner',
    },
  ] satisfies ActorKeyframe[],
};

/** `uprightDegrees` is the rotation at which the image stands upright. */
export function createSniffedKeyframes(uprightDegrees: number): Prop['keyframes'] {
  return [
    ...createRetrieval(140, { at: LEAD_HAND, degrees: uprightDegrees + 16 }),
    { atMs: 740, moveMs: 220, holdMs: SNIFF_END_MS - 740, degrees: uprightDegrees - 14 },
  ];
}

export function createScent(color: string): Effect {
  return {
    type: 'rise',
    particles: [drawScent(color)],
    atMs: 420,
    durationMs: 800,
    at: targetSender('leadHand', { x: 24, y: -96 }),
    size: 46,
    spread: 40,
    distance: 60,
    lifetimeMs: 640,
  };
}
