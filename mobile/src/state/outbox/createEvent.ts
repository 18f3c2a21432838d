import { type NewEvent, EMPTY_EVENT_CONTENT, type EventFields } from '@poppet/core';
import { v4 as createUuid } from 'uuid';

export function createEvent(
  conversationId: string,
  senderId: string,
  content: EventFields,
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
