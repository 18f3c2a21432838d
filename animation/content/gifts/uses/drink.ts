import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPuff } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, type Reaction } from '../reaction';

interface DrinkOptions {
  cup: GiftProp;
  uprightDegrees: number;
  /** The rotation that brings the rim to the mouth. */
  tiltedDegrees: number;
  /** The pose before the first gulp. */
  openingPose: PoseSpec;
  vaporColor: string;
  reaction: Reaction;
}

export function createDrinkGift(options: DrinkOptions): GiftArt {
  const { cup, uprightDegrees, tiltedDegrees, openingPose, vaporColor, reaction } = options;
  const use = appendReaction(reaction, {
    durationMs: 1650,
    keyMs: 900,
    sender: [
      { atMs: 300, holdMs: 320, pose: openingPose, leadArm: ARM_HOLDING_OUT },
      {
        atMs: 880,
        pose: POSES.stand,
        expression: 'kissing',
        headDegrees: -4,
        leadArm: positionHandAtMouth(60, 40),
      },
      ...repeatKeyframes(
        { fromMs: 1020, toMs: 1420, count: 2 },
        { torsoDegrees: -6, headDegrees: -7, squash: -0.03 },
        { squash: 0.02 },
      ),
      { atMs: 1650, pose: POSES.stand, expression: 'content', leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        ...cup,
        keyframes: [
          { atMs: 260, holdMs: 360, degrees: uprightDegrees, at: LEAD_HAND },
          { atMs: 880, degrees: tiltedDegrees },
          { atMs: 1420, degrees: tiltedDegrees - 16 },
          { atMs: 1650, degrees: uprightDegrees },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.steam,
        particles: [drawPuff(vaporColor)],
        atMs: 180,
        durationMs: 350,
        lifetimeMs: 450,
        at: targetSender('leadHand', { x: -6, y: -62 }),
      },
    ],
    haptics: [{ atMs: 1020, type: 'selection' }],
  });
  return { image: cup.art, use };
}
