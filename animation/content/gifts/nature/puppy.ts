import puppyImage from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LOOK_AT_PET, createPetProp, createTurn } from '../../pets/pet';
import { CALLING } from '../../pets/petPoses';
import { PUPPY } from '../../pets/puppy';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';

const FLIP_MS = 1150;
const LANDING_MS = 1780;
const HIGH_FIVE_MS = 2300;
const LEAVE_MS = 2850;

/** The pivot is the center of the puppy, around which it flips. */
const CENTER_Y = -64;
const PAW = targetWorld(-52, -76);

export const PUPPY_GIFT: GiftArt = {
  image: puppyImage,
  use: {
    durationMs: 3500,
    keyMs: HIGH_FIVE_MS + 120,
    sender: [
      { atMs: 240, pose: CALLING, headTurn: -1 },
      {
        atMs: 760,
        pose: POSES.offer,
        lookAt: LOOK_AT_PET,
        advance: -50,
        faceOffsetY: 5,
        leadArm: positionHand(92, 10, 'point'),
      },
      {
        atMs: FLIP_MS - 80,
        expression: 'determined',
        leadArm: positionHand(84, 50, 'point'),
        ...LEGS.bent,
      },
      {
        atMs: FLIP_MS + 160,
        holdMs: 300,
        pose: POSES.lookUp,
        expression: 'happy',
        leadArm: positionHand(96, -64, 'point'),
      },
      { atMs: 1900, pose: POSES.pleased, expression: 'laughing' },
      {
        atMs: HIGH_FIVE_MS,
        holdMs: 420,
        pose: POSES.kneel,
        expression: 'happy',
        advance: -24,
        torsoDegrees: 8,
        headDegrees: 0,
        leadArm: { reach: PAW, handShape: 'open', wristDegrees: -50 },
      },
      { atMs: 3100, holdMs: 180, pose: POSES.proud, lookAt: 'partner', advance: -8 },
    ],
    receiver: [
      {
        atMs: 700,
        holdMs: 400,
        pose: POSES.think,
        lookAt: LOOK_AT_PET,
        advance: -44,
        faceOffsetY: 5,
      },
      { atMs: 1450, holdMs: 350, pose: POSES.gasp },
      { atMs: 2000, pose: POSES.pleased, faceOffsetY: 4 },
      ...createApplauding({ fromMs: 2150, toMs: 3100, count: 4 }),
    ],
    props: [
      createPetProp(PUPPY, {
        pivot: { x: 0, y: 0 },
        acts: [
          { atMs: 0, behavior: 'travel' },
          { atMs: 760, behavior: 'lookUp' },
          { atMs: FLIP_MS, behavior: 'leap' },
          { atMs: LANDING_MS, behavior: 'rejoice' },
          { atMs: HIGH_FIVE_MS - 160, behavior: 'greet' },
          { atMs: LEAVE_MS, behavior: 'travel' },
        ],
        keyframes: [
          { atMs: 60, layer: 'front', at: targetWorld(-430, CENTER_Y) },
          { atMs: 720, arc: 20, at: targetWorld(24, CENTER_Y) },
          createTurn(760, 'left'),
          { atMs: FLIP_MS, moveMs: 160, scaleY: 0.86, at: targetWorld(24, CENTER_Y + 10) },
          {
            atMs: LANDING_MS,
            arc: 220,
            holdMs: 300,
            degrees: 360,
            scaleY: 1,
            at: targetWorld(24, CENTER_Y),
          },
          { atMs: HIGH_FIVE_MS, holdMs: 400, degrees: 404, at: targetWorld(24, -76) },
          { atMs: LEAVE_MS, degrees: 360, at: targetWorld(14, CENTER_Y) },
          { atMs: 3480, arc: 20, at: targetWorld(-430, CENTER_Y) },
        ],
      }),
    ],
    effects: [
      { ...EFFECTS.dust, atMs: LANDING_MS, at: targetWorld(24, -6), distance: 70, layer: 'behind' },
      { ...EFFECTS.flash, atMs: HIGH_FIVE_MS, at: PAW, size: 90 },
    ],
    camera: createPushIn({ fromMs: HIGH_FIVE_MS, toMs: 2750, x: 0 }),
    ...createAccentTracks([
      { atMs: FLIP_MS, sound: 'boing' },
      { atMs: HIGH_FIVE_MS, sound: 'clap', impact: 'light' },
    ]),
  },
};
