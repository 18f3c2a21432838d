import type { ConversationEndpoints } from '@poppet/core';
import { z } from 'zod';
import { deleteEvent } from '../../services/conversations/deleteEvent';
import { resolveDeniedEvent } from '../../services/conversations/eventReceipts';
import { markConversationRead } from '../../services/conversations/markConversationRead';
import type { CallableDefinitions } from './callableDefinition';
import { conversationId, eventReference, identifier } from './fieldSchemas';

export const CONVERSATION_CALLABLES: CallableDefinitions<ConversationEndpoints> = {
  markConversationRead: {
    schema: z.object({ conversationId, lastReadEventId: identifier }),
    service: markConversationRead,
  },
  resolveDeniedEvent: {
    schema: eventReference.extend({ moodItemId: identifier.nullish() }),
    service: resolveDeniedEvent,
  },
  deleteEvent: { schema: eventReference, service: deleteEvent },
};
