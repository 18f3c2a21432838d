import svgpath from 'svgpath';
import { convertToPath } from './measureShapes';
import type { Point, Shape } from './shape';
import { transformPoint } from './transforms';

/** Returns the end of each segment of `path`, and the midpoint of each Bézier curve. */
function samplePath(path: string): Point[] {
  const points: Point[] = [];
  svgpath(path)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, startX, startY) => {
      if (segment[0] === 'M' || segment[0] === 'L') {
        points.push({ x: segment[1], y: segment[2] });
      } else if (segment[0] === 'H') {
        points.push({ x: segment[1], y: startY });
      } else if (segment[0] === 'V') {
        points.push({ x: startX, y: segment[1] });
      } else if (segment[0] === 'Q') {
        const [, x1, y1, x, y] = segment;
        points.push({ x: (startX + 2 * x1 + x) / 4, y: (startY + 2 * y1 + y) / 4 }, { x, y });
      } else if (segment[0] === 'C') {
        const [, x1, y1, x2, y2, x, y] = segment;
        const midpointX = (startX + 3 * (x1 + x2) + x) / 8;
        const midpointY = (startY + 3 * (y1 + y2) + y) / 8;
        points.push({ x: midpointX, y: midpointY }, { x, y });
      }
    });
  return points;
}

/**
 * Returns sample points on the outlines of `shapes`, without the width of their strokes. It skips
 * translucent shapes, which are shading inside an outline and most of the path data.
 */
export function listOutlinePoints(shapes: Shape[]): Point[] {
  return shapes.flatMap(shape => {
    if (shape.opacity !== undefined) return [];
    const points =
      shape.type === 'group' ? listOutlinePoints(shape.children) : samplePath(convertToPath(shape));
    const { transform } = shape;
    return transform ? points.map(point => transformPoint(point, transform)) : points;
  });
}
