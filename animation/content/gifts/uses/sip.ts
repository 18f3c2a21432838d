import type { SpriteArt } from '../../../engine/clips/format/clip';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { ARM_HOLDING_OUT, positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1650;

interface SipOptions {
  /** The pivot is the tip of the straw. */
  cup: GiftProp;
  /** What travels up the straw. */
  particle: SpriteArt;
  reaction: Reaction;
}

export function createSippedGift({ cup, particle, reaction }: SipOptions): GiftArt {
  const strawAboveHand = targetSender('leadHand', { x: -4, y: -76 });
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: 1000,
    sender: [
      { atMs: 280, ease: 'overshoot', holdMs: 120, expression: 'happy', leadArm: ARM_HOLDING_OUT },
      {
        atMs: 660,
        expression: 'kissing',
        faceOffsetY: 4,
        leadArm: positionHand(34, 20),
        rearArm: positionHand(-22, 22),
      },
      ...repeatKeyframes(
        { fromMs: 820, toMs: 1420, count: 2 },
        { squash: -0.06, ...LEGS.heelUp },
        { squash: 0.03 },
      ),
      { atMs: USE_MS, pose: POSES.stand, expression: 'chewing', leadArm: ARM_HOLDING_OUT },
    ],
    props: [
      {
        ...cup,
        keyframes: [
          { atMs: 240, holdMs: 160, at: strawAboveHand },
          { atMs: 660, holdMs: 760, degrees: -6, at: targetSender('mouth', { y: 2 }) },
          { atMs: USE_MS, degrees: 0, at: strawAboveHand },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [particle],
        atMs: 700,
        durationMs: 400,
        at: targetSender('mouth', { x: 5, y: 60 }),
        to: targetSender('mouth'),
        count: 3,
        size: 13,
        distance: 0,
        spread: 0,
        lifetimeMs: 340,
      },
    ],
    haptics: [{ atMs: 820, type: 'selection' }],
  });
  return { image: cup.art, use };
}
