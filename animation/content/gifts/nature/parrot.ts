import parrotImage from '@lobehub/fluent-emoji-3d/assets/1f99c.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { PARROT } from '../../pets/parrot';
import { createPetProp, createTurn } from '../../pets/pet';
import { OFFERING_PERCH } from '../../pets/petPoses';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt } from '../giftArt';
import { PERCH, PERCH_END_MS } from '../uses/perch';

const REPLY_MS = 1800;
const SQUAWK_MS = 2450;
const LEAVE_MS = 2850;

export const PARROT_GIFT: GiftArt = {
  image: parrotImage,
  use: {
    durationMs: 3500,
    keyMs: 1650,
    sender: [
      ...PERCH.sender,
      ...repeatKeyframes(
        { fromMs: 1480, toMs: REPLY_MS, count: 2 },
        { expression: 'talking', headDegrees: 5 },
        { expression: 'happy', headDegrees: 0 },
      ),
      {
        atMs: REPLY_MS + 120,
        holdMs: 400,
        expression: 'hurt',
        headDegrees: -16,
        rearArm: ARMS.onCheeks.rearArm,
      },
      {
        atMs: SQUAWK_MS + 160,
        holdMs: 260,
        pose: OFFERING_PERCH,
        expression: 'laughing',
        lookAt: 'partner',
      },
      { atMs: 3100, holdMs: 180, pose: POSES.laugh },
    ],
    receiver: [
      ...PERCH.receiver,
      { atMs: REPLY_MS + 200, moveMs: 200, holdMs: 420, pose: POSES.laugh },
      {
        atMs: SQUAWK_MS + 120,
        ease: 'decelerate',
        holdMs: 200,
        pose: POSES.startled,
        advance: -46,
      },
      { atMs: 3050, holdMs: 220, pose: POSES.duck, faceOffsetY: -6 },
    ],
    props: [
      createPetProp(PARROT, {
        acts: [
          ...PERCH.acts,
          { atMs: REPLY_MS, behavior: 'rejoice' },
          { atMs: SQUAWK_MS, behavior: 'greet' },
          { atMs: LEAVE_MS, behavior: 'travel' },
        ],
        keyframes: [
          ...PERCH.petKeyframes,
          { atMs: REPLY_MS + 80, moveMs: 100, holdMs: 340, degrees: -14 },
          { atMs: SQUAWK_MS - 100, degrees: 0 },
          createTurn(SQUAWK_MS - 60, 'right'),
          { atMs: SQUAWK_MS + 40, holdMs: 340, degrees: 18 },
          { atMs: 3480, arc: 90, at: targetWorld(420, -330) },
        ],
      }),
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: REPLY_MS,
        durationMs: 700,
        at: targetSender('leadHand', { x: 14, y: -140 }),
        size: 48,
        lifetimeMs: 500,
      },
      {
        type: 'burst',
        particles: ['#F0286B', '#FFC83D', '#2F8FF0'].map(drawPetal),
        atMs: SQUAWK_MS,
        at: targetSender('leadHand', { x: 14, y: -60 }),
        size: 22,
        spinDegrees: 200,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: PERCH_END_MS, toMs: 2650, x: 0 }),
    ...createAccentTracks([
      PERCH.accent,
      { atMs: REPLY_MS, sound: 'honk', impact: 'light' },
      { atMs: SQUAWK_MS, sound: 'honk', impact: 'light' },
    ]),
  },
};
