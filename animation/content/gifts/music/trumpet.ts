import trumpetImage from '@lobehub/fluent-emoji-3d/assets/1f3ba.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { strokePath } from '../../../engine/shapes/namedShapes';
import { createPushIn } from '../../effects/accents';
import { createDizzyStars } from '../../effects/headEffects';
import { LEGS } from '../../poses/limbs';
import { createTrembling } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { GiftArt } from '../giftArt';
import { createBlowing } from '../uses/blow';
import { WATCHING_POSES } from '../uses/partnerResponses';

const BLAST_MS = 1780;
const BLAST_END_MS = 2560;

export const TRUMPET: GiftArt = {
  image: trumpetImage,
  use: createBlowing({
    horn: { art: trumpetImage, size: 128, pivot: { x: -0.38, y: 0.35 } },
    orientation: { degrees: 46 },
    leadGrip: { x: 76, y: 36 },
    rearGrip: { x: 36, y: 40 },
    bell: { x: 136, y: -24 },
    hornKeyframes: [
      { atMs: BLAST_MS, moveMs: 140, holdMs: BLAST_END_MS - BLAST_MS, scale: 1.22 },
      { atMs: 2800, ease: 'elastic', scale: 1 },
    ],
    ending: {
      keyMs: 2100,
      sender: [
        { atMs: 1640, torsoDegrees: -14, squash: -0.08 },
        {
          atMs: BLAST_MS,
          ease: 'overshoot',
          expression: 'hurt',
          torsoDegrees: 6,
          headDegrees: -8,
          squash: 0.02,
          ...LEGS.lunging,
        },
        ...createTrembling({ fromMs: 1860, toMs: BLAST_END_MS, count: 5 }),
        {
          atMs: 2800,
          holdMs: 200,
          expression: 'surprised',
          lookAt: 'partner',
          rootDegrees: 0,
          torsoDegrees: 0,
          headDegrees: 10,
          ...LEGS.straight,
        },
      ],
      receiver: [
        { atMs: 1660, holdMs: BLAST_MS - 1660, pose: WATCHING_POSES.wary },
        { atMs: BLAST_MS + 120, pose: WATCHING_POSES.coveringEars, advance: -14, travel: 'slide' },
        { atMs: BLAST_END_MS, rootDegrees: -6, advance: -56, travel: 'slide' },
        { atMs: 2720, pose: POSES.dizzy },
        ...createReeling({ fromMs: 2840, toMs: 3200, count: 1 }),
      ],
      effects: [
        {
          type: 'stream',
          particles: [[strokePath('M-14 -42Q22 0 -14 42', '#FFB81F', 9)]],
          atMs: BLAST_MS,
          durationMs: 600,
          at: targetSender('mouth', { x: 170 }),
          to: targetSender('mouth', { x: 270 }),
          size: 110,
          distance: 0,
          spread: 0,
          lifetimeMs: 300,
        },
        createDizzyStars(BLAST_END_MS, 700),
      ],
      camera: createPushIn({ x: 0, zoom: 1.16, fromMs: 800, toMs: 2700 }),
      accents: [{ atMs: BLAST_MS, sound: 'fanfare', impact: 'heavy' }],
    },
  }),
};
