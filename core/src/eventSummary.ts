import { findItemOfKind } from './catalog/catalog';
import type { LastEvent } from './documents/conversation';

export const UNKNOWN_ITEM_TEXT = 'Update Poppet to see this';

export type DescribableEvent = Omit<LastEvent<unknown>, 'clientId' | 'createdAt'>;

/** The member of the conversation who reads the text. */
export interface EventViewer {
  userId: string;
  partnerName: string;
}

/** Returns what the sender did, without a subject, or undefined for an unknown type or item. */
function getPredicate(event: DescribableEvent, viewer: EventViewer): string | undefined {
  if (event.isModerated) return 'sent a message that our team removed';
  if (event.deletedAt) return 'unsent a message';

  const isOwnEvent = event.senderId === viewer.userId;
  const receiver = isOwnEvent ? viewer.partnerName : 'you';
  const possessive = isOwnEvent ? `${viewer.partnerName}'s` : 'your';

  switch (event.type) {
    case 'text':
    case 'emoji':
      return 'sent a message';
    case 'photo':
      return event.extraPhotoUrls
        ? `sent ${event.extraPhotoUrls.length + 1} photos`
        : 'sent a photo';
    case 'voice':
      return 'sent a voice message';
    case 'action':
      return findItemOfKind('action', event.itemId)
        ?.sentence.replace("{receiver's}", () => possessive)
        .replace('{receiver}', () => receiver);
    case 'gift': {
      const gift = findItemOfKind('gift', event.itemId);
      if (event.giftTo !== event.senderId) return gift && `sent ${receiver} ${gift.nounPhrase}`;
      return gift && `gave ${isOwnEvent ? 'yourself' : 'themselves'} ${gift.nounPhrase}`;
    }
    case 'gift_use':
      return findItemOfKind('gift', event.itemId)?.useSentence;
    case 'mood': {
      const mood = findItemOfKind('mood', event.itemId);
      return mood && `${isOwnEvent ? 'are' : 'is'} feeling ${mood.feeling}`;
    }
    case 'place': {
      const place = findItemOfKind('place', event.itemId);
      return place && `moved the chat to ${place.name}`;
    }
    default:
      event.type satisfies never;
      return undefined;
  }
}

function getLabeledBody({ type, body }: DescribableEvent): string | null {
  return type === 'photo' && body !== null ? `📷 ${body}` : body;
}

/** Returns the predicate of a gift with a note, and undefined for any other event. */
function getNotePredicate(event: DescribableEvent, viewer: EventViewer): string | undefined {
  const predicate = event.type === 'gift' && event.body !== null && getPredicate(event, viewer);
  return predicate ? `${predicate}: “${event.body}”` : undefined;
}

/** Returns a full sentence, such as "Theo poked you". */
export function describeEvent(event: DescribableEvent, viewer: EventViewer): string {
  const subject = event.senderId === viewer.userId ? 'You' : viewer.partnerName;
  const notePredicate = getNotePredicate(event, viewer);
  if (notePredicate) return `${subject} ${notePredicate}`;
  if (event.body !== null) return `${subject}: ${getLabeledBody(event)}`;

  const predicate = getPredicate(event, viewer);
  return predicate === undefined ? UNKNOWN_ITEM_TEXT : `${subject} ${predicate}`;
}

/** Returns the text shown under the partner's name, such as "sent you a kitten". */
export function summarizeEvent(event: DescribableEvent, viewer: EventViewer): string {
  if (event.senderId === viewer.userId) return describeEvent(event, viewer);
  return (
    getNotePredicate(event, viewer) ??
    getLabeledBody(event) ??
    getPredicate(event, viewer) ??
    UNKNOWN_ITEM_TEXT
  );
}
