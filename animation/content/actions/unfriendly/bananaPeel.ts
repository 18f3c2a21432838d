import bananaImage from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import { targetReceiver, targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { ARMS } from '../../poses/limbs';
import { createBouncing } from '../../poses/moves';
import { POSES } from '../../poses/poses';
import { createGloating } from '../../poses/slapstickMoves';
import type { ActionArt } from '../actionArt';
import { DROPPED_PEEL } from './props/droppedPeel';

const TOSS_MS = 800;
const SLIP_MS = 1550;
const PEAK_MS = 1780;
const CRASH_MS = 2120;

export const BANANA_PEEL: ActionArt = {
  icon: bananaImage,
  durationMs: 3500,
  keyMs: SLIP_MS + 80,
  sender: [
    { atMs: 280, pose: POSES.handToMouth, expression: 'chewing' },
    ...createBouncing({ fromMs: 360, toMs: 640, count: 2 }),
    { atMs: TOSS_MS, holdMs: 80, pose: POSES.offer, expression: 'smug' },
    { atMs: 1300, holdMs: 360, pose: POSES.whistle, advance: -84 },
    { atMs: CRASH_MS + 60, moveMs: 120, holdMs: 120, pose: POSES.gasp, squash: 0.06 },
    ...createGloating(2480, 3050),
  ],
  receiver: [
    { atMs: 600, holdMs: 320, facing: 'away', expression: 'content', advance: -60 },
    {
      atMs: SLIP_MS,
      ease: 'linear',
      facing: 'partner',
      pose: POSES.pleased,
      expression: 'content',
      headDegrees: -9,
      advance: 76,
    },
    { atMs: SLIP_MS + 20, expression: 'scared' },
    {
      atMs: PEAK_MS,
      ease: 'decelerate',
      expression: 'scared',
      lift: 96,
      rootDegrees: -62,
      headDegrees: 12,
      advance: 90,
      ...ARMS.raised,
      leadLeg: { hipDegrees: -70, kneeDegrees: 8 },
      rearLeg: { hipDegrees: -10, kneeDegrees: 30 },
    },
    {
      atMs: 1980,
      lift: 100,
      rootDegrees: -72,
      ...ARMS.wide,
      leadLeg: { hipDegrees: -14, kneeDegrees: 40 },
      rearLeg: { hipDegrees: -50, kneeDegrees: 6 },
    },
    { atMs: CRASH_MS, ease: 'accelerate', pose: POSES.lieOnBack, expression: 'hurt', squash: 0.1 },
    { atMs: 2360, arc: 18, holdMs: 480, expression: 'dizzy', squash: 0 },
    { atMs: 3120, pose: POSES.crouch, expression: 'angry', advance: 50 },
  ],
  props: [
    {
      art: bananaImage,
      size: 76,
      exit: 'cut',
      keyframes: [
        { atMs: 220, at: targetSender('rearHand', { x: 2, y: 6 }), degrees: 16, layer: 'front' },
        { atMs: 660 },
      ],
    },
    {
      art: DROPPED_PEEL,
      size: 120,
      keyframes: [
        { atMs: 680, at: targetSender('rearHand'), scale: 0.7 },
        { atMs: TOSS_MS, at: targetSender('leadHand') },
        {
          atMs: 1120,
          arc: 70,
          holdMs: SLIP_MS - 1120,
          at: targetWorld(16, -22),
          degrees: 360,
          scale: 1,
        },
        { atMs: PEAK_MS + 160, ease: 'linear', at: targetWorld(-70, -300), degrees: 300 },
        {
          atMs: 2500,
          arc: 200,
          holdMs: 650,
          at: targetReceiver('belly', { x: 44 }),
          contact: targetReceiver('belly'),
          degrees: 740,
        },
      ],
    },
  ],
  effects: [
    {
      ...EFFECTS.risingNotes,
      atMs: 1050,
      durationMs: 500,
      at: targetSender('ear', { x: 44 }),
      count: 2,
      spread: 30,
    },
    { ...EFFECTS.dust, atMs: CRASH_MS, at: targetWorld(70, -10), count: 5, distance: 100 },
    { ...EFFECTS.dizzyStars, atMs: CRASH_MS, durationMs: 800, at: targetWorld(180, -180) },
  ],
  haptics: [
    { atMs: SLIP_MS, type: 'light' },
    { atMs: CRASH_MS, type: 'heavy' },
  ],
  shakes: [{ atMs: CRASH_MS, strength: 9 }],
};
