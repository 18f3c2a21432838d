import type { OwnershipDocument } from './documents/economy';
import type { EventDocument } from './documents/event';

/**
 * The length limit of each gift id list. A gift whose id is dropped is usable only from the
 * Inventory.
 */
const MAX_GIFT_ID_COUNT = 100;

export type GiftCount = Pick<
  OwnershipDocument,
  'quantity' | 'readyQuantity' | 'receivedGiftIds' | 'readyGiftIds'
>;

type GiftEvent = Pick<EventDocument, 'type' | 'clientId' | 'senderId' | 'giftTo'> & {
  giftId?: string;
};

function appendGiftId(giftIds: string[] = [], giftId: string): string[] {
  return [...giftIds, giftId].slice(-MAX_GIFT_ID_COUNT);
}

/** Removes `giftId`, which defaults to the oldest. */
function removeGiftId(giftIds: string[], giftId = giftIds[0]): string[] {
  return giftIds.filter(id => id !== giftId);
}

/** True while the gift of the event `giftId` is neither used nor passed on. */
export function hasGift({ receivedGiftIds = [], readyGiftIds = [] }: GiftCount, giftId: string) {
  return receivedGiftIds.includes(giftId) || readyGiftIds.includes(giftId);
}

export function addReceivedGift(count: GiftCount, giftId: string): GiftCount {
  const receivedGiftIds = appendGiftId(count.receivedGiftIds, giftId);
  return { ...count, quantity: count.quantity + 1, receivedGiftIds };
}

/** Subtracts the gift `giftId`. Without `giftId`, it subtracts a ready gift if there is one. */
function subtractUsedGift(count: GiftCount, giftId: string | undefined): GiftCount | null {
  const { quantity, readyQuantity, receivedGiftIds = [], readyGiftIds = [] } = count;
  if (giftId !== undefined && !hasGift(count, giftId)) return null;

  const isReady = giftId === undefined ? readyQuantity > 0 : readyGiftIds.includes(giftId);
  if (isReady) {
    return {
      ...count,
      readyQuantity: readyQuantity - 1,
      readyGiftIds: removeGiftId(readyGiftIds, giftId),
    };
  }
  if (quantity === 0) return null;
  return {
    ...count,
    quantity: quantity - 1,
    receivedGiftIds: removeGiftId(receivedGiftIds, giftId),
  };
}

/** Subtracts a purchased gift if there is one, and otherwise the oldest received gift. */
function subtractSentGift(count: GiftCount, event: GiftEvent): GiftCount | null {
  const { quantity, readyQuantity, receivedGiftIds = [], readyGiftIds } = count;
  if (quantity === 0) return null;

  const hasBoughtGift = quantity > receivedGiftIds.length;
  return {
    ...count,
    quantity: quantity - 1,
    receivedGiftIds: hasBoughtGift ? receivedGiftIds : removeGiftId(receivedGiftIds),
    ...(event.giftTo === event.senderId && {
      readyQuantity: readyQuantity + 1,
      readyGiftIds: appendGiftId(readyGiftIds, event.clientId),
    }),
  };
}

/** Returns the sender's count after a `gift` or `gift_use` event, or null if it is out of stock. */
export function subtractGift(count: GiftCount, event: GiftEvent): GiftCount | null {
  return event.type === 'gift_use'
    ? subtractUsedGift(count, event.giftId)
    : subtractSentGift(count, event);
}
