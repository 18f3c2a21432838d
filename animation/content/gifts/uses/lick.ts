import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1600;
const LICKING = { fromMs: 560, toMs: 1460, count: 3 };

interface LickOptions {
  treat: GiftProp;
  /** The rotation that points the edible end of the image up. */
  uprightDegrees: number;
  reaction: Reaction;
}

export function createLickedGift({ treat, uprightDegrees, reaction }: LickOptions): GiftArt {
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1020,
    sender: [
      {
        atMs: 280,
        ease: 'overshoot',
        holdMs: 80,
        expression: 'happy',
        headTurn: 1.2,
        leadArm: ARM_HOLDING_OUT,
      },
      ...repeatKeyframes(
        LICKING,
        {
          expression: 'teasing',
          headDegrees: 7,
          faceOffsetY: 4,
          leadArm: positionHandAtMouth(70, 44),
        },
        { headDegrees: -5, faceOffsetY: -3, leadArm: positionHandAtMouth(52, 70) },
      ),
      { atMs: USE_MS, expression: 'content', leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        ...treat,
        keyframes: [
          { atMs: 240, holdMs: 120, degrees: uprightDegrees, at: LEAD_HAND },
          { atMs: LICKING.fromMs, holdMs: 900, degrees: uprightDegrees - 28 },
          { atMs: USE_MS, degrees: uprightDegrees + 10 },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
  });
  return { image: treat.art, use };
}
