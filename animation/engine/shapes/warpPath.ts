import { parsePath, type Segment } from './parsePath';
import { formatPoint } from './paths';
import type { Point } from './shape';

export type PointMap = (point: Point) => Point;

const MAX_SQUARED_ERROR = 0.35 ** 2;
const MAX_SPLIT_DEPTH = 4;
/** A curve whose points span less than this is not checked against MAX_SQUARED_ERROR. */
const MIN_SQUARED_SPAN = 16 ** 2;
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

function getSquaredDistance(from: Point, to: Point): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  return x * x + y * y;
}

function isShort(start: Point, control: Point, end: Point): boolean {
  return getSquaredDistance(start, control) + getSquaredDistance(control, end) < MIN_SQUARED_SPAN;
}

function isShortLine(start: Point, end: Point): boolean {
  return getSquaredDistance(start, end) < MIN_SQUARED_SPAN;
}

function isAccurate(curve: Cubic, warped: Cubic, mapPoint: PointMap): boolean {
  return CHECKED_FRACTIONS.every(fraction => {
    const expected = mapPoint(getCurvePoint(curve, fraction));
    return getSquaredDistance(expected, getCurvePoint(warped, fraction)) < MAX_SQUARED_ERROR;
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
  if (isShortLine(start, end)) return `L${formatPoint(mapPoint(end))}`;
  return warpQuadratic(start, mixPoints(start, end, 0.5), end, mapPoint);
}

function warpSegment(segment: Segment, mapPoint: PointMap): string {
  const { start, end } = segment;
  switch (segment.command) {
    case 'L':
      return warpLine(start, end, mapPoint);
    case 'Q':
      return warpQuadratic(start, segment.control, end, mapPoint);
    case 'C':
      return warpCubic([start, segment.firstControl, segment.secondControl, end], mapPoint);
    case 'M':
      return `M${formatPoint(mapPoint(end))}`;
    case 'Z':
      return isShortLine(start, end) ? 'Z' : `${warpLine(start, end, mapPoint)}Z`;
  }
}

export function warpPath(path: string, mapPoint: PointMap): string {
  return parsePath(path)
    .map(segment => warpSegment(segment, mapPoint))
    .join('');
}
