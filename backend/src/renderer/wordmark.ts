import type { SKRSContext2D } from '@napi-rs/canvas';
import { WORDMARK_BOUNDS, WORDMARK_PATH } from '@poppet/animation/content/wordmark';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { drawShapes } from './drawShapes';

const PADDING = { x: 52, y: 22 };
const MARGIN_TO_WIDTH = 0.14;

/** The pill keeps the wordmark legible on any place. */
const PILL = {
  x: WORDMARK_BOUNDS.x - PADDING.x,
  y: WORDMARK_BOUNDS.y - PADDING.y,
  width: WORDMARK_BOUNDS.width + 2 * PADDING.x,
  height: WORDMARK_BOUNDS.height + 1.7 * PADDING.y,
};
const SHAPES: Shape[] = [
  { type: 'rect', ...PILL, rx: PILL.height / 2, fill: '#6258F5' },
  { type: 'path', d: WORDMARK_PATH, fill: '#FFFFFF' },
];

/** Draws in the bottom right corner of the canvas. `width` is in pixels. */
export function drawWordmark(context: SKRSContext2D, width: number): void {
  const scale = width / PILL.width;
  const margin = width * MARGIN_TO_WIDTH;
  const x = context.canvas.width - margin - (PILL.x + PILL.width) * scale;
  const y = context.canvas.height - margin - (PILL.y + PILL.height) * scale;
  context.resetTransform();
  drawShapes(context, [transformShapes({ x, y, scale }, SHAPES)]);
}
