import type { Shake } from '../format/clip';
import type { Direction, Role } from '../world';
import type { ActorFrame, ClipFrame, SpriteFrame } from './frame';
import type { Motion } from './motion';
import { sampleActors } from './sampleActors';
import { sampleEmitter } from './sampleEmitter';
import { sampleProp } from './sampleProp';

const SHAKE_MS = 320;
const SHAKE_CYCLE_COUNT = 3;

function getShakeOffset(shakes: Shake[], timeMs: number): number {
  'worklet';
  let offset = 0;
  for (const { atMs, strength } of shakes) {
    const progress = (timeMs - atMs) / SHAKE_MS;
    if (progress <= 0 || progress >= 1) continue;
    offset += strength * (1 - progress) * Math.sin(progress * SHAKE_CYCLE_COUNT * 2 * Math.PI);
  }
  return offset;
}

function getFrontRole(motion: Motion, timeMs: number): Role {
  'worklet';
  let frontRole: Role = 'sender';
  for (const { atMs, role } of motion.inFront) {
    if (timeMs >= atMs) frontRole = role;
  }
  return frontRole;
}

function orientActor(actor: ActorFrame, direction: Direction): ActorFrame {
  'worklet';
  return { ...actor, x: actor.x * direction, scaleX: actor.scaleX * direction };
}

/**
 * Returns the world at `timeMs`. With `direction` -1 the sender stands on the right. Past
 * `durationMs` the keyframes repeat, while particles continue without a seam.
 */
export function sampleClip(motion: Motion, timeMs: number, direction: Direction): ClipFrame {
  'worklet';
  const trackTimeMs = timeMs > motion.durationMs ? timeMs % motion.durationMs : timeMs;
  const actors = sampleActors(motion.actors, trackTimeMs);
  const sprites: SpriteFrame[] = [];
  for (const prop of motion.props) sprites.push(sampleProp(prop, actors, trackTimeMs, direction));
  for (const emitter of motion.emitters) {
    for (const particle of sampleEmitter(emitter, actors, timeMs, direction))
      sprites.push(particle);
  }
  return {
    actors: {
      sender: orientActor(actors.sender, direction),
      receiver: orientActor(actors.receiver, direction),
    },
    frontRole: getFrontRole(motion, trackTimeMs),
    sprites,
    shakeOffset: getShakeOffset(motion.shakes, trackTimeMs) * direction,
  };
}
