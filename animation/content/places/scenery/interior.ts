import { fillPath, strokePath } from '../../../engine/shapes/namedShapes';
import type { Bounds, Point, Shape, Transform } from '../../../engine/shapes/shape';
import { transformShapes } from '../../../engine/shapes/transforms';
import { drawTropicalLeaves } from './leaves';
import { createFadeGradient, createSideLitGradient, SHADOW, WHITE } from './primitives';
import { copyShapes, groupShapes, repeatSegment } from './repetition';
import { GREEN_FOLIAGE } from './trees';

export function drawBrickJoints(
  { x, y, width, height }: Bounds,
  color: string,
  opacity: number,
): Shape {
  const courses = Array.from({ length: Math.floor(height / 10) }, (_, row) => {
    const offsetX = 6 + (row % 2) * 11;
    const joints = repeatSegment('v10', {
      x: x + offsetX,
      y: y + row * 10,
      count: Math.ceil((width - offsetX) / 22),
      stepX: 22,
    });
    return `M${x} ${y + row * 10}h${width}${joints}`;
  });
  return strokePath(courses.join(''), color, 0.9, opacity);
}

export function drawPottedPlant(transform: Transform): Shape {
  return transformShapes(transform, [
    drawTropicalLeaves({ top: '#35A36B', bottom: '#1B6E55' }, [
      { y: -22, rotate: -50, scale: 0.85, scaleX: 0.75 },
      { y: -22, rotate: 52, scale: 0.8, scaleX: 0.75 },
    ]),
    drawTropicalLeaves(GREEN_FOLIAGE, [{ y: -22, rotate: 2, scaleX: 0.75 }]),
    fillPath('M-10 0L-13 -20H-15V-25H15V-20H13L10 0Z', createSideLitGradient('#FFF6E8', '#D6BFAD')),
  ]);
}

export function drawCups(color: string, transforms: Transform[]): Shape {
  return copyShapes(
    [
      strokePath('M5 -8C11 -9 11 -3 4 -3', color, 1.5),
      fillPath('M-6 -10H6V-5Q6 0 1 0H-1Q-6 0 -6 -5Z', color),
    ],
    transforms,
  );
}

export function drawSteam({ x, y }: Point): Shape {
  return strokePath(
    repeatSegment('q-2.5 -3 0 -5.5t0 -5.5', { x: x - 2, y, count: 2, stepX: 4.5 }),
    WHITE,
    1.1,
    0.7,
  );
}

export function drawShelf({ x, y, width }: Point & { width: number }): Shape {
  return groupShapes([
    fillPath(
      `M${x + 2} ${y + 4}h${width - 4}v7h${4 - width}z`,
      createFadeGradient(SHADOW, 0.25, 0),
    ),
    fillPath(`M${x} ${y}h${width}v4.5h${-width}z`, { top: '#D9A06B', bottom: '#A8703F' }),
  ]);
}
