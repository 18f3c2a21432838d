import { getCachedValue } from '@poppet/core';
import { listPropWearers } from '../fitClip';
import type { Clip, HapticKeyframe, Loop } from '../format/clip';
import type { Motion } from '../sampler/motion';
import type { Role } from '../world';
import { compileActor } from './compileActor';
import { compileEffect, getParticleSprites, type Sprite } from './compileEffect';
import { compileProp, getPropSprite } from './compileProp';
import { freezeGoals } from './freezeGoals';

export interface CompiledClip {
  motion: Motion;
  /** The props, followed by the particles. */
  sprites: Sprite[];
  haptics: HapticKeyframe[];
  propWearers: Role[];
}

const compiledClips = new WeakMap<Clip, CompiledClip>();

function buildCompiledClip(clip: Clip, isLoop: boolean): CompiledClip {
  const {
    durationMs,
    keyMs,
    inFront = [],
    props = [],
    effects = [],
    haptics = [],
    shakes = [],
  } = clip;
  const timeline = { durationMs, isLoop };
  const actors = freezeGoals({
    sender: compileActor(clip.sender, 'sender', timeline),
    receiver: compileActor(clip.receiver ?? [], 'receiver', timeline),
  });
  return {
    motion: {
      durationMs,
      keyMs,
      hasReceiver: clip.receiver !== undefined,
      actors,
      inFront,
      props: props.map(prop => compileProp(prop, actors, timeline)),
      emitters: effects.map(effect => compileEffect(effect, actors, timeline)),
      shakes,
    },
    sprites: [...props.map(getPropSprite), ...effects.flatMap(getParticleSprites)],
    haptics,
    propWearers: listPropWearers(clip),
  };
}

/** Resolves the defaults and the inherited values of `clip`. The result is memoized. */
export function compileClip(clip: Clip | Loop): CompiledClip {
  return getCachedValue(compiledClips, clip, () => buildCompiledClip(clip, 'isLoop' in clip));
}
