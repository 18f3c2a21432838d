import { EXPRESSIONS } from '../../engine/rig/pose';
import { renderSvg } from '../../engine/shapes/renderSvg';
import { createAvatarArt } from './avatarArt';
import { createAvatarLayers } from './avatarLayers';
import { FIGURE_BOUNDS } from './stillDrawings';
import { createAvatar, listItemIds } from './testing/avatarFixtures';

/** Each of these elements is a native view in a live avatar. */
const NATIVE_ELEMENT_PATTERN = /<(g|path|circle|ellipse|rect|linearGradient|radialGradient)\b/g;

function countElements({ expression = 'neutral', ...slots }) {
  // Black hair has a rim light, so it has the most elements.
  const markup = createAvatarLayers(createAvatar(slots, { hair: 'black' })).map(layer => {
    const shapes = layer.shapes ?? layer.draw(layer.kind === 'hand' ? 'open' : expression);
    return renderSvg(shapes, FIGURE_BOUNDS);
  });
  return markup.join('').match(NATIVE_ELEMENT_PATTERN).length;
}

function findMostDetailedChoice(choices) {
  const counts = choices.map(countElements);
  return choices[counts.indexOf(Math.max(...counts))];
}

function listChoices(slot, otherChoices = {}) {
  return listItemIds(slot).map(itemId => ({ ...otherChoices, [slot]: itemId }));
}

function findLayer(name) {
  return createAvatarLayers(createAvatar()).find(layer => layer.name === name);
}

const MOST_DETAILED_FACE_AND_BODY = Object.assign(
  findMostDetailedChoice(EXPRESSIONS.flatMap(expression => listChoices('mouth', { expression }))),
  ...['eyes', 'nose', 'top', 'bottom', 'facialHair', 'glasses'].map(slot =>
    findMostDetailedChoice(listChoices(slot)),
  ),
);

describe('createAvatarLayers', () => {
  // A hat changes which parts of the hair are drawn, so each kind of headwear has its own maximum.
  it.each(['band', 'topper', 'floating', 'hat', 'wrap'])(
    'draws the most detailed avatar in a %s with at most 130 elements',
    kind => {
      const headwear = findMostDetailedChoice(
        listChoices('headwear').filter(
          slots => createAvatarArt(createAvatar(slots)).headwear.kind === kind,
        ),
      );

      const mostDetailedChoice = {
        ...MOST_DETAILED_FACE_AND_BODY,
        ...findMostDetailedChoice(listChoices('hair', headwear)),
      };

      expect(countElements(mostDetailedChoice)).toBeLessThanOrEqual(130);
    },
  );

  it('draws both hands in front of the face and hair', () => {
    const names = createAvatarLayers(createAvatar()).map(layer => layer.name);

    expect(names.slice(names.indexOf('hairFront'))).toEqual([
      'hairFront',
      'leadHand',
      'leadForearm',
      'rearHand',
      'rearForearm',
    ]);
  });

  it.each(['leadUpperArm', 'rearUpperArm'])('draws %s behind the head and its beard', name => {
    const names = createAvatarLayers(createAvatar()).map(layer => layer.name);

    expect(names.slice(0, names.indexOf('head'))).toContain(name);
  });

  it('has blink lids for open eyes', () => {
    expect(findLayer('blink').draw('neutral')).not.toEqual([]);
  });

  it('has no blink lids for closed eyes', () => {
    expect(findLayer('blink').draw('asleep')).toEqual([]);
  });
});

describe('the caches of parts and faces', () => {
  function drawNeutralFace(avatar) {
    return createAvatarLayers(avatar)
      .find(({ kind }) => kind === 'face')
      .draw('neutral');
  }

  it('shares the face of avatars that differ only in their hair style', () => {
    const face = drawNeutralFace(createAvatar({ hair: 'hair_bob' }));

    expect(drawNeutralFace(createAvatar({ hair: 'hair_buzz' }))).toBe(face);
  });

  it.each(['skin', 'eyes', 'nose', 'mouth', 'facialHair'])('redraws the face for slot %s', slot => {
    const [firstId, secondId] = listItemIds(slot);

    const face = drawNeutralFace(createAvatar({ [slot]: firstId }));

    expect(drawNeutralFace(createAvatar({ [slot]: secondId }))).not.toEqual(face);
  });

  it('redraws a part in another color', () => {
    const { top } = createAvatarArt(createAvatar({}, { top: 'mint' }));

    expect(createAvatarArt(createAvatar({}, { top: 'coral' })).top).not.toEqual(top);
  });
});
