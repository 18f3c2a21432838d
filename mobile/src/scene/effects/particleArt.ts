import type { Shape } from '../../art/shape';

export function drawDot(color: string): Shape[] {
  return [{ type: 'circle', r: 46, fill: color }];
}

export function drawRing(color: string): Shape[] {
  return [{ type: 'circle', r: 46, stroke: color, strokeWidth: 5 }];
}

export function drawSparkle(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M0 -48Q7 -7 40 0Q7 7 0 48Q-7 7 -40 0Q-7 -7 0 -48Z',
      fill: color,
      stroke: color,
      strokeWidth: 3,
    },
    { type: 'circle', r: 7, fill: '#FFFFFF', opacity: 0.85 },
  ];
}

export function drawDrop(color: string): Shape[] {
  return [
    {
      type: 'path',
      d: 'M0 -46C12 -22 29 -4 29 17A29 29 0 0 1 -29 17C-29 -4 -12 -22 0 -46Z',
      fill: color,
    },
    { type: 'ellipse', cx: -11, cy: 15, rx: 6, ry: 11, fill: '#FFFFFF', opacity: 0.6 },
  ];
}

export function drawConfetti(color: string): Shape[] {
  return [{ type: 'path', d: 'M-32 14Q-14 -22 0 0T32 -14', stroke: color, strokeWidth: 22 }];
}

export function drawPuff(color: string): Shape[] {
  return [
    { type: 'circle', cx: -22, cy: 10, r: 25, fill: color },
    { type: 'circle', cx: 22, cy: 12, r: 24, fill: color },
    { type: 'circle', cy: -8, r: 31, fill: color },
  ];
}
