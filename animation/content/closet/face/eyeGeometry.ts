import { createPolylinePath, createRange, getEllipsePoint } from '../../../engine/shapes/paths';
import type { Point } from '../../../engine/shapes/shape';
import type { EyeArt, FaceSide, OpenEye } from './faceFormats';

export const EYE_CENTER: Point = { x: 28, y: 10 };

/** Fractions of the half width, closer together at the corners where a lid curves most. */
const LID_SAMPLES = createRange(-90, 90, 17).map(degrees => getEllipsePoint(degrees, 1).x);
const ELLIPSE_SAMPLE_DEGREES = createRange(0, 345, 24);

/**
 * Returns the outlines of one open eye in face coordinates. The phone's SVG decoders do not clip
 * alike, so whatever the lids cover is removed from the path data.
 */
export function createEyeGeometry(art: EyeArt, state: OpenEye, side: FaceSide) {
  const { scale = 1, upperLid = 0, lidSlope = 0, lowerLid = 0 } = state;
  const halfWidth = art.halfWidth * scale;
  const top = -art.upperHeight * scale;
  const bottom = art.lowerHeight * scale;

  function getOpening(fraction: number) {
    const bulge = Math.max(0, 1 - fraction ** 2) ** art.taper;
    const axisY = -art.cornerLift * fraction;
    const lidSag = 2 * fraction ** 2;
    const upperLidY = top + (bottom - top) * upperLid - lidSlope * halfWidth * fraction + lidSag;
    const lowerLidY = bottom - (bottom - top) * lowerLid + lidSag;
    const outlineBottomY = axisY + bottom * bulge;
    const upperY = Math.max(axisY + top * bulge, upperLidY);
    const lowerY = Math.max(Math.min(outlineBottomY, lowerLidY), upperY);
    return {
      x: side * (EYE_CENTER.x + fraction * halfWidth),
      upperY: EYE_CENTER.y + upperY,
      lowerY: EYE_CENTER.y + lowerY,
    };
  }

  function clampToOpening(point: Point): Point {
    const fraction = (side * point.x - EYE_CENTER.x) / halfWidth;
    const { x, upperY, lowerY } = getOpening(Math.min(Math.max(fraction, -1), 1));
    return { x, y: Math.min(Math.max(point.y, upperY), lowerY) };
  }

  function clipEllipse(center: Point, rx: number, ry = rx): string {
    const points = ELLIPSE_SAMPLE_DEGREES.map(degrees => {
      const { x, y } = getEllipsePoint(degrees, rx, ry);
      return clampToOpening({ x: center.x + x, y: center.y + y });
    });
    return `${createPolylinePath(points)}Z`;
  }

  const openings = LID_SAMPLES.map(fraction => ({ fraction, ...getOpening(fraction) }));
  const upperEdge = openings.map(({ x, upperY }) => ({ x, y: upperY })).reverse();
  const lowerEdge = openings.map(({ x, lowerY }) => ({ x, y: lowerY }));
  const shadowEdge = openings.map(({ x, upperY }) => clampToOpening({ x, y: upperY + 4 }));
  const linerEdge = openings.map(({ fraction, x, upperY }) => {
    const width = art.linerWidth * (1 - fraction ** 4) * (1 + 0.35 * fraction);
    return { x: x + side * fraction * width, y: upperY - width };
  });
  const closeAlongUpperEdge = (edge: Point[]) => `${createPolylinePath([...edge, ...upperEdge])}Z`;
  const lashRoot = getOpening(0.85);

  return {
    openingPath: closeAlongUpperEdge(lowerEdge),
    shadowPath: closeAlongUpperEdge(shadowEdge),
    linerPath: closeAlongUpperEdge(linerEdge),
    lashRoot: { x: lashRoot.x, y: lashRoot.upperY },
    clipEllipse,
  };
}
