import type { ChatSettingsChange } from '../chatSettings';
import type { EventKey } from '../documents/event';
import type { Endpoint, EventReceipt } from './endpoint';

interface RevisionRequest extends EventKey {
  /** Orders requests that arrive out of order. See `revisions` in `EventDocument`. */
  revision?: number | null;
}

export interface FoundMessage extends EventKey {
  senderId: string;
  body: string;
  createdAt: number;
}

export interface ConversationEndpoints {
  /** Without `conversationId`, it searches every chat. `cursor` is the last page's `nextCursor`. */
  searchMessages: Endpoint<
    { query: string; conversationId?: string | null; cursor?: EventKey | null },
    { messages: FoundMessage[]; nextCursor: EventKey | null }
  >;
  markConversationRead: Endpoint<{ conversationId: string; lastReadEventId: string }>;
  updateChatSettings: Endpoint<ChatSettingsChange>;
  /** `moodItemId` is the `itemId` of a mood event. */
  resolveDeniedEvent: Endpoint<EventKey & { moodItemId?: string | null }, EventReceipt>;
  deleteEvent: Endpoint<EventKey>;
  /** Deletes a message now if it is stored, and otherwise when it arrives. */
  cancelEvent: Endpoint<EventKey>;
  editEvent: Endpoint<RevisionRequest & { body: string }>;
  /** A null `emoji` removes the caller's reaction. */
  setReaction: Endpoint<RevisionRequest & { emoji: string | null }>;
}
