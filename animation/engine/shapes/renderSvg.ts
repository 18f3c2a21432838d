import { getCachedValue } from '@poppet/core';
import type { Bounds, Gradient, Paint, Primitive, Shape, Transform } from './shape';

/** Every shape inherits these from the root element. */
const DEFAULT_ATTRIBUTES = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

const markupByGradient = new WeakMap<Gradient, string>();

function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Returns the attribute after a space, or an empty string if `value` is undefined. */
function formatAttribute(name: string, value: string | number | undefined): string {
  if (value === undefined) return '';
  return ` ${name}="${typeof value === 'number' ? roundNumber(value) : value}"`;
}

function formatTransform(transform: Transform): string {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  let operations = `translate(${roundNumber(x)} ${roundNumber(y)})`;
  if (rotate !== 0) operations += ` rotate(${roundNumber(rotate)})`;
  if (scale !== 1 || scaleX !== 1 || scaleY !== 1) {
    operations += ` scale(${roundNumber(scale * scaleX)} ${roundNumber(scale * scaleY)})`;
  }
  return `${operations} `;
}

function formatGeometry(shape: Primitive): string {
  switch (shape.type) {
    case 'path':
      return ` d="${shape.d}"${formatAttribute('fill-rule', shape.fillRule)}`;
    case 'circle':
      return formatAttributes({ cx: shape.cx, cy: shape.cy, r: shape.r });
    case 'ellipse':
      return formatAttributes({ cx: shape.cx, cy: shape.cy, rx: shape.rx, ry: shape.ry });
    case 'rect': {
      const { x, y, width, height, rx } = shape;
      return formatAttributes({ x, y, width, height, rx });
    }
  }
}

function formatAttributes(attributes: Record<string, number | undefined>): string {
  let markup = '';
  for (const name in attributes) markup += formatAttribute(name, attributes[name]);
  return markup;
}

/** Returns the element of `gradient` from its first attribute on. Equal gradients give equal text. */
function renderGradientBody(gradient: Gradient): string {
  const { type, stops, isUserSpace, ...geometry } = gradient;
  const units = isUserSpace ? ' gradientUnits="userSpaceOnUse"' : '';
  const stopElements = stops.map(
    ({ offset, color, opacity }) =>
      `<stop stop-color="${color}"${formatAttributes({ offset, 'stop-opacity': opacity })}/>`,
  );
  return `${units}${formatAttributes(geometry)}>${stopElements.join('')}</${type}Gradient>`;
}

/**
 * Returns an SVG document that shows `shapes` inside `bounds`. Inline drawings share one id
 * namespace, so each of them passes its own `idPrefix`.
 */
export function renderSvg(shapes: Shape[], bounds: Bounds, idPrefix = 'g'): string {
  const gradientIds = new Map<string, string>();
  let definitions = '';

  function formatPaint(paint: Paint): string {
    if (typeof paint === 'string') return paint;
    const body = getCachedValue(markupByGradient, paint, () => renderGradientBody(paint));
    let id = gradientIds.get(body);
    if (id === undefined) {
      id = `${idPrefix}-${gradientIds.size}`;
      gradientIds.set(body, id);
      definitions += `<${paint.type}Gradient id="${id}"${body}`;
    }
    return `url(#${id})`;
  }

  function renderShapes(children: Shape[]): string {
    return children.map(child => renderShape(child, '')).join('');
  }

  /** `outerOperations` is the transform list of the omitted groups around `shape`. */
  function renderShape(shape: Shape, outerOperations: string): string {
    const operations = outerOperations + (shape.transform ? formatTransform(shape.transform) : '');
    const transform = operations && ` transform="${operations.trimEnd()}"`;
    const opacity = shape.opacity === 1 ? undefined : shape.opacity;
    if (shape.type === 'group') {
      const onlyChild = shape.children.length === 1 && shape.children[0];
      if (onlyChild && opacity === undefined) return renderShape(onlyChild, operations);
      const children = renderShapes(shape.children);
      return children && `<g${transform}${formatAttribute('opacity', opacity)}>${children}</g>`;
    }
    // Android allocates an offscreen layer for each element that has an `opacity` attribute.
    const fill = shape.fill
      ? ` fill="${formatPaint(shape.fill)}"${formatAttribute('fill-opacity', opacity)}`
      : '';
    const stroke = shape.stroke
      ? ` stroke="${formatPaint(shape.stroke)}"` +
        formatAttribute('stroke-width', shape.strokeWidth) +
        formatAttribute('stroke-opacity', opacity)
      : '';
    return `<${shape.type}${formatGeometry(shape)}${transform}${fill}${stroke}/>`;
  }

  const content = renderShapes(shapes);
  const { x, y, width, height } = bounds;
  const viewport = `viewBox="${x} ${y} ${width} ${height}"${formatAttributes({ width, height })}`;
  const defs = definitions && `<defs>${definitions}</defs>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${viewport} ${DEFAULT_ATTRIBUTES}>${defs}${content}</svg>`;
}

/** Returns the drawing as a source for expo-image, which shows it in a single native view. */
export function renderSvgDataUri(shapes: Shape[], bounds: Bounds): string {
  return `data:image/svg+xml;base64,${btoa(renderSvg(shapes, bounds))}`;
}
