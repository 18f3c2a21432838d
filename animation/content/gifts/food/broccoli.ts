import broccoliImage from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetPartner, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { LEAD_HAND } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createRotatingRays } from '../../props/rays';
import type { GiftArt } from '../giftArt';
import { BITE_MS, CHEWING, createEating } from '../uses/eat';
import { CLOSE_UP, FLICKING_UP, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const GROWTH_MS = 1560;
const LIFT_MS = 2300;

const LIFTING: ArmSpec = { reach: targetPartner('ribs', { x: -8, y: 16 }), handShape: 'flat' };

export const BROCCOLI: GiftArt = {
  image: broccoliImage,
  use: createEating({
    food: {
      art: broccoliImage,
      size: 92,
      pivot: { x: -0.38, y: 0.44 },
      tip: { x: 0.3, y: -0.4 },
    },
    heldDegrees: -32,
    biteDegrees: -108,
    crumbColor: '#1FA572',
    leftover: { art: LEFTOVERS.broccoli, keyframes: createDiscard(1320) },
    watching: { ...POSES.sulk, headTurn: 1, lookAt: LEAD_HAND },
    ending: {
      durationMs: 3500,
      keyMs: BITE_MS - 40,
      sender: [
        ...CHEWING,
        { atMs: 1340, expression: 'determined', lookAt: 'partner', leadArm: FLICKING_UP },
        { atMs: GROWTH_MS, ease: 'overshoot', holdMs: 160, pose: POSES.flex, scale: 1.2 },
        {
          atMs: 2040,
          advance: 76,
          rearArm: ARMS.onHips.rearArm,
          torsoDegrees: 8,
          headDegrees: -12,
          leadArm: LIFTING,
        },
        { atMs: LIFT_MS, holdMs: 440, expression: 'smug', torsoDegrees: -6, ...LEGS.apart },
        { atMs: 2960, torsoDegrees: 8, ...LEGS.bent },
        { atMs: 3200, pose: POSES.proud, advance: 40, scale: 1 },
      ],
      receiver: [
        { atMs: GROWTH_MS + 80, moveMs: 160, holdMs: 400, pose: WATCHING_POSES.amazed },
        { atMs: LIFT_MS, pose: POSES.startled, expression: 'scared', lift: 84, rootDegrees: -14 },
        ...repeatKeyframes({ fromMs: 2400, toMs: 2740, count: 2 }, LEGS.kneeUp, LEGS.jumping),
        { atMs: 2960, pose: POSES.stand, squash: 0.06 },
        { atMs: 3140, holdMs: 140, pose: POSES.dizzy },
      ],
      props: [
        createRotatingRays({
          color: '#7BE86B',
          size: 420,
          at: targetSender('chin'),
          fromMs: GROWTH_MS,
          toMs: 2740,
        }),
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1200 }),
      accents: [
        { atMs: GROWTH_MS - 60, sound: 'slideUp', impact: 'light' },
        { atMs: 2960, sound: 'thud' },
      ],
    },
  }),
};
