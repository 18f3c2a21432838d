import { DEFAULT_AVATAR, ITEMS_BY_KIND, wearItem } from '@poppet/core';
import { createAvatarLayers } from '../../content/closet/avatarLayers';
import { measureShapes } from '../shapes/measureShapes';
import { FACE_BOUNDS, HAND_BOUNDS } from './layerBounds';
import { EXPRESSIONS, HAND_SHAPES } from './pose';

const FACE_ITEMS = ITEMS_BY_KIND.closet.filter(item =>
  ['eyes', 'nose', 'mouth', 'facialHair'].includes(item.slot),
);

function measureOverflow(shapes, bounds) {
  const { x, y, width, height } = measureShapes(shapes);
  return {
    left: Math.max(0, bounds.x - x),
    top: Math.max(0, bounds.y - y),
    right: Math.max(0, x + width - bounds.x - bounds.width),
    bottom: Math.max(0, y + height - bounds.y - bounds.height),
  };
}

function drawVariants(avatar, kind, variants) {
  const layers = createAvatarLayers(avatar).filter(layer => layer.kind === kind);
  return layers.flatMap(layer => variants.flatMap(variant => layer.draw(variant)));
}

it('fits every expression of every face item in FACE_BOUNDS', () => {
  const shapes = FACE_ITEMS.flatMap(({ id, slot }) =>
    drawVariants(wearItem(DEFAULT_AVATAR, slot, id), 'face', EXPRESSIONS),
  );

  expect(measureOverflow(shapes, FACE_BOUNDS)).toEqual({ left: 0, top: 0, right: 0, bottom: 0 });
});

it('fits every hand shape in HAND_BOUNDS', () => {
  const shapes = drawVariants(DEFAULT_AVATAR, 'hand', HAND_SHAPES);

  expect(measureOverflow(shapes, HAND_BOUNDS)).toEqual({ left: 0, top: 0, right: 0, bottom: 0 });
});
