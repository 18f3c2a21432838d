import cheeseImage from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import { targetSelf, targetWorld } from '../../../engine/clips/format/targets';
import { EFFECTS } from '../../effects/effects';
import { drawScent } from '../../effects/particleArt';
import { positionHand } from '../../poses/hands';
import { POSES } from '../../poses/poses';
import { createSmelledGift } from '../uses/smell';

const STINK_COLOR = '#7DBB2E';

export const CHEESE = createSmelledGift({
  source: { art: cheeseImage, size: 88, pivot: { x: 0.06, y: 0.36 } },
  uprightDegrees: 10,
  scentColor: STINK_COLOR,
  reaction: {
    durationMs: 1950,
    sender: [
      {
        atMs: 180,
        ease: 'overshoot',
        holdMs: 260,
        expression: 'sick',
        headDegrees: -14,
        headTurn: -1,
        squash: 0.03,
        leadArm: positionHand(112, 0),
        rearArm: { reach: targetSelf('nose', { x: -8, y: 10 }) },
      },
      { atMs: 600, pose: POSES.dizzy, leadArm: positionHand(100, -20) },
      { atMs: 880, ease: 'accelerate', pose: POSES.lieOnBack, advance: 44, travel: 'slide' },
      { atMs: 1060, arc: 14, holdMs: 420, leadLeg: { hipDegrees: -60, kneeDegrees: 20 } },
    ],
    gift: [
      { atMs: 600, degrees: 10 },
      { atMs: 1060, arc: 120, holdMs: 500, degrees: 370, at: targetWorld(40, -6) },
    ],
    effects: [
      {
        type: 'rise',
        particles: [drawScent(STINK_COLOR)],
        atMs: 1000,
        at: targetWorld(34, -84),
        spread: 50,
        lifetimeMs: 500,
      },
      { ...EFFECTS.dizzyStars, atMs: 900, durationMs: 700, at: targetWorld(-220, -190) },
    ],
    haptics: [{ atMs: 880, type: 'heavy' }],
    shakes: [{ atMs: 880, strength: 6 }],
  },
});
