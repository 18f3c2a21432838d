import type { Prop } from '../../engine/clips/format/clip';
import type { Target } from '../../engine/clips/format/targets';
import type { Gradient, Shape } from '../../engine/shapes/shape';
import { drawGlow } from '../effects/particleArt';

const RAY_COUNT = 12;
const DEGREES_PER_MS = 0.05;

interface RaysOptions {
  color: string;
  size: number;
  at: Target;
  fromMs: number;
  toMs: number;
}

export function drawRays(color: string): Shape[] {
  const fill: Gradient = {
    type: 'linear',
    x1: 0,
    y1: 0,
    x2: 0,
    y2: 1,
    stops: [
      { offset: 0, color, opacity: 0 },
      { offset: 0.55, color },
    ],
  };
  const rays = Array.from({ length: RAY_COUNT }, (_, index): Shape => ({
    type: 'path',
    d: 'M0 0L-7 -49H7Z',
    fill,
    transform: { rotate: (index * 360) / RAY_COUNT },
  }));
  return [...rays, ...drawGlow('#FFFFFF')];
}

export function createRotatingRays({ color, size, at, fromMs, toMs }: RaysOptions): Prop {
  return {
    art: drawRays(color),
    size,
    exit: 'fade',
    keyframes: [
      { atMs: fromMs, layer: 'behind', at },
      { atMs: toMs, ease: 'linear', degrees: (toMs - fromMs) * DEGREES_PER_MS },
    ],
  };
}
