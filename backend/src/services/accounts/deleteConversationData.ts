import { getPartnerId } from '@poppet/core';
import type { QueryDocumentSnapshot, DocumentSnapshot } from 'firebase-admin/firestore';
import { forEachPage, splitIntoBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import type { StoredConversation, StoredEvent, StoredUser } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import {
  clearEventContent,
  hasUserContent,
  refreshAfterRemoval,
} from '../conversations/deleteEvent';
import { retainEventContent } from '../evidence/retainedEvents';
import { deleteMediaFile } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';
import { replaceEventPush } from '../notifications/sendEventPush';
import { findActiveUser } from '../users/users';

const CONCURRENT_CONVERSATION_COUNT = 25;

/** Deletes the conversation document last, because a resumed deletion queries for it. */
export async function deleteConversation(database: Database, conversationId: string) {
  await forEachPage(database.getEvents(conversationId), async documents => {
    const events = documents.map(snapshot => snapshot.data());
    await Promise.all(
      events.flatMap(event =>
        getEventMediaIds(event).map(id => deleteMediaFile(database, event.senderId, id)),
      ),
    );
  });
  const conversationRef = database.conversations.doc(conversationId);
  for (const collection of await conversationRef.listCollections()) {
    await database.firestore.recursiveDelete(collection);
  }
  await conversationRef.delete();
}

async function eraseSentContent(
  context: ServiceContext,
  snapshot: QueryDocumentSnapshot<StoredConversation>,
  userId: string,
): Promise<void> {
  const sentEvents = context.database.getEvents(snapshot.id).where('senderId', '==', userId);
  let newestEvent: StoredEvent | undefined;
  await forEachPage(sentEvents.orderBy('createdAt'), async documents => {
    const events = documents.map(document => document.data());
    newestEvent = events.at(-1) ?? newestEvent;
    await Promise.all(
      events.filter(hasUserContent).map(async event => {
        await retainEventContent(context, snapshot.data(), event);
        await clearEventContent(context, event);
      }),
    );
  });
  if (!newestEvent) return;

  const conversation = await refreshAfterRemoval(context, newestEvent);
  if (conversation) await replaceEventPush(context, { conversation, event: newestEvent });
}

/**
 * Deletes each conversation without an active partner. `erasesSentContent` applies to the others.
 */
export async function deleteConversationData(
  context: ServiceContext,
  { userId, erasesSentContent }: { userId: string; erasesSentContent: boolean },
): Promise<void> {
  const { database } = context;
  const { docs } = await database.conversations.where('memberIds', 'array-contains', userId).get();
  for (const snapshots of splitIntoBatches(docs, CONCURRENT_CONVERSATION_COUNT)) {
    const partnerRefs = snapshots.map(snapshot =>
      database.users.doc(getPartnerId(snapshot.data().memberIds, userId)),
    );
    const partners = (await database.firestore.getAll(
      ...partnerRefs,
    )) as DocumentSnapshot<StoredUser>[];
    const hasPartner = partners.map(partner => findActiveUser(partner) !== undefined);
    await Promise.all(
      snapshots.map((snapshot, index) =>
        retryOnConflict(async () => {
          if (!hasPartner[index]) await deleteConversation(database, snapshot.id);
          else if (erasesSentContent) await eraseSentContent(context, snapshot, userId);
        }),
      ),
    );
  }
}
