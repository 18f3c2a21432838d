import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawScent } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS } from '../../poses/limbs';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1550;

interface SmellOptions {
  source: GiftProp;
  uprightDegrees: number;
  scentColor: string;
  reaction: Reaction;
}

export function createSmelledGift({
  source,
  uprightDegrees,
  scentColor,
  reaction,
}: SmellOptions): GiftArt {
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1100,
    sender: [
      {
        atMs: 280,
        ease: 'overshoot',
        holdMs: 200,
        expression: 'happy',
        headTurn: 1.2,
        leadArm: ARM_HOLDING_OUT,
      },
      ...repeatKeyframes(
        { fromMs: 760, toMs: 1120, count: 2 },
        {
          expression: 'content',
          headDegrees: 9,
          faceOffsetY: 6,
          squash: 0.02,
          leadArm: positionHand(68, 18),
        },
        { faceOffsetY: 2, squash: -0.02 },
      ),
      {
        atMs: USE_MS,
        torsoDegrees: -6,
        headDegrees: -6,
        faceOffsetY: -4,
        squash: -0.07,
        rearArm: ARMS.out.rearArm,
      },
    ],
    props: [
      {
        ...source,
        keyframes: [
          { atMs: 240, holdMs: 240, degrees: uprightDegrees + 12, at: LEAD_HAND },
          { atMs: 760, holdMs: USE_MS - 760, degrees: uprightDegrees - 22 },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'rise',
        particles: [drawScent(scentColor)],
        atMs: 260,
        durationMs: 1000,
        at: targetSender('leadHand', { x: 36, y: -84 }),
        size: 46,
        spread: 56,
        distance: 60,
        lifetimeMs: 640,
      },
    ],
  });
  return { image: source.art, use };
}
