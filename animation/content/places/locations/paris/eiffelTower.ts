import type { AmbientSprite } from '../../../../engine/places/placeArt';
import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { drawSeries, getVariation, groupShapes, repeatSegment } from '../../scenery/repetition';
import { drawSparkle } from '../../scenery/sky';

export function drawEiffelTower(ironColors: ColorRamp, latticeColor: string): Shape {
  const lattice =
    'M-3 -168L3 -159L-4 -149L5 -138L-6 -126L8 -114L-10 -101L12 -89M-14 -79L-8 -70L-19 -62L-12 -50M-24 -38L-19 -29L-32 -24L-26 -12L-41 -6';
  return transformShapes({ x: 195, y: 206 }, [
    fillPath(
      'M-1 -198H1L2 -182H5V-172H3.5C5 -110 18 -50 46 0H27C20 -34 -20 -34 -27 0H-46C-18 -50 -5 -110 -3.5 -172H-5V-182H-2ZM-5 -78L-11 -48H11L5 -78Z',
      ironColors,
    ),
    groupShapes(addMirrorImage([strokePath(lattice, latticeColor, 0.9)]), 0.55),
    fillPath('M-31 -49H31L29 -40H-29ZM-18 -88H18L16 -80H-16ZM-7 -177H7L5 -172H-5Z', ironColors),
    strokePath(
      repeatSegment('v3', { x: -26, y: -46, count: 14, stepX: 4 }) +
        repeatSegment('v2', { x: -14, y: -85, count: 8, stepX: 4 }) +
        'M-27 -10C-18 -38 18 -38 27 -10',
      latticeColor,
      1,
      0.55,
    ),
  ]);
}

export function createTowerSparkles(seed: number): AmbientSprite {
  const sparkles = drawSeries(9, index => {
    const x = 195 + (getVariation(index + seed * 20) - 0.5) * (6 + index * index * 0.8);
    return drawSparkle({ x, y: 26 + index * 16 + seed * 7, scale: 0.8 });
  });
  return {
    shapes: [sparkles],
    bounds: { x: 155, y: 15, width: 80, height: 160 },
    motion: { type: 'twinkle', minOpacity: 0, periodMs: 1800, phase: seed / 2 },
  };
}
