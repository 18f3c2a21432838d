import { getCachedValue } from '@poppet/core';
import type { Bounds, Gradient, Paint, Shape, Transform } from './shape';

type Attributes = Record<string, string | number | undefined>;

const SVG_ATTRIBUTE_NAMES: Record<string, string> = {
  strokeWidth: 'stroke-width',
  fillRule: 'fill-rule',
};

const keysByGradient = new WeakMap<Gradient, string>();

function formatNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function renderElement(tagName: string, attributes: Attributes, content = ''): string {
  let markup = `<${tagName}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    markup += ` ${SVG_ATTRIBUTE_NAMES[name] ?? name}="${typeof value === 'number' ? formatNumber(value) : value}"`;
  }
  return content ? `${markup}>${content}</${tagName}>` : `${markup}/>`;
}

function formatTransform(transform: Transform): string {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  const translation = `translate(${formatNumber(x)} ${formatNumber(y)})`;
  const scaling = `scale(${formatNumber(scale * scaleX)} ${formatNumber(scale * scaleY)})`;
  return `${translation} rotate(${formatNumber(rotate)}) ${scaling}`;
}

function renderGradient(gradient: Gradient, id: string): string {
  const { type, stops, isUserSpace, ...geometry } = gradient;
  const gradientUnits = isUserSpace ? 'userSpaceOnUse' : undefined;
  const stopElements = stops.map(({ offset, color, opacity }) =>
    renderElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
  return renderElement(
    `${type}Gradient`,
    { id, gradientUnits, ...geometry },
    stopElements.join(''),
  );
}

/**
 * Returns an SVG document that shows `shapes` inside `bounds`. Inline drawings share one id
 * namespace, so each of them passes its own `idPrefix`.
 */
export function renderSvg(shapes: Shape[], bounds: Bounds, idPrefix = 'gradient'): string {
  const gradientIds = new Map<string, string>();
  let definitions = '';

  function formatPaint(paint: Paint | undefined): string | undefined {
    if (typeof paint !== 'object') return paint;
    const gradientKey = getCachedValue(keysByGradient, paint, () => JSON.stringify(paint));
    let id = gradientIds.get(gradientKey);
    if (id === undefined) {
      id = `${idPrefix}-${gradientIds.size}`;
      gradientIds.set(gradientKey, id);
      definitions += renderGradient(paint, id);
    }
    return `url(#${id})`;
  }

  function renderShape(shape: Shape): string {
    const transform = shape.transform && formatTransform(shape.transform);
    if (shape.type === 'group') {
      return renderElement(
        'g',
        { transform, opacity: shape.opacity },
        shape.children.map(renderShape).join(''),
      );
    }
    const { type, opacity, ...attributes } = shape;
    const strokeEnd = shape.stroke && 'round';
    return renderElement(type, {
      ...attributes,
      transform,
      fill: formatPaint(shape.fill) ?? 'none',
      stroke: formatPaint(shape.stroke),
      // Android allocates an offscreen layer for each element that has an `opacity` attribute.
      'fill-opacity': shape.fill && opacity,
      'stroke-opacity': shape.stroke && opacity,
      'stroke-linecap': strokeEnd,
      'stroke-linejoin': strokeEnd,
    });
  }

  const content = shapes.map(renderShape).join('');
  const { x, y, width, height } = bounds;
  return renderElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `${x} ${y} ${width} ${height}`, width, height },
    (definitions && renderElement('defs', {}, definitions)) + content,
  );
}

/** Returns the drawing as a source for expo-image, which shows it in a single native view. */
export function renderSvgDataUri(shapes: Shape[], bounds: Bounds): string {
  return `data:image/svg+xml;base64,${btoa(renderSvg(shapes, bounds))}`;
}
