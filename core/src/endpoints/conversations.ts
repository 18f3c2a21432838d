import type { EventKey } from '../documents/event';
import type { Endpoint, EventReceipt } from './endpoint';

export interface ConversationEndpoints {
  markConversationRead: Endpoint<{ conversationId: string; lastReadEventId: string }>;
  /** `moodItemId` is the `itemId` of a mood event. */
  resolveDeniedEvent: Endpoint<EventKey & { moodItemId?: string | null }, EventReceipt>;
  deleteEvent: Endpoint<EventKey>;
}
