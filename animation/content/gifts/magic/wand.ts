import wandImage from '@lobehub/fluent-emoji-3d/assets/1fa84.webp';
import {
  targetPartner,
  targetReceiver,
  targetSender,
  targetWorld,
} from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { createMagicSmoke } from '../../effects/magicSmoke';
import { FROG } from '../../pets/frog';
import { LOOK_AT_PET, createPetProp } from '../../pets/pet';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const SPELL_MS = 1250;
const KISS_MS = 2350;
const REVERSAL_MS = 2700;
const STOW_MS = 3300;

const SMOKE_X = -125;

/** The spell backfires, and a kiss that the partner blows reverses it. */
export const WAND: GiftArt = {
  image: wandImage,
  use: {
    durationMs: 3500,
    keyMs: 880,
    sender: [
      createReachBehind(120),
      { atMs: 340, pose: POSES.brandish, lookAt: LEAD_HAND, leadArm: positionHand(90, 6, 'grip') },
      ...repeatKeyframes(
        { fromMs: 500, toMs: 1000, count: 2 },
        {
          expression: 'talking',
          torsoDegrees: -6,
          leadArm: positionHand(100, -50, 'grip'),
          rearArm: ARMS.raised.rearArm,
          ...LEGS.apart,
        },
        { torsoDegrees: 3, leadArm: positionHand(88, 14, 'grip') },
      ),
      {
        atMs: 1160,
        holdMs: SPELL_MS - 1160,
        expression: 'surprised',
        squash: -0.06,
        leadArm: positionHand(96, -50, 'grip'),
      },
      { atMs: SPELL_MS + 100, holdMs: REVERSAL_MS - SPELL_MS - 100, scale: 0.3, opacity: 0 },
      {
        atMs: REVERSAL_MS + 120,
        ease: 'overshoot',
        holdMs: 200,
        pose: POSES.land,
        expression: 'shy',
        lookAt: 'partner',
        scale: 1,
        opacity: 1,
        leadArm: positionHand(84, 40, 'grip'),
        ...LEGS.squatting,
      },
      { atMs: STOW_MS, pose: POSES.shy },
    ],
    receiver: [
      {
        atMs: 500,
        holdMs: 650,
        pose: POSES.cower,
        lookAt: targetPartner('leadHand'),
        advance: -30,
      },
      {
        atMs: 1550,
        holdMs: 300,
        pose: POSES.gasp,
        lookAt: LOOK_AT_PET,
        headDegrees: 6,
        faceOffsetY: 5,
      },
      {
        atMs: 2150,
        pose: POSES.kneel,
        expression: 'kissing',
        advance: 10,
        leadArm: positionHandAtMouth(18, 14),
      },
      { atMs: KISS_MS, holdMs: 340, leadArm: positionHand(96, -10, 'flat') },
      { atMs: 3000, holdMs: 260, pose: POSES.laugh, lookAt: 'partner', advance: 0 },
    ],
    props: [
      {
        art: wandImage,
        size: 116,
        pivot: { x: -0.33, y: 0.33 },
        keyframes: [
          ...createRetrieval(120, { at: LEAD_HAND }),
          ...repeatKeyframes(
            { fromMs: 500, toMs: 1000, count: 2 },
            { degrees: -44 },
            { degrees: 16 },
          ),
          { atMs: 1160, holdMs: SPELL_MS - 1160, degrees: -76 },
          {
            atMs: 1700,
            arc: 90,
            holdMs: REVERSAL_MS - 1700,
            degrees: 405,
            at: targetWorld(-60, -4),
          },
          { atMs: REVERSAL_MS + 120, degrees: 360, at: LEAD_HAND },
          ...createStowing(STOW_MS),
        ],
      },
      createPetProp(FROG, {
        entrance: 'pop',
        acts: [
          { atMs: SPELL_MS, behavior: 'lookUp' },
          { atMs: 1750, behavior: 'leap' },
          { atMs: 2050, behavior: 'lookUp' },
          { atMs: 2500, behavior: 'rejoice' },
        ],
        keyframes: [
          { atMs: SPELL_MS + 160, at: targetWorld(-140, 0) },
          { atMs: 1750, moveMs: 120, scaleY: 0.82 },
          { atMs: 2080, arc: 90, holdMs: REVERSAL_MS - 2040, scaleY: 1, at: targetWorld(-120, 0) },
        ],
      }),
    ],
    effects: [
      {
        ...EFFECTS.sparkles,
        atMs: 400,
        durationMs: 600,
        at: targetSender('leadHand', { x: 30, y: -76 }),
        distance: 54,
        lifetimeMs: 400,
      },
      createMagicSmoke(SPELL_MS - 60, SMOKE_X),
      {
        ...EFFECTS.heartStream,
        atMs: KISS_MS - 100,
        durationMs: 100,
        at: targetReceiver('leadHand'),
        to: targetWorld(-100, -70),
        count: 2,
        lifetimeMs: 360,
      },
      createMagicSmoke(REVERSAL_MS - 120, SMOKE_X),
    ],
    camera: createPushIn({ fromMs: 1800, toMs: REVERSAL_MS, x: 0 }),
    ...createAccentTracks([
      { atMs: SPELL_MS, sound: 'zap', impact: 'light' },
      { atMs: KISS_MS, sound: 'kiss' },
      { atMs: REVERSAL_MS, sound: 'pop', impact: 'tap' },
    ]),
  },
};
