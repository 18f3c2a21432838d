import { parsePath } from './parsePath';
import { createRange, formatPoint } from './paths';
import type { Point, Transform } from './shape';

interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
  chordLength: number;
}

/** Returns the `Q` segments of `path`. */
function parseCurves(path: string): QuadraticCurve[] {
  return parsePath(path)
    .filter(segment => segment.command === 'Q')
    .map(({ start, control, end }) => ({
      start,
      control,
      end,
      chordLength: Math.hypot(end.x - start.x, end.y - start.y),
    }));
}

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Converts each `Q` segment of `curves` to a crescent that is `width` wide at its middle. */
export function taperPath(curves: string, width: number): string {
  const crescents = parseCurves(curves).map(({ start, control, end, chordLength }) => {
    const offsetX = ((start.y - end.y) * width) / chordLength;
    const offsetY = ((end.x - start.x) * width) / chordLength;
    const outer = formatPoint({ x: control.x + offsetX, y: control.y + offsetY });
    const inner = formatPoint({ x: control.x - offsetX, y: control.y - offsetY });
    return `M${formatPoint(start)}Q${outer} ${formatPoint(end)}Q${inner} ${formatPoint(start)}Z`;
  });
  return crescents.join('');
}

/** Returns positions about `spacing` apart on each `Q` segment, rotated so that +x follows it. */
export function sampleCurves(curves: string, spacing: number): (Point & Transform)[] {
  return parseCurves(curves).flatMap(({ start, control, end, chordLength }) =>
    createRange(0, 1, Math.ceil(chordLength / spacing) + 1).map(fraction => {
      const from = interpolatePoints(start, control, fraction);
      const to = interpolatePoints(control, end, fraction);
      const rotate = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
      return { ...interpolatePoints(from, to, fraction), rotate };
    }),
  );
}
