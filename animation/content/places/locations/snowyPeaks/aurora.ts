import { PLACE_BOUNDS, type AmbientSprite } from '../../../../engine/places/placeArt';
import type { Gradient, Shape } from '../../../../engine/shapes/shape';
import { drawSeries, getVariation } from '../../scenery/repetition';

const RAY_COUNT = 130;
const RAY_WIDTH = 3;

interface AuroraCurtain {
  baseY: number;
  phase: number;
  color: string;
}

/** Draws adjacent vertical rays whose lower ends follow a wave and whose tops fade to violet. */
function drawCurtain({ baseY, phase, color }: AuroraCurtain): Shape {
  const stops = [
    { offset: 0, color: '#A85CFF', opacity: 0 },
    { offset: 0.4, color: '#7A7AFF', opacity: 0.18 },
    { offset: 0.86, color, opacity: 0.5 },
    { offset: 1, color, opacity: 0 },
  ];
  const fill: Gradient = { type: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops };
  return drawSeries(RAY_COUNT, index => {
    const height = 56 + getVariation(index) * 14;
    const bottomY = baseY + 16 * Math.sin(index / 12 + phase) + 5 * Math.sin(index / 5);
    return {
      type: 'rect',
      x: (index - 0.5) * RAY_WIDTH,
      y: bottomY - height,
      width: 2 * RAY_WIDTH,
      height,
      fill,
    };
  });
}

export function createAuroraSprites(): AmbientSprite[] {
  const curtains = [
    { baseY: 62, phase: 3.4, color: '#4DFFB0' },
    { baseY: 98, phase: 0.4, color: '#3DE0E8' },
  ];
  return curtains.map((curtain, index) => ({
    shapes: [drawCurtain(curtain)],
    bounds: { ...PLACE_BOUNDS, height: 120 },
    motion: { type: 'twinkle', minOpacity: 0.35, periodMs: 7000, phase: index / 2 },
  }));
}
