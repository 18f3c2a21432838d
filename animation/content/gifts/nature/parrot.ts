import parrotImage from '@lobehub/fluent-emoji-3d/assets/1f99c.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { EFFECTS } from '../../effects/effects';
import { drawPetal } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { ARMS, LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createPerchingGift } from '../uses/perch';

export const PARROT = createPerchingGift({
  flier: { art: parrotImage, size: 116, pivot: { x: -0.04, y: 0.42 } },
  wingBeat: { scaleX: 1.1, scaleY: 0.84 },
  reaction: {
    durationMs: 1800,
    sender: [
      ...repeatKeyframes(
        { fromMs: 100, toMs: 460, count: 2 },
        { expression: 'talking', headDegrees: 5 },
        { expression: 'happy', headDegrees: 0 },
      ),
      {
        atMs: 680,
        moveMs: 120,
        holdMs: 380,
        expression: 'hurt',
        headDegrees: -18,
        rearArm: ARMS.onCheeks.rearArm,
        ...LEGS.kneeUp,
      },
      { atMs: 1260, holdMs: 220, pose: POSES.laugh, leadArm: positionHand(104, 0) },
    ],
    gift: [
      { atMs: 480 },
      ...repeatKeyframes(
        { fromMs: 580, toMs: 1100, count: 3 },
        { scale: 1.25, degrees: -16 },
        { scale: 1.05, degrees: 0 },
      ),
      { atMs: 1480, scale: 1 },
    ],
    effects: [
      {
        ...EFFECTS.risingNotes,
        atMs: 540,
        durationMs: 500,
        at: targetSender('leadHand', { y: -140 }),
        size: 52,
        lifetimeMs: 500,
      },
      {
        type: 'burst',
        particles: ['#F0286B', '#FFC83D', '#2F8FF0'].map(drawPetal),
        atMs: 580,
        at: targetSender('leadHand', { x: 10, y: -60 }),
        size: 24,
        spinDegrees: 200,
      },
    ],
    haptics: [{ atMs: 580, type: 'heavy' }],
  },
});
