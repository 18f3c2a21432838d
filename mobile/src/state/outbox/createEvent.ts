import { EMPTY_EVENT_CONTENT, type EventContent } from '@poppet/core';
import { v4 as createUuid } from 'uuid';
import type { NewEvent } from '../../api/firebaseClient';
import { isEmojiOnly } from './isEmojiOnly';

/** The fields that `type` uses. */
export type NewContent = Pick<EventContent, 'type'> & Partial<EventContent>;

export function createTextContent(body: string): NewContent {
  return { type: isEmojiOnly(body) ? 'emoji' : 'text', body };
}

export function createEvent(
  conversationId: string,
  senderId: string,
  content: NewContent,
): NewEvent {
  return {
    ...EMPTY_EVENT_CONTENT,
    ...content,
    conversationId,
    clientId: createUuid(),
    senderId,
    night: content.type === 'place' ? null : false,
  };
}
