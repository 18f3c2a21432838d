import { targetSender } from '../../../engine/clips/format/targets';
import { drawDot } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, type Reaction } from '../reaction';

const FIRST_BITE_MS = 640;
const LAST_BITE_MS = 1200;

interface EatOptions {
  food: GiftProp;
  /** The rotation that points the edible end of the image up. */
  uprightDegrees: number;
  crumbColor: string;
  reaction: Reaction;
}

export function createEatenGift({
  food,
  uprightDegrees,
  crumbColor,
  reaction,
}: EatOptions): GiftArt {
  const biteTimes = [FIRST_BITE_MS, LAST_BITE_MS];
  const use = appendReaction(reaction, {
    durationMs: 1650,
    keyMs: FIRST_BITE_MS - 60,
    sender: [
      {
        atMs: 280,
        ease: 'overshoot',
        holdMs: 140,
        expression: 'happy',
        headTurn: 1.2,
        leadArm: ARM_HOLDING_OUT,
      },
      {
        atMs: FIRST_BITE_MS,
        holdMs: 60,
        expression: 'laughing',
        headDegrees: 4,
        leadArm: positionHandAtMouth(64, 32),
      },
      {
        atMs: 820,
        ease: 'decelerate',
        expression: 'chewing',
        headDegrees: -5,
        squash: 0.04,
        leadArm: positionHand(78, -4),
      },
      { atMs: 1000, headDegrees: 0, squash: -0.02 },
      {
        atMs: LAST_BITE_MS,
        holdMs: 60,
        expression: 'laughing',
        headDegrees: 4,
        leadArm: positionHandAtMouth(46, 22),
      },
      { atMs: 1400, pose: POSES.stand, expression: 'chewing', squash: 0.04 },
      { atMs: 1520, squash: -0.02, faceOffsetY: -3 },
      { atMs: 1650, squash: 0.04, faceOffsetY: 3 },
    ],
    props: [
      {
        ...food,
        exit: 'cut',
        keyframes: [
          { atMs: 240, holdMs: 180, degrees: uprightDegrees, at: LEAD_HAND },
          { atMs: FIRST_BITE_MS, holdMs: 40, degrees: uprightDegrees - 68 },
          { atMs: 740, scale: 0.7 },
          { atMs: 960, degrees: uprightDegrees - 30 },
          { atMs: LAST_BITE_MS, degrees: uprightDegrees - 68 },
          { atMs: 1290, scale: 0.1, at: targetSender('mouth') },
        ],
      },
    ],
    effects: biteTimes.map(atMs => ({
      type: 'fall',
      particles: [drawDot(crumbColor)],
      atMs,
      durationMs: 280,
      lifetimeMs: 380,
      at: targetSender('mouth', { x: 8, y: 12 }),
      count: 3,
      size: 12,
      spread: 60,
      distance: 90,
    })),
    haptics: biteTimes.map(atMs => ({ atMs, type: 'selection' })),
  });
  return { image: food.art, use };
}
