import type {
  PlaybackRequest,
  SceneSide,
} from '@poppet/animation/content/playback/playbackRequest';
import { describeEvent, type EventDocument } from '@poppet/core';
import { getDisplayedText, type ChatDetails } from '../chatDetails';

const PHOTO_SPEECH = '📸';

/** Returns null for an event without an animation: a mood, a place or an unsent message. */
export function toPlaybackRequest(
  event: EventDocument,
  details: ChatDetails,
): PlaybackRequest | null {
  if (event.deletedAt) return null;

  const getSide = (userId: string | null): SceneSide =>
    userId === details.userId ? 'user' : 'partner';
  const { type, itemId } = event;
  const body = event.body === null ? null : getDisplayedText(event.body, details);
  const base = {
    from: getSide(event.senderId),
    sentence: describeEvent({ ...event, body }, details),
  };

  if (itemId === null) return { ...base, type: 'speech', text: body ?? PHOTO_SPEECH };
  if (type === 'action') return { ...base, type, itemId };
  if (type === 'gift') return { ...base, type, itemId, to: getSide(event.giftTo) };
  if (type === 'gift_use') return { ...base, type: 'giftUse', itemId };
  return null;
}
