import { Path2D, StrokeCap, StrokeJoin, type SKRSContext2D } from '@napi-rs/canvas';
import type {
  Gradient,
  Paint,
  Primitive,
  Shape,
  Transform,
} from '@poppet/animation/engine/shapes/shape';
import { getCachedValue } from '@poppet/core';

/** The area that a fill or a stroke covers. */
interface PaintedArea {
  path: Path2D;
  paint: Paint;
  /** Maps `path` and `paint` to the coordinates of the shape. */
  transform: Transform;
  fillRule: 'nonzero' | 'evenodd';
}

const MAX_ALPHA = 255;

// Most shapes are the same objects in every frame, and only their groups move.
const areasByShape = new WeakMap<Primitive, PaintedArea[]>();

function createPath(shape: Primitive): Path2D {
  if (shape.type === 'path') return new Path2D(shape.d);
  const path = new Path2D();
  if (shape.type === 'rect') {
    const { x = 0, y = 0, width, height, rx = 0 } = shape;
    path.roundRect(x, y, width, height, rx);
    return path;
  }
  const { rx, ry } = shape.type === 'circle' ? { rx: shape.r, ry: shape.r } : shape;
  path.ellipse(shape.cx ?? 0, shape.cy ?? 0, rx, ry, 0, 0, 2 * Math.PI);
  path.closePath();
  return path;
}

/**
 * A canvas has no gradient units, so the area moves into the unit square of the gradient instead.
 */
function createArea(
  shape: Primitive,
  path: Path2D,
  paint: Paint,
  fillRule: PaintedArea['fillRule'] = 'nonzero',
): PaintedArea {
  if (typeof paint === 'string' || paint.isUserSpace)
    return { path, paint, transform: {}, fillRule };

  const [x, y, right, bottom] = createPath(shape).computeTightBounds();
  const [scaleX, scaleY] = [right - x || 1, bottom - y || 1];
  const inverse = { a: 1 / scaleX, b: 0, c: 0, d: 1 / scaleY, e: -x / scaleX, f: -y / scaleY };
  return { path: path.transform(inverse), paint, transform: { x, y, scaleX, scaleY }, fillRule };
}

function createAreas(shape: Primitive): PaintedArea[] {
  const { fill, stroke, strokeWidth: width = 1 } = shape;
  const areas = [];
  if (fill) {
    const fillRule = shape.type === 'path' ? shape.fillRule : undefined;
    areas.push(createArea(shape, createPath(shape), fill, fillRule));
  }
  if (stroke && width > 0) {
    const outline = createPath(shape).stroke({
      width,
      cap: StrokeCap.Round,
      join: StrokeJoin.Round,
    });
    areas.push(createArea(shape, outline, stroke));
  }
  return areas;
}

function createGradient(context: SKRSContext2D, gradient: Gradient) {
  const canvasGradient =
    gradient.type === 'linear'
      ? context.createLinearGradient(gradient.x1, gradient.y1, gradient.x2, gradient.y2)
      : context.createRadialGradient(
          gradient.cx,
          gradient.cy,
          0,
          gradient.cx,
          gradient.cy,
          gradient.r,
        );
  for (const { offset, color, opacity = 1 } of gradient.stops) {
    const alpha = Math.round(opacity * MAX_ALPHA)
      .toString(16)
      .padStart(2, '0');
    canvasGradient.addColorStop(offset, `${color}${alpha}`);
  }
  return canvasGradient;
}

export function applyTransform(context: SKRSContext2D, transform: Transform): void {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  const cosine = Math.cos((rotate * Math.PI) / 180) * scale;
  const sine = Math.sin((rotate * Math.PI) / 180) * scale;
  context.transform(cosine * scaleX, sine * scaleX, -sine * scaleY, cosine * scaleY, x, y);
}

function fillArea(context: SKRSContext2D, { path, paint, transform, fillRule }: PaintedArea) {
  context.save();
  applyTransform(context, transform);
  context.fillStyle = typeof paint === 'string' ? paint : createGradient(context, paint);
  context.fill(path, fillRule);
  context.restore();
}

/**
 * Draws what `renderSvg` describes, several times faster than a decoder can parse that markup. The
 * opacity of a group applies to each of its shapes, which avoids an offscreen layer.
 */
export function drawShapes(context: SKRSContext2D, shapes: Shape[]): void {
  for (const shape of shapes) {
    context.save();
    if (shape.transform) applyTransform(context, shape.transform);
    if (shape.opacity !== undefined) context.globalAlpha *= shape.opacity;
    if (shape.type === 'group') drawShapes(context, shape.children);
    else {
      for (const area of getCachedValue(areasByShape, shape, () => createAreas(shape)))
        fillArea(context, area);
    }
    context.restore();
  }
}
