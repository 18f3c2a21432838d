import {
  COMPANION_LIFETIME_HOURS,
  findCompanionName,
  getPurchasePrice,
  getSeparatePrice,
  listContainedItems,
  listGrantedItems,
  type CatalogItem,
  type GiftCount,
  type PackItem,
} from '@poppet/core';
import { SLOT_LABELS } from '../closet/slotLabels';
import { formatCoins } from './coins/coinText';

const KIND_LABELS = { action: 'Action', gift: 'Gift', mood: 'Mood', place: 'Place' };

export function getCategoryText(item: CatalogItem): string {
  if (item.kind === 'closet') return SLOT_LABELS[item.slot];
  if (item.kind === 'pack') return `Pack of ${item.packItemIds.length}`;
  return KIND_LABELS[item.kind];
}

export function getPackSaving(pack: PackItem, ownedItemIds: ReadonlySet<string>): number {
  return getSeparatePrice(pack, ownedItemIds) - getPurchasePrice(pack, ownedItemIds);
}

/** A gift that the user gave to themselves can be used but not sent, so it is counted apart. */
export function describeGiftCount({ quantity, readyQuantity }: GiftCount): string {
  if (readyQuantity === 0) return `${quantity} owned`;
  const readyText = `${readyQuantity} ready to use`;
  return quantity === 0 ? readyText : `${quantity} to send, ${readyText}`;
}

function describeGift(itemId: string): string {
  const companionName = findCompanionName(itemId);
  const text = 'Give it to a friend, or enjoy it yourself.';
  if (companionName === undefined) return text;
  return `${text} Once used, the ${companionName} stays in that chat for ${COMPANION_LIFETIME_HOURS} hours.`;
}

function describePack(pack: PackItem, ownedItemIds: ReadonlySet<string>): string {
  if (listGrantedItems(pack, ownedItemIds).length === 0) return 'You own everything in this pack.';

  const saving = getPackSaving(pack, ownedItemIds);
  const ownedNames = listContainedItems(pack)
    .filter(({ id }) => ownedItemIds.has(id))
    .map(({ name }) => name);
  if (ownedNames.length === 0) return `Save ${formatCoins(saving)} with this pack.`;

  const ownedText = `You already own ${ownedNames.join(', ')}.`;
  if (saving > 0) return `${ownedText} You still save ${formatCoins(saving)} on the rest.`;
  return `${ownedText} You pay only for the rest.`;
}

/** Returns the description under the preview of `item`. */
export function describeItem(item: CatalogItem, ownedItemIds: ReadonlySet<string>): string {
  switch (item.kind) {
    case 'action':
      return 'Send it in any chat, as often as you like.';
    case 'gift':
      return describeGift(item.id);
    case 'mood':
      return `Show your friends that you're feeling ${item.feeling}.`;
    case 'place':
      return item.nightChance > 0
        ? 'Move any chat here. It may be night!'
        : 'Move any chat here, as often as you like.';
    case 'closet':
      return 'Wear it whenever you like, in every chat.';
    case 'pack':
      return describePack(item, ownedItemIds);
  }
}
