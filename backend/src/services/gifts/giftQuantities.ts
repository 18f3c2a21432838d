import { AppError, type EventContent } from '@poppet/core';
import type { StoredOwnership } from '../../database/documents';

const MAX_APPLIED_CLIENT_ID_COUNT = 50;

export interface GiftEvent extends Pick<EventContent, 'giftTo'> {
  type: 'gift' | 'gift_use';
  conversationId: string;
  clientId: string;
  senderId: string;
  itemId: string;
}

function getRemainingQuantities({ quantity, readyQuantity }: StoredOwnership, event: GiftEvent) {
  if (event.type === 'gift_use' && readyQuantity > 0) {
    return { quantity, readyQuantity: readyQuantity - 1 };
  }
  if (quantity === 0) throw new AppError('gift_out_of_stock', `quantity of ${event.itemId} is 0`);

  const isForSender = event.giftTo === event.senderId;
  return { quantity: quantity - 1, readyQuantity: isForSender ? readyQuantity + 1 : readyQuantity };
}

/** Returns the sender's ownership after `event`. */
export function spendGift(ownership: StoredOwnership, event: GiftEvent): StoredOwnership {
  const appliedClientIds = [...ownership.appliedClientIds, event.clientId];
  return {
    ...ownership,
    ...getRemainingQuantities(ownership, event),
    appliedClientIds: appliedClientIds.slice(-MAX_APPLIED_CLIENT_ID_COUNT),
  };
}
