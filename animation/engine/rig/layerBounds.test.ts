import { DEFAULT_AVATAR, ITEMS_BY_KIND } from '@poppet/core';
import { createFigure } from '../../content/closet/avatarLayers';
import { measureShapes } from '../shapes/measureShapes';
import { getNeutralFace } from './faceCells';
import { FACE_BOUNDS, HAND_BOUNDS } from './layerBounds';
import { EXPRESSIONS, HAND_SHAPES, HEAD_VIEWS } from './pose';

const NO_OVERFLOW = { left: 0, top: 0, right: 0, bottom: 0 };
const FACE_ITEMS = ITEMS_BY_KIND.closet.filter(item =>
  ['eyes', 'nose', 'mouth', 'facialHair', 'glasses'].includes(item.slot),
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

function drawVariants(slots, kind, variants) {
  const avatar = { ...DEFAULT_AVATAR, slots: { ...DEFAULT_AVATAR.slots, ...slots } };
  const layers = createFigure(avatar).layers.filter(layer => layer.kind === kind);
  return layers.flatMap(layer => variants.flatMap(variant => layer.draw(variant)));
}

function listFaces(expressions, views) {
  return views.flatMap(view =>
    expressions.map(expression => ({ ...getNeutralFace(view), expression })),
  );
}

it('fits every expression in FACE_BOUNDS', () => {
  const shapes = drawVariants({}, 'face', listFaces(EXPRESSIONS, HEAD_VIEWS));

  expect(measureOverflow(shapes, FACE_BOUNDS)).toEqual(NO_OVERFLOW);
});

it.each(['face_shape_long', 'face_shape_full'])(
  'fits every face item on %s in FACE_BOUNDS',
  faceShape => {
    const faces = listFaces(['surprised', 'shouting'], ['threeQuarter', 'overShoulder']);

    const shapes = FACE_ITEMS.flatMap(({ id, slot }) =>
      drawVariants({ faceShape, [slot]: id }, 'face', faces),
    );

    expect(measureOverflow(shapes, FACE_BOUNDS)).toEqual(NO_OVERFLOW);
  },
);

it('fits every hand shape in HAND_BOUNDS', () => {
  const shapes = drawVariants({}, 'hand', HAND_SHAPES);

  expect(measureOverflow(shapes, HAND_BOUNDS)).toEqual(NO_OVERFLOW);
});
