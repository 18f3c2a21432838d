import { summarizeEvent } from '@poppet/core';
import { getViewer } from '../../state/chats/chat';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { maskProfanity } from '../../text/maskProfanity';

export function getChatSummary({ chat, lastEvent }: InboxEntry): string {
  if (!lastEvent) return 'Say hello';

  const summary = summarizeEvent(lastEvent, getViewer(chat));
  return (chat.isMatch ? maskProfanity(summary) : summary).replace(/\s+/g, ' ');
}
