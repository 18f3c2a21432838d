import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  createRange,
  getEllipsePoint,
  repeatPath,
} from '../../../engine/shapes/paths';
import type { Point } from '../../../engine/shapes/shape';
import type { Material } from '../palette';

const CURL_ROTATIONS = [0, 25, -20, 12, 30, -10];
/** Two interlocking lobes of a braid that is 20 units wide and runs along +x. */
const BRAID_LINK = 'M-11 -6C-4 -15 8 -7 10 2C0 4 -9 1 -11 -6ZM-3 7C0 1 10 0 17 -1C15 8 3 15 -3 7Z';

interface CurlArc {
  center?: Point;
  rx: number;
  ry: number;
  /** The arc extends this many degrees to each side of its top. */
  spreadDegrees: number;
  count: number;
}

export function listArcPoints({
  center = { x: 0, y: 0 },
  rx,
  ry,
  spreadDegrees,
  count,
}: CurlArc): Point[] {
  return createRange(-spreadDegrees, spreadDegrees, count).map(degrees => {
    const { x, y } = getEllipsePoint(degrees, rx, ry);
    return { x: center.x + x, y: center.y + y };
  });
}

export function mirrorPoints(points: Point[]): Point[] {
  return points.flatMap(point => [point, { x: -point.x, y: point.y }]);
}

/** Returns a C-shaped curve around each of `centers`, at varying angles. */
export function createCoilCurves(centers: Point[], radius: number): string {
  const transforms = centers.map((center, index) => ({
    ...center,
    scale: radius / 10,
    rotate: CURL_ROTATIONS[index % CURL_ROTATIONS.length],
  }));
  return repeatPath('M-6.5 1Q-7 -7.5 2 -6.5', transforms);
}

/** Draws a round curl at each of `centers`, over the area `fillerPath`. */
export function drawCurls(
  hair: Material,
  centers: Point[],
  radius: number,
  fillerPath = '',
): NamedShapes {
  const circles = centers.map(({ x, y }) => createEllipsePath(x, y, radius)).join('');
  const shadowCurves = repeatPath(
    'M8.8 -1Q8 10.5 -4 8',
    centers.map(center => ({ ...center, scale: radius / 10 })),
  );
  return {
    curls: fillPath(circles + fillerPath, hair.surface),
    curlShadows: strokeTapered(shadowCurves, hair.shade, radius * 0.22, 0.65),
    curlHighlights: strokeTapered(createCoilCurves(centers, radius), hair.sheen, radius * 0.2, 0.5),
  };
}

export function drawBraids(hair: Material, curves: string, width: number): NamedShapes {
  const links = sampleCurves(curves, width * 0.75).map(link => ({ ...link, scale: width / 20 }));
  return {
    braidCores: strokePath(curves, hair.shade, width * 0.7),
    braidLinks: outlinePath(repeatPath(BRAID_LINK, links), hair.base, hair.shade, 1.2),
    braidHighlights: strokeTapered(
      repeatPath('M-6 -6Q1 -7 6 -1', links),
      hair.sheen,
      width * 0.12,
      0.6,
    ),
  };
}

/** Draws a loc, twist or thin braid along each of the quadratic `curves`. */
export function drawRopes(hair: Material, curves: string, width: number): NamedShapes {
  const ridges = sampleCurves(curves, 11).map(ridge => ({ ...ridge, scale: width / 10 }));
  return {
    ropeEdges: strokePath(curves, hair.shade, width + 3),
    ropes: strokePath(curves, hair.surface, width - 1),
    ropeRidges: strokePath(repeatPath('M-1.2 -2.6L1.2 2.4', ridges), hair.sheen, width * 0.22, 0.4),
  };
}
