import {
  isEmojiOnly,
  MAX_MESSAGE_QUERY_LENGTH,
  MUTE_OPTIONS,
  type ConversationEndpoints,
} from '@poppet/core';
import { z } from 'zod';
import { cancelEvent } from '../../services/conversations/cancelEvent';
import { deleteEvent } from '../../services/conversations/deleteEvent';
import { editEvent } from '../../services/conversations/editEvent';
import { resolveDeniedEvent } from '../../services/conversations/eventReceipts';
import { markConversationRead } from '../../services/conversations/markConversationRead';
import { setReaction } from '../../services/conversations/setReaction';
import { updateChatSettings } from '../../services/conversations/updateChatSettings';
import { searchMessages } from '../../services/search/searchMessages';
import { FULL_CPU_OPTIONS } from '../functionOptions';
import type { CallableDefinitions } from './callableDefinition';
import { conversationId, eventReference, identifier, makeOptional } from './fieldSchemas';

/** In UTF-16 units. The longest emoji, a kiss with two skin tones, has 15. */
const MAX_EMOJI_LENGTH = 32;

const revisionRequest = eventReference.extend({ revision: z.int().positive().nullish() });
const emoji = z
  .string()
  .max(MAX_EMOJI_LENGTH)
  .refine(text => isEmojiOnly(text) && [...new Intl.Segmenter().segment(text)].length === 1);

export const CONVERSATION_CALLABLES: CallableDefinitions<ConversationEndpoints> = {
  markConversationRead: {
    schema: z.object({ conversationId, lastReadEventId: identifier }),
    service: markConversationRead,
    options: FULL_CPU_OPTIONS,
  },
  updateChatSettings: {
    schema: z.object({
      conversationId,
      isPinned: makeOptional(z.boolean()),
      isArchived: makeOptional(z.boolean()),
      clearedUntil: makeOptional(z.number().nonnegative()),
      mute: makeOptional(z.enum(MUTE_OPTIONS)),
    }),
    service: updateChatSettings,
  },
  resolveDeniedEvent: {
    schema: eventReference.extend({ moodItemId: identifier.nullish() }),
    service: resolveDeniedEvent,
  },
  searchMessages: {
    schema: z.object({
      query: z.string().max(MAX_MESSAGE_QUERY_LENGTH),
      conversationId: conversationId.nullish(),
      cursor: eventReference.nullish(),
    }),
    service: searchMessages,
  },
  deleteEvent: { schema: eventReference, service: deleteEvent },
  cancelEvent: { schema: eventReference, service: cancelEvent },
  editEvent: { schema: revisionRequest.extend({ body: z.string() }), service: editEvent },
  setReaction: {
    schema: revisionRequest.extend({ emoji: emoji.nullable() }),
    service: setReaction,
    options: FULL_CPU_OPTIONS,
  },
};
