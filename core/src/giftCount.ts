import type { OwnershipDocument } from './documents/economy';
import type { EventDocument } from './documents/event';

export type GiftCount = Pick<OwnershipDocument, 'quantity' | 'readyQuantity'>;

/** Returns the sender's count after a `gift` or `gift_use` event, or null if it is out of stock. */
export function subtractGift(
  { quantity, readyQuantity }: GiftCount,
  { type, senderId, giftTo }: Pick<EventDocument, 'type' | 'senderId' | 'giftTo'>,
): GiftCount | null {
  if (type === 'gift_use' && readyQuantity > 0) {
    return { quantity, readyQuantity: readyQuantity - 1 };
  }
  if (quantity === 0) return null;

  const isForSender = giftTo === senderId;
  return { quantity: quantity - 1, readyQuantity: isForSender ? readyQuantity + 1 : readyQuantity };
}
