import balloonImage from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { INVITING } from '../../pets/petPoses';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { createWaving } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createReachBehind, createRetrieval } from '../../poses/stowing';
import type { GiftArt } from '../giftArt';

const POP_MS = 2100;
const LANDING_MS = 2560;
const BALLOON_CENTER = targetSender('leadHand', { x: 40, y: -104 });

export const BALLOON: GiftArt = {
  image: balloonImage,
  use: {
    durationMs: 3450,
    keyMs: 1400,
    sender: [
      createReachBehind(140),
      {
        atMs: 420,
        holdMs: 100,
        pose: POSES.offer,
        lookAt: { prop: 'balloon' },
        advance: -20,
        faceOffsetY: -4,
        leadArm: positionHand(96, -10, 'grip'),
      },
      {
        atMs: 820,
        expression: 'surprised',
        squash: -0.07,
        torsoDegrees: -4,
        leadArm: positionHand(104, -56, 'grip'),
        ...LEGS.heelUp,
      },
      {
        atMs: 1400,
        expression: 'laughing',
        advance: -10,
        travel: 'slide',
        lift: 56,
        rootDegrees: -6,
        squash: -0.02,
        rearArm: ARMS.wide.rearArm,
        ...LEGS.jumping,
      },
      { atMs: 1750, lift: 72, rootDegrees: 2, ...LEGS.kneeUp },
      { atMs: POP_MS, expression: 'content', lift: 86, rootDegrees: -4, ...LEGS.jumping },
      { atMs: 2160, holdMs: 200, expression: 'scared', lookAt: 'partner', faceOffsetY: 6 },
      {
        atMs: LANDING_MS,
        ease: 'accelerate',
        pose: POSES.sit,
        expression: 'hurt',
        squash: 0.12,
        ...ARMS.raised,
      },
      { atMs: 2850, holdMs: 260, pose: POSES.sit, expression: 'laughing' },
    ],
    receiver: [
      { atMs: 500, holdMs: 300, expression: 'happy', lookAt: { prop: 'balloon' }, advance: -30 },
      { atMs: 1300, pose: POSES.lookUp, expression: 'surprised', lookAt: 'partner' },
      { atMs: 1600, pose: POSES.wave, faceOffsetY: -6, advance: -50 },
      ...createWaving({ fromMs: 1750, toMs: POP_MS, count: 1 }),
      { atMs: POP_MS + 120, holdMs: 400, pose: POSES.gasp, expression: 'hurt', squash: 0.05 },
      { atMs: 2950, holdMs: 220, pose: INVITING, advance: 0 },
    ],
    props: [
      {
        name: 'balloon',
        art: balloonImage,
        size: 180,
        pivot: { x: -0.22, y: 0.42 },
        exit: 'cut',
        keyframes: [
          ...createRetrieval(140, { at: LEAD_HAND, degrees: 20 }),
          ...repeatKeyframes(
            { fromMs: 760, toMs: 1900, count: 2 },
            { degrees: -6 },
            { degrees: 4 },
          ),
          { atMs: POP_MS, ease: 'accelerate', scale: 1.15 },
        ],
      },
    ],
    effects: [
      { ...EFFECTS.flash, atMs: POP_MS, at: BALLOON_CENTER, size: 150, lifetimeMs: 260 },
      {
        type: 'burst',
        particles: [drawPetal('#E8224F')],
        atMs: POP_MS,
        at: BALLOON_CENTER,
        size: 28,
        spinDegrees: 300,
      },
      {
        ...EFFECTS.dust,
        atMs: LANDING_MS,
        at: targetSender('ground', { y: -14 }),
        distance: 90,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: 2700, toMs: 3050, x: 0, zoom: 1.16 }),
    ...createAccentTracks([
      { atMs: 820, sound: 'slideUp' },
      { atMs: POP_MS, sound: 'pop', impact: 'light' },
      { atMs: LANDING_MS, sound: 'thud', impact: 'heavy' },
    ]),
  },
};
