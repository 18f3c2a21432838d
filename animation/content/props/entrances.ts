import type { Prop, PropKeyframe, SpriteLayer } from '../../engine/clips/format/clip';
import type { Target } from '../../engine/clips/format/targets';

const REVEAL_MS = 200;
const SLIDE_MS = 340;
const HIDDEN: Omit<PropKeyframe, 'atMs'> = { scale: 0.3, layer: 'behind' };

/** Brings a prop out in `hand`, which is behind its owner's back at `atMs`. */
export function createReveal(
  atMs: number,
  hand: Target,
  shown: Omit<PropKeyframe, 'atMs'> = {},
): Prop['keyframes'] {
  return [
    { ...shown, ...HIDDEN, atMs, at: hand },
    { scale: 1, layer: 'held', ...shown, atMs: atMs + REVEAL_MS },
  ];
}

/** Hides a prop whose hand arrives behind its owner's back at `atMs`. */
export function createStowing(atMs: number): PropKeyframe {
  return { ...HIDDEN, atMs, moveMs: REVEAL_MS };
}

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
