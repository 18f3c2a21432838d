import { EXPRESSIONS, IDLE_POSE } from '../../../engine/rig/pose';
import { createAvatarArt } from '../avatarArt';
import { drawAvatar } from '../drawAvatar';
import { createAvatar, listItemIds } from '../testing/avatarFixtures';

function drawText(slots, colors, expression = 'neutral') {
  return JSON.stringify(drawAvatar(createAvatar(slots, colors), { ...IDLE_POSE, expression }));
}

function getLipstickColor() {
  return createAvatarArt(createAvatar({ makeup: 'makeup_lipstick' })).mouth.lips.color;
}

function listSkinMarks(slots) {
  return Object.keys(createAvatarArt(createAvatar(slots)).skinMarks);
}

it.each(listItemIds('mouth'))('paints lipstick on %s', mouth => {
  expect(drawText({ mouth, makeup: 'makeup_lipstick' })).toContain(getLipstickColor());
});

it('keeps lipstick in every expression', () => {
  const unpaintedExpressions = EXPRESSIONS.filter(
    expression =>
      !drawText({ makeup: 'makeup_lipstick' }, {}, expression).includes(getLipstickColor()),
  );

  expect(unpaintedExpressions).toEqual([]);
});

it.each(['makeup', 'glasses', 'facialHair'])(
  'applies the chosen color to every item of slot %s',
  slot => {
    const unchangedIds = listItemIds(slot).filter(
      itemId => drawText({ [slot]: itemId }, { [slot]: 'green' }) === drawText({ [slot]: itemId }),
    );

    expect(unchangedIds).toEqual([]);
  },
);

it('gives facial hair without a color of its own the color of the hair', () => {
  const { palette } = createAvatarArt(createAvatar({}, { hair: 'pink' }));

  expect(palette.facialHair.base).toBe('#F77FBA');
});

it('draws all face details together with six shapes', () => {
  expect(listSkinMarks({ faceDetails: listItemIds('faceDetails') })).toHaveLength(6);
});

it('draws no dimples on a beard', () => {
  const slots = { faceDetails: ['face_detail_dimples'], facialHair: 'facial_hair_beard' };

  expect(listSkinMarks(slots)).toEqual([]);
});
