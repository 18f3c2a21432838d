import kiteImage from '@lobehub/fluent-emoji-3d/assets/1fa81.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { createAccentTracks } from '../../effects/accents';
import { drawPetal } from '../../effects/particleArt';
import { LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createReachBehind } from '../../poses/stowing';
import { drawString } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';

const KITE_SIZE = 130;
const STRING_LENGTH = 220;
const GUST_MS = 2000;
const RELEASE_MS = 2650;
const LOOK_AT_KITE = { prop: 'kite' };

/** The kite and its string both pivot on the hand, so the same keyframes keep them joined. */
const FLIGHT: Prop['keyframes'] = [
  { atMs: 140, scale: 0.2, degrees: 60, layer: 'behind', at: LEAD_HAND },
  { atMs: 420, scale: 0.55, degrees: 40 },
  { atMs: 900, scale: 1, degrees: 20 },
  { atMs: 1250, degrees: 30 },
  { atMs: 1600, degrees: 12 },
  { atMs: GUST_MS, degrees: 30 },
  { atMs: RELEASE_MS, degrees: 16 },
  { atMs: 3300, arc: 20, degrees: 50, at: targetWorld(330, -500) },
];

export const KITE: GiftArt = {
  image: kiteImage,
  use: {
    durationMs: 3450,
    keyMs: 1500,
    sender: [
      createReachBehind(140),
      { atMs: 420, pose: POSES.offer, lookAt: LOOK_AT_KITE, leadArm: positionHand(92, 6) },
      {
        atMs: 900,
        advance: -80,
        headDegrees: -9,
        faceOffsetY: -6,
        leadArm: positionHand(100, -34),
        rearArm: ARMS.out.rearArm,
      },
      { atMs: 1250, torsoDegrees: -5, leadArm: positionHand(82, -4), ...LEGS.lunging },
      { atMs: 1600, expression: 'laughing', torsoDegrees: 0, leadArm: positionHand(100, -34) },
      {
        atMs: GUST_MS,
        expression: 'scared',
        advance: -30,
        travel: 'slide',
        lift: 44,
        rootDegrees: 12,
        leadArm: positionHand(108, -50),
        rearArm: ARMS.raised.rearArm,
        ...LEGS.jumping,
      },
      {
        atMs: 2350,
        holdMs: RELEASE_MS - 2350,
        pose: POSES.leanBack,
        expression: 'determined',
        advance: -30,
        rootDegrees: -10,
        leadArm: positionHand(84, -14),
        rearArm: positionHand(50, 4),
      },
      {
        atMs: 2860,
        ease: 'accelerate',
        holdMs: 280,
        pose: POSES.sit,
        expression: 'surprised',
        advance: -50,
        travel: 'slide',
        headDegrees: -10,
        faceOffsetY: -6,
      },
    ],
    receiver: [
      {
        atMs: 600,
        pose: POSES.lookUp,
        expression: 'surprised',
        lookAt: LOOK_AT_KITE,
        advance: -40,
      },
      {
        atMs: 1200,
        holdMs: 500,
        pose: POSES.lookUp,
        expression: 'happy',
        leadArm: positionHand(96, -70, 'point'),
      },
      { atMs: 2100, holdMs: 500, pose: POSES.gasp, lookAt: 'partner' },
      {
        atMs: 2950,
        holdMs: 240,
        pose: POSES.wave,
        expression: 'sad',
        facing: 'away',
        lookAt: LOOK_AT_KITE,
        faceOffsetY: -6,
      },
    ],
    props: [
      { art: drawString(1.6), size: STRING_LENGTH, pivot: { x: 0, y: 0.5 }, keyframes: FLIGHT },
      {
        name: LOOK_AT_KITE.prop,
        art: kiteImage,
        size: KITE_SIZE,
        pivot: { x: -0.2, y: STRING_LENGTH / KITE_SIZE - 0.16 },
        keyframes: FLIGHT,
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: ['#58C46B', '#FFB13D'].map(drawPetal),
        atMs: 400,
        at: targetWorld(-340, -260),
        to: targetWorld(240, -430),
        count: 6,
        size: 24,
        spread: 180,
        lifetimeMs: 1100,
        spinDegrees: 400,
        layer: 'behind',
      },
    ],
    ...createAccentTracks([
      { atMs: GUST_MS - 250, sound: 'whoosh', impact: 'tap' },
      { atMs: 2860, sound: 'thud', impact: 'light' },
    ]),
  },
};
