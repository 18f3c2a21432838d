import { createCanvas } from '@napi-rs/canvas';
import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import sharp from 'sharp';
import { drawShapes } from './drawShapes';

const BOUNDS = { x: 0, y: 0, width: 100, height: 100 };
const BACKGROUND = { type: 'rect', ...BOUNDS, fill: '#FFFFFF' };
const STOPS = [
  { offset: 0, color: '#FF0000' },
  { offset: 1, color: '#0000FF', opacity: 0.4 },
];
const LINEAR = { type: 'linear', x1: 0, y1: 0, x2: 1, y2: 1, stops: STOPS };
const RADIAL = { type: 'radial', cx: 0.3, cy: 0.3, r: 0.7, stops: STOPS };
const WIDE_ELLIPSE = { type: 'ellipse', cx: 50, cy: 60, rx: 45, ry: 20 };

it.each([
  ['a diagonal gradient on a wide shape', { ...WIDE_ELLIPSE, fill: LINEAR }],
  ['a radial gradient on a wide shape', { ...WIDE_ELLIPSE, fill: RADIAL }],
  [
    'a gradient in user space',
    { ...WIDE_ELLIPSE, fill: { ...LINEAR, x2: 100, isUserSpace: true } },
  ],
  [
    'a gradient stroke',
    { type: 'path', d: 'M10 20 Q50 90 90 40', stroke: LINEAR, strokeWidth: 16 },
  ],
  [
    'a hole',
    {
      type: 'path',
      d: 'M10 10 H90 V90 H10Z M30 30 H70 V70 H30Z',
      fillRule: 'evenodd',
      fill: '#008800',
    },
  ],
  [
    'a rounded rectangle',
    { type: 'rect', x: 10, y: 10, width: 80, height: 60, rx: 25, fill: '#000000' },
  ],
  [
    'a mirrored, rotated and translucent group',
    {
      type: 'group',
      opacity: 0.5,
      transform: { x: 80, y: 10, rotate: -20, scale: 0.7, scaleX: -1 },
      children: [{ ...WIDE_ELLIPSE, fill: LINEAR }],
    },
  ],
])('draws %s as an SVG decoder does', async (_description, shape) => {
  const context = createCanvas(100, 100).getContext('2d');

  drawShapes(context, [BACKGROUND, shape]);

  const expected = await sharp(Buffer.from(renderSvg([BACKGROUND, shape], BOUNDS)))
    .raw()
    .toBuffer();
  const actual = context.getImageData(0, 0, 100, 100).data;
  const totalError = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected[index]),
    0,
  );
  expect(totalError / actual.length).toBeLessThan(1);
});
