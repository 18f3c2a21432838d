import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../state/hooks';
import { chatClosed, chatOpened } from '../../state/sync/timelineActions';
import { observeArrivals } from '../../state/timeline/arrivalListeners';
import type { TimelineEvent } from '../../state/timeline/timelineEvent';

interface OpenChatListeners {
  onNewEvent: (event: TimelineEvent) => void;
  onClose: () => void;
}

/** While the screen has focus, keeps the conversation's events live and marks them as read. */
export function useOpenChat(conversationId: string, listeners: OpenChatListeners): void {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const reportEvent = useEffectEvent(listeners.onNewEvent);
  const reportClose = useEffectEvent(listeners.onClose);

  useEffect(() => {
    if (!isFocused) return;
    const unsubscribe = observeArrivals(store, conversationId, event => reportEvent(event));
    store.dispatch(chatOpened(conversationId));
    return () => {
      unsubscribe();
      store.dispatch(chatClosed(conversationId));
      reportClose();
    };
  }, [conversationId, isFocused, store]);
}
