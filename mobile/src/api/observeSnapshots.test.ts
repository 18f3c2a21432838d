import { onSnapshot, Timestamp } from 'firebase/firestore';
import { observeCollection, observeDocument, observeLiveWrites } from './observeSnapshots';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

function buildDocumentSnapshot({ fromCache = false, fields = {} }) {
  return { id: 'first', metadata: { fromCache }, exists: () => true, data: () => fields };
}

function buildQuerySnapshot({ fromCache = false, hasChange = true }) {
  const doc = buildDocumentSnapshot({});
  return {
    metadata: { fromCache },
    docs: [doc],
    docChanges: () => (hasChange ? [{ type: 'modified', doc }] : []),
  };
}

function getReports(observe, snapshots) {
  const onNext = jest.fn();
  observe({}, { onNext, onError: jest.fn() });
  for (const snapshot of snapshots) onSnapshot.mock.lastCall[2].next(snapshot);
  return onNext.mock.calls.map(([value]) => value);
}

it('reports nothing from the cache before the server has answered', () => {
  expect(getReports(observeCollection, [buildQuerySnapshot({ fromCache: true })])).toEqual([]);
});

it('reports the whole result when the server confirms the cache', () => {
  const updates = getReports(observeCollection, [
    buildQuerySnapshot({ fromCache: true }),
    buildQuerySnapshot({ hasChange: false }),
  ]);

  expect(updates).toEqual([{ kind: 'initial', documents: [{ id: 'first' }], removedIds: [] }]);
});

it('distinguishes the first update after a disconnect from live ones', () => {
  const change = buildQuerySnapshot({});
  const disconnect = buildQuerySnapshot({ fromCache: true, hasChange: false });

  const updates = getReports(observeCollection, [change, change, disconnect, change, change]);

  expect(updates.map(({ kind }) => kind)).toEqual(['initial', 'live', 'catch_up', 'live']);
});

it('does not report an existing document as a live write', () => {
  const snapshot = buildDocumentSnapshot({});

  expect(getReports(observeLiveWrites, [snapshot, snapshot])).toHaveLength(1);
});

it('converts nested timestamps to milliseconds', () => {
  const fields = {
    lastReadAt: { ann: Timestamp.fromMillis(1500) },
    memberIds: ['ann'],
    mood: null,
  };

  const documents = getReports(observeDocument, [buildDocumentSnapshot({ fields })]);

  expect(documents).toEqual([{ lastReadAt: { ann: 1500 }, memberIds: ['ann'], mood: null }]);
});
