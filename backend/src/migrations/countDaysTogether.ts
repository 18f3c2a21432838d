import type { StoredConversation } from '../database/documents';
import { addToDaysTogether, listSentEvents } from '../services/conversations/daysTogether';
import { updateSummary } from '../services/conversations/summary';
import type { Migration } from './migration';

/** Counts the days of the events that were stored before the summary had a count. */
export const countDaysTogether: Migration<StoredConversation> = {
  name: 'countDaysTogether',
  getDocuments: database => database.conversations,
  async migrateDocument({ database }, { id }) {
    await updateSummary(database, id, async ({ daysTogether: _daysTogether, ...conversation }) => {
      const events = database.getEvents(id).where('createdAt', '<=', conversation.lastEventAt);
      return addToDaysTogether(conversation, await listSentEvents(events));
    });
  },
};
