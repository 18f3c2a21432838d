import { isMessageType, type NewEvent, type ErrorCode, type MediaMimeType } from '@poppet/core';

type Delivery =
  | { status: 'queued'; failureCount: number }
  /** Unless the server refused it, a failed event can still arrive. */
  | { status: 'failed'; errorCode: ErrorCode; isRefused: boolean };

export interface OutboxFile {
  /** Its name in the `FileStore`. */
  name: string;
  mime: MediaMimeType;
}

export interface OutboxEntry {
  event: NewEvent;
  /** Uploaded in order. `event` gains the URL of each, so no file is uploaded twice. */
  files: OutboxFile[];
  /** The device's time. It orders nothing. */
  queuedAt: number;
  delivery: Delivery;
  /** Set until the first attempt starts. Until then the event cannot have reached the server. */
  isUnattempted?: true;
}

/** Returns `event` with the URL of its next file. */
export function addMediaUrl(event: NewEvent, url: string): NewEvent {
  if (event.type === 'voice' && event.voice) return { ...event, voice: { ...event.voice, url } };
  if (event.type !== 'photo') return event;
  if (event.photoUrl === null) return { ...event, photoUrl: url };
  return { ...event, extraPhotoUrls: [...(event.extraPhotoUrls ?? []), url] };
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
