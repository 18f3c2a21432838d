import { describeEvent, type DescribableEvent } from '@poppet/core';
import { getViewer, type Chat } from '../../state/chats/chat';
import type { Quote } from '../../state/timeline/quotes';
import { maskProfanity } from '../../text/maskProfanity';

export function getDisplayedText(body: string, { isMatch }: Chat): string {
  return isMatch ? maskProfanity(body) : body;
}

/** Returns a full sentence, such as "Theo poked you", with the body as the chat displays it. */
export function describeChatEvent(event: DescribableEvent, chat: Chat): string {
  const body = event.body === null ? null : getDisplayedText(event.body, chat);
  return describeEvent({ ...event, body }, getViewer(chat));
}

/** Returns a non-empty, single-line summary of the event that a reply quotes. */
export function getQuoteText(quote: Quote, chat: Chat): string {
  if (quote === 'unloaded') return 'An earlier message';
  if (quote === 'missing') return "This message isn't available";
  if (quote.body === null || quote.type === 'gift') return describeChatEvent(quote, chat);

  const text = getDisplayedText(quote.body, chat).replace(/\s+/g, ' ');
  return quote.type === 'photo' ? `Photo: ${text}` : text;
}
