import burgerImage from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { GiftArt } from '../giftArt';
import { BITE_MS, CHEWING, createEating } from '../uses/eat';
import { CLOSE_UP } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const LAST_BITE_MS = 1440;
const LANDING_MS = 2100;

export const BURGER: GiftArt = {
  image: burgerImage,
  use: createEating({
    food: { art: burgerImage, size: 96, pivot: { x: 0.4, y: 0.5 }, tip: { x: -0.38, y: 0.04 } },
    heldDegrees: 0,
    biteDegrees: 8,
    crumbColor: '#6CBF4A',
    leftover: {
      art: LEFTOVERS.burger,
      keyframes: [
        { atMs: LAST_BITE_MS },
        { atMs: LAST_BITE_MS + 100, scale: 0.2, at: targetSender('mouth') },
      ],
    },
    watching: WATCHING_POSES.hungry,
    ending: {
      durationMs: 3500,
      keyMs: BITE_MS - 40,
      sender: [
        ...CHEWING,
        {
          atMs: LAST_BITE_MS,
          holdMs: 60,
          expression: 'laughing',
          leadArm: positionHandAtMouth(34, 24),
        },
        { atMs: 1680, expression: 'chewing', squash: 0.06, ...ARMS.onBelly, ...LEGS.apart },
        { atMs: 1900, expression: 'surprised', lookAt: 'partner', rootDegrees: -10, ...ARMS.wide },
        { atMs: LANDING_MS, ease: 'accelerate', pose: POSES.sit, squash: 0.16 },
        ...repeatKeyframes(
          { fromMs: 2340, toMs: 3020, count: 2 },
          {
            expression: 'content',
            squash: 0.05,
            torsoDegrees: -12,
            leadArm: positionHand(12, 32, 'flat'),
          },
          { squash: 0.02, leadArm: positionHand(34, 16, 'flat') },
        ),
      ],
      receiver: [
        { atMs: 1300, pose: POSES.offer, expression: 'pleading', advance: 20 },
        { atMs: 1700, moveMs: 200, holdMs: LANDING_MS - 1700, pose: POSES.sad, lookAt: 'partner' },
        { atMs: 2260, ease: 'decelerate', pose: POSES.startled, lift: 44, advance: 0 },
        { atMs: 2440, ease: 'accelerate', pose: POSES.land },
        ...createGloating(2640, 3160),
      ],
      effects: [
        {
          ...EFFECTS.dust,
          atMs: LANDING_MS,
          at: targetSender('ground', { y: -14 }),
          distance: 90,
          layer: 'behind',
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1640 }),
      accents: [
        { atMs: 1640, sound: 'gulp' },
        { atMs: LANDING_MS, sound: 'thud', impact: 'heavy' },
      ],
    },
  }),
};
