import { createGlowGradient, createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawSparkle } from '../../../effects/particleArt';
import { repeatRadially } from '../../../places/scenery/repetition';

export const SKYROCKET: Shape[] = [
  { type: 'path', d: 'M0 10V49', stroke: '#C98A4B', strokeWidth: 4 },
  { type: 'rect', x: -12, y: -26, width: 24, height: 44, rx: 3, fill: '#FFF6E8' },
  { type: 'path', d: 'M-12 -10L12 -20V-10L-12 0ZM-12 8L12 -2V8L-12 18Z', fill: '#FF4D6D' },
  { type: 'path', d: 'M0 -49L18 -24H-18Z', fill: createVerticalGradient('#FFE884', '#F29D1F') },
];

export const LONG_MATCH: Shape[] = [
  { type: 'path', d: 'M-46 0H28', stroke: '#E8B87A', strokeWidth: 7 },
  { type: 'circle', cx: 28, r: 22, fill: createGlowGradient('#FFB02E', 1) },
  { type: 'circle', cx: 28, r: 8, fill: '#FFF07A', stroke: '#FF7A1F', strokeWidth: 4 },
];

export const SHELL_TRAIL: Shape[] = [
  { type: 'path', d: 'M-4 -40L0 50L4 -40Z', fill: createVerticalGradient('#FFF6C2', '#FF7A1F') },
  transformShapes({ y: -40, scale: 0.2 }, drawSparkle('#FFFFFF')),
];

export function drawShellBurst(outerColor: string, innerColor: string): Shape[] {
  return [
    { type: 'circle', r: 50, fill: createGlowGradient(outerColor, 0.75) },
    repeatRadially(16, [
      { type: 'path', d: 'M0 -13L-1.5 -39Q0 -42.5 1.5 -39Z', fill: outerColor },
      transformShapes({ y: -46, scale: 0.06 }, drawSparkle('#FFFFFF')),
      transformShapes({ rotate: 11.25 }, [
        { type: 'path', d: 'M0 -5L-1.2 -25Q0 -28 1.2 -25Z', fill: innerColor },
        { type: 'circle', cy: -32, r: 1.2, fill: innerColor },
        { type: 'circle', cy: -38, r: 0.8, fill: '#FFFFFF' },
      ]),
    ]),
    { type: 'circle', r: 12, fill: createGlowGradient('#FFFFFF', 1) },
  ];
}
