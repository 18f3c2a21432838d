/** Within this time of `enqueuedAt`, a user's `joinMatchQueue` call can still be running. */
const SIMULTANEOUS_JOIN_MS = 1000;

interface QueueEntry {
  userId: string;
  enqueuedAtMs: number;
}

/**
 * Returns the other users of `queue`, which is sorted oldest first, in the order that the caller
 * tries them. Simultaneous callers would all compete for the oldest of them, so each starts with
 * its neighbor: first with second, third with fourth, as repeatedly pairing the two oldest would.
 */
export function orderCandidates(queue: QueueEntry[], callerId: string): string[] {
  const caller = queue.find(({ userId }) => userId === callerId);
  if (!caller) return [];

  const earlierEntries = queue.filter(
    ({ enqueuedAtMs }) => caller.enqueuedAtMs - enqueuedAtMs >= SIMULTANEOUS_JOIN_MS,
  );
  const simultaneousEntries = queue.slice(earlierEntries.length);
  const getPairIndex = (entry: QueueEntry) => Math.floor(simultaneousEntries.indexOf(entry) / 2);
  const getDistance = (entry: QueueEntry) => Math.abs(getPairIndex(entry) - getPairIndex(caller));
  const nearestEntries = simultaneousEntries.toSorted(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return [...earlierEntries, ...nearestEntries]
    .map(({ userId }) => userId)
    .filter(userId => userId !== callerId);
}
