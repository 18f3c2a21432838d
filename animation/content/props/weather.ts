import { createVerticalGradient } from '../../engine/shapes/gradients';
import type { Shape } from '../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../engine/shapes/transforms';
import { drawPuff } from '../effects/particleArt';

const RAIN_STREAKS_PATH = 'M-36 -30V-10M0 -46V-26M34 -16V4M-14 6V26M18 26V46';

export const RAIN_STREAKS: Shape[] = [
  { type: 'path', d: RAIN_STREAKS_PATH, stroke: '#2F7FE8', strokeWidth: 8 },
  { type: 'path', d: RAIN_STREAKS_PATH, stroke: '#BFE6FF', strokeWidth: 3.5 },
];

export const PUDDLE: Shape[] = [
  {
    type: 'ellipse',
    rx: 42,
    ry: 8,
    fill: createVerticalGradient('#8FD6FF', '#3D9BF5'),
    opacity: 0.85,
  },
  { type: 'ellipse', cx: -43, cy: 7, rx: 6, ry: 2, fill: '#5FB4FA', opacity: 0.85 },
  { type: 'path', d: 'M20 4Q30 3 34 0', stroke: '#FFFFFF', strokeWidth: 1.2, opacity: 0.8 },
];

const RAINBOW_COLORS = ['#FF5A6E', '#FF9F43', '#FFDD4D', '#3DDC97', '#4DA8FF', '#9B7BFF'];

/** The ends of the arch are at y = 0. */
export const RAINBOW: Shape[] = [
  ...RAINBOW_COLORS.map((color, index): Shape => {
    const radius = 45 - index * 2.2;
    return {
      type: 'path',
      d: `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`,
      stroke: color,
      strokeWidth: 2.4,
    };
  }),
  ...addMirrorImage([transformShapes({ x: 39.5, y: 1, scale: 0.22 }, drawPuff('#FFFFFF'))]),
];

export const UMBRELLA_CANOPY: Shape[] = [
  {
    type: 'path',
    d: 'M-48 -15C-38 -46 38 -46 48 -15Q39 -20 30 -15Q20 -20 10 -15Q0 -20 -10 -15Q-20 -20 -30 -15Q-39 -20 -48 -15Z',
    fill: createVerticalGradient('#FF7A8F', '#E8294F'),
  },
  {
    type: 'path',
    d: 'M0 -38.2Q-23 -35 -30 -15Q-20 -20 -10 -15Q-8 -31 0 -38.2Q8 -31 10 -15Q20 -20 30 -15Q23 -35 0 -38.2Z',
    fill: createVerticalGradient('#FFFFFF', '#FFE1D6'),
  },
];

/** The grip is at y = 22. */
export const UMBRELLA_SHAFT: Shape[] = [
  { type: 'path', d: 'M0 -41V26Q0 31 -3.5 31Q-7 31 -7 27', stroke: '#7A4A2E', strokeWidth: 1.8 },
];
