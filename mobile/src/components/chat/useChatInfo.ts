import { shallowEqual } from 'react-redux';
import type { Chat } from '../../state/chats/chat';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';

export type ChatInfo = Pick<
  Chat,
  'id' | 'partnerId' | 'partner' | 'isMatch' | 'status' | 'closedReason'
>;

/** Returns the fields of a chat that its events do not change, so an event renders no caller. */
export function useChatInfo(conversationId: string): ChatInfo | undefined {
  return useAppSelector(state => {
    const chat = selectChat(state, conversationId);
    if (!chat) return undefined;
    const { id, partnerId, partner, isMatch, status, closedReason } = chat;
    return { id, partnerId, partner, isMatch, status, closedReason };
  }, shallowEqual);
}
