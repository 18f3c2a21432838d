import type { Prop, SpriteLayer } from '../../engine/clips/format/clip';
import type { Target } from '../../engine/clips/format/targets';

const SLIDE_MS = 340;

interface Slide {
  /** A position outside the scene. */
  from: Target;
  to: Target;
  arrivalMs: number;
  departureMs: number;
  layer?: SpriteLayer;
}

/** Slides scenery into the scene, and back out by the same path. */
export function createSlide({
  from,
  to,
  arrivalMs,
  departureMs,
  layer = 'behind',
}: Slide): Pick<Prop, 'entrance' | 'exit' | 'keyframes'> {
  return {
    entrance: 'cut',
    exit: 'cut',
    keyframes: [
      { atMs: arrivalMs - SLIDE_MS, layer, at: from },
      { atMs: arrivalMs, ease: 'decelerate', holdMs: departureMs - arrivalMs, at: to },
      { atMs: departureMs + SLIDE_MS, ease: 'accelerate', at: from },
    ],
  };
}
