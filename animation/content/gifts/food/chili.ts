import chiliImage from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { fillPath } from '../../../engine/shapes/namedShapes';
import { transformPath } from '../../../engine/shapes/paths';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawGlow, drawPuff } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { CHEWING, createEating } from '../uses/eat';
import { FLICKING_UP, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const FIRE_MS = 1640;
const FIRE_END_MS = 2360;

const FLAME_PATH =
  'M0 0Q24 -4 40 -18L39 -11Q56 -14 72 -25L67 -13Q80 -14 92 -10L82 -4L97 3L78 8L86 18Q70 14 60 14L64 22Q44 16 36 10Q18 3 0 0Z';
const FLAME_JET = ['#FF4B1F', '#FF9F1C', '#FFF07A'].map((color, index) =>
  fillPath(transformPath(FLAME_PATH, { x: -48, scale: 1 - index * 0.26 }), color),
);

export const CHILI: GiftArt = {
  image: chiliImage,
  use: createEating({
    food: { art: chiliImage, size: 92, pivot: { x: 0.15, y: -0.5 }, tip: { x: -0.3, y: 0.36 } },
    heldDegrees: 138,
    biteDegrees: 74,
    crumbColor: '#E8224F',
    leftover: { art: LEFTOVERS.chili, keyframes: createDiscard(1380) },
    watching: WATCHING_POSES.wary,
    ending: {
      durationMs: 3500,
      keyMs: 2040,
      sender: [
        ...CHEWING,
        {
          atMs: 1400,
          holdMs: 80,
          expression: 'surprised',
          lookAt: 'partner',
          squash: -0.07,
          torsoDegrees: -10,
          leadArm: FLICKING_UP,
        },
        {
          atMs: FIRE_MS,
          ease: 'accelerate',
          pose: POSES.leanIn,
          expression: 'shouting',
          headDegrees: -14,
          ...LEGS.lunging,
        },
        { atMs: FIRE_END_MS, advance: -44, travel: 'slide' },
        ...repeatKeyframes(
          { fromMs: 2560, toMs: 3200, count: 2 },
          { pose: ARMS.limp, expression: 'teasing', torsoDegrees: 12, squash: 0.05 },
          { torsoDegrees: 6, squash: 0 },
        ),
      ],
      receiver: [
        { atMs: 1440, moveMs: 200, holdMs: 60, pose: WATCHING_POSES.amazed },
        {
          atMs: FIRE_MS + 60,
          holdMs: FIRE_END_MS - FIRE_MS,
          pose: POSES.duck,
          expression: 'scared',
          advance: -40,
        },
        ...repeatKeyframes(
          { fromMs: 2700, toMs: 3240, count: 3 },
          {
            pose: POSES.offer,
            expression: 'scared',
            advance: 30,
            leadArm: positionHand(92, -50, 'flat'),
          },
          { leadArm: positionHand(96, 4, 'flat') },
        ),
      ],
      props: [
        {
          art: drawGlow('#FF2A1F'),
          size: 190,
          entrance: 'fade',
          exit: 'fade',
          keyframes: [{ atMs: 1380, holdMs: 1500, opacity: 0.7, at: targetSender('nose') }],
        },
        {
          art: FLAME_JET,
          size: 230,
          pivot: { x: -0.48, y: 0 },
          keyframes: [
            { atMs: FIRE_MS, at: targetSender('mouth', { x: 6 }), degrees: -21, scale: 0.4 },
            ...repeatKeyframes(
              { fromMs: FIRE_MS + 100, toMs: FIRE_END_MS, count: 4 },
              { scale: 1, scaleX: 1, scaleY: 1 },
              { scaleX: 0.88, scaleY: 0.8 },
            ),
          ],
        },
      ],
      effects: [
        {
          ...EFFECTS.steam,
          particles: [drawPuff('#8F8B9E')],
          atMs: FIRE_END_MS,
          durationMs: 500,
          lifetimeMs: 550,
          at: targetSender('mouth', { x: 44 }),
          size: 40,
          distance: 110,
        },
      ],
      camera: createPushIn({ x: 0, fromMs: 600, toMs: 2900 }),
      accents: [{ atMs: FIRE_MS, sound: 'whoosh', impact: 'light' }],
    },
  }),
};
