import type { Effect, SpriteArt } from '../format/clip';
import { targetWorld, type Target } from '../format/targets';
import { locateTarget } from '../sampler/locateTarget';
import type { Emitter, Motion } from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import type { Timeline } from './compileActor';

/** The art of one prop or particle, and its width and height in rig units. */
export interface Sprite {
  art: SpriteArt;
  size: number;
}

const DEFAULT_LAYER = 'front';

const EFFECT_DEFAULTS = {
  pop: { count: 1, size: 64, distance: 10, spread: 0, lifetimeMs: 600 },
  burst: { count: 6, size: 34, distance: 90, spread: 0, lifetimeMs: 550 },
  rise: { count: 3, size: 38, distance: 90, spread: 90, lifetimeMs: 900 },
  fall: { count: 4, size: 30, distance: 140, spread: 140, lifetimeMs: 800 },
  orbit: { count: 3, size: 34, distance: 80, spread: 0, lifetimeMs: 900 },
  twinkle: { count: 3, size: 36, distance: 110, spread: 0, lifetimeMs: 700 },
  stream: { count: 4, size: 36, distance: 30, spread: 30, lifetimeMs: 600 },
} satisfies Record<Effect['type'], object>;

export function getParticleSprites(effect: Effect): Sprite[] {
  const { count, size, particles } = { ...EFFECT_DEFAULTS[effect.type], ...effect };
  const arts = Array.from({ length: count }).flatMap(() => particles);
  return arts.slice(0, count).map(art => ({ art, size }));
}

function freezeTarget(target: Target, actors: Motion['actors'], timeMs: number): Target {
  const { x, y } = locateTarget(target, sampleActors(actors, timeMs));
  return targetWorld(x, y);
}

function getEmissionWindow(effect: Effect, lifetimeMs: number, timeline: Timeline) {
  const { type, atMs = 0, durationMs = Infinity } = effect;
  // A loop starts emitting before time 0, so that its first frame already has particles.
  if (timeline.isLoop) return { startMs: atMs - 2 * lifetimeMs, endMs: Number.MAX_SAFE_INTEGER };
  if (type === 'pop' || type === 'burst') return { startMs: atMs, endMs: atMs };
  const latestMs = timeline.durationMs - (type === 'orbit' ? 0 : lifetimeMs);
  return { startMs: atMs, endMs: Math.min(atMs + durationMs, latestMs) };
}

export function compileEffect(
  effect: Effect,
  actors: Motion['actors'],
  timeline: Timeline,
): Emitter {
  const options = { ...EFFECT_DEFAULTS[effect.type], ...effect };
  const {
    type,
    at,
    atMs = 0,
    count,
    distance,
    spread,
    spinDegrees = 0,
    layer = DEFAULT_LAYER,
  } = options;
  const remainingMs = timeline.isLoop ? Infinity : timeline.durationMs - atMs;
  const lifetimeMs = Math.min(options.lifetimeMs, remainingMs);
  const origin = type === 'burst' ? freezeTarget(at, actors, atMs) : at;
  return {
    type,
    origin,
    destination: effect.type === 'stream' ? effect.to : origin,
    ...getEmissionWindow(effect, lifetimeMs, timeline),
    lifetimeMs,
    count,
    distance,
    spread,
    spinDegrees,
    layer,
  };
}
