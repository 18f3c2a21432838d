import donutImage from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import { targetSender } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import type { Shape } from '../../../engine/shapes/shape';
import { EFFECTS } from '../../effects/effects';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

function drawSprinkle(color: string): Shape[] {
  return [{ type: 'path', d: 'M-30 0H30', stroke: color, strokeWidth: 32 }];
}

export const DONUT = createEatenGift({
  food: { art: donutImage, size: 88, pivot: { x: 0, y: 0.38 } },
  uprightDegrees: 0,
  crumbColor: '#7A4536',
  reaction: {
    durationMs: 1600,
    sender: repeatKeyframes(
      { fromMs: 240, toMs: 1240, count: 2 },
      { pose: POSES.danceBack, expression: 'laughing', ease: 'overshoot' },
      { pose: POSES.danceForward, expression: 'content', ease: 'overshoot' },
    ),
    effects: [
      {
        ...EFFECTS.confettiFall,
        particles: ['#F25CC1', '#2F8FF0', '#FFC83D', '#FFFFFF'].map(drawSprinkle),
        at: targetSender('ground', { y: -410 }),
        size: 28,
        spread: 280,
        lifetimeMs: 800,
      },
    ],
  },
});
