import { useCallback, useEffect, useState } from 'react';
import { useToast } from '../../../hooks/useToast';
import type { Chat } from '../../../state/chats/chat';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../state/hooks';
import type { RootState } from '../../../state/store';
import { selectLoadError } from '../../../state/sync/loadStatus';
import { selectIsTimelineSynced } from '../../../state/timeline/openChatSlice';
import { selectUnreadEvents } from '../../../state/timeline/readSelectors';
import { selectListedRange } from '../../../state/timeline/timelineSelectors';
import { findTargetIndex, loadScrollTarget } from '../../../state/timeline/timelineThunks';
import {
  selectViewport,
  targetCleared,
  visibleRangeChanged,
} from '../../../state/timeline/viewportSlice';
import type { ScrollPosition } from './useTimelineScroll';

const HIGHLIGHT_MS = 1600;

/** Returns the `clientId` of the scroll target if the list has it. */
function selectTargetId(state: RootState, conversationId: string): string | undefined {
  const { target } = selectViewport(state, conversationId);
  const range = selectListedRange(state, conversationId);
  return target && range ? range.events[findTargetIndex(range, target)]?.clientId : undefined;
}

function selectFirstUnreadId(state: RootState, { id, partnerId }: Chat): string | undefined {
  const { unreadSince } = selectViewport(state, id);
  if (unreadSince === null) return undefined;
  return selectListedRange(state, id)?.events.findLast(
    ({ senderId, createdAt }) => senderId === partnerId && createdAt > unreadSince,
  )?.clientId;
}

/** Reads the list's scroll target from the store, and writes its visible range to the store. */
export function useViewport(chat: Chat) {
  const { id, partnerId } = chat;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const listKey = useAppSelector(state => selectViewport(state, id).listKey);
  const target = useAppSelector(state => selectViewport(state, id).target);
  const targetId = useAppSelector(state => selectTargetId(state, id));
  const firstUnreadId = useAppSelector(state => selectFirstUnreadId(state, chat));
  const hasUnread = useAppSelector(
    state =>
      !selectViewport(state, id).visibleRange.isAtNewest &&
      selectUnreadEvents(state, id).some(({ deletedAt }) => !deletedAt),
  );
  // The load waits for the newest page, which may contain the target.
  const needsLoad = useAppSelector(
    state =>
      target !== null &&
      targetId === undefined &&
      (selectIsTimelineSynced(state, id) || selectLoadError(state, 'latestEvents') !== null),
  );
  const [reachedId, setReachedId] = useState<string | null>(null);

  useEffect(() => {
    if (target && needsLoad) dispatch(loadScrollTarget(id, target)).catch(showError);
  }, [dispatch, id, needsLoad, showError, target]);

  useEffect(() => {
    if (reachedId === null) return;
    const timer = setTimeout(() => setReachedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [reachedId]);

  const onScrollPositionChange = useCallback(
    ({ isAtNewest, visibleEvents }: ScrollPosition) => {
      if (isAtNewest && selectViewport(store.getState(), id).visibleRange.isAtNewest) return;
      const event = visibleEvents.find(({ senderId }) => senderId === partnerId);
      const newestPartnerEvent = event
        ? { clientId: event.clientId, createdAt: event.createdAt }
        : null;
      dispatch(visibleRangeChanged({ isAtNewest, newestPartnerEvent }));
    },
    [dispatch, id, partnerId, store],
  );

  function onTargetReached() {
    setReachedId(target?.clientId ?? null);
    dispatch(targetCleared());
  }

  const highlightedId = target?.clientId ?? reachedId;
  return {
    listKey,
    listProps: {
      targetId,
      hasTarget: target !== null,
      firstUnreadId,
      highlightedId,
      hasUnread,
      onScrollPositionChange,
      onTargetReached,
    },
  };
}
