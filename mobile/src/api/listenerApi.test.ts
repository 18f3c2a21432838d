import { initializeApp } from 'firebase/app';
import { getFirestore, limit, onSnapshot, query, queryEqual } from 'firebase/firestore';
import { createListenerApi } from './listenerApi';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const listeners = createListenerApi(getFirestore(initializeApp({ projectId: 'demo-listeners' })));

it('reads at most 30 of the latest events', () => {
  listeners.observeLatestEvents('ann_theo', { onNext: jest.fn(), onError: jest.fn() });

  const [observedQuery] = onSnapshot.mock.lastCall;
  expect(queryEqual(observedQuery, query(observedQuery, limit(30)))).toBe(true);
});
