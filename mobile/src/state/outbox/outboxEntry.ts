import type { NewEvent, ErrorCode, PhotoMimeType } from '@poppet/core';

type Delivery =
  | { status: 'queued'; failureCount: number }
  /** Only a refused event can be discarded, because a write that timed out can still arrive. */
  | { status: 'failed'; errorCode: ErrorCode; isRefused: boolean };

export interface OutboxEntry {
  /** `photoUrl` is null until the photo is uploaded. */
  event: NewEvent;
  photoFile: { name: string; mime: PhotoMimeType } | null;
  /** The device's time. It orders nothing. */
  queuedAt: number;
  delivery: Delivery;
}

export function isGiftEvent({ type }: NewEvent): boolean {
  return type === 'gift' || type === 'gift_use';
}

export function isRefused({ delivery }: OutboxEntry): boolean {
  return delivery.status === 'failed' && delivery.isRefused;
}
