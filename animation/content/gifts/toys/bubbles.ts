import bubblesImage from '@lobehub/fluent-emoji-3d/assets/1fae7.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { BUBBLE_ART } from '../../effects/particleArt';
import { LEAD_HAND, positionHand, positionHandAtMouth } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createShakingOff } from '../../poses/slapstickMoves';
import { createLeadReachBehind, createRetrieval, createStowing } from '../../poses/stowing';
import { BUBBLE_WAND } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';
import { CLOSE_UP, TAKE_MS, createTakingOut } from '../uses/handling';
import { WATCHING_POSES } from '../uses/partnerResponses';

const INFLATE_MS = 1460;
const RELEASE_MS = 2000;
const POP_MS = 2560;
const STOW_MS = 3240;

const RING = targetSender('leadHand', { y: -62 });
const FLOATING = targetWorld(-6, -246);

export const BUBBLES: GiftArt = {
  image: bubblesImage,
  use: {
    durationMs: 3500,
    keyMs: RELEASE_MS - 60,
    sender: [
      ...createTakingOut({ advance: -40 }),
      {
        atMs: 640,
        expression: 'kissing',
        torsoDegrees: 4,
        leadArm: { ...positionHandAtMouth(66, 58), handShape: 'grip' },
      },
      { atMs: 1140, torsoDegrees: -2, ...LEGS.heelUp },
      { atMs: 1340, expression: 'chewing', torsoDegrees: -8, squash: -0.06, ...LEGS.apart },
      { atMs: INFLATE_MS + 40, holdMs: 480, expression: 'kissing', torsoDegrees: 0, squash: 0 },
      {
        atMs: 2240,
        holdMs: POP_MS - 2240,
        expression: 'happy',
        lookAt: { prop: 'bubble' },
        leadArm: positionHand(60, 44, 'grip'),
      },
      { atMs: POP_MS + 100, expression: 'hurt', torsoDegrees: -10 },
      {
        atMs: 2880,
        holdMs: 120,
        expression: 'laughing',
        torsoDegrees: -4,
        rearArm: ARMS.onBelly.rearArm,
      },
      createLeadReachBehind(STOW_MS),
    ],
    receiver: [
      { atMs: 520, moveMs: 260, pose: WATCHING_POSES.curious },
      {
        atMs: 1100,
        holdMs: 300,
        pose: POSES.pleased,
        lookAt: targetWorld(40, -400),
        headDegrees: -12,
        faceOffsetY: -6,
      },
      { atMs: 1800, holdMs: 300, pose: POSES.gasp, lookAt: { prop: 'bubble' }, advance: -20 },
      { atMs: 2400, pose: POSES.stand, expression: 'smug', leadArm: positionHand(56, 0, 'point') },
      {
        atMs: POP_MS,
        ease: 'accelerate',
        advance: -10,
        leadArm: { reach: targetWorld(50, -216), handShape: 'point' },
      },
      ...createShakingOff({ fromMs: 2680, toMs: 3000, count: 2 }),
      { atMs: 3160, holdMs: 120, pose: POSES.laugh },
    ],
    props: [
      {
        art: BUBBLE_WAND,
        size: 92,
        pivot: { x: 0, y: 0.42 },
        keyframes: [...createRetrieval(TAKE_MS, { at: LEAD_HAND }), ...createStowing(STOW_MS)],
      },
      {
        name: 'bubble',
        art: BUBBLE_ART,
        size: 140,
        entrance: 'cut',
        exit: 'cut',
        keyframes: [
          { atMs: INFLATE_MS, scale: 0.15, at: RING },
          {
            atMs: RELEASE_MS,
            scale: 0.95,
            scaleY: 0.85,
            at: targetSender('leadHand', { x: 62, y: -66 }),
          },
          { atMs: 2300, scale: 1, scaleX: 0.9, scaleY: 1.08, at: FLOATING },
          { atMs: POP_MS, scaleX: 1, scaleY: 1, contact: targetWorld(50, -216) },
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [BUBBLE_ART],
        atMs: 640,
        durationMs: 560,
        at: RING,
        to: targetWorld(60, -420),
        count: 7,
        size: 50,
        distance: -50,
        spread: 130,
        lifetimeMs: 850,
      },
      { ...EFFECTS.splash, atMs: POP_MS, at: FLOATING, count: 8, distance: 130 },
    ],
    camera: createPushIn({ ...CLOSE_UP, x: -14, zoom: 1.3, fromMs: 1500, toMs: 2900 }),
    ...createAccentTracks([
      { atMs: INFLATE_MS, sound: 'slideUp' },
      { atMs: POP_MS, sound: 'pop', impact: 'light' },
    ]),
  },
};
