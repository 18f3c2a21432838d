import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 2000;
const ROCKING = { fromMs: 1340, toMs: USE_MS, count: 2 };

interface CuddleOptions {
  pet: GiftProp;
  /** Brings the pet to the open arms within 780 ms. */
  arrival: Prop['keyframes'];
  reaction: Reaction;
}

export function createCuddledGift({ pet, arrival, reaction }: CuddleOptions): GiftArt {
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1780,
    sender: [
      { atMs: 260, expression: 'surprised', headDegrees: 8, faceOffsetY: 5 },
      {
        atMs: 600,
        holdMs: 240,
        expression: 'happy',
        torsoDegrees: 10,
        ...ARMS.forward,
        ...LEGS.squatting,
      },
      { atMs: 1140, pose: POSES.hold, expression: 'laughing', torsoDegrees: -7 },
      ...repeatKeyframes(
        ROCKING,
        { expression: 'content', torsoDegrees: 5, headDegrees: 12 },
        { torsoDegrees: -4, headDegrees: 5 },
      ),
    ],
    props: [
      {
        ...pet,
        keyframes: [
          ...arrival,
          {
            atMs: 1120,
            arc: 40,
            scaleY: 1,
            degrees: 12,
            at: targetSender('chest', { x: 22, y: 14 }),
          },
          ...repeatKeyframes(ROCKING, { degrees: 20 }, { degrees: 4 }),
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingHearts,
        atMs: 1200,
        durationMs: 700,
        at: targetSender('ear', { x: 44, y: -10 }),
        spread: 50,
      },
    ],
    haptics: [{ atMs: 1120, type: 'light' }],
  });
  return { image: pet.art, use };
}
