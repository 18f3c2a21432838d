import sodaImage from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Effect } from '../../../engine/clips/format/clip';
import { type Target, targetReceiver, targetSender } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { BUBBLE_ART } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { HAND_ON_HEART } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { createDrinking } from '../uses/drink';
import { CLOSE_UP, FLICKING_UP, GRIPPING_OUT, createDiscard } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const HICCUP_TIMES = [1620, 2060];
const SCARE_MS = 2480;
const PARTNER_HICCUP_MS = 3020;

function createHiccupBubbles(atMs: number, at: Target): Effect {
  return {
    type: 'rise',
    particles: [BUBBLE_ART],
    atMs: atMs - 80,
    durationMs: 200,
    at,
    count: 4,
    size: 38,
    distance: 130,
    spread: 60,
    lifetimeMs: 480,
  };
}

export const SODA: GiftArt = {
  image: sodaImage,
  use: createDrinking({
    cup: { art: sodaImage, size: 104, pivot: { x: 0.3, y: 0.18 }, tip: { x: 0.06, y: -0.42 } },
    uprightDegrees: 0,
    tiltedDegrees: -30,
    openingPose: POSES.stand,
    watching: WATCHING_POSES.curious,
    cupKeyframes: createDiscard(SCARE_MS + 40),
    ending: {
      durationMs: 3500,
      keyMs: 2100,
      sender: [
        ...HICCUP_TIMES.flatMap((atMs): ActorKeyframe[] => [
          {
            atMs,
            moveMs: 110,
            ease: 'decelerate',
            pose: POSES.startled,
            lookAt: 'partner',
            lift: 36,
            leadArm: GRIPPING_OUT,
          },
          {
            atMs: atMs + 200,
            ease: 'accelerate',
            pose: POSES.giggle,
            expression: 'shy',
            squash: 0.05,
            leadArm: GRIPPING_OUT,
          },
        ]),
        {
          atMs: SCARE_MS + 80,
          moveMs: 110,
          holdMs: 100,
          pose: POSES.leanBack,
          expression: 'scared',
          advance: -24,
          leadArm: FLICKING_UP,
        },
        {
          atMs: 2880,
          holdMs: 140,
          pose: POSES.stand,
          expression: 'content',
          rearArm: HAND_ON_HEART,
        },
        { atMs: 3160, holdMs: 140, pose: POSES.pointAndLaugh },
      ],
      receiver: [
        { atMs: 1800, pose: POSES.giggle, lookAt: 'partner' },
        { atMs: 2320, pose: POSES.crouch, expression: 'smug', advance: 10 },
        {
          atMs: SCARE_MS,
          ease: 'accelerate',
          holdMs: 140,
          pose: POSES.lunge,
          expression: 'shouting',
          advance: 40,
          ...ARMS.raised,
        },
        { atMs: 2860, pose: POSES.proud, advance: 10 },
        { atMs: PARTNER_HICCUP_MS, moveMs: 100, pose: POSES.startled, lift: 32 },
        { atMs: 3220, ease: 'accelerate', pose: POSES.giggle, expression: 'shy' },
      ],
      effects: [
        ...HICCUP_TIMES.map(atMs => createHiccupBubbles(atMs, targetSender('mouth', { x: 56 }))),
        createHiccupBubbles(PARTNER_HICCUP_MS - 40, targetReceiver('mouth', { x: 56 })),
      ],
      camera: createPushIn({ ...CLOSE_UP, zoom: 1.26, y: -205, fromMs: 600, toMs: 3100 }),
      accents: [...HICCUP_TIMES, PARTNER_HICCUP_MS].map(atMs => ({
        atMs,
        sound: 'squeak',
        impact: 'tap',
      })),
    },
  }),
};
