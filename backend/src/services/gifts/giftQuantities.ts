import { AppError, subtractGift, type EventKey } from '@poppet/core';
import type { StoredOwnership } from '../../database/documents';
import { addAppliedClientId } from '../catalog/ownership';

export type GiftEvent = EventKey & { senderId: string; itemId: string } & (
    | { type: 'gift'; giftTo: string; body: string | null }
    | { type: 'gift_use'; giftTo: null; giftId?: string }
  );

/** Returns the sender's ownership after `event`. */
export function spendGift(ownership: StoredOwnership, event: GiftEvent): StoredOwnership {
  const remainingCount = subtractGift(ownership, event);
  if (!remainingCount) throw new AppError('gift_out_of_stock', `quantity of ${event.itemId} is 0`);

  return addAppliedClientId({ ...ownership, ...remainingCount }, event.clientId);
}
