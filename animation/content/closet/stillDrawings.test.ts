import { listOutlinePoints } from '../../engine/shapes/listOutlinePoints';
import { measureShapes } from '../../engine/shapes/measureShapes';
import { drawPortrait } from './stillDrawings';
import { createAvatar, listItemIds } from './testing/avatarFixtures';

describe('drawPortrait', () => {
  it.each(['hair', 'headwear'])('crops the top of no item in slot %s', slot => {
    const croppedIds = listItemIds(slot).filter(itemId => {
      const { shapes, bounds } = drawPortrait(createAvatar({ [slot]: itemId }), 'neutral');
      return measureShapes(shapes.slice(1)).y < bounds.y;
    });

    expect(croppedIds).toEqual([]);
  });

  it.each(['hair', 'headwear'])(
    'keeps every item in slot %s inside the upper half of the round frame',
    slot => {
      const croppedIds = listItemIds(slot).filter(itemId => {
        const { shapes, bounds } = drawPortrait(createAvatar({ [slot]: itemId }), 'neutral');
        const radius = bounds.width / 2;
        const center = { x: bounds.x + radius, y: bounds.y + radius };
        return listOutlinePoints(shapes.slice(1)).some(
          ({ x, y }) => y < center.y && Math.hypot(x - center.x, y - center.y) > radius,
        );
      });

      expect(croppedIds).toEqual([]);
    },
  );

  it('does not zoom out for short hair', () => {
    const { bounds } = drawPortrait(createAvatar({ hair: 'hair_buzz' }), 'neutral');

    expect(bounds).toEqual({ x: 34, y: 7, width: 172, height: 172 });
  });
});
