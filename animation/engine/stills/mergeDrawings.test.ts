import { mergeDrawings } from './mergeDrawings';

const SPRITE = { type: 'image', image: 1, size: 20, frame: { x: 0, y: 0, scaleX: 1, scaleY: 1 } };

/** Returns a layer with a small circle at each of `centerXs`. */
function createDrawing(...centerXs) {
  return { type: 'shapes', shapes: centerXs.map(cx => ({ type: 'circle', cx, r: 2 })) };
}

it('moves a small drawing forward past a sprite that it does not overlap', () => {
  const layers = [createDrawing(100), SPRITE, createDrawing(0, 1)];

  expect(mergeDrawings(layers)).toEqual([SPRITE, createDrawing(100, 0, 1)]);
});

it('moves a small drawing backward past a sprite that it does not overlap', () => {
  const layers = [createDrawing(0, 1), SPRITE, createDrawing(100)];

  expect(mergeDrawings(layers)).toEqual([createDrawing(0, 1, 100), SPRITE]);
});

it('keeps a sprite between two drawings that overlap it', () => {
  const layers = [createDrawing(0, 1), SPRITE, createDrawing(12)];

  expect(mergeDrawings(layers)).toEqual(layers);
});
