import { getUtcDay, type DaysTogether } from '@poppet/core';
import type { Query, Timestamp } from 'firebase-admin/firestore';
import type { StoredConversation, StoredEvent } from '../../database/documents';

type SentEvent = Pick<StoredEvent, 'senderId' | 'createdAt'>;
type Changes = Pick<StoredConversation, 'daysTogether'>;

const NO_DAYS: DaysTogether = { count: 0, lastSentDays: {} };

function addEvent(days: DaysTogether, { senderId, createdAt }: SentEvent): DaysTogether {
  const day = getUtcDay(createdAt.toMillis());
  if (day <= (days.lastSentDays[senderId] ?? -1)) return days;
  const hasPartnerSent = Object.values(days.lastSentDays).includes(day);
  return {
    count: days.count + Number(hasPartnerSent),
    lastSentDays: { ...days.lastSentDays, [senderId]: day },
  };
}

/** `events` are oldest first. Is idempotent for each event, and skips a match chat. */
export function addToDaysTogether(conversation: StoredConversation, events: SentEvent[]): Changes {
  if (conversation.isMatch || events.length === 0) return {};
  return { daysTogether: events.reduce(addEvent, conversation.daysTogether ?? NO_DAYS) };
}

export async function listSentEvents(events: Query<StoredEvent>): Promise<SentEvent[]> {
  const { docs } = await events.orderBy('createdAt').get();
  return docs.map(snapshot => snapshot.data());
}

/**
 * Adds the events from `conversation.lastEventAt` to `until`. Reads nothing if that day is counted.
 */
export async function deriveDaysTogether(
  events: Query<StoredEvent>,
  conversation: StoredConversation,
  until: Timestamp,
): Promise<Changes> {
  const { daysTogether, isMatch, lastEventAt, memberIds } = conversation;
  const day = getUtcDay(until.toMillis());
  const isDayCounted = memberIds.every(userId => daysTogether?.lastSentDays[userId] === day);
  if (isMatch || isDayCounted || until <= lastEventAt) return {};

  const newEvents = events.where('createdAt', '>', lastEventAt).where('createdAt', '<=', until);
  return addToDaysTogether(conversation, await listSentEvents(newEvents));
}
