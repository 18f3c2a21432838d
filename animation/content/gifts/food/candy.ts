import candyImage from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import type { PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createDizzyStars } from '../../effects/headEffects';
import { drawSparkle } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import type { GiftArt } from '../giftArt';
import { BITE_MS, CHEWING, createEating } from '../uses/eat';
import { CLOSE_UP, FLICKING_UP, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';
import { LEFTOVERS } from './leftovers';

const DASH_MS = 1560;
const TURN_MS = 2100;
const RETURN_MS = 2720;

const SPRINTING: PoseSpec = {
  expression: 'laughing',
  torsoDegrees: 14,
  headDegrees: -10,
  ...ARMS.swungBack,
};

export const CANDY: GiftArt = {
  image: candyImage,
  use: createEating({
    food: { art: candyImage, size: 84, pivot: { x: 0.44, y: 0.44 }, tip: { x: -0.26, y: -0.26 } },
    heldDegrees: 40,
    biteDegrees: -20,
    crumbColor: '#FF4F7B',
    leftover: { art: LEFTOVERS.candy, keyframes: createDiscard(1340) },
    watching: WATCHING_POSES.curious,
    ending: {
      durationMs: 3500,
      keyMs: BITE_MS - 40,
      sender: [
        ...CHEWING,
        {
          atMs: 1360,
          expression: 'surprised',
          lookAt: 'partner',
          lift: 20,
          squash: -0.08,
          leadArm: FLICKING_UP,
        },
        { atMs: DASH_MS, pose: POSES.crouch, expression: 'teasing', advance: -16 },
        { atMs: TURN_MS, pose: SPRINTING, advance: 352 },
        { atMs: TURN_MS + 140, facing: 'away' },
        { atMs: RETURN_MS, advance: 0 },
        { atMs: 2900, pose: POSES.pleased, facing: 'partner' },
        ...repeatKeyframes({ fromMs: 2980, toMs: 3280, count: 2 }, { lift: 16 }, { lift: 0 }),
      ],
      receiver: [
        { atMs: DASH_MS, moveMs: 200, holdMs: 140, pose: WATCHING_POSES.amazed },
        { atMs: TURN_MS, holdMs: 260, pose: POSES.leanBack, advance: 50, facing: 'away' },
        { atMs: 2620, pose: POSES.dizzy, advance: 0, facing: 'partner' },
        ...createReeling({ fromMs: 2760, toMs: 3260, count: 2 }),
      ],
      inFront: [{ atMs: TURN_MS, role: 'receiver' }],
      effects: [
        {
          ...EFFECTS.sparkles,
          particles: ['#FF4F7B', '#FFC83D'].map(drawSparkle),
          atMs: 1300,
          durationMs: 1500,
          at: targetSender('chin'),
          count: 5,
          size: 48,
          distance: 120,
          lifetimeMs: 400,
        },
        createDizzyStars(2620, 650),
      ],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 1260 }),
      accents: [
        { atMs: DASH_MS + 100, sound: 'whoosh' },
        { atMs: TURN_MS + 240, sound: 'whoosh' },
      ],
    },
  }),
};
