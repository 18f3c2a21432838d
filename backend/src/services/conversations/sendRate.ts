import { AppError, MAX_EVENTS_PER_MINUTE, type SendWindow } from '@poppet/core';
import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import type { StoredConversation, StoredEvent } from '../../database/documents';

type StoredSendWindow = SendWindow<Timestamp>;

const WINDOW_MS = 60_000;

/** A window with more than MAX_EVENTS_PER_MINUTE events, after a burst, is longer in proportion. */
function getEndTimeMs({ startedAt, eventCount }: StoredSendWindow): number {
  return startedAt.toMillis() + WINDOW_MS * Math.max(1, eventCount / MAX_EVENTS_PER_MINUTE);
}

function findOpenWindow({ sendWindows }: StoredConversation, senderId: string, timeMs: number) {
  const window = sendWindows?.[senderId];
  return window && timeMs < getEndTimeMs(window) ? window : undefined;
}

/** Matches the events that the sender of `event` stored in the minute that ends with it. */
function queryPrecedingMinute(
  events: Query<StoredEvent>,
  { senderId, createdAt, clientId }: StoredEvent,
) {
  return events
    .where('senderId', '==', senderId)
    .where('createdAt', '>', Timestamp.fromMillis(createdAt.toMillis() - WINDOW_MS))
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId())
    .endAt(createdAt, clientId);
}

/** Returns the sender's window with `event` added, without reading a document. */
export function incrementSendWindow(
  conversation: StoredConversation,
  { senderId, createdAt }: StoredEvent,
): StoredSendWindow {
  const window = findOpenWindow(conversation, senderId, createdAt.toMillis());
  return { startedAt: window?.startedAt ?? createdAt, eventCount: (window?.eventCount ?? 0) + 1 };
}

/** Counts the window of the sender of `event` again, up to `conversation.lastEventAt`. */
export async function deriveSendWindow(
  events: Query<StoredEvent>,
  conversation: StoredConversation,
  event: StoredEvent,
): Promise<StoredSendWindow> {
  const startedAt =
    findOpenWindow(conversation, event.senderId, event.createdAt.toMillis())?.startedAt ??
    (await queryPrecedingMinute(events, event).limit(1).get()).docs[0]?.data().createdAt ??
    event.createdAt;
  const aggregate = await events
    .where('senderId', '==', event.senderId)
    .where('createdAt', '>=', startedAt)
    .where('createdAt', '<=', conversation.lastEventAt)
    .count()
    .get();
  return { startedAt, eventCount: aggregate.data().count };
}

/** Returns true for an event of a burst that the rules allowed before the window was counted. */
export async function isAboveSendRate(
  events: Query<StoredEvent>,
  conversation: StoredConversation,
  event: StoredEvent,
): Promise<boolean> {
  const windowCount = conversation.sendWindows?.[event.senderId]?.eventCount ?? 0;
  if (windowCount <= MAX_EVENTS_PER_MINUTE) return false;
  const aggregate = await queryPrecedingMinute(events, event).count().get();
  return aggregate.data().count > MAX_EVENTS_PER_MINUTE;
}

/** The check that the rules make for a write at `timeMs`. */
export function assertSendWindowNotFull(
  conversation: StoredConversation,
  senderId: string,
  timeMs: number,
): void {
  const eventCount = findOpenWindow(conversation, senderId, timeMs)?.eventCount ?? 0;
  if (eventCount >= MAX_EVENTS_PER_MINUTE) {
    throw new AppError('send_rate_exceeded', `user ${senderId} sent ${eventCount} recent events`);
  }
}
