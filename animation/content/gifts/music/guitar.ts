import guitarImage from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import lightningImage from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { TAKE_MS } from '../uses/handling';
import { WATCHING_POSES, createSmilingApplause } from '../uses/partnerResponses';

const CHORD_MS = 2300;
const STOW_MS = 3240;

const UPSTROKE = positionHand(-14, 16);
const DOWNSTROKE = positionHand(-8, 48);

export const GUITAR: GiftArt = {
  image: guitarImage,
  use: {
    durationMs: 3500,
    keyMs: 1250,
    sender: [
      createReachBehind(TAKE_MS),
      {
        atMs: 400,
        expression: 'smug',
        lookAt: LEAD_HAND,
        advance: -20,
        leadArm: positionHand(86, -4, 'grip'),
        rearArm: UPSTROKE,
        ...LEGS.apart,
      },
      ...repeatKeyframes(
        { fromMs: 540, toMs: 1120, count: 3 },
        { headDegrees: 8, squash: 0.04, rearArm: DOWNSTROKE },
        { headDegrees: -2, squash: 0, rearArm: UPSTROKE },
      ),
      ...repeatKeyframes(
        { fromMs: 1250, toMs: 1700, count: 3 },
        {
          expression: 'laughing',
          torsoDegrees: -8,
          headDegrees: 4,
          leadArm: positionHand(62, 4, 'grip'),
          rearArm: DOWNSTROKE,
          ...LEGS.lunging,
        },
        { headDegrees: -6, leadArm: positionHand(76, -2, 'grip'), rearArm: UPSTROKE },
      ),
      {
        atMs: 1830,
        expression: 'determined',
        lookAt: 'partner',
        torsoDegrees: 4,
        squash: 0.08,
        ...LEGS.bent,
      },
      {
        atMs: 2080,
        ease: 'decelerate',
        lift: 60,
        torsoDegrees: -6,
        squash: -0.04,
        rearArm: ARMS.raised.rearArm,
        ...LEGS.jumping,
      },
      {
        atMs: CHORD_MS,
        ease: 'accelerate',
        expression: 'shouting',
        lift: 0,
        squash: 0.06,
        torsoDegrees: -14,
        rearArm: DOWNSTROKE,
        ...LEGS.kneeling,
      },
      {
        atMs: 2640,
        ease: 'decelerate',
        holdMs: 320,
        expression: 'laughing',
        squash: 0,
        advance: 20,
        travel: 'slide',
        rearArm: ARMS.flexed.rearArm,
      },
      createReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 520, moveMs: 260, pose: WATCHING_POSES.curious },
      ...repeatKeyframes(
        { fromMs: 780, toMs: 1840, count: 3 },
        {
          pose: LEGS.apart,
          expression: 'laughing',
          torsoDegrees: 12,
          headDegrees: 14,
          faceOffsetY: 6,
          rearArm: ARMS.flexed.rearArm,
        },
        {
          torsoDegrees: -6,
          headDegrees: -8,
          faceOffsetY: -3,
          rearArm: { ...ARMS.raised.rearArm, handShape: 'peace' },
        },
      ),
      { atMs: 2100, holdMs: CHORD_MS - 2100, pose: WATCHING_POSES.amazed, faceOffsetY: -5 },
      { atMs: 2520, ease: 'decelerate', pose: POSES.startled, lift: 36, advance: -30 },
      { atMs: 2700, ease: 'accelerate', pose: POSES.land },
      ...createSmilingApplause(2840, 3240),
    ],
    props: [
      {
        art: guitarImage,
        size: 176,
        pivot: { x: -0.2, y: 0.2 },
        rotatesWithBone: true,
        keyframes: [
          ...createRetrieval(TAKE_MS, { degrees: 23, at: targetSender('belly', { x: -10, y: 4 }) }),
          ...createStowing(STOW_MS),
        ],
      },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 540,
        durationMs: 1200,
        at: targetWorld(-20, -230),
        count: 4,
        size: 46,
        distance: 140,
        spread: 50,
      },
      {
        type: 'burst',
        particles: [lightningImage],
        atMs: CHORD_MS,
        at: targetSender('chin'),
        count: 7,
        size: 66,
        distance: 190,
        lifetimeMs: 750,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ x: 0, fromMs: 700, toMs: 1700 }),
    ...createAccentTracks([
      { atMs: 540, sound: 'strum' },
      { atMs: 1250, sound: 'strum' },
      { atMs: CHORD_MS, sound: 'strum', impact: 'heavy' },
    ]),
  },
};
