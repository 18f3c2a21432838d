import type { StoredEvent } from '../database/documents';
import { indexEvent } from '../services/search/indexEvent';
import type { Migration } from './migration';

export const indexMessages: Migration<StoredEvent> = {
  name: 'indexMessages',
  getDocuments: database => database.allEvents,
  migrateDocument: ({ database }, snapshot) => indexEvent(database, snapshot.data()),
};
