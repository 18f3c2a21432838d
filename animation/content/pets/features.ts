import { fillPath, strokePath } from '../../engine/shapes/namedShapes';
import type { Gradient, Paint, Point, Shape } from '../../engine/shapes/shape';
import { transformShapes } from '../../engine/shapes/transforms';

export const INK = '#33264A';

/** One gradient across the whole sprite, so that overlapping parts and eyelids show no seam. */
export function createCoat(top: string, bottom: string): Gradient {
  const stops = [
    { offset: 0, color: top },
    { offset: 1, color: bottom },
  ];
  return { type: 'linear', isUserSpace: true, x1: 0, y1: -40, x2: 0, y2: 46, stops };
}

/** `x` and `y` are midway between the eyes, and `spacing` is from there to each eye. */
export interface Eyes extends Point {
  spacing: number;
  radius: number;
  iris?: string;
}

export function drawEyes({ x, y, spacing, radius, iris = '#8A5A3C' }: Eyes): Shape[] {
  const eye: Shape[] = [
    { type: 'ellipse', rx: 10, ry: 11.5, fill: INK },
    fillPath('M-7.5 3Q0 9 7.5 3Q6 10 0 10Q-6 10 -7.5 3Z', iris),
    { type: 'circle', cx: 3, cy: -4.4, r: 4, fill: '#FFFFFF' },
    { type: 'circle', cx: -3.6, cy: 3, r: 1.7, fill: '#FFFFFF' },
  ];
  return [x - spacing, x + spacing].map(eyeX =>
    transformShapes({ x: eyeX, y, scale: radius / 10 }, eye),
  );
}

/** Covers `eyes` with `eyelid`, and draws them closed. */
export function drawClosedEyes({ x, y, spacing, radius }: Eyes, eyelid: Paint): Shape[] {
  return [x - spacing, x + spacing].flatMap((cx): Shape[] => [
    { type: 'ellipse', cx, cy: y, rx: radius + 0.5, ry: radius * 1.15 + 0.5, fill: eyelid },
    strokePath(
      `M${cx - radius} ${y + 1}Q${cx} ${y - radius * 1.3} ${cx + radius} ${y + 1}`,
      INK,
      radius * 0.4,
    ),
  ]);
}

export function drawCheeks({ x, y, spacing, radius }: Eyes): Shape[] {
  const offset = spacing + radius * 0.8;
  return [x - offset, x + offset].map(cx => ({
    type: 'ellipse',
    cx,
    cy: y + radius * 1.75,
    rx: radius * 0.8,
    ry: radius * 0.45,
    fill: '#FF7F9F',
    opacity: 0.55,
  }));
}

/** `x` and `y` are the middle of the upper lip. */
export function drawOpenMouth({ x, y }: Point, scale = 1): Shape {
  return transformShapes({ x, y, scale }, [
    fillPath('M-4.5 0Q0 -1.5 4.5 0Q4 7 0 7Q-4 7 -4.5 0Z', '#8E2445'),
    { type: 'ellipse', cy: 4.8, rx: 2.8, ry: 2.2, fill: '#FF8FA8' },
  ]);
}

interface Legs {
  x: number;
  topY: number;
  near: Paint;
  far: Paint;
  paw: string;
}

/** The far leg stands ahead of the near one. */
export function drawLegs({ x, topY, near, far, paw }: Legs): Shape[] {
  const drawLeg = (legX: number, soleY: number, fill: Paint): Shape[] => [
    { type: 'rect', x: legX - 5, y: topY, width: 10, height: soleY - topY, rx: 5, fill },
    fillPath(`M${legX - 5} ${soleY - 4}q0 -3 5 -3q7 0 7 4q0 3 -3 3h-6q-3 0 -3 -4Z`, paw),
  ];
  return [...drawLeg(x + 9, 44.5, far), ...drawLeg(x, 46, near)];
}

export function drawBirdFeet(color: string): Shape[] {
  return [strokePath('M-4 34V44M-8 44.5H1M8 34V44M5 44.5H14', color, 3.2)];
}
