import saxophoneImage from '@lobehub/fluent-emoji-3d/assets/1f3b7.webp';
import { targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { createSwaying } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { createBlowing } from '../uses/blow';
import { WATCHING_POSES } from '../uses/partnerResponses';

const SOLO_MS = 1800;

export const SAXOPHONE: GiftArt = {
  image: saxophoneImage,
  use: createBlowing({
    horn: { art: saxophoneImage, size: 156, pivot: { x: 0.42, y: -0.39 } },
    orientation: { scaleX: -1, degrees: 4 },
    leadGrip: { x: 56, y: 52 },
    rearGrip: { x: 30, y: 92 },
    bell: { x: 112, y: 40 },
    ending: {
      keyMs: 2300,
      sender: [
        {
          atMs: SOLO_MS,
          holdMs: 160,
          advance: 0,
          travel: 'slide',
          torsoDegrees: -14,
          headDegrees: -6,
          ...LEGS.oneKnee,
        },
        { atMs: 2300, torsoDegrees: -2 },
        { atMs: 2700, holdMs: 300, torsoDegrees: -18 },
      ],
      receiver: [
        { atMs: SOLO_MS, pose: WATCHING_POSES.amazed },
        { atMs: 2100, pose: POSES.adore },
        ...createSwaying({ fromMs: 2340, toMs: 3180, count: 2 }),
      ],
      effects: [
        {
          ...EFFECTS.heartStream,
          atMs: SOLO_MS,
          durationMs: 800,
          at: targetSender('mouth', { x: 112, y: 40 }),
          to: targetReceiver('aboveHead', { x: 50 }),
          count: 5,
          size: 36,
          lifetimeMs: 700,
          layer: 'behind',
        },
      ],
      camera: createPushIn({ x: -10, fromMs: 800, toMs: 2900 }),
      accents: [{ atMs: SOLO_MS, sound: 'slideUp', impact: 'tap' }],
    },
  }),
};
