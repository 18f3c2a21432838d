import { describeEvent, type DescribableEvent } from '@poppet/core';
import { getViewer, type Chat } from '../../state/chats/chat';
import { maskProfanity } from '../../text/maskProfanity';

export function getDisplayedText(body: string, { isMatch }: Chat): string {
  return isMatch ? maskProfanity(body) : body;
}

/** Returns a full sentence, such as "Theo poked you", with the body as the chat displays it. */
export function describeChatEvent(event: DescribableEvent, chat: Chat): string {
  const body = event.body === null ? null : getDisplayedText(event.body, chat);
  return describeEvent({ ...event, body }, getViewer(chat));
}
