import type { ActorKeyframe } from '../../clips/actorKeyframe';
import type { Effect } from '../../clips/clip';
import { targetSender } from '../../clips/targets';
import { repeatKeyframes, type Repetition } from '../../clips/timing';
import { EFFECTS } from '../../effects/effects';

/** Rocks the upper body gently in its current pose. */
export function createSwaying(repetition: Repetition): ActorKeyframe[] {
  return repeatKeyframes(
    repetition,
    { torsoDegrees: 4, headDegrees: 3 },
    { torsoDegrees: -5, headDegrees: -8 },
  );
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
