import { selectImageLayers } from './selectImageLayers';

function createLayer(name, shapeCount) {
  return {
    kind: 'static',
    name,
    shapes: Array(shapeCount).fill({ type: 'circle', r: 1, fill: '#000000' }),
  };
}

const LAYERS = [createLayer('hair', 27), createLayer('shin', 2), createLayer('torso', 7)];

it.each([
  [45, []],
  [44, ['hair']],
  [14, ['torso', 'hair']],
])('with a budget of %d views selects %j', (maxSvgViews, expected) => {
  expect(selectImageLayers(LAYERS, maxSvgViews).map(layer => layer.name)).toEqual(expected);
});
