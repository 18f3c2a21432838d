import type { CatalogItem } from '@poppet/core';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { selectChat } from '../../../state/chats/chatSelectors';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { setOwnMood } from '../../../state/user/moodSender';
import { selectHasNoActiveChat, type SendableItem } from '../useSendToChat';
import type { StoreOrigin } from '../useStoreOrigin';

/** The button that the Store shows for an owned item. */
export interface NextStep {
  label: string;
  run: () => void;
  /** True if the step sends a gift to a friend. */
  acceptsNote?: boolean;
}

const MOOD_LABEL = 'Set as my mood';

export function useNextStep(origin: StoreOrigin, sendToChat: (item: SendableItem) => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const partnerName = useAppSelector(state => {
    const chat = origin.type === 'chat' ? selectChat(state, origin.conversationId) : undefined;
    return chat?.status === 'active' ? chat.partner.displayName : undefined;
  });
  const hasNoActiveChat = useAppSelector(selectHasNoActiveChat);
  const moodTask = useTask(async (itemId: string) => {
    await dispatch(setOwnMood(itemId));
    showSuccess('Mood updated');
  });

  return function getNextStep({ kind, id: itemId }: CatalogItem): NextStep {
    if (kind === 'pack') throw new Error(`pack ${itemId} has no next step; pass one of its items`);
    if (kind === 'closet') {
      const routeName = origin.type === 'editor' ? origin.routeName : 'Closet';
      const run = () => navigation.navigate(routeName, { tryOnItemId: itemId }, { pop: true });
      return { label: 'Wear it', run };
    }
    if (origin.type === 'editor') return { label: 'Keep editing', run: navigation.goBack };
    if (kind === 'mood' && origin.type === 'tabs') {
      return { label: MOOD_LABEL, run: () => moodTask.run(itemId) };
    }
    if (kind === 'gift' && hasNoActiveChat) {
      return { label: 'Use it', run: () => sendToChat({ type: 'gift_use', itemId }) };
    }
    const sendLabel = partnerName ? `Send to ${partnerName}` : 'Send it';
    const labels = { action: sendLabel, gift: sendLabel, mood: MOOD_LABEL, place: 'Go there' };
    const run = () => sendToChat({ type: kind, itemId });
    return { label: labels[kind], run, acceptsNote: kind === 'gift' };
  };
}
