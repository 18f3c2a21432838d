import type { EventDocument } from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../outbox/outboxEntry';

/** `createdAt` of an unsent event is the device's time. It is only for display. */
export type TimelineEvent = EventDocument & {
  delivery: OutboxEntry['delivery'] | { status: 'sent' };
  /** The `FileStore` name of an unsent photo. */
  photoFileName: string | null;
};

export const toSentEvent = weakMapMemoize((event: EventDocument): TimelineEvent => ({
  ...event,
  delivery: { status: 'sent' },
  photoFileName: null,
}));

export const toUnsentEvent = weakMapMemoize(
  ({ event, queuedAt, delivery, photoFile }: OutboxEntry): TimelineEvent => ({
    ...event,
    createdAt: queuedAt,
    delivery,
    photoFileName: photoFile?.name ?? null,
  }),
);
