import { summarizeEvent } from '@poppet/core';
import type { Chat } from '../../state/chats/chat';
import { maskProfanity } from '../../text/maskProfanity';

export function getChatSummary({ lastEvent, partner, isMatch }: Chat, userId: string): string {
  if (!lastEvent) return 'Say hello';

  const summary = summarizeEvent(lastEvent, { userId, partnerName: partner.displayName });
  return (isMatch ? maskProfanity(summary) : summary).replace(/\s+/g, ' ');
}
