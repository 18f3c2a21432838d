import { measureShapes } from '../shapes/measureShapes';
import type { Shape } from '../shapes/shape';
import type { StillLayer, StillSprite } from './composeStill';

function overlapsSprite(shape: Shape, { size, frame }: StillSprite): boolean {
  const { x, y, width, height } = measureShapes([shape]);
  // The circle around the sprite contains it at any rotation.
  const radius = (size * Math.hypot(frame.scaleX, frame.scaleY)) / 2;
  const distanceX = Math.max(x - frame.x, 0, frame.x - x - width);
  const distanceY = Math.max(y - frame.y, 0, frame.y - y - height);
  return Math.hypot(distanceX, distanceY) < radius;
}

/**
 * Returns the same picture in fewer layers, because each drawing costs a decoder run and a bitmap.
 * The smaller of two consecutive drawings joins the other if it overlaps no sprite between them.
 */
export function mergeDrawings(layers: StillLayer[]): StillLayer[] {
  const finishedLayers: StillLayer[] = [];
  let backShapes: Shape[] = [];
  let sprites: StillSprite[] = [];

  function finishLayers() {
    if (backShapes.length > 0) finishedLayers.push({ type: 'shapes', shapes: backShapes });
    finishedLayers.push(...sprites);
    backShapes = [];
    sprites = [];
  }

  for (const layer of layers) {
    if (layer.type === 'image') {
      sprites.push(layer);
      continue;
    }
    const isBackSmaller = backShapes.length < layer.shapes.length;
    const movedShapes = isBackSmaller ? backShapes : layer.shapes;
    if (movedShapes.some(shape => sprites.some(sprite => overlapsSprite(shape, sprite)))) {
      finishLayers();
    } else if (isBackSmaller) {
      finishedLayers.push(...sprites);
      sprites = [];
    }
    backShapes = [...backShapes, ...layer.shapes];
  }
  finishLayers();
  return finishedLayers;
}
