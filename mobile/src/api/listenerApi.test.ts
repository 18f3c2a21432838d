import { initializeApp } from 'firebase/app';
import { getFirestore, limit, onSnapshot, query, queryEqual } from 'firebase/firestore';
import { createListenerApi } from './listenerApi';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const listeners = createListenerApi(getFirestore(initializeApp({ projectId: 'demo-listeners' })));

// With the typing indicator, these limits keep the cost of opening a chat at 39 documents.
it.each([
  ['observeLatestEvents', 30],
  ['observeDeletedEvents', 8],
])('%s reads at most %i documents', (name, documentCount) => {
  listeners[name]('ann_theo', { onNext: jest.fn(), onError: jest.fn() });

  const [observedQuery] = onSnapshot.mock.lastCall;
  expect(queryEqual(observedQuery, query(observedQuery, limit(documentCount)))).toBe(true);
});
