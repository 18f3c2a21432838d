import {
  isConnectionError,
  isMessageType,
  type NewEvent,
  type ErrorCode,
  type MediaMimeType,
} from '@poppet/core';

type Delivery =
  | { status: 'queued'; failureCount: number }
  /** If `isRefused` is false, the server may have stored the event. */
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
  /** The device time, which is displayed but not used for ordering. */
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

/**
 * An entry that failed this way keeps its queue position, and is retried until the server responds.
 */
export function hasConnectionError({ delivery }: OutboxEntry): boolean {
  return delivery.status === 'failed' && isConnectionError(delivery.errorCode);
}

export function canStillArrive(entry: OutboxEntry): boolean {
  return !entry.isUnattempted && !isRefused(entry);
}

/**
 * A message is always cancelable, because the server deletes a late one. An item event is
 * cancelable only if the server cannot have stored it.
 */
export function isCancelable(entry: OutboxEntry): boolean {
  return isMessageType(entry.event.type) || !canStillArrive(entry);
}
