import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';

/** Within this distance from the newest event, the list follows new events. */
const FOLLOW_DISTANCE = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/** Keeps the scroll position while the user reads older events, until the user sends one. */
export function useTimelineScroll(newestEvent: TimelineEvent | undefined) {
  const ref = useRef<FlatList<TimelineEvent>>(null);
  const newestId = newestEvent?.clientId ?? null;
  // The id that was the newest when the user scrolled away, or null while the list follows.
  const [lastFollowedId, setLastFollowedId] = useState<string | null>(null);
  const isReadingOlder = lastFollowedId !== null;

  function scrollToNewest() {
    if (isReadingOlder) ref.current?.scrollToOffset({ offset: 0 });
  }

  const queuedId = newestEvent?.delivery.status === 'queued' ? newestId : null;
  const revealQueuedEvent = useEffectEvent(scrollToNewest);
  useEffect(() => {
    if (queuedId !== null) revealQueuedEvent();
  }, [queuedId]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_DISTANCE;
    setLastFollowedId(isFollowing ? null : (lastFollowedId ?? newestId));
  }

  return {
    listProps: { ref, onScroll, maintainVisibleContentPosition: SCROLL_ANCHOR },
    isReadingOlder,
    hasNewEvent: isReadingOlder && lastFollowedId !== newestId,
    scrollToNewest,
  };
}
