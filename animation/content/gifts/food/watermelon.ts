import watermelonImage from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import {
  targetPartner,
  targetSelf,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { drawDrop } from '../../effects/particleArt';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { BITE_MS, CHEWING, createEating } from '../uses/eat';
import { CLOSE_UP, FLICKING_UP, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const SPITTING = { fromMs: 1600, toMs: 2440, count: 3 };

export const WATERMELON: GiftArt = {
  image: watermelonImage,
  use: createEating({
    food: {
      art: watermelonImage,
      size: 108,
      pivot: { x: -0.2, y: 0.5 },
      tip: { x: -0.02, y: -0.18 },
    },
    heldDegrees: -44,
    biteDegrees: -66,
    crumbColor: '#FF4F6B',
    leftover: {
      art: LEFTOVERS.watermelon,
      keyframes: [{ atMs: 1200, degrees: -44 }, ...createDiscard(1380)],
    },
    watching: WATCHING_POSES.curious,
    ending: {
      durationMs: 3450,
      keyMs: BITE_MS - 40,
      sender: [
        ...CHEWING,
        { atMs: 1400, lookAt: targetPartner('leadFoot'), torsoDegrees: -10, leadArm: FLICKING_UP },
        ...repeatKeyframes(
          SPITTING,
          { expression: 'kissing', torsoDegrees: 9, squash: 0.03, ...ARMS.onHips },
          { torsoDegrees: -2, squash: -0.02 },
        ),
        { atMs: 2700, holdMs: 480, pose: POSES.whistle, lookAt: 'natural' },
      ],
      receiver: [
        { atMs: 1640, moveMs: 200, pose: WATCHING_POSES.amazed },
        ...repeatKeyframes(
          { fromMs: 1840, toMs: 2560, count: 3 },
          {
            pose: POSES.startled,
            lookAt: targetSelf('ground', { x: 40 }),
            lift: 30,
            advance: -30,
            ...LEGS.kneeUp,
          },
          { lift: 4, ...LEGS.heelUp },
        ),
        { atMs: 2820, holdMs: 360, pose: POSES.point, expression: 'angry', lookAt: 'partner' },
      ],
      effects: [
        {
          type: 'stream',
          particles: [drawDrop('#33203D')],
          atMs: SPITTING.fromMs,
          durationMs: 760,
          at: targetSender('mouth', { x: 12 }),
          to: targetWorld(120, -6),
          count: 4,
          size: 24,
          distance: 40,
          lifetimeMs: 380,
          spinDegrees: 300,
        },
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1340 }),
      accents: [1600, 1940, 2270].map(atMs => ({ atMs, sound: 'pop', impact: 'tap' })),
    },
  }),
};
