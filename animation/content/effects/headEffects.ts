import type { Effect } from '../../engine/clips/format/clip';
import { targetReceiver, targetSender } from '../../engine/clips/format/targets';
import { EFFECTS } from './effects';

/** Circles stars above the receiver's head. */
export function createDizzyStars(atMs: number, durationMs: number): Effect {
  return { ...EFFECTS.dizzyStars, atMs, durationMs, at: targetReceiver('headTop', { y: -20 }) };
}

export function createHeartsAbove(targetAvatar: typeof targetSender, atMs: number): Effect {
  return {
    ...EFFECTS.risingHearts,
    atMs,
    at: targetAvatar('headTop', { y: -20 }),
    count: 4,
    size: 44,
    distance: 70,
    spread: 190,
    lifetimeMs: 700,
  };
}
