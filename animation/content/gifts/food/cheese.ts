import cheeseImage from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import type { ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { targetReceiver, targetSelf, targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { createDizzyStars } from '../../effects/headEffects';
import { drawPuff, drawScent } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import { createReeling } from '../../poses/slapstickMoves';
import { createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, FLICKING_UP, TAKE_MS, createDiscard, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const SNIFF_MS = 900;
const FALL_MS = 2300;
const THROW_MS = 2640;
const STINK = [drawScent('#7DBB2E')];

const PINCHING_NOSE: ArmSpec = { reach: targetSelf('nose', { x: -10, y: 12 }), handShape: 'fist' };

export const CHEESE: GiftArt = {
  image: cheeseImage,
  use: {
    durationMs: 3500,
    keyMs: 1640,
    sender: [
      ...createTakingOut(),
      {
        atMs: 720,
        expression: 'content',
        torsoDegrees: 6,
        leadArm: { ...positionHandAtMouth(62, 44), handShape: 'grip' },
      },
      { atMs: SNIFF_MS + 140, squash: -0.07, torsoDegrees: -2, faceOffsetY: -4 },
      {
        atMs: 1220,
        ease: 'overshoot',
        expression: 'sick',
        squash: 0.03,
        torsoDegrees: -8,
        headDegrees: -12,
        leadArm: positionHand(104, -12, 'grip'),
        rearArm: PINCHING_NOSE,
      },
      { atMs: 1560, holdMs: 640, advance: 14, lookAt: 'partner' },
      {
        atMs: 2480,
        expression: 'surprised',
        torsoDegrees: 6,
        headDegrees: 4,
        leadArm: positionHand(80, 40, 'grip'),
      },
      { atMs: THROW_MS + 20, torsoDegrees: -8, leadArm: FLICKING_UP },
      ...repeatKeyframes(
        { fromMs: 2840, toMs: 3240, count: 2 },
        {
          pose: POSES.offer,
          expression: 'scared',
          torsoDegrees: 12,
          leadArm: positionHand(92, 34, 'flat'),
        },
        { leadArm: positionHand(96, -12, 'flat') },
      ),
    ],
    receiver: [
      { atMs: 560, moveMs: 280, holdMs: 640, pose: WATCHING_POSES.curious },
      { atMs: 1560, holdMs: 160, pose: POSES.leanBack, expression: 'sick', rearArm: PINCHING_NOSE },
      { atMs: 2020, pose: POSES.dizzy, advance: -10 },
      {
        atMs: FALL_MS,
        ease: 'accelerate',
        pose: POSES.sit,
        squash: 0.14,
        advance: -30,
        travel: 'slide',
      },
      ...createReeling({ fromMs: 2480, toMs: 3120, count: 2 }),
    ],
    props: [
      {
        art: cheeseImage,
        size: 80,
        pivot: { x: 0, y: 0.44 },
        keyframes: [
          ...createRetrieval(TAKE_MS, { at: LEAD_HAND, degrees: 10 }),
          ...createDiscard(THROW_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'rise',
        particles: STINK,
        atMs: 420,
        durationMs: 1900,
        at: targetSender('leadHand', { y: -64 }),
        size: 44,
        distance: 70,
        spread: 50,
        lifetimeMs: 600,
      },
      {
        type: 'stream',
        particles: [drawPuff('#A6D35A')],
        atMs: 1300,
        durationMs: 500,
        at: targetSender('leadHand', { x: 30, y: -36 }),
        to: targetReceiver('nose', { x: 24 }),
        count: 3,
        size: 30,
        distance: 16,
        lifetimeMs: 400,
      },
      createDizzyStars(FALL_MS, 850),
    ],
    camera: createPushIn({ ...CLOSE_UP, fromMs: 640, toMs: 1950 }),
    ...createAccentTracks([
      { atMs: 1180, sound: 'honk' },
      { atMs: FALL_MS, sound: 'thud', impact: 'light' },
    ]),
  },
};
