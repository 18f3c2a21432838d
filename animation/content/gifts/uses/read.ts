import { targetSender } from '../../../engine/clips/format/targets';
import type { Expression } from '../../../engine/rig/pose';
import { positionHand } from '../../poses/hands';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1700;

interface ReadOptions {
  text: GiftProp;
  /** The expression during the last lines. */
  expression: Expression;
  reaction: Reaction;
}

export function createReadGift({ text, expression, reaction }: ReadOptions): GiftArt {
  const handOffset = text.size * 0.44;
  const lineStart = { headTurn: -1, headDegrees: -4 };
  const lineEnd = { headTurn: 1.2, headDegrees: 5, ease: 'linear' } as const;
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: USE_MS + 500,
    sender: [
      {
        atMs: 320,
        ...lineStart,
        expression: 'neutral',
        faceOffsetY: 7,
        leadArm: positionHand(handOffset, 26),
        rearArm: positionHand(-handOffset, 26),
      },
      { atMs: 720, ...lineEnd },
      { atMs: 840, ...lineStart, expression },
      { atMs: 1220, ...lineEnd },
      { atMs: 1340, ...lineStart, squash: 0.04 },
      { atMs: USE_MS, ...lineEnd, expression: 'surprised' },
    ],
    props: [
      {
        ...text,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 280, holdMs: USE_MS - 280, at: targetSender('chest', { y: 18 }) },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
  });
  return { image: text.art, use };
}
