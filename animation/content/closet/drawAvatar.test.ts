import { AVATAR_SLOTS, DEFAULT_AVATAR, ITEMS_BY_KIND, wearItem } from '@poppet/core';
import svgpath from 'svgpath';
import { EXPRESSIONS, HAND_SHAPES, IDLE_POSE } from '../../engine/rig/pose';
import { flattenShapes } from '../../engine/shapes/flattenShapes';
import { measureShapes } from '../../engine/shapes/measureShapes';
import { drawAvatar } from './drawAvatar';
import { FIGURE_BOUNDS } from './stillDrawings';
import { createAvatar, listItemIds } from './testing/avatarFixtures';

const ARC_PARAMETER_COUNT = 7;

function listPaths(slots, poseChanges = {}) {
  const shapes = drawAvatar(createAvatar(slots), { ...IDLE_POSE, ...poseChanges });
  return flattenShapes(shapes)
    .filter(shape => shape.type === 'path')
    .map(shape => shape.d);
}

function listDuplicates(values, listValuePaths) {
  const drawings = values.map(value => listValuePaths(value).join());
  return values.filter((_value, index) => drawings.indexOf(drawings[index]) !== index);
}

function listHandPaths(handShape) {
  return listPaths({}, { leadArm: { ...IDLE_POSE.leadArm, handShape } });
}

describe('drawAvatar', () => {
  it.each(AVATAR_SLOTS.filter(slot => slot !== 'skin'))(
    'draws different shapes for each item in slot %s',
    slot => {
      expect(
        listDuplicates(listItemIds(slot), itemId =>
          listPaths(wearItem(DEFAULT_AVATAR, slot, itemId).slots),
        ),
      ).toEqual([]);
    },
  );

  it('draws different shapes for each expression', () => {
    expect(listDuplicates(EXPRESSIONS, expression => listPaths({}, { expression }))).toEqual([]);
  });

  it('draws different shapes for each hand shape', () => {
    expect(listDuplicates(HAND_SHAPES, listHandPaths)).toEqual([]);
  });

  it.each(['item_from_a_newer_release', 'constructor'])(
    'draws the default parts for the unknown id %s',
    unknownId => {
      const { slots } = AVATAR_SLOTS.reduce(
        (avatar, slot) => wearItem(avatar, slot, unknownId),
        DEFAULT_AVATAR,
      );
      const colors = { hair: unknownId, eyes: unknownId, top: unknownId, bottom: unknownId };

      expect(drawAvatar({ slots, colors }, IDLE_POSE)).toEqual(
        drawAvatar(DEFAULT_AVATAR, IDLE_POSE),
      );
    },
  );

  it('redraws a hair style when its color changes', () => {
    drawAvatar(createAvatar({ hair: 'hair_twin_braids' }, { hair: 'black' }), IDLE_POSE);

    const shapes = drawAvatar(
      createAvatar({ hair: 'hair_twin_braids' }, { hair: 'pink' }),
      IDLE_POSE,
    );

    expect(flattenShapes(shapes).map(shape => shape.fill)).toContain('#F77FBA');
  });

  it('draws gray skin for a null avatar', () => {
    const fills = flattenShapes(drawAvatar(null, IDLE_POSE)).map(shape => shape.fill);

    expect(fills).toContain('#C9C9D6');
  });

  it.each(['headwear_hijab', 'headwear_turban'])('hides all hair under %s', headwear => {
    const drawings = listItemIds('hair').map(hair => listPaths({ hair, headwear }).join());

    expect(new Set(drawings).size).toBe(1);
  });

  it('keeps all headwear on the tallest hair inside FIGURE_BOUNDS', () => {
    const clippedIds = listItemIds('headwear').filter(headwear => {
      const shapes = drawAvatar(createAvatar({ hair: 'hair_beehive', headwear }), IDLE_POSE);
      return measureShapes(shapes).y < FIGURE_BOUNDS.y;
    });

    expect(clippedIds).toEqual([]);
  });
});

describe('avatar path data', () => {
  const paths = [
    ...new Set([
      ...ITEMS_BY_KIND.closet.flatMap(({ slot, id }) =>
        listPaths(wearItem(DEFAULT_AVATAR, slot, id).slots),
      ),
      ...listItemIds('hair').flatMap(hair => listPaths({ hair, headwear: 'headwear_cap' })),
      ...EXPRESSIONS.flatMap(expression =>
        listItemIds('eyes').flatMap(eyes => listPaths({ eyes }, { expression })),
      ),
      ...HAND_SHAPES.flatMap(listHandPaths),
    ]),
  ];

  it('is valid and not empty', () => {
    expect(paths.filter(path => path === '' || svgpath(path).err)).toEqual([]);
  });

  it('separates arc flags, which not every SVG decoder parses otherwise', () => {
    const arcs = paths.flatMap(path => path.match(/a[^a-z]+/gi) ?? []);

    const compactArcs = arcs.filter(
      arc => arc.match(/-?[\d.]+/g).length % ARC_PARAMETER_COUNT !== 0,
    );

    expect(compactArcs).toEqual([]);
  });
});
