import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../engine/shapes/transforms';

const RIBBON = createVerticalGradient('#FFE066', '#FFB01F');
const SILVER = createVerticalGradient('#FFFFFF', '#A9B2CC');

/** The knot is at the origin. */
export const BOW: Shape[] = addMirrorImage([
  fillRoundedPath('M0 0L26 38L14 36L8 46Z', '#D81B45', 2),
  fillPath(
    'M0 0C14 -40 48 -34 46 -8C44 14 16 10 0 0Z',
    createVerticalGradient('#FF6B85', '#E8294F'),
  ),
  fillPath('M4 -2Q20 -20 30 -12Q20 -2 4 -2Z', '#B3123A'),
  { type: 'circle', r: 9, fill: '#FF5C7A' },
]);

/** The box stands on y = 40, and its rim is at y = -14. */
export function drawBox(top: string, bottom: string): Shape[] {
  return [
    {
      type: 'rect',
      x: -38,
      y: -14,
      width: 76,
      height: 54,
      rx: 5,
      fill: createVerticalGradient(top, bottom),
    },
    strokePath('M-26 4h0.1M-18 26h0.1M20 8h0.1M27 28h0.1', '#FFFFFF', 7, 0.45),
    { type: 'rect', x: -7, y: -14, width: 14, height: 54, fill: RIBBON },
  ];
}

export function drawLid(color: string): Shape[] {
  return [
    { type: 'rect', x: -43, y: -26, width: 86, height: 17, rx: 5, fill: color },
    { type: 'rect', x: -7, y: -26, width: 14, height: 17, fill: RIBBON },
    transformShapes({ y: -30, scale: 0.55 }, BOW),
  ];
}

/** The underside of the tray is at y = 40. */
export const TRAY: Shape[] = [
  outlinePath('M-48 32H48Q44 40 32 40H-32Q-44 40 -48 32Z', SILVER, '#8790AD', 1),
];

/** The rim of the cover is at y = 32, and its knob at y = -26. */
export const TRAY_COVER: Shape[] = [
  { type: 'circle', cy: -25, r: 5.5, fill: RIBBON },
  outlinePath('M-42 32C-46 -38 46 -38 42 32Z', SILVER, '#8790AD', 1),
  strokePath('M-31 16Q-29 -6 -12 -12', '#FFFFFF', 4),
];
