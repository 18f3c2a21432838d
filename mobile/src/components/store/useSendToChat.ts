import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Chat } from '../../state/chats/chat';
import { selectChat, selectChats } from '../../state/chats/chatSelectors';
import { sendItem, type ItemContent } from '../../state/composer/sendThunks';
import { useAppDispatch, useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/store';
import { selectLoadStatus } from '../../state/sync/loadStatus';

/** A gift goes to the partner of the chosen chat. */
export type SendableItem = Pick<ItemContent, 'type' | 'itemId'> & { note?: string };

export function selectHasNoActiveChat(state: RootState): boolean {
  const isLoaded = selectLoadStatus(state, 'conversations') === 'ready';
  return isLoaded && selectChats(state).every(({ status }) => status !== 'active');
}

/**
 * Sends an item and opens its chat. If `conversationId` names no active chat, the user chooses one
 * in a ChatPickerSheet, which the caller renders with `pickerProps`. A user without a chat uses a
 * gift in the practice chat.
 */
export function useSendToChat(conversationId: string | undefined, onSent?: () => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hapticsService } = useServices();
  const [pendingItem, setPendingItem] = useState<SendableItem | null>(null);

  const sendTask = useTask(async (chat: Chat, { type, itemId, note }: SendableItem) => {
    // A second tap during the screen transition would spend another gift.
    if (!navigation.isFocused()) return;
    const body = note?.trim() || null;
    const content =
      type === 'gift' ? { type, itemId, giftTo: chat.partnerId, body } : { type, itemId };
    await dispatch(sendItem(chat.id, content));
    onSent?.();
    hapticsService.playHaptic('light');
    navigation.navigate('Chat', { conversationId: chat.id }, { pop: true });
  });

  function sendToChat(item: SendableItem) {
    const chat = conversationId ? selectChat(store.getState(), conversationId) : undefined;
    if (chat?.status === 'active') sendTask.run(chat, item);
    else if (item.type === 'gift_use' && selectHasNoActiveChat(store.getState()))
      navigation.navigate('Practice', { giftItemId: item.itemId });
    else setPendingItem(item);
  }

  const pickerProps = {
    isOpen: pendingItem !== null,
    onSelect: (chat: Chat) => pendingItem && sendTask.run(chat, pendingItem),
    onClose: () => setPendingItem(null),
  };
  return { sendToChat, pickerProps };
}
