import { findNamedAction } from './findNamedAction';

const OWNED_ITEM_IDS = new Set(['action_hug', 'action_high_five']);

it.each([
  { text: ' HIGH-FIVE! ', id: 'action_high_five', remainingText: '' },
  { text: 'hug 🎉🎉', id: 'action_hug', remainingText: '🎉🎉' },
  { text: 'hug! ❤️ :)', id: 'action_hug', remainingText: '❤️ :)' },
  { text: 'I need a hug.', id: 'action_hug', remainingText: 'I need a hug.' },
])('finds $id in "$text"', ({ text, id, remainingText }) => {
  expect(findNamedAction(text, OWNED_ITEM_IDS)).toMatchObject({ action: { id }, remainingText });
});

it('ignores a name inside a longer word', () => {
  expect(findNamedAction('huge', OWNED_ITEM_IDS)).toBeUndefined();
});

it('ignores an action that the user does not own', () => {
  expect(findNamedAction('fireworks', OWNED_ITEM_IDS)).toBeUndefined();
});
