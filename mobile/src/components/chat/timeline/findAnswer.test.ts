import { findAnswer } from './findAnswer';

const OWNED_ITEM_IDS = new Set(['action_hug', 'action_high_five']);

it('answers with the same action', () => {
  expect(findAnswer('action_hug', OWNED_ITEM_IDS).id).toBe('action_hug');
});

it('answers an action that the user does not own with one of its group', () => {
  expect(findAnswer('action_fireworks', OWNED_ITEM_IDS).id).toBe('action_high_five');
});

it('has no answer to an unknown action', () => {
  expect(findAnswer('action_unreleased', OWNED_ITEM_IDS)).toBeUndefined();
});
