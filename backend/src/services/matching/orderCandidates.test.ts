import { orderCandidates } from './orderCandidates';

function buildQueue(enqueueTimes) {
  return Object.entries(enqueueTimes).map(([userId, enqueuedAtMs]) => ({ userId, enqueuedAtMs }));
}

it('starts with the users who were already waiting, oldest first', () => {
  const queue = buildQueue({ ann: 0, bob: 1000, cat: 5000, dan: 5001 });

  expect(orderCandidates(queue, 'dan')).toEqual(['ann', 'bob', 'cat']);
});

it('gives simultaneous callers first candidates that do not compete', () => {
  const queue = buildQueue({ ann: 0, bob: 1, cat: 2, dan: 3 });

  const firstCandidates = queue.map(({ userId }) => orderCandidates(queue, userId)[0]);

  expect(firstCandidates).toEqual(['bob', 'ann', 'dan', 'cat']);
});

it('continues with the nearest simultaneous callers', () => {
  const queue = buildQueue({ ann: 0, bob: 1, cat: 2, dan: 3, eve: 4, fay: 5 });

  expect(orderCandidates(queue, 'fay')).toEqual(['eve', 'cat', 'dan', 'ann', 'bob']);
});

it('has no candidate for a caller who is no longer waiting', () => {
  expect(orderCandidates(buildQueue({ ann: 0 }), 'bob')).toEqual([]);
});
