import lollipopImage from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP } from '../uses/handling';
import { createLicking } from '../uses/lick';
import { WATCHING_POSES } from '../uses/partnerResponses';

const GRAB_MS = 2000;
const POP_MS = 2480;
const LANDING_MS = 2760;

/** Where the handle is while the candy sticks to the tongue. */
const STUCK_HANDLE = targetSender('mouth', { x: 90, y: 30 });

export const LOLLIPOP: GiftArt = {
  image: lollipopImage,
  use: createLicking({
    treat: {
      art: lollipopImage,
      size: 88,
      pivot: { x: 0.36, y: 0.36 },
      tip: { x: -0.5, y: -0.22 },
    },
    uprightDegrees: 35,
    treatKeyframes: [
      { atMs: 1500, holdMs: POP_MS - 1500, degrees: -26, at: STUCK_HANDLE },
      { atMs: 3150, arc: 170, degrees: 560, layer: 'behind', at: targetWorld(440, -220) },
    ],
    ending: {
      durationMs: 3500,
      keyMs: 880,
      sender: [
        { atMs: 1500, holdMs: 100, lookAt: STUCK_HANDLE, ...ARMS.out },
        { atMs: 1760, torsoDegrees: 5, ...ARMS.shrugging },
        { atMs: GRAB_MS, advance: 14, lookAt: 'partner' },
        {
          atMs: POP_MS,
          advance: 34,
          travel: 'slide',
          torsoDegrees: 14,
          headDegrees: -14,
          ...ARMS.swungBack,
          ...LEGS.heelUp,
        },
        {
          atMs: 2660,
          ease: 'decelerate',
          pose: POSES.leanBack,
          expression: 'surprised',
          advance: 0,
        },
        { atMs: 2940, holdMs: 300, pose: POSES.giggle },
      ],
      receiver: [
        { atMs: 1600, pose: WATCHING_POSES.puzzled },
        {
          atMs: GRAB_MS,
          pose: POSES.stand,
          expression: 'determined',
          advance: 30,
          leadArm: { reach: STUCK_HANDLE, handShape: 'grip' },
        },
        {
          atMs: POP_MS,
          advance: 0,
          torsoDegrees: -14,
          rearArm: ARMS.wide.rearArm,
          ...LEGS.lunging,
        },
        { atMs: 2620, ease: 'decelerate', pose: POSES.knockedBack, advance: -14 },
        {
          atMs: LANDING_MS,
          ease: 'accelerate',
          pose: POSES.sit,
          squash: 0.12,
          advance: -34,
          travel: 'slide',
        },
        { atMs: 2940, holdMs: 200, expression: 'laughing', squash: 0 },
      ],
      effects: [{ ...EFFECTS.flash, atMs: POP_MS, size: 80, at: STUCK_HANDLE }],
      camera: createPushIn({ ...CLOSE_UP, fromMs: 600, toMs: 2400 }),
      accents: [
        { atMs: POP_MS, sound: 'pop', impact: 'light' },
        { atMs: LANDING_MS, sound: 'thud' },
      ],
    },
  }),
};
