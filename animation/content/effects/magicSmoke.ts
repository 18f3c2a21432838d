import type { Effect } from '../../engine/clips/format/clip';
import { targetWorld } from '../../engine/clips/format/targets';
import { drawPuff } from './particleArt';

/** Returns a burst of smoke that covers an avatar who stands at the world position `x`. */
export function createMagicSmoke(atMs: number, x: number): Effect {
  return {
    type: 'burst',
    particles: ['#E4DEFF', '#C9A6FF'].map(drawPuff),
    atMs,
    at: targetWorld(x, -170),
    count: 3,
    size: 240,
    distance: 90,
    lifetimeMs: 440,
  };
}
