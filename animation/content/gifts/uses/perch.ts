import type { PropKeyframe } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { positionHand } from '../../poses/hands';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1600;
const LANDING_MS = 1200;

interface PerchOptions {
  /** The pivot is the point that rests on the hand. */
  flier: GiftProp;
  /** The scale of the image in the middle of a wing beat. */
  wingBeat: Pick<PropKeyframe, 'scaleX' | 'scaleY'>;
  reaction: Reaction;
}

export function createPerchingGift({ flier, wingBeat, reaction }: PerchOptions): GiftArt {
  const glide = { scaleX: 1, scaleY: 1 };
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1550,
    sender: [
      {
        atMs: 320,
        holdMs: 240,
        expression: 'surprised',
        headDegrees: -10,
        headTurn: 1.2,
        faceOffsetY: -6,
      },
      { atMs: 900, holdMs: 300, expression: 'happy', advance: -20, leadArm: positionHand(104, -8) },
      {
        atMs: 1320,
        ease: 'decelerate',
        headDegrees: 0,
        faceOffsetY: 0,
        squash: 0.04,
        leadArm: positionHand(102, 10),
      },
      { atMs: USE_MS, expression: 'starstruck', squash: 0, leadArm: positionHand(104, -8) },
    ],
    props: [
      {
        ...flier,
        keyframes: [
          { atMs: 180, degrees: -24, at: targetWorld(270, -350) },
          { atMs: 350, ease: 'linear', ...wingBeat, at: targetWorld(205, -378) },
          { atMs: 520, ease: 'linear', ...glide, at: targetWorld(140, -348) },
          { atMs: 690, ease: 'linear', ...wingBeat, at: targetWorld(75, -368) },
          { atMs: 860, ease: 'linear', ...glide, at: targetWorld(15, -300) },
          { atMs: 1030, ease: 'linear', ...wingBeat, degrees: 10, at: targetWorld(-14, -250) },
          {
            atMs: LANDING_MS,
            ease: 'decelerate',
            holdMs: USE_MS - LANDING_MS,
            ...glide,
            degrees: 0,
            at: targetSender('leadHand', { x: 4, y: -12 }),
          },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    haptics: [{ atMs: LANDING_MS, type: 'light' }],
  });
  return { image: flier.art, use };
}
