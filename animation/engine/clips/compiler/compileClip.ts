import { getCachedValue } from '@poppet/core';
import QuickLRU from 'quick-lru';
import { DEFAULT_RIG } from '../../rig/getRig';
import type { Rig } from '../../rig/rig';
import { listPropWearers } from '../fitClip';
import type { Clip, Loop } from '../format/clip';
import type { Motion } from '../sampler/motion';
import type { ByRole, Role } from '../world';
import { compileActor } from './compileActor';
import { compileCamera, compileTimeOfDay } from './compileCamera';
import { compileEffect, getParticleSprites, type Sprite } from './compileEffect';
import { compileProp, findFocusPropIndex, getPropSprites } from './compileProp';
import { freezeGoals } from './freezeGoals';

export interface CompiledClip {
  motion: Motion;
  /** The props with their parts, followed by the particles. */
  sprites: Sprite[];
  propWearers: Role[];
}

const DEFAULT_RIGS: ByRole<Rig> = { sender: DEFAULT_RIG, receiver: DEFAULT_RIG };

const MAX_CACHED_CLIPS = 16;

const compiledClips = new QuickLRU<Clip, Map<string, CompiledClip>>({ maxSize: MAX_CACHED_CLIPS });

function buildCompiledClip(clip: Clip, rigs: ByRole<Rig>): CompiledClip {
  const { durationMs, keyMs, props = [], effects = [] } = clip;
  const timeline = { durationMs, isLoop: 'isLoop' in clip };
  const actors = freezeGoals({
    sender: compileActor(clip.sender, 'sender', rigs.sender, timeline),
    receiver: compileActor(clip.receiver ?? [], 'receiver', rigs.receiver, timeline),
  });
  return {
    motion: {
      durationMs,
      keyMs,
      hasReceiver: clip.receiver !== undefined,
      actors,
      inFront: clip.inFront ?? [],
      props: props.map(prop => compileProp(prop, actors, timeline)),
      emitters: effects.map(effect => compileEffect(effect, actors, timeline)),
      focusPropIndex: findFocusPropIndex(props),
      camera: compileCamera(clip.camera ?? [], actors, durationMs),
      shakes: clip.shakes ?? [],
      hitStops: clip.hitStops ?? [],
      daylight: compileTimeOfDay(clip.timeOfDay ?? [], durationMs),
    },
    sprites: [...props.flatMap(getPropSprites), ...effects.flatMap(getParticleSprites)],
    propWearers: listPropWearers(clip),
  };
}

/** Resolves the defaults and the inherited values of `clip` for `rigs`. The result is memoized. */
export function compileClip(clip: Clip | Loop, rigs = DEFAULT_RIGS): CompiledClip {
  const clipsByRigs = getCachedValue(compiledClips, clip, () => new Map<string, CompiledClip>());
  const rigsKey = rigs.sender.key + rigs.receiver.key;
  return getCachedValue(clipsByRigs, rigsKey, () => buildCompiledClip(clip, rigs));
}
