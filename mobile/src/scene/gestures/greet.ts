import { createWaving } from '../poses/moves';
import { POSES } from '../poses/poses';
import type { Gesture } from './gesture';

export const GREET: Gesture = {
  triggers: ['hi', 'hey', 'hello', 'good morning', '👋'],
  durationMs: 1500,
  keyMs: 280,
  sender: [
    { atMs: 280, ease: 'overshoot', pose: POSES.wave },
    ...createWaving({ fromMs: 430, toMs: 1180, count: 3 }),
  ],
};
