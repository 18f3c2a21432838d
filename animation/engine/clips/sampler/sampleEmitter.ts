import type { ByRole, Direction } from '../world';
import { applyEasing } from './easing';
import type { ActorFrame, SpriteFrame } from './frame';
import { clampNumber } from './interpolation';
import { locateTarget } from './locateTarget';
import type { Emitter } from './motion';
import { getParticleOffset, getScatter } from './particlePaths';

const GROW_MS = 180;
const FADE_FRACTION = 0.3;
const SIZE_VARIATION = 0.5;

interface ParticleLife {
  /** Counts the particles of the emitter in order of emission. */
  serialNumber: number;
  progress: number;
  scale: number;
  opacity: number;
}

function getOrbitLife(emitter: Emitter, index: number, timeMs: number): ParticleLife {
  'worklet';
  const ageMs = timeMs - emitter.startMs;
  const scale = clampNumber(Math.min(ageMs, emitter.endMs - timeMs) / GROW_MS, 0, 1);
  return { serialNumber: index, progress: ageMs / emitter.lifetimeMs, scale, opacity: scale };
}

/** The sprite at `index` shows one particle after another, so the number of views is fixed. */
function getParticleLife(emitter: Emitter, index: number, timeMs: number): ParticleLife {
  'worklet';
  const { type, startMs, endMs, lifetimeMs, count } = emitter;
  if (type === 'orbit') return getOrbitLife(emitter, index, timeMs);

  const firstEmissionMs = startMs + (type === 'burst' ? 0 : (index * lifetimeMs) / count);
  const generation = Math.floor((timeMs - firstEmissionMs) / lifetimeMs);
  const emissionMs = firstEmissionMs + generation * lifetimeMs;
  const progress = (timeMs - emissionMs) / lifetimeMs;
  const serialNumber = generation * count + index;
  const growth =
    type === 'twinkle'
      ? Math.sin(progress * Math.PI)
      : applyEasing('overshoot', (timeMs - emissionMs) / GROW_MS);
  const isEmitted = generation >= 0 && emissionMs <= endMs;
  return {
    serialNumber,
    progress,
    scale: growth * (1 - Math.abs(getScatter(serialNumber * 3)) * SIZE_VARIATION),
    opacity: isEmitted ? Math.min(1, (1 - progress) / FADE_FRACTION) : 0,
  };
}

/** The paths of particles are mirrored with `direction`, but their art is not. */
export function sampleEmitter(
  emitter: Emitter,
  actors: ByRole<ActorFrame>,
  timeMs: number,
  direction: Direction,
): SpriteFrame[] {
  'worklet';
  const origin = locateTarget(emitter.origin, actors);
  const destination = locateTarget(emitter.destination, actors);
  const span = { x: destination.x - origin.x, y: destination.y - origin.y };
  const particles: SpriteFrame[] = [];
  for (let index = 0; index < emitter.count; index++) {
    const { serialNumber, progress, scale, opacity } = getParticleLife(emitter, index, timeMs);
    const offset = getParticleOffset(emitter, serialNumber, progress, span);
    particles.push({
      x: (origin.x + offset.x) * direction,
      y: origin.y + offset.y,
      degrees: emitter.spinDegrees * progress * (index % 2 === 0 ? direction : -direction),
      scaleX: scale,
      scaleY: scale,
      opacity,
      layer: emitter.layer,
    });
  }
  return particles;
}
