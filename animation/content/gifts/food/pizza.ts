import pizzaImage from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { outlinePath } from '../../../engine/shapes/namedShapes';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { BITE_MS, createEating } from '../uses/eat';
import { CLOSE_UP, FLICKING_UP, GRIPPING_OUT } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const STRETCHED_MS = 1500;
const SNAP_MS = 1860;
const KISS_MS = 2860;

const CHEESE_STRAND = [outlinePath('M-48 -7Q0 8 48 -12V12Q0 12 -48 5Z', '#FFD95A', '#F2A93B', 1.5)];

export const PIZZA: GiftArt = {
  image: pizzaImage,
  use: createEating({
    food: { art: pizzaImage, size: 90, pivot: { x: -0.17, y: -0.38 }, tip: { x: 0.26, y: 0.32 } },
    heldDegrees: 190,
    biteDegrees: 142,
    crumbColor: '#FFC83D',
    leftover: {
      art: LEFTOVERS.pizza,
      keyframes: [
        { atMs: STRETCHED_MS, holdMs: 700, degrees: 126 },
        { atMs: 2340 },
        { atMs: 2440, scale: 0.2, at: targetSender('mouth') },
      ],
    },
    watching: WATCHING_POSES.hungry,
    ending: {
      durationMs: 3450,
      keyMs: STRETCHED_MS + 100,
      sender: [
        {
          atMs: STRETCHED_MS,
          holdMs: SNAP_MS - STRETCHED_MS,
          expression: 'kissing',
          torsoDegrees: -4,
          headDegrees: 4,
          leadArm: { ...positionHandAtMouth(120, 20), handShape: 'grip' },
          rearArm: ARMS.out.rearArm,
          ...LEGS.lunging,
        },
        {
          atMs: SNAP_MS + 100,
          ease: 'overshoot',
          expression: 'hurt',
          headDegrees: -12,
          leadArm: GRIPPING_OUT,
        },
        { atMs: 2140, expression: 'chewing', headDegrees: 0, squash: 0.04, ...LEGS.straight },
        { atMs: 2340, holdMs: 60, expression: 'laughing', leadArm: positionHandAtMouth(40, 20) },
        {
          atMs: 2640,
          holdMs: 60,
          pose: POSES.proud,
          expression: 'kissing',
          leadArm: positionHandAtMouth(28, 14),
        },
        {
          atMs: KISS_MS,
          ease: 'overshoot',
          holdMs: 300,
          expression: 'content',
          leadArm: FLICKING_UP,
          ...LEGS.heelUp,
        },
      ],
      receiver: [
        {
          atMs: STRETCHED_MS,
          holdMs: SNAP_MS - STRETCHED_MS,
          pose: POSES.leanBack,
          expression: 'surprised',
        },
        { atMs: 2100, pose: POSES.giggle, lookAt: 'partner' },
        ...createBouncing({ fromMs: 2200, toMs: 2600, count: 2 }),
        { atMs: KISS_MS, holdMs: 300, pose: POSES.thumbUp, expression: 'happy' },
      ],
      props: [
        {
          art: CHEESE_STRAND,
          size: 90,
          pivot: { x: -0.48, y: 0 },
          entrance: 'cut',
          exit: 'cut',
          keyframes: [
            { atMs: BITE_MS, holdMs: 60, at: targetSender('mouth'), degrees: 14, scaleX: 0.35 },
            { atMs: STRETCHED_MS, degrees: 6, scaleX: 1, scaleY: 0.9 },
            { atMs: SNAP_MS, scaleY: 0.5 },
            { atMs: SNAP_MS + 120, ease: 'accelerate', degrees: 50, scaleX: 0.1, scaleY: 1.4 },
          ],
        },
      ],
      effects: [{ ...EFFECTS.sparkleBurst, atMs: KISS_MS - 40, at: LEAD_HAND, distance: 64 }],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2900 }),
      accents: [
        { atMs: SNAP_MS, sound: 'boing', impact: 'light' },
        { atMs: KISS_MS - 100, sound: 'kiss' },
      ],
    },
  }),
};
