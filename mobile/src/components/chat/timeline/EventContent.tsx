import { findItem, UNKNOWN_ITEM_TEXT } from '@poppet/core';
import { describeChatEvent } from '../eventText';
import { Announcement } from './Announcement';
import type { EventViewProps } from './eventViewProps';
import { ItemCard } from './ItemCard';
import { PhotoBubble } from './PhotoBubble';
import { PlaceholderBubble } from './PlaceholderBubble';
import { TextBubble } from './TextBubble';
import { VoiceBubble } from './VoiceBubble';

/** An event of a later release. Its `body`, if it has one, is readable by every release. */
function UnknownContent(props: EventViewProps) {
  return props.event.body ? (
    <TextBubble {...props} />
  ) : (
    <PlaceholderBubble text={UNKNOWN_ITEM_TEXT} />
  );
}

export function EventContent(props: EventViewProps) {
  const { event, chat } = props;
  if (event.deletedAt) return <PlaceholderBubble text={describeChatEvent(event, chat)} />;

  switch (event.type) {
    case 'text':
    case 'emoji':
      return <TextBubble {...props} />;
    case 'photo':
      return <PhotoBubble {...props} />;
    case 'voice':
      return <VoiceBubble {...props} />;
    case 'mood':
    case 'place':
      return <Announcement {...props} />;
    case 'action':
    case 'gift':
    case 'gift_use':
      if (!findItem(event.itemId)) return <UnknownContent {...props} />;
      return <ItemCard {...props} itemId={event.itemId} />;
    default:
      event satisfies never;
      return <UnknownContent {...props} />;
  }
}
