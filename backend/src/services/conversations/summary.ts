import { getPartnerId, isCompanionEvent, type LastEvent } from '@poppet/core';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/database';
import type { StoredConversation, StoredEvent } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { addToDaysTogether, deriveDaysTogether } from './daysTogether';
import { applyEventEffect, TYPES_WITH_EFFECTS } from './eventEffects';
import { deriveSendWindow, incrementSendWindow } from './sendRate';

// The summary in a conversation document covers the events up to its `lastEventAt`.
type SummaryChanges = Partial<StoredConversation>;

async function findNewestEvents(events: Query<StoredEvent>, count: number): Promise<StoredEvent[]> {
  const { docs } = await events.orderBy('createdAt', 'desc').limit(count).get();
  return docs.map(snapshot => snapshot.data());
}

function buildLastEvent(event: StoredEvent): LastEvent<Timestamp> {
  const { clientId, senderId, type, body, itemId, giftTo, createdAt, deletedAt } = event;
  const album = event.extraPhotoUrls && { extraPhotoUrls: event.extraPhotoUrls };
  const lastEvent = { clientId, senderId, type, body, itemId, giftTo, createdAt, ...album };
  const moderation = event.isModerated && { isModerated: event.isModerated };
  return deletedAt ? { ...lastEvent, deletedAt, ...moderation } : lastEvent;
}

/** Skips a place whose `night` is undecided: the trigger of that event applies both together. */
function getPlaceChanges(event: StoredEvent | undefined): SummaryChanges {
  if (event?.type !== 'place' || event.night === null) return {};
  return { placeId: event.itemId, night: event.night };
}

/** Gives each sender the companion of their last such event in `events`, which are oldest first. */
function getCompanionChanges(
  { status, companions }: StoredConversation,
  events: StoredEvent[],
): SummaryChanges {
  const entries = events
    .filter(isCompanionEvent)
    .map(({ senderId, itemId, createdAt }) => [senderId, { itemId, usedAt: createdAt }] as const);
  if (status !== 'active' || entries.length === 0) return {};
  return { companions: { ...companions, ...Object.fromEntries(entries) } };
}

/** Counts the partner's events that `readerId` has not read, without the deleted ones. */
export async function countUnreadEvents(
  events: Query<StoredEvent>,
  { memberIds, lastReadAt, lastEventAt }: StoredConversation,
  readerId: string,
): Promise<number> {
  const readAt = lastReadAt[readerId] ?? Timestamp.fromMillis(0);
  if (readAt >= lastEventAt) return 0;

  const unreadEvents = events
    .where('senderId', '==', getPartnerId(memberIds, readerId))
    .where('createdAt', '>', readAt)
    .where('createdAt', '<=', lastEventAt);
  const [total, deleted] = await Promise.all([
    unreadEvents.count().get(),
    unreadEvents.where('deletedAt', '>', Timestamp.fromMillis(0)).count().get(),
  ]);
  return total.data().count - deleted.data().count;
}

/** Derives the whole summary from the stored events, and repairs what a lost trigger left out. */
async function deriveSummary(
  context: ServiceContext,
  events: Query<StoredEvent>,
  conversation: StoredConversation,
): Promise<SummaryChanges> {
  const [newestEvent] = await findNewestEvents(events, 1);
  if (!newestEvent) return {};

  const { docs } = await events
    .where('type', 'in', [...TYPES_WITH_EFFECTS, 'gift_use'])
    .where('createdAt', '>', conversation.lastEventAt)
    .orderBy('createdAt', 'desc')
    .get();
  const skippedEvents = docs.map(snapshot => snapshot.data());
  await Promise.all(skippedEvents.map(event => applyEventEffect(context, event)));

  const lastEventAt = newestEvent.createdAt;
  const countUnread = async (userId: string) =>
    [userId, await countUnreadEvents(events, { ...conversation, lastEventAt }, userId)] as const;
  const [[placeEvent], unreadCounts, dayChanges] = await Promise.all([
    findNewestEvents(events.where('type', '==', 'place'), 1),
    Promise.all(conversation.memberIds.map(countUnread)),
    deriveDaysTogether(events, conversation, lastEventAt),
  ]);
  return {
    ...getPlaceChanges(placeEvent),
    ...getCompanionChanges(conversation, [...skippedEvents].reverse()),
    ...dayChanges,
    lastEvent: buildLastEvent(newestEvent),
    lastEventAt,
    unread: Object.fromEntries(unreadCounts),
  };
}

/** Returns the summary with `event`, the only event after `lastEventAt`. Reads no document. */
function appendEvent(conversation: StoredConversation, event: StoredEvent): SummaryChanges {
  const { memberIds, unread, lastReadAt, sendWindows } = conversation;
  const readerId = getPartnerId(memberIds, event.senderId);
  const readAt = lastReadAt[readerId];
  const isUnread = !event.deletedAt && !(readAt && readAt >= event.createdAt);
  return {
    ...getPlaceChanges(event),
    ...getCompanionChanges(conversation, [event]),
    ...addToDaysTogether(conversation, [event]),
    lastEvent: buildLastEvent(event),
    lastEventAt: event.createdAt,
    unread: { ...unread, [readerId]: (unread[readerId] ?? 0) + Number(isUnread) },
    sendWindows: { ...sendWindows, [event.senderId]: incrementSendWindow(conversation, event) },
  };
}

/**
 * Costs two reads if `event` is the only one after `lastEventAt`, and derives the summary
 * otherwise.
 */
export function addEventToSummary(context: ServiceContext, event: StoredEvent) {
  const events = context.database.getEvents(event.conversationId);
  return updateSummary(context.database, event.conversationId, async conversation => {
    const laterEvents = events.where('createdAt', '>', conversation.lastEventAt);
    const [newestEvent, secondEvent] = await findNewestEvents(laterEvents, 2);
    if (newestEvent?.clientId === event.clientId && !secondEvent) {
      return appendEvent(conversation, newestEvent);
    }

    const changes = await deriveSummary(context, events, conversation);
    const sendWindow = await deriveSendWindow(events, { ...conversation, ...changes }, event);
    return {
      ...changes,
      sendWindows: { ...conversation.sendWindows, [event.senderId]: sendWindow },
    };
  });
}

/**
 * Updates the summary after a change to `event`, or to several of its sender's that end with it.
 */
export function refreshSummary(
  context: ServiceContext,
  { conversationId, senderId, createdAt }: StoredEvent,
  change: 'edit' | 'removal',
) {
  const events = context.database.getEvents(conversationId);
  return updateSummary(context.database, conversationId, async conversation => {
    const { lastEvent, lastEventAt, memberIds, unread } = conversation;
    // The event's trigger can be about to write the former content, and this write makes it retry.
    if (!lastEvent || createdAt > lastEventAt) return deriveSummary(context, events, conversation);

    const readerId = getPartnerId(memberIds, senderId);
    const [currentEvent, unreadCount] = await Promise.all([
      events
        .doc(lastEvent.clientId)
        .get()
        .then(snapshot => snapshot.data()),
      change === 'removal' ? countUnreadEvents(events, conversation, readerId) : unread[readerId],
    ]);
    return {
      lastEvent: currentEvent ? buildLastEvent(currentEvent) : lastEvent,
      unread: { ...unread, [readerId]: unreadCount ?? 0 },
    };
  });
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
