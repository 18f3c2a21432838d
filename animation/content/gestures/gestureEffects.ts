import type { Effect } from '../../engine/clips/format/clip';
import { targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';

/** The speech bubble covers the space above the head. */
export const BESIDE_HEAD = targetSender('rearEar', { x: -44, y: -44 });

export function createTears(eye: 'eye' | 'rearEye', distance: number): Effect {
  return {
    ...EFFECTS.waterStream,
    atMs: 300,
    at: targetSender(eye, { x: distance / 4 }),
    to: targetSender(eye, { x: distance, y: 40 }),
    count: 3,
    lifetimeMs: 520,
  };
}
