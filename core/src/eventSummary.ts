import { findItem } from './catalog/catalog';
import type { LastEvent } from './documents/conversation';

export const UNKNOWN_ITEM_TEXT = 'Update Poppet to see this';

export type DescribableEvent = Omit<LastEvent<unknown>, 'clientId' | 'createdAt'>;

/** The member of the conversation who reads the text. */
export interface EventViewer {
  userId: string;
  partnerName: string;
}

/** Returns what the sender did, without a subject, or null if the item is unknown. */
function getPredicate(event: DescribableEvent, viewer: EventViewer): string | null {
  if (event.deletedAt) return 'unsent a message';
  if (event.type === 'photo') return 'sent a photo';

  const isOwnEvent = event.senderId === viewer.userId;
  const receiver = isOwnEvent ? viewer.partnerName : 'you';
  const possessive = isOwnEvent ? `${viewer.partnerName}'s` : 'your';
  const item = findItem(event.itemId);

  switch (item?.kind) {
    case 'action':
      return item.sentence
        .replace("{receiver's}", () => possessive)
        .replace('{receiver}', () => receiver);
    case 'gift':
      if (event.type === 'gift_use') return item.useSentence;
      if (event.giftTo !== event.senderId) return `sent ${receiver} ${item.nounPhrase}`;
      return `gave ${isOwnEvent ? 'yourself' : 'themselves'} ${item.nounPhrase}`;
    case 'mood':
      return `${isOwnEvent ? 'are' : 'is'} feeling ${item.feeling}`;
    case 'place':
      return `moved the chat to ${item.name}`;
    default:
      return null;
  }
}

/** Returns a full sentence, such as "Theo poked you". */
export function describeEvent(event: DescribableEvent, viewer: EventViewer): string {
  const subject = event.senderId === viewer.userId ? 'You' : viewer.partnerName;
  if (event.body !== null) return `${subject}: ${event.body}`;

  const predicate = getPredicate(event, viewer);
  return predicate === null ? UNKNOWN_ITEM_TEXT : `${subject} ${predicate}`;
}

/** Returns the text shown under the partner's name, such as "sent you a kitten". */
export function summarizeEvent(event: DescribableEvent, viewer: EventViewer): string {
  if (event.senderId === viewer.userId) return describeEvent(event, viewer);
  return event.body ?? getPredicate(event, viewer) ?? UNKNOWN_ITEM_TEXT;
}
