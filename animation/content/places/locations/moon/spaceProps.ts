import type { AmbientSprite } from '../../../../engine/places/placeArt';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import {
  createSideLitGradient,
  drawGlow,
  drawGroundShadow,
  fillCircle,
  fillEllipse,
  getCircleBounds,
  SHADOW,
  WHITE,
} from '../../scenery/primitives';
import { drawWheels } from '../../scenery/wheels';

const HULL = createSideLitGradient(WHITE, '#B0B8DB');
const RED_PAINT = createSideLitGradient('#FF6B6B', '#C92F4A');

export function drawEarth(transform: Transform): Shape {
  const americas =
    'M-20 -24Q-10 -30 -2 -26L-5 -20L2 -18Q-2 -11 -8 -9L-13 -8L-8 -2Q2 -4 8 4Q6 12 0 16L-4 27Q-9 20 -8 11Q-14 6 -11 0Q-20 -6 -21 -14L-26 -17Z';
  const africa =
    'M14 -22Q20 -24 23 -22A32 32 0 0 1 27 17Q22 12 23 3Q13 2 13 -6Q15 -12 21 -13Q14 -15 14 -22Z';
  return transformShapes(transform, [
    drawGlow({ x: 0, y: 0, r: 70 }, '#4FA8FF', 0.9),
    fillCircle({ x: 0, y: 0, r: 32 }, { top: '#5CC8FF', bottom: '#2260DB' }),
    fillPath(americas + africa, { top: '#9BEB8A', bottom: '#3DB56F' }),
    strokePath('M-27 4h10M-23 9h8M2 -11h8M6 20h10M10 15h7M0 -29h8', WHITE, 2.8, 0.85),
    fillPath('M18 -26.5A32 32 0 1 1 -22 23.2A34 34 0 0 0 18 -26.5Z', '#0F1450', 0.35),
  ]);
}

export function drawRingedPlanet(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M-20 0A20 5 0 0 1 20 0', '#D9A8C9', 2.4),
    fillCircle({ x: 0, y: 0, r: 11 }, { top: '#FFD699', bottom: '#E0708A' }),
    strokePath('M-20 0A20 5 0 0 0 20 0', '#FFE6D6', 2.4),
  ]);
}

export function drawRocket(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 8, y: 0, r: 40 }),
    fillPath('M-9 -22L-12 -11H12L9 -22Z', '#5F6490'),
    ...addMirrorImage([fillPath('M16 -58Q36 -40 30 0Q24 -20 12 -24Z', RED_PAINT)]),
    fillPath('M-13 -20C-26 -60 -22 -104 0 -132C22 -104 26 -60 13 -20Z', HULL),
    fillPath(
      'M-14.6 -105Q-9 -121 0 -132Q9 -121 14.6 -105Q0 -100 -14.6 -105ZM-17 -35Q0 -31 17 -35L15.4 -28Q0 -24 -15.4 -28Z',
      RED_PAINT,
    ),
    strokePath('M0 -46V-2', '#E5455A', 4),
    fillCircle({ x: 0, y: -78, r: 11 }, '#8A92BD'),
    fillCircle({ x: 0, y: -78, r: 8 }, { top: '#2A5CC9', bottom: '#7FE0FF' }),
    strokePath('M-5 -79Q-4 -83 0 -83.5', WHITE, 1.4, 0.8),
  ]);
}

export function drawHeartFlag(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 5, y: 0, r: 12 }),
    fillPath(
      'M0 -86Q10 -90 20 -86T40 -86V-60Q30 -56 20 -60T0 -60Z',
      createSideLitGradient('#8F86FF', '#6258F5'),
    ),
    fillPath('M20 -65C6 -73 14 -84 20 -77C26 -84 34 -73 20 -65Z', WHITE),
    strokePath('M0 0V-90', '#EDF0FF', 2.2),
  ]);
}

export function drawRover(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGroundShadow({ x: 2, y: 0, r: 26 }),
    strokePath('M-10 -18V-32M12 -18L16 -32', '#DDE1F5', 1.8),
    strokePath('M-15 -34H-6', WHITE, 8),
    strokePath('M-14.5 -34v.1M-7.5 -34v.1', '#2A3F8F', 4),
    fillCircle({ x: 16, y: -33, r: 2 }, '#FF6B6B'),
    fillPath('M-20 -8L-17 -20H17L20 -8Z', { top: '#FFDD7A', bottom: '#DB9A35' }),
    drawWheels([-15, 0, 15].map(x => ({ x, y: -5, scale: 0.62 }))),
  ]);
}

export function createSaucerSprite(): AmbientSprite {
  const center = { x: 336, y: 66 };
  const saucer = transformShapes({ ...center, rotate: -12 }, [
    fillPath('M-11 -2C-12 -21 12 -21 11 -2Z', '#BFF0FF', 0.45),
    fillEllipse({ x: 0, y: -7, rx: 5.6, ry: 6 }, '#7FF07A'),
    strokePath('M-2.2 -8.5v.8M2.2 -8.5v.8', SHADOW, 1.8),
    fillEllipse({ x: 0, y: 2, rx: 22, ry: 6.5 }, { top: '#E6E0FF', bottom: '#7F70C9' }),
    strokePath('M-13 2v.1M0 4v.1M13 2v.1', '#FFE14D', 3.2),
  ]);
  return {
    shapes: [saucer],
    bounds: getCircleBounds({ ...center, r: 26 }),
    motion: { type: 'bob', distance: 5, periodMs: 3800 },
  };
}
