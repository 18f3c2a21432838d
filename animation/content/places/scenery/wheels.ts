import type { Shape, Transform } from '../../../engine/shapes/shape';
import { fillCircle } from './primitives';
import { copyShapes } from './repetition';

export function drawWheels(transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillCircle({ x: 0, y: 0, r: 9 }, '#26233A'),
      fillCircle({ x: 0, y: 0, r: 4.6 }, { top: '#F2F4FA', bottom: '#A5ABC4' }),
      fillCircle({ x: 0, y: 0, r: 1.4 }, '#6C7190'),
    ],
    transforms,
  );
}
