import { isMessageType, type NewEvent, type ErrorCode, type PhotoMimeType } from '@poppet/core';

type Delivery =
  | { status: 'queued'; failureCount: number }
  /** Unless the server refused it, a failed event can still arrive. */
  | { status: 'failed'; errorCode: ErrorCode; isRefused: boolean };

export interface OutboxEntry {
  /** `photoUrl` is null until the photo is uploaded. */
  event: NewEvent;
  photoFile: { name: string; mime: PhotoMimeType } | null;
  /** The device's time. It orders nothing. */
  queuedAt: number;
  delivery: Delivery;
  /** Set until the first attempt starts. Until then the event cannot have reached the server. */
  isUnattempted?: true;
}

export function isGiftEvent({ type }: NewEvent): boolean {
  return type === 'gift' || type === 'gift_use';
}

export function isRefused({ delivery }: OutboxEntry): boolean {
  return delivery.status === 'failed' && delivery.isRefused;
}

/** Such an entry keeps its position in the queue, and is attempted until the server answers. */
export function isUnanswered({ delivery }: OutboxEntry): boolean {
  return delivery.status === 'failed' && ['offline', 'timeout'].includes(delivery.errorCode);
}

export function canStillArrive(entry: OutboxEntry): boolean {
  return !entry.isUnattempted && !isRefused(entry);
}

/** The server can delete a message that arrives after all, but cannot take an item back. */
export function isCancelable(entry: OutboxEntry): boolean {
  return isMessageType(entry.event.type) || !canStillArrive(entry);
}
