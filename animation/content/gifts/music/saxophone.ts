import saxophoneImage from '@lobehub/fluent-emoji-3d/assets/1f3b7.webp';
import sunglassesImage from '@lobehub/fluent-emoji-3d/assets/1f576-fe0f.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { LEGS } from '../../poses/limbs';
import { createBlownGift } from '../uses/blow';

export const SAXOPHONE = createBlownGift({
  horn: { art: saxophoneImage, size: 156, pivot: { x: 0.42, y: -0.39 } },
  orientation: { scaleX: -1, degrees: 14 },
  leadGrip: { x: 56, y: 56 },
  rearGrip: { x: 18, y: 96 },
  bell: { x: 112, y: 50 },
  reaction: {
    durationMs: 1750,
    sender: [
      { atMs: 400, holdMs: 200, torsoDegrees: -18, headDegrees: -8, ...LEGS.oneKnee },
      { atMs: 900, torsoDegrees: -6 },
      { atMs: 1200, holdMs: 230, torsoDegrees: -20 },
    ],
    props: [
      {
        art: sunglassesImage,
        size: 140,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 0, at: targetSender('aboveHead') },
          { atMs: 400, holdMs: 1030, at: targetSender('eyes') },
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: 350,
        at: targetSender('chin'),
        count: 5,
        size: 44,
        distance: 140,
      },
    ],
  },
});
