import { getPartnerId, type LastEvent } from '@poppet/core';
import type { Query, Timestamp } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database';
import type { StoredConversation, StoredEvent } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { retryOnConflict } from '../../database/writeConflicts';

type SummaryChanges = Partial<StoredConversation>;

async function findNewestEvent(events: Query<StoredEvent>): Promise<StoredEvent | undefined> {
  const { docs } = await events.orderBy('createdAt', 'desc').limit(1).get();
  return docs[0]?.data();
}

function buildLastEvent(event: StoredEvent): LastEvent<Timestamp> {
  const { clientId, senderId, type, body, itemId, giftTo, createdAt, deletedAt } = event;
  const lastEvent = { clientId, senderId, type, body, itemId, giftTo, createdAt };
  return deletedAt ? { ...lastEvent, deletedAt } : lastEvent;
}

export async function deriveLastEvent(events: Query<StoredEvent>): Promise<SummaryChanges> {
  const event = await findNewestEvent(events);
  return event ? { lastEvent: buildLastEvent(event), lastEventAt: event.createdAt } : {};
}

/** Skips a place whose `night` is undecided: the trigger of that event applies both together. */
export async function derivePlace(events: Query<StoredEvent>): Promise<SummaryChanges> {
  const event = await findNewestEvent(events.where('type', '==', 'place'));
  return event?.itemId && event.night !== null ? { placeId: event.itemId, night: event.night } : {};
}

export async function deriveUnread(
  events: Query<StoredEvent>,
  { memberIds, lastReadAt, unread }: StoredConversation,
  readerId: string,
): Promise<SummaryChanges> {
  const aggregate = await events
    .where('senderId', '==', getPartnerId(memberIds, readerId))
    .where('createdAt', '>', lastReadAt[readerId])
    .count()
    .get();
  return { unread: { ...unread, [readerId]: aggregate.data().count } };
}

/**
 * Applies the result of `deriveChanges` with a compare-and-set, and returns the conversation.
 * Values derived from older events cannot replace newer ones, whatever the order of the callers.
 */
export function updateSummary(
  database: Database,
  conversationId: string,
  deriveChanges: (conversation: StoredConversation) => Promise<SummaryChanges>,
): Promise<StoredConversation | undefined> {
  return retryOnConflict(async () => {
    const snapshot = await database.conversations.doc(conversationId).get();
    const conversation = snapshot.data();
    if (!conversation) return undefined;

    const changes = await deriveChanges(conversation);
    const updatedConversation = { ...conversation, ...changes };
    if (!isDeepStrictEqual(updatedConversation, conversation)) {
      await snapshot.ref.update(withUpdateTime(changes), { lastUpdateTime: snapshot.updateTime });
    }
    return updatedConversation;
  });
}
