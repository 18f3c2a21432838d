import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawBulb } from '../../scenery/garlands';
import { showAtNight } from '../../scenery/lighting';
import { drawGlow, fillCircle, getCircleBounds } from '../../scenery/primitives';
import { cycleColor, drawSeries } from '../../scenery/repetition';
import { drawSparkle } from '../../scenery/sky';

export const FAIR_COLORS = ['#FF5C7A', '#FFC83D', '#35C9B5', '#7A70FF'];

const HUB = { x: 195, y: 100 };
const RADIUS = 80;
const CABIN_COUNT = 12;

export function drawFerrisWheelStand(color: string): Shape {
  return transformShapes(HUB, [
    strokePath('M-34 108L0 0L34 108M-22 70H22', color, 4.4),
    fillCircle({ x: 0, y: 0, r: 11 }, { top: '#FF8A9E', bottom: '#E5405F' }),
    drawSparkle({ scale: 1.7 }, '#FFF0A8'),
  ]);
}

/** The cabins are round, so they look upright at every angle of the wheel. */
export function createFerrisWheelSprite(frameColor: string, isNight: boolean): AmbientSprite {
  const cabins = drawSeries(CABIN_COUNT, index => {
    const color = cycleColor(FAIR_COLORS, index);
    return transformShapes({ rotate: (360 * index) / CABIN_COUNT }, [
      strokePath(`M0 0V${-RADIUS}L14.5 -54L40 -69.3`, frameColor, 1.1),
      showAtNight(isNight, [
        drawGlow({ x: 0, y: -RADIUS, r: 17 }, color, 0.9),
        drawBulb({ x: 0, y: -56 }, true),
        drawBulb({ x: 0, y: -30 }, true),
      ]),
      fillCircle({ x: 0, y: -RADIUS, r: 9.5 }, color),
      fillCircle({ x: 0, y: -RADIUS, r: 6.4 }, isNight ? '#FFF6CF' : '#EBFAFF'),
      strokePath(`M-7 ${-RADIUS}h14m-7 -7v14`, color, 1.4),
    ]);
  });
  const rims = [RADIUS, 56, 30].map((r): Shape => ({
    type: 'circle',
    r,
    stroke: frameColor,
    strokeWidth: r / 28,
  }));
  return {
    shapes: [transformShapes(HUB, [...rims, cabins])],
    bounds: getCircleBounds({ ...HUB, r: RADIUS + 18 }),
    motion: { type: 'spin', periodMs: 48_000 },
  };
}
