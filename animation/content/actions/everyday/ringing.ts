import type { Effect, PropKeyframe } from '../../../engine/clips/format/clip';
import type { Target } from '../../../engine/clips/format/targets';
import { repeatKeyframes, type Repetition } from '../../../engine/clips/format/timing';
import { RING_WAVES } from './props/tokens';

export function createRinging(repetition: Repetition): PropKeyframe[] {
  return repeatKeyframes(repetition, { degrees: 13, scale: 1.12 }, { degrees: -13 });
}

export function createRingWaves(atMs: number, at: Target): Effect {
  return {
    type: 'pop',
    particles: [RING_WAVES],
    atMs,
    at,
    size: 160,
    distance: 0,
    lifetimeMs: 260,
  };
}
