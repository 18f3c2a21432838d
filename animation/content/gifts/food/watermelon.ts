import watermelonImage from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { drawDrop } from '../../effects/particleArt';
import { ARMS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import { createEatenGift } from '../uses/eat';

export const WATERMELON = createEatenGift({
  food: { art: watermelonImage, size: 100, pivot: { x: -0.24, y: 0.26 } },
  uprightDegrees: -30,
  crumbColor: '#FF4F6B',
  reaction: {
    durationMs: 1700,
    sender: [
      {
        atMs: 240,
        torsoDegrees: -10,
        headDegrees: -8,
        squash: -0.04,
        headTurn: 1.2,
        ...ARMS.onHips,
      },
      ...repeatKeyframes(
        { fromMs: 340, toMs: 980, count: 3 },
        { expression: 'kissing', torsoDegrees: 6, squash: 0.03 },
        { torsoDegrees: -3, squash: -0.02 },
      ),
      { atMs: 1180, holdMs: 240, pose: POSES.giggle },
    ],
    effects: [
      {
        type: 'stream',
        particles: [drawDrop('#33203D')],
        atMs: 320,
        durationMs: 600,
        at: targetSender('mouth', { x: 12 }),
        to: targetWorld(50, -40),
        size: 24,
        distance: 34,
        lifetimeMs: 480,
        spinDegrees: 300,
      },
    ],
  },
});
