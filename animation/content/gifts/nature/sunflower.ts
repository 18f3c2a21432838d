import sunflowerImage from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { drawPetal } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { LOOK_AT_PLANT, STEM_BASE, WATERING } from '../uses/water';

const SNEEZE_MS = 2600;

/** The sneeze bends the sunflower, and then uproots it. */
export const SUNFLOWER: GiftArt = {
  image: sunflowerImage,
  use: {
    durationMs: 3500,
    keyMs: 2020,
    sender: [
      ...WATERING.sender,
      {
        atMs: 1980,
        holdMs: 140,
        pose: ARMS.behindBack,
        expression: 'content',
        advance: -24,
        torsoDegrees: 12,
        headDegrees: 4,
      },
      {
        atMs: SNEEZE_MS - 100,
        pose: POSES.leanBack,
        expression: 'sleepy',
        advance: -44,
        squash: -0.07,
        faceOffsetY: -6,
      },
      {
        atMs: SNEEZE_MS,
        ease: 'accelerate',
        holdMs: 240,
        pose: POSES.crouch,
        expression: 'shouting',
        torsoDegrees: 14,
      },
      { atMs: 3100, holdMs: 200, pose: POSES.giggle, expression: 'shy', lookAt: 'partner' },
    ],
    receiver: [
      ...WATERING.receiver,
      { atMs: 2350, holdMs: 250, pose: POSES.think, lookAt: 'partner' },
      { atMs: SNEEZE_MS + 120, ease: 'decelerate', holdMs: 160, pose: POSES.recoil, advance: -60 },
      { atMs: 3120, holdMs: 180, pose: POSES.drenched, headTurn: 1 },
    ],
    props: [
      ...WATERING.props,
      {
        name: LOOK_AT_PLANT.prop,
        art: sunflowerImage,
        size: 270,
        pivot: STEM_BASE,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          ...WATERING.plantKeyframes,
          { atMs: 2050, degrees: 3 },
          { atMs: SNEEZE_MS - 40, degrees: -8 },
          { atMs: SNEEZE_MS + 60, holdMs: 140, degrees: 24, layer: 'behind' },
          { atMs: 3380, ease: 'accelerate', degrees: 120, at: targetWorld(340, -700) },
        ],
      },
    ],
    effects: [
      WATERING.water,
      {
        type: 'stream',
        particles: [drawPetal('#FFC12E')],
        atMs: SNEEZE_MS,
        durationMs: 300,
        at: targetWorld(30, -170),
        to: targetWorld(330, -260),
        count: 6,
        spread: 160,
        spinDegrees: 240,
        lifetimeMs: 500,
      },
    ],
    camera: createPushIn({ fromMs: 1900, toMs: SNEEZE_MS, x: 0, zoom: 1.16 }),
    ...createAccentTracks([
      ...WATERING.accents,
      { atMs: SNEEZE_MS, sound: 'whoosh', impact: 'light' },
    ]),
  },
};
