import svgpath from 'svgpath';
import { formatPoint } from './paths';
import type { Point } from './shape';

export type PointMap = (point: Point) => Point;

/** The start, the control points and the end of a line or a Bézier curve. */
type Curve = Point[];

const MAX_ERROR = 0.35;
const MAX_SPLIT_DEPTH = 4;
/** A shorter curve bends too little to need a check. */
const MIN_CHECKED_LENGTH = 12;
const CHECKED_FRACTIONS = [0.3, 0.7];
const COMMANDS_BY_POINT_COUNT = ['', '', 'L', 'Q', 'C'];
const ORIGIN = { x: 0, y: 0 };

function mixPoints(from: Point, to: Point, weight: number): Point {
  return { x: from.x + (to.x - from.x) * weight, y: from.y + (to.y - from.y) * weight };
}

/** De Casteljau's algorithm. */
function splitCurve(curve: Curve, fraction: number): { head: Curve; tail: Curve; point: Point } {
  const head: Curve = [];
  const tail: Curve = [];
  let row = curve;
  while (row.length > 0) {
    const points = row;
    head.push(points[0] ?? ORIGIN);
    tail.unshift(points.at(-1) ?? ORIGIN);
    row = points.slice(1).map((to, index) => mixPoints(points[index] ?? to, to, fraction));
  }
  return { head, tail, point: tail[0] ?? ORIGIN };
}

function isAccurate(curve: Curve, warped: Curve, mapPoint: PointMap): boolean {
  const [start = ORIGIN] = curve;
  if (curve.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) < MIN_CHECKED_LENGTH)) {
    return true;
  }
  return CHECKED_FRACTIONS.every(fraction => {
    const expected = mapPoint(splitCurve(curve, fraction).point);
    const actual = splitCurve(warped, fraction).point;
    return Math.hypot(expected.x - actual.x, expected.y - actual.y) < MAX_ERROR;
  });
}

/** Warps the control points, and splits the curve only where that would not follow the warp. */
function warpCurve(curve: Curve, mapPoint: PointMap, depth = 0): string {
  const warped = curve.map(mapPoint);
  if (depth === MAX_SPLIT_DEPTH || isAccurate(curve, warped, mapPoint)) {
    return COMMANDS_BY_POINT_COUNT[curve.length] + warped.slice(1).map(formatPoint).join(' ');
  }
  const [start = ORIGIN, end = ORIGIN] = curve;
  if (curve.length === 2) {
    const cubic = [start, mixPoints(start, end, 1 / 3), mixPoints(start, end, 2 / 3), end];
    return warpCurve(cubic, mapPoint, depth);
  }
  const { head, tail } = splitCurve(curve, 0.5);
  return warpCurve(head, mapPoint, depth + 1) + warpCurve(tail, mapPoint, depth + 1);
}

export function warpPath(path: string, mapPoint: PointMap): string {
  let result = '';
  let subpathStart = ORIGIN;
  svgpath(path)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      const appendCurve = (...points: Point[]) => {
        result += warpCurve([{ x, y }, ...points], mapPoint);
      };
      switch (segment[0]) {
        case 'M':
          subpathStart = { x: segment[1], y: segment[2] };
          result += `M${formatPoint(mapPoint(subpathStart))}`;
          break;
        case 'L':
          appendCurve({ x: segment[1], y: segment[2] });
          break;
        case 'H':
          appendCurve({ x: segment[1], y });
          break;
        case 'V':
          appendCurve({ x, y: segment[1] });
          break;
        case 'Q':
          appendCurve({ x: segment[1], y: segment[2] }, { x: segment[3], y: segment[4] });
          break;
        case 'C':
          appendCurve(
            { x: segment[1], y: segment[2] },
            { x: segment[3], y: segment[4] },
            { x: segment[5], y: segment[6] },
          );
          break;
        default:
          if (Math.hypot(x - subpathStart.x, y - subpathStart.y) > 1) appendCurve(subpathStart);
          result += 'Z';
      }
    });
  return result;
}
