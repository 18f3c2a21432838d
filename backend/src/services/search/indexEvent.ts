import { buildSearchIndex } from '@poppet/core';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';

function isIndexed(event: StoredEvent): boolean {
  return isDeepStrictEqual(event.search ?? null, buildSearchIndex(event));
}

/**
 * Corrects the `search` field of an event. The app writes that field with the event, so this reads
 * and writes only for an event from an older release.
 */
export async function indexEvent(database: Database, event: StoredEvent): Promise<void> {
  if (isIndexed(event)) return;

  // The text can have been edited or deleted since `event` was read.
  await retryOnConflict(async () => {
    const snapshot = await database.getEvents(event.conversationId).doc(event.clientId).get();
    const currentEvent = snapshot.data();
    if (!currentEvent || isIndexed(currentEvent)) return;
    const search = buildSearchIndex(currentEvent);
    await snapshot.ref.update({ search }, { lastUpdateTime: snapshot.updateTime });
  });
}

/** Removes `search` from a copy of an event, so that a list of copies fits in one document. */
export function omitSearchIndex({ search: _search, ...event }: StoredEvent): StoredEvent {
  return event;
}
