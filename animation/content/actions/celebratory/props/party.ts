import { createVerticalGradient } from '../../../../engine/shapes/gradients';
import type { Shape } from '../../../../engine/shapes/shape';
import { transformShapes } from '../../../../engine/shapes/transforms';
import { drawConfetti } from '../../../effects/particleArt';
import { cycleColor } from '../../../places/scenery/repetition';
import { STRIPED_CONE } from '../../../props/clothing';

const PARTY_COLORS = ['#FF4D7A', '#FFC83D', '#22CF87', '#6C63FF', '#FFFFFF'];
const CONFETTI_COUNT = 44;
const GOLDEN_ANGLE_DEGREES = 137.5;

/** One sprite holds many pieces, because a clip has only 18 sprites. */
export const CONFETTI_CLOUD: Shape[] = Array.from({ length: CONFETTI_COUNT }, (_, index) => {
  const color = cycleColor(PARTY_COLORS, index);
  const piece: Shape[] =
    index % 3 === 0
      ? drawConfetti(color)
      : [{ type: 'rect', x: -20, y: -13, width: 40, height: 26, rx: 5, fill: color }];
  const radius = 46 * Math.sqrt((index + 1) / CONFETTI_COUNT);
  return transformShapes({ rotate: index * GOLDEN_ANGLE_DEGREES }, [
    transformShapes({ x: radius, rotate: index * 53, scale: 0.11 }, piece),
  ]);
});

/** The opening points up. */
export const PARTY_POPPER: Shape[] = [
  transformShapes({ rotate: 180 }, STRIPED_CONE),
  { type: 'ellipse', cy: -39, rx: 28, ry: 7, fill: '#35276B', stroke: '#FF5C9A', strokeWidth: 5 },
];

export const POM_POM_HANDLE: Shape[] = [
  { type: 'path', d: 'M0 20V46', stroke: '#FFF6E8', strokeWidth: 9 },
];

/** Returns a tuft of strands that fans out from the top of the handle, at y = 22. */
export function drawPomPomTuft(color: string, highlightColor: string): Shape[] {
  return [-30, -18, -6, 6, 18, 30].map((degrees, index) =>
    transformShapes({ y: 22, rotate: degrees }, [
      {
        type: 'path',
        d: index % 2 === 0 ? 'M0 0Q-8 -20 0 -34T-4 -60' : 'M0 0Q8 -16 0 -28T5 -50',
        stroke: index % 3 === 1 ? highlightColor : color,
        strokeWidth: 7,
      },
    ]),
  );
}

export const PINATA_STICK: Shape[] = [
  { type: 'path', d: 'M0 -45V45', stroke: '#FFF6E8', strokeWidth: 8 },
  ...[-40, -22, -4, 14].map((y, index): Shape => ({
    type: 'path',
    d: `M-4 ${y + 4}l8 -4v10l-8 4Z`,
    fill: cycleColor(PARTY_COLORS, index),
  })),
];

export const GLASS: Shape[] = [
  { type: 'path', d: 'M0 10V44M-14 45H14', stroke: '#E4F5FF', strokeWidth: 6 },
  {
    type: 'path',
    d: 'M-19 -47H19C24 -10 16 12 0 14C-16 12 -24 -10 -19 -47Z',
    fill: '#E4F5FF',
    stroke: '#9CCBEA',
    strokeWidth: 2,
  },
];

/** The drink in a horizontal `GLASS`, along its left wall from the bottom to the rim. */
export const POURING_DRINK: Shape[] = [
  { type: 'path', d: 'M-18 -47H-2L3 11C-14 10 -22 -10 -18 -47Z', fill: '#FFB53D' },
];

export const FIZZY_DRINK: Shape[] = [
  {
    type: 'path',
    d: 'M-16 -34H16C18 -8 12 7 0 9C-12 7 -18 -8 -16 -34Z',
    fill: createVerticalGradient('#FFD84D', '#FF8A3D'),
  },
  { type: 'path', d: 'M-6 -24v1M6 -14v1M-2 -4v1', stroke: '#FFFFFF', strokeWidth: 5 },
];
