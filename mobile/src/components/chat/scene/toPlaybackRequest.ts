import type {
  PlaybackRequest,
  SceneSide,
} from '@poppet/animation/content/playback/playbackRequest';
import type { EventDocument } from '@poppet/core';
import type { Chat } from '../../../state/chats/chat';
import { describeChatEvent, getDisplayedText } from '../eventText';

const PHOTO_SPEECH = '📸';
const VOICE_SPEECH = '🎙️';

/** Returns null for an event without an animation. */
export function toPlaybackRequest(event: EventDocument, chat: Chat): PlaybackRequest | null {
  if (event.deletedAt) return null;

  const getSide = (userId: string): SceneSide => (userId === chat.userId ? 'user' : 'partner');
  const base = {
    id: event.clientId,
    from: getSide(event.senderId),
    sentence: describeChatEvent(event, chat),
  };

  switch (event.type) {
    case 'text':
    case 'emoji':
      return { ...base, type: 'speech', text: getDisplayedText(event.body ?? '', chat) };
    case 'photo': {
      const caption = getDisplayedText(event.body ?? '', chat);
      return { ...base, type: 'speech', text: `${PHOTO_SPEECH} ${caption}`.trim() };
    }
    case 'voice':
      return { ...base, type: 'speech', text: VOICE_SPEECH };
    case 'action':
      return { ...base, type: 'action', itemId: event.itemId };
    case 'gift': {
      const note = event.body === null ? undefined : getDisplayedText(event.body, chat);
      return { ...base, type: 'gift', itemId: event.itemId, to: getSide(event.giftTo), note };
    }
    case 'gift_use':
      return { ...base, type: 'giftUse', itemId: event.itemId };
    case 'mood':
    case 'place':
      return null;
    default:
      event satisfies never;
      return null;
  }
}
