import { composePlace } from '../../content/places/drawPlace';
import { PLACE_VARIANTS } from '../../content/places/testing/placeVariants';
import { measureShapes } from '../shapes/measureShapes';
import { getScrollVector } from './ambientMotion';
import { tileSprite } from './tileSprite';

const shapes = [{ type: 'circle', cx: 50, cy: 50, r: 5 }];
const bounds = { x: 10, y: 20, width: 200, height: 100 };

function crossesTileEdge(sprite) {
  const scrollVector = getScrollVector(sprite.motion, sprite.bounds);
  const content = measureShapes(sprite.shapes);
  const { x, y, width, height } = sprite.bounds;
  if (scrollVector.x !== 0) return content.x < x || content.x + content.width > x + width;
  return scrollVector.y !== 0 && (content.y < y || content.y + content.height > y + height);
}

describe('tileSprite', () => {
  it.each([
    ['drift', { x: -190, y: 20, width: 400, height: 100 }],
    ['fall', { x: 10, y: -80, width: 200, height: 200 }],
    ['rise', { x: 10, y: 20, width: 200, height: 200 }],
  ])('extends the bounds against the direction of a %s', (type, expectedBounds) => {
    expect(tileSprite({ shapes, bounds, motion: { type, periodMs: 1000 } }).bounds).toEqual(
      expectedBounds,
    );
  });

  it('draws the copy one tile behind the original', () => {
    const sprite = tileSprite({ shapes, bounds, motion: { type: 'drift', periodMs: 1000 } });

    expect(sprite.shapes).toMatchObject([shapes[0], { transform: { x: -200 }, children: shapes }]);
  });

  it('does not change a sprite that does not scroll', () => {
    const sprite = { shapes, bounds, motion: { type: 'spin', periodMs: 1000 } };

    expect(tileSprite(sprite)).toBe(sprite);
  });

  it.each(PLACE_VARIANTS)(
    'crops nothing at the tile edge in $placeId with isNight $isNight',
    ({ placeId, isNight }) => {
      const croppedSprites = composePlace(placeId, isNight).sprites.filter(crossesTileEdge);

      expect(croppedSprites.map(sprite => sprite.motion)).toEqual([]);
    },
  );
});
