import { buildEvent } from '../../../state/testing/documents';
import { toSentEvent } from '../../../state/timeline/timelineEvent';
import { findRowIndex, foldActions } from './foldActions';

const POKE = { type: 'action', itemId: 'action_poke' };

/** `fieldsList` is newest first. Returns the number of events in each row. */
function getRowSizes(fieldsList, options = {}) {
  const events = fieldsList.map((fields, index) =>
    toSentEvent(buildEvent({ ...fields, clientId: String(index), createdAt: 100 - index })),
  );
  const { rowEvents, foldedRuns } = foldActions(events, { unfoldedIds: new Set(), ...options });
  return rowEvents.map(({ clientId }) => foldedRuns.get(clientId)?.length ?? 1);
}

it('folds three actions of either member, but not two', () => {
  expect(getRowSizes([POKE, { ...POKE, senderId: 'ann' }, POKE, {}, POKE, POKE])).toEqual([
    3, 1, 1, 1,
  ]);
});

it.each([{ reactions: { ann: '❤️' } }, { replyToId: 'event-1' }])(
  'keeps the row of an action with %j',
  fields => {
    expect(getRowSizes([POKE, POKE, POKE, { ...POKE, ...fields }])).toEqual([3, 1]);
  },
);

it('does not fold across the unread divider', () => {
  expect(getRowSizes([POKE, POKE, POKE, POKE], { firstUnreadId: '2' })).toEqual([3, 1]);
});

it('leaves a run unfolded when another action joins it', () => {
  expect(getRowSizes([POKE, POKE, POKE, POKE], { unfoldedIds: new Set(['1']) })).toEqual([
    1, 1, 1, 1,
  ]);
});

it('finds the row of an event inside a folded run', () => {
  const events = [{}, POKE, POKE, POKE].map((fields, index) =>
    toSentEvent(buildEvent({ ...fields, clientId: String(index), createdAt: 100 - index })),
  );
  const timeline = foldActions(events, { unfoldedIds: new Set() });

  expect(findRowIndex(timeline, '3')).toBe(1);
});
