import svgpath from 'svgpath';
import { formatPoint } from './paths';
import type { Point } from './shape';

export type PointMap = (point: Point) => Point;

const MAX_ERROR = 0.35;
const MAX_SPLIT_DEPTH = 4;
/** A curve whose points span less than this bends too little to need a check. */
const MIN_CHECKED_SPAN = 16;
const CHECKED_FRACTIONS = [0.3, 0.7];

type Cubic = [start: Point, firstControl: Point, secondControl: Point, end: Point];

function mixPoints(from: Point, to: Point, weight: number): Point {
  return { x: from.x + (to.x - from.x) * weight, y: from.y + (to.y - from.y) * weight };
}

function getCurvePoint(curve: Cubic, fraction: number): Point {
  const rest = 1 - fraction;
  const startWeight = rest * rest * rest;
  const firstWeight = 3 * rest * rest * fraction;
  const secondWeight = 3 * rest * fraction * fraction;
  const endWeight = fraction * fraction * fraction;
  const { 0: start, 1: first, 2: second, 3: end } = curve;
  return {
    x: start.x * startWeight + first.x * firstWeight + second.x * secondWeight + end.x * endWeight,
    y: start.y * startWeight + first.y * firstWeight + second.y * secondWeight + end.y * endWeight,
  };
}

function splitCurve([start, first, second, end]: Cubic): Cubic[] {
  const bridge = mixPoints(first, second, 0.5);
  const headFirst = mixPoints(start, first, 0.5);
  const tailSecond = mixPoints(second, end, 0.5);
  const headSecond = mixPoints(headFirst, bridge, 0.5);
  const tailFirst = mixPoints(bridge, tailSecond, 0.5);
  const middle = mixPoints(headSecond, tailFirst, 0.5);
  return [
    [start, headFirst, headSecond, middle],
    [middle, tailFirst, tailSecond, end],
  ];
}

/** Returns the cubic curve that equals a quadratic one. */
function elevateCurve(start: Point, control: Point, end: Point): Cubic {
  return [start, mixPoints(start, control, 2 / 3), mixPoints(end, control, 2 / 3), end];
}

function isShort(start: Point, control: Point, end: Point): boolean {
  const span = Math.hypot(
    control.x - start.x,
    control.y - start.y,
    end.x - control.x,
    end.y - control.y,
  );
  return span < MIN_CHECKED_SPAN;
}

function isAccurate(curve: Cubic, warped: Cubic, mapPoint: PointMap): boolean {
  return CHECKED_FRACTIONS.every(fraction => {
    const expected = mapPoint(getCurvePoint(curve, fraction));
    const actual = getCurvePoint(warped, fraction);
    return Math.hypot(expected.x - actual.x, expected.y - actual.y) < MAX_ERROR;
  });
}

/** Warps the control points, and splits the curve only where that would not follow the warp. */
function warpCubic(curve: Cubic, mapPoint: PointMap, depth = 0): string {
  const { 0: start, 1: first, 2: second, 3: end } = curve;
  const warpedFirst = mapPoint(first);
  const warpedSecond = mapPoint(second);
  const warpedEnd = mapPoint(end);
  const isFinal =
    depth === MAX_SPLIT_DEPTH ||
    isShort(start, first, end) ||
    isAccurate(curve, [mapPoint(start), warpedFirst, warpedSecond, warpedEnd], mapPoint);
  if (isFinal)
    return `C${formatPoint(warpedFirst)} ${formatPoint(warpedSecond)} ${formatPoint(warpedEnd)}`;
  return splitCurve(curve)
    .map(half => warpCubic(half, mapPoint, depth + 1))
    .join('');
}

function warpQuadratic(start: Point, control: Point, end: Point, mapPoint: PointMap): string {
  const warpedControl = mapPoint(control);
  const warpedEnd = mapPoint(end);
  if (!isShort(start, control, end)) {
    const curve = elevateCurve(start, control, end);
    const warped = elevateCurve(mapPoint(start), warpedControl, warpedEnd);
    if (!isAccurate(curve, warped, mapPoint)) return warpCubic(curve, mapPoint);
  }
  return `Q${formatPoint(warpedControl)} ${formatPoint(warpedEnd)}`;
}

function warpLine(start: Point, end: Point, mapPoint: PointMap): string {
  if (isShort(start, end, end)) return `L${formatPoint(mapPoint(end))}`;
  return warpQuadratic(start, mixPoints(start, end, 0.5), end, mapPoint);
}

export function warpPath(path: string, mapPoint: PointMap): string {
  let result = '';
  let subpathStart = { x: 0, y: 0 };
  const parsedPath = svgpath(path);
  // Each conversion is a pass over all segments, and most paths need none.
  if (/[a-yAST]/.test(path)) parsedPath.abs().unshort().unarc();
  parsedPath.iterate((segment, _index, x, y) => {
    const start = { x, y };
    switch (segment[0]) {
      case 'M':
        subpathStart = { x: segment[1], y: segment[2] };
        result += `M${formatPoint(mapPoint(subpathStart))}`;
        break;
      case 'L':
        result += warpLine(start, { x: segment[1], y: segment[2] }, mapPoint);
        break;
      case 'H':
        result += warpLine(start, { x: segment[1], y }, mapPoint);
        break;
      case 'V':
        result += warpLine(start, { x, y: segment[1] }, mapPoint);
        break;
      case 'Q':
        result += warpQuadratic(
          start,
          { x: segment[1], y: segment[2] },
          { x: segment[3], y: segment[4] },
          mapPoint,
        );
        break;
      case 'C': {
        const first = { x: segment[1], y: segment[2] };
        const second = { x: segment[3], y: segment[4] };
        result += warpCubic([start, first, second, { x: segment[5], y: segment[6] }], mapPoint);
        break;
      }
      default:
        if (!isShort(start, subpathStart, subpathStart))
          result += warpLine(start, subpathStart, mapPoint);
        result += 'Z';
    }
  });
  return result;
}
