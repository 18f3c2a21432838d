import type { EventDocument } from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyChange, type EventChange } from '../outbox/eventChange';
import type { OutboxEntry } from '../outbox/outboxEntry';

/** `createdAt` of an unsent event is the device's time. It is only for display. */
export type TimelineEvent = EventDocument & {
  delivery: OutboxEntry['delivery'] | { status: 'sent' };
  /** The user's unconfirmed changes. The other fields include those that are not refused. */
  changes?: EventChange[];
  /** The `FileStore` names of the photos or the recording of an unsent event. */
  fileNames?: string[];
};

export const toSentEvent = weakMapMemoize((event: EventDocument): TimelineEvent => ({
  ...event,
  delivery: { status: 'sent' },
}));

export const toUnsentEvent = weakMapMemoize(
  ({ event, queuedAt, delivery, files }: OutboxEntry): TimelineEvent => ({
    ...event,
    createdAt: queuedAt,
    delivery,
    fileNames: files.map(({ name }) => name),
  }),
);

/** The changes are separate parameters because they are the cache key. */
const applyChanges = weakMapMemoize(
  (event: TimelineEvent, ...changes: EventChange[]): TimelineEvent => ({
    ...changes.filter(({ errorCode }) => !errorCode).reduce(applyChange, event),
    changes,
  }),
);

/** Returns `event` with those of `allChanges` that belong to it. */
export function withChanges(event: TimelineEvent, allChanges: EventChange[]): TimelineEvent {
  if (allChanges.length === 0) return event;
  const changes = allChanges.filter(({ clientId }) => clientId === event.clientId);
  return changes.length === 0 ? event : applyChanges(event, ...changes);
}
