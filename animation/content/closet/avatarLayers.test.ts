import { getNeutralFace } from '../../engine/rig/faceCells';
import { EXPRESSIONS, GAZES, IDLE_POSE } from '../../engine/rig/pose';
import { drawLayer } from '../../engine/rig/poseLayers';
import { renderSvg } from '../../engine/shapes/renderSvg';
import { createAvatarArt } from './avatarArt';
import { createFigure } from './avatarLayers';
import { FIGURE_BOUNDS } from './stillDrawings';
import { createAvatar, listItemIds } from './testing/avatarFixtures';

/** Each of these elements is a native view in a live avatar. */
const NATIVE_ELEMENT_PATTERN = /<(g|path|circle|ellipse|rect|linearGradient|radialGradient)\b/g;

function countElements({ expression = 'neutral', ...slots }) {
  // Black hair has a rim light, so it has the most elements.
  const markup = createFigure(createAvatar(slots, { hair: 'black' })).layers.map(layer => {
    const shapes = drawLayer(layer, { ...IDLE_POSE, expression });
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

function drawFace(changes, avatar = createAvatar()) {
  const face = createFigure(avatar).layers.find(layer => layer.kind === 'face');
  return face.draw({ ...getNeutralFace('threeQuarter'), ...changes });
}

const MOST_DETAILED_FACE_AND_BODY = Object.assign(
  findMostDetailedChoice(EXPRESSIONS.flatMap(expression => listChoices('mouth', { expression }))),
  ...['eyes', 'nose', 'top', 'bottom', 'shoes', 'facialHair', 'glasses'].map(slot =>
    findMostDetailedChoice(listChoices(slot)),
  ),
);

describe('createFigure', () => {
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
    const names = createFigure(createAvatar()).layers.map(layer => layer.name);

    expect(names.slice(names.indexOf('hairFront'))).toEqual([
      'hairFront',
      'ears',
      'leadHand',
      'leadForearm',
      'rearHand',
      'rearForearm',
    ]);
  });

  it.each(['leadUpperArm', 'rearUpperArm'])('draws %s behind the head and its beard', name => {
    const names = createFigure(createAvatar()).layers.map(layer => layer.name);

    expect(names.slice(0, names.indexOf('head'))).toContain(name);
  });

  it.each(['top_sundress', 'top_sari'])('draws %s on as many layers as trousers', top => {
    const countDrawnLayers = slots =>
      createFigure(createAvatar(slots)).layers.filter(
        layer => drawLayer(layer, IDLE_POSE).length > 0,
      ).length;

    expect(countDrawnLayers({ top })).toBe(countDrawnLayers({ top: 'top_hoodie' }));
  });

  it('has blink lids for open eyes', () => {
    expect(drawFace({ isBlinking: true })).not.toEqual(drawFace({}));
  });

  it('has no blink lids for closed eyes', () => {
    const expression = 'asleep';

    expect(drawFace({ expression, isBlinking: true })).toEqual(drawFace({ expression }));
  });

  it('draws different eyes for each directed gaze', () => {
    const gazes = GAZES.filter(gaze => gaze !== 'natural');

    expect(new Set(gazes.map(gaze => JSON.stringify(drawFace({ gaze })))).size).toBe(9);
  });
});

describe('the caches of parts and faces', () => {
  function drawFirstFeature(avatar) {
    return drawFace({}, avatar)[0].children[0];
  }

  it('shares the face of avatars that differ only in their hair style', () => {
    const face = drawFirstFeature(createAvatar({ hair: 'hair_bob' }));

    expect(drawFirstFeature(createAvatar({ hair: 'hair_buzz' }))).toBe(face);
  });

  it.each(['skin', 'eyes', 'nose', 'mouth', 'facialHair', 'faceShape'])(
    'redraws the face for slot %s',
    slot => {
      const [firstId, secondId] = listItemIds(slot);

      const face = drawFace({}, createAvatar({ [slot]: firstId }));

      expect(drawFace({}, createAvatar({ [slot]: secondId }))).not.toEqual(face);
    },
  );

  it('redraws a part in another color', () => {
    const { top } = createAvatarArt(createAvatar({}, { top: 'mint' }));

    expect(createAvatarArt(createAvatar({}, { top: 'coral' })).top).not.toEqual(top);
  });
});
