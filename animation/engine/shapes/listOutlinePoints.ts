import { convertToPath } from './measureShapes';
import { parsePath, type Segment } from './parsePath';
import type { Point, Shape } from './shape';
import { transformPoint } from './transforms';

/** Returns the end of `segment`, after its midpoint if it is a Bézier curve. */
function sampleSegment(segment: Segment): Point[] {
  const { start, end } = segment;
  switch (segment.command) {
    case 'Q': {
      const { x, y } = segment.control;
      return [{ x: (start.x + 2 * x + end.x) / 4, y: (start.y + 2 * y + end.y) / 4 }, end];
    }
    case 'C': {
      const { firstControl, secondControl } = segment;
      const x = (start.x + 3 * (firstControl.x + secondControl.x) + end.x) / 8;
      const y = (start.y + 3 * (firstControl.y + secondControl.y) + end.y) / 8;
      return [{ x, y }, end];
    }
    case 'Z':
      return [];
    default:
      return [end];
  }
}

/**
 * Returns sample points on the outlines of `shapes`, without the width of their strokes. It skips
 * translucent shapes, which are shading inside an outline and most of the path data.
 */
export function listOutlinePoints(shapes: Shape[]): Point[] {
  return shapes.flatMap(shape => {
    if (shape.opacity !== undefined) return [];
    const points =
      shape.type === 'group'
        ? listOutlinePoints(shape.children)
        : parsePath(convertToPath(shape)).flatMap(sampleSegment);
    const { transform } = shape;
    return transform ? points.map(point => transformPoint(point, transform)) : points;
  });
}
