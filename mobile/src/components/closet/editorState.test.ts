import { DEFAULT_AVATAR } from '@poppet/core';
import { createEditorState, reduceEditorState } from './editorState';

const SELECT_BOB = { type: 'itemSelected', slot: 'hair', itemId: 'hair_bob' };
const SELECT_PINK = { type: 'colorSelected', slot: 'hair', colorId: 'pink' };

function applyActions(...actions) {
  return actions.reduce(reduceEditorState, createEditorState(DEFAULT_AVATAR));
}

it('undoes only the last change', () => {
  const { avatar } = applyActions(SELECT_BOB, SELECT_PINK, { type: 'undone' });

  expect(avatar).toMatchObject({ slots: { hair: 'hair_bob' }, colors: { hair: 'brown' } });
});

it('adds no undo step for the item that is already worn', () => {
  expect(applyActions(SELECT_BOB, SELECT_BOB).undoStack).toHaveLength(1);
});

it('ignores an undo without a change', () => {
  expect(applyActions({ type: 'undone' }).avatar).toBe(DEFAULT_AVATAR);
});

it('does not report a change made during a save as saved', () => {
  const state = applyActions({ type: 'saveStarted' }, SELECT_BOB, { type: 'saveSucceeded' });

  expect(state.saveStatus).toBe('unsaved');
});

it('opens the slot of an item from the Store', () => {
  const state = applyActions({ type: 'storeItemSelected', itemId: 'headwear_crown' });

  expect(state).toMatchObject({
    panelId: 'headwear',
    avatar: { slots: { headwear: 'headwear_crown' } },
  });
});

it.each([
  ['admire', SELECT_BOB],
  ['twirl', { type: 'itemSelected', slot: 'top', itemId: 'top_tuxedo' }],
])('reacts with %s to %j', (expected, action) => {
  expect(applyActions(action).reaction).toBe(expected);
});

it('toggles face details independently', () => {
  const [freckles, dimples, scar] = ['freckles', 'dimples', 'scar'].map(name => ({
    type: 'itemSelected',
    slot: 'faceDetails',
    itemId: `face_detail_${name}`,
  }));

  const { avatar } = applyActions(freckles, dimples, scar, freckles);

  expect(avatar.slots.faceDetails).toEqual(['face_detail_dimples', 'face_detail_scar']);
});

it('can undo the choice of another starter after an edit', () => {
  const selectStarter = { type: 'starterSelected', avatar: DEFAULT_AVATAR };

  const { avatar } = applyActions(selectStarter, SELECT_BOB, selectStarter, { type: 'undone' });

  expect(avatar.slots.hair).toBe('hair_bob');
});
