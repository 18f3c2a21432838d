import { createVerticalGradient } from '../../../engine/shapes/gradients';
import type { Shape } from '../../../engine/shapes/shape';

const CLOUD_FILL = createVerticalGradient('#FFFFFF', '#DCD7F0');

/** The jet starts at the middle of the bottom edge. */
export const STEAM_JET_ART: Shape[] = [
  {
    type: 'path',
    d: 'M0 49Q-6 20 -18 8C-44 10 -48 -22 -26 -26C-24 -52 16 -54 22 -30C48 -30 48 8 18 8Q6 20 0 49Z',
    fill: CLOUD_FILL,
  },
];

/** The stem starts at the middle of the bottom edge. */
export const BLAST_CLOUD_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-20 48L-38 26L-20 33L-22 18L-10 28Q-6 10 -12 -4H12Q6 10 10 28L22 18L20 33L38 26L20 48Q0 42 -20 48Z',
    fill: createVerticalGradient('#FF7A3D', '#FFE14D'),
  },
  {
    type: 'path',
    d: 'M-28 4C-54 6 -54 -26 -32 -26C-32 -44 -14 -48 -6 -42C4 -54 28 -48 30 -28C54 -28 54 6 28 4Q14 14 0 7Q-14 14 -28 4Z',
    fill: createVerticalGradient('#FFFFFF', '#FFD9E8', '#FF9A6B'),
  },
  {
    type: 'path',
    d: 'M-26 -12Q-18 -22 -8 -15M6 -22Q16 -28 22 -16',
    stroke: '#F59AA8',
    strokeWidth: 3,
  },
];

export const SNOW_CAP_ART: Shape[] = [
  {
    type: 'path',
    d: 'M-42 10L-37 34L-31 10ZM-22 6L-17 25L-12 6ZM12 6L17 28L22 6ZM31 10L37 36L42 10Z',
    fill: '#A8E4FF',
  },
  {
    type: 'path',
    d: 'M-46 8C-42 -14 -22 -26 0 -26S42 -14 46 8Q44 19 30 13Q18 15 10 8Q0 14 -10 8Q-20 15 -30 12Q-44 19 -46 8Z',
    fill: createVerticalGradient('#FFFFFF', '#FFFFFF', '#C9E6FA'),
  },
];

function drawSnowflakeArms(stroke: string, strokeWidth: number): Shape[] {
  const d = 'M0 -42V42M-13 -36L0 -24L13 -36M-13 36L0 24L13 36';
  return [0, 60, 120].map(rotate => ({
    type: 'path',
    d,
    stroke,
    strokeWidth,
    transform: { rotate },
  }));
}

/** The outline keeps the flake visible against both snow and sky. */
export const SNOWFLAKE_ART = [
  ...drawSnowflakeArms('#4DA6F5', 13),
  ...drawSnowflakeArms('#FFFFFF', 7),
];
