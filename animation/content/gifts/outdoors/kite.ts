import kiteImage from '@lobehub/fluent-emoji-3d/assets/1fa81.webp';
import type { Prop } from '../../../engine/clips/format/clip';
import { targetWorld } from '../../../engine/clips/format/targets';
import { drawPetal } from '../../effects/particleArt';
import { ARM_HOLDING_OUT, LEAD_HAND, positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { drawString } from '../../props/handhelds';
import type { GiftArt } from '../giftArt';

const KITE_SIZE = 130;
const STRING_LENGTH = 230;

/** The kite and its string both pivot on the hand, so the same keyframes keep them joined. */
const FLIGHT: Prop['keyframes'] = [
  { atMs: 260, scale: 0.4, degrees: 60, at: LEAD_HAND },
  { atMs: 900, scale: 1, degrees: 26 },
  { atMs: 1250, degrees: 38 },
  { atMs: 1600, degrees: 18 },
  { atMs: 2050, degrees: 42 },
  { atMs: 2450, degrees: 14 },
  { atMs: 3000, degrees: 26 },
];

export const KITE: GiftArt = {
  image: kiteImage,
  use: {
    durationMs: 3350,
    keyMs: 1500,
    sender: [
      { atMs: 260, expression: 'happy', leadArm: ARM_HOLDING_OUT },
      {
        atMs: 900,
        advance: -80,
        headDegrees: -9,
        headTurn: 1.2,
        faceOffsetY: -6,
        leadArm: positionHand(100, -34),
        rearArm: ARMS.out.rearArm,
      },
      { atMs: 1250, torsoDegrees: -5, leadArm: positionHand(76, -4), ...LEGS.lunging },
      { atMs: 1600, expression: 'laughing', torsoDegrees: 0, leadArm: positionHand(100, -34) },
      {
        atMs: 2050,
        expression: 'scared',
        advance: -24,
        lift: 44,
        rootDegrees: 12,
        leadArm: positionHand(108, -56),
        rearArm: ARMS.raised.rearArm,
        ...LEGS.jumping,
      },
      {
        atMs: 2450,
        pose: POSES.leanBack,
        expression: 'determined',
        advance: -40,
        leadArm: positionHand(84, -4),
        rearArm: positionHand(46, 10),
      },
      { atMs: 2750, holdMs: 250, expression: 'laughing', torsoDegrees: -4 },
    ],
    props: [
      { art: drawString(1.6), size: STRING_LENGTH, pivot: { x: 0, y: 0.5 }, keyframes: FLIGHT },
      {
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
    haptics: [{ atMs: 1750, type: 'light' }],
  },
};
