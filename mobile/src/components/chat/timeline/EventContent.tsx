import { describeEvent, findItem } from '@poppet/core';
import { PhotoBubble } from '../photos/PhotoBubble';
import { Announcement } from './Announcement';
import { isAnnouncement } from './eventRuns';
import type { EventViewProps } from './eventViewProps';
import { ItemCard } from './ItemCard';
import { PlaceholderBubble } from './PlaceholderBubble';
import { TextBubble } from './TextBubble';

export function EventContent(props: EventViewProps) {
  const { event, details } = props;
  if (event.body !== null) return <TextBubble {...props} />;
  if (event.type === 'photo' && !event.deletedAt) return <PhotoBubble {...props} />;
  if (isAnnouncement(event)) return <Announcement {...props} />;

  const item = findItem(event.itemId);
  if (item) return <ItemCard {...props} itemId={item.id} />;
  return <PlaceholderBubble text={describeEvent(event, details)} />;
}
