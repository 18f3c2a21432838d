import { findActionArt, findGiftArt, findMoodArt } from '@poppet/animation/content/clipLibrary';
import { getPlaceArt } from '@poppet/animation/content/places/placeRegistry';
import { renderAsync, screen } from '@testing-library/react-native';
import { App } from './App';
import { buildConversation, buildEvent } from './state/testing/documents';
import { createFakeBackend } from './state/testing/fakeBackend';
import { createFakeServices } from './state/testing/fakeServices';
import { installFakeTimers } from './testing/fakeTimers';

const CLIP_OR_PLACE_PATH = /animation\/content\/((actions|gifts|moods|gestures|places)\/.*)\.ts$/;

/** Returns the clip and place modules that this test file has evaluated, without registries. */
function listEvaluatedModules() {
  return Object.keys(require.cache)
    .map(path => CLIP_OR_PLACE_PATH.exec(path)?.[1])
    .filter(name => name !== undefined && !name.endsWith('Registry'));
}

beforeEach(installFakeTimers);

it('evaluates no clip or place from the start until Chats is shown', async () => {
  const conversations = [buildConversation({ lastEvent: buildEvent({ body: 'hello' }) })];

  await renderAsync(<App services={createFakeServices(createFakeBackend({ conversations }))} />);
  await screen.findByText('hello');

  expect(listEvaluatedModules()).toEqual([]);
});

it.each([
  [findActionArt, 'action_hug', 'actions/affectionate/hug', 'actions/affectionate/cupid'],
  [findGiftArt, 'gift_wand', 'gifts/magic/wand', 'gifts/magic/broom'],
  [findMoodArt, 'mood_happy', 'moods/happy', 'moods/angry'],
  [getPlaceArt, 'place_moon', 'places/locations/moon/moon', 'places/locations/beach/beach'],
])('%p evaluates %s and not the rest of its registry', (findArt, itemId, ownName, otherName) => {
  findArt(itemId);

  expect(listEvaluatedModules()).toContain(ownName);
  expect(listEvaluatedModules()).not.toContain(otherName);
});
