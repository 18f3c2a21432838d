import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { showAtNight } from '../../scenery/lighting';
import { drawGlow, fillCircle, LAMPLIGHT, SHADOW, WHITE } from '../../scenery/primitives';
import { repeatSegment, repeatShapes } from '../../scenery/repetition';
import { drawReflection } from '../../scenery/water';
import { drawWheels } from '../../scenery/wheels';

const LONDON_RED = { top: '#F5504F', bottom: '#C42436' };

function getGlassColors(isNight: boolean): ColorRamp {
  return isNight ? { top: '#FFF2BF', bottom: LAMPLIGHT } : { top: '#DDF0FA', bottom: '#93B8D6' };
}

export function drawPhoneBox(transform: Transform, isNight: boolean): Shape {
  return transformShapes(transform, [
    drawReflection({ x: 0, y: 4, width: 44, height: 28 }, LONDON_RED.top),
    showAtNight(isNight, [drawGlow({ x: 0, y: -46, r: 56 }, LAMPLIGHT, 0.45)]),
    fillPath('M-21 0V-5H-19V-80H-21Q-20 -94 0 -94Q20 -94 21 -80H19V-5H21V0Z', LONDON_RED),
    fillPath('M-13 -68H13V-16H-13Z', getGlassColors(isNight)),
    strokePath(
      `M-4.5 -68V-16M4.5 -68V-16${repeatSegment('h26', { x: -13, y: -58, count: 4, stepY: 10.5 })}`,
      '#DB3A42',
      1.6,
    ),
    fillPath('M-14 -78H14V-72H-14Z', '#FFF9EB'),
    strokePath(repeatSegment('h1.4', { x: -10, y: -75, count: 7, stepX: 3.1 }), '#33304F', 1.3),
    fillPath('M-4 -83L-5 -89L-2 -87L0 -90L2 -87L5 -89L4 -83Z', '#FFD257'),
    fillPath('M15.5 -80H19V-5H15.5Z', SHADOW, 0.14),
  ]);
}

export function drawDoubleDeckerBus(transform: Transform, isNight: boolean): Shape {
  const windows = fillPath(
    repeatSegment('h14v14h-14z', { x: -44, y: -67, count: 5, stepX: 18 }),
    getGlassColors(isNight),
  );
  return transformShapes(transform, [
    drawReflection({ x: -8, y: 4, width: 76, height: 30 }, LONDON_RED.top),
    fillPath('M-52 -7V-26L-49 -30V-64Q-49 -74 -38 -74H42Q52 -74 52 -64V-7Z', LONDON_RED),
    repeatShapes({ count: 2, stepY: 28 }, [windows]),
    strokePath('M-48 -46H51', '#FFE9C4', 3),
    strokePath('M-40 -71.5H42', WHITE, 1.2, 0.4),
    showAtNight(isNight, [drawGlow({ x: -52, y: -17, r: 18, ry: 11 }, '#FFF2BF', 0.9)]),
    fillCircle({ x: -49, y: -17, r: 2.8 }, '#FFF9DB'),
    drawWheels([
      { x: -30, y: -8 },
      { x: 32, y: -8 },
    ]),
  ]);
}
