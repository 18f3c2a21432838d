import { AppError, subtractGift, type EventContent } from '@poppet/core';
import type { StoredOwnership } from '../../database/documents';
import { addAppliedClientId } from '../catalog/ownership';

export interface GiftEvent extends Pick<EventContent, 'giftTo'> {
  type: 'gift' | 'gift_use';
  conversationId: string;
  clientId: string;
  senderId: string;
  itemId: string;
}

/** Returns the sender's ownership after `event`. */
export function spendGift(ownership: StoredOwnership, event: GiftEvent): StoredOwnership {
  const remainingCount = subtractGift(ownership, event);
  if (!remainingCount) throw new AppError('gift_out_of_stock', `quantity of ${event.itemId} is 0`);

  return addAppliedClientId({ ...ownership, ...remainingCount }, event.clientId);
}
