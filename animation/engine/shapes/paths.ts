import svgpath from 'svgpath';
import type { Point, Transform } from './shape';

type ParsedPath = ReturnType<typeof svgpath>;

/** Rounds a computed coordinate, which keeps path data short and free of exponents. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Applies `transform` to the path data itself, so that copies can share one SVG element. */
export function transformPath(path: string | ParsedPath, transform: Transform): string {
  const { x = 0, y = 0, rotate = 0, scale = 1, scaleX = 1, scaleY = 1 } = transform;
  return svgpath
    .from(path)
    .scale(scale * scaleX, scale * scaleY)
    .rotate(rotate)
    .translate(x, y)
    .round(1)
    .toString();
}

export function repeatPath(path: string, transforms: Transform[]): string {
  const parsedPath = svgpath(path);
  return transforms.map(transform => transformPath(parsedPath, transform)).join('');
}

/** Appends the reflection across x = 0. It winds the other way, so an overlap is not filled. */
export function mirrorPath(path: string): string {
  return path + transformPath(path, { scaleX: -1 });
}

export function createEllipsePath(x: number, y: number, rx: number, ry = rx): string {
  const arc = `A${formatPoint({ x: rx, y: ry })} 0 0 1 `;
  const left = formatPoint({ x: x - rx, y });
  return `M${left}${arc}${formatPoint({ x: x + rx, y })}${arc}${left}Z`;
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns `count` evenly spaced numbers from `start` to `end`, both included. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

/** Returns the point of an origin-centered ellipse at `degrees` clockwise from its top. */
export function getEllipsePoint(degrees: number, rx: number, ry = rx): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: rx * Math.sin(radians), y: -ry * Math.cos(radians) };
}
