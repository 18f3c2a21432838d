import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppStore } from '../../state/hooks';
import { chatClosed, chatOpened } from '../../state/sync/timelineActions';
import { observeArrivals } from '../../state/timeline/arrivalListeners';
import { timelineMounted } from '../../state/timeline/arrivalsSlice';
import {
  observeEventChanges,
  type EventChangeListeners,
} from '../../state/timeline/observeEventChanges';
import type { TimelineEvent } from '../../state/timeline/timelineEvent';
import {
  targetSet,
  timelineUnmounted,
  type EventPosition,
} from '../../state/timeline/viewportSlice';

interface OpenChatOptions extends EventChangeListeners {
  /** The event to scroll to. */
  jumpTo: EventPosition | undefined;
  onNewEvent: (event: TimelineEvent) => void;
  onClose: () => void;
}

/** While the screen has focus, keeps the conversation's events live and marks the visible ones as read. */
export function useOpenChat(
  conversationId: string,
  { jumpTo, ...listeners }: OpenChatOptions,
): void {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const reportEvent = useLatestCallback(listeners.onNewEvent);
  const reportReaction = useLatestCallback(listeners.onReaction);
  const reportRemoval = useLatestCallback(listeners.onContentRemoved);
  const reportClose = useLatestCallback(listeners.onClose);

  // The viewport is set up before the chat opens, because it decides which events are read.
  useEffect(() => {
    const hasViewport = store.getState().viewport.conversationId === conversationId;
    if (isFocused && !hasViewport) store.dispatch(timelineMounted(conversationId));
  }, [conversationId, isFocused, store]);
  useEffect(
    () => () => void store.dispatch(timelineUnmounted(conversationId)),
    [conversationId, store],
  );
  useEffect(() => {
    if (jumpTo) store.dispatch(targetSet(jumpTo));
  }, [jumpTo, store]);

  useEffect(() => {
    if (!isFocused) return;
    const stopArrivals = observeArrivals(store, conversationId, reportEvent);
    const stopChanges = observeEventChanges(store, conversationId, {
      onReaction: reportReaction,
      onContentRemoved: reportRemoval,
    });
    store.dispatch(chatOpened(conversationId));
    return () => {
      stopArrivals();
      stopChanges();
      store.dispatch(chatClosed(conversationId));
      reportClose();
    };
  }, [conversationId, isFocused, reportClose, reportEvent, reportReaction, reportRemoval, store]);
}
