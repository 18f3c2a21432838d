import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent, ViewToken } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { useScrollToTarget, type ScrollTarget } from './useScrollToTarget';

/** Within this distance from the newest event, the list follows new events. */
const FOLLOW_DISTANCE = 80;
const NEWER_PAGE_DISTANCE = 600;
const FIXED_ANCHOR = { minIndexForVisible: 0 };
const FOLLOWING_ANCHOR = { ...FIXED_ANCHOR, autoscrollToTopThreshold: FOLLOW_DISTANCE };
/** A row is visible if all of it is, or if it covers this much of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

/**
 * On a phone, `maintainVisibleContentPosition` raises the offset by the height of a new row, and
 * then animates it back to 0 within this time. Offsets during that animation are ignored.
 */
const AUTOSCROLL_DURATION_MS = 500;

export interface ScrollPosition {
  isAtNewest: boolean;
  /** Newest first. */
  visibleEvents: TimelineEvent[];
}

export interface ScrollListeners {
  onScrollPositionChange?: (position: ScrollPosition) => void;
  /** The user has scrolled away from the newest event. */
  onReadBack?: () => void;
  onTargetReached?: () => void;
  /** Set while the list ends before the newest event. */
  onLoadNewer?: () => void;
}

interface ScrollOptions extends ScrollListeners, ScrollTarget {
  newestEvent: TimelineEvent | undefined;
  /** Also true while the target is not loaded. */
  hasTarget?: boolean;
}

/** Keeps the scroll position while the user reads older events, until the user sends one. */
export function useTimelineScroll(options: ScrollOptions) {
  const { newestEvent, hasTarget, onLoadNewer, onScrollPositionChange } = options;
  const ref = useRef<FlatList<TimelineEvent>>(null);
  const visibleRows = useRef<ViewToken<TimelineEvent>[]>([]);
  const offset = useRef(0);
  const isAtNewest = useRef(true);
  const isAutoscrolling = useRef(false);
  const [isReadingOlder, setIsReadingOlder] = useState(false);

  const reportPosition = useCallback(() => {
    const rows = [...visibleRows.current].sort(
      (first, second) => (first.index ?? 0) - (second.index ?? 0),
    );
    onScrollPositionChange?.({
      isAtNewest: isAtNewest.current,
      visibleEvents: rows.map(({ item }) => item),
    });
  }, [onScrollPositionChange]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineEvent>[] }) => {
      visibleRows.current = viewableItems;
      reportPosition();
    },
    [reportPosition],
  );

  function applyOffset() {
    const isFollowing = offset.current <= FOLLOW_DISTANCE;
    if (isFollowing === isAtNewest.current) return;
    isAtNewest.current = isFollowing;
    setIsReadingOlder(!isFollowing);
    reportPosition();
    if (!isFollowing && !hasTarget) options.onReadBack?.();
  }

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    // The last event of a jump can repeat its offset after the target is cleared.
    const hasMoved = contentOffset.y !== offset.current;
    offset.current = contentOffset.y;
    if (hasMoved && offset.current < NEWER_PAGE_DISTANCE && !hasTarget) onLoadNewer?.();
    if (hasTarget || !isAutoscrolling.current) applyOffset();
  }

  function onScrollBeginDrag() {
    isAutoscrolling.current = false;
  }

  const endAutoscroll = useLatestCallback(() => {
    isAutoscrolling.current = false;
    applyOffset();
  });
  useLayoutEffect(() => {
    isAutoscrolling.current = isAtNewest.current;
    const timer = setTimeout(() => endAutoscroll(), AUTOSCROLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [endAutoscroll, newestEvent?.clientId]);

  function scrollToNewest() {
    if (!isAtNewest.current) ref.current?.scrollToOffset({ offset: 0 });
  }

  const queuedId = newestEvent?.delivery.status === 'queued' ? newestEvent.clientId : null;
  const revealQueuedEvent = useLatestCallback(scrollToNewest);
  useEffect(() => {
    if (queuedId !== null) revealQueuedEvent();
  }, [queuedId, revealQueuedEvent]);

  // The list sends no further scroll event after a jump, also if the jump reached its end.
  const applyJumpEnd = useLatestCallback(() => {
    reportPosition();
    if (offset.current <= FOLLOW_DISTANCE) onLoadNewer?.();
  });
  useEffect(() => {
    if (!hasTarget) applyJumpEnd();
  }, [applyJumpEnd, hasTarget]);

  const { onScrollToIndexFailed } = useScrollToTarget(ref, {
    ...options,
    isRowVisible: rowIndex => visibleRows.current.some(({ index }) => index === rowIndex),
  });

  return {
    listProps: {
      ref,
      onScroll,
      onScrollBeginDrag,
      onScrollToIndexFailed,
      onViewableItemsChanged,
      viewabilityConfig: VIEWABILITY_CONFIG,
      maintainVisibleContentPosition: onLoadNewer ? FIXED_ANCHOR : FOLLOWING_ANCHOR,
    },
    isReadingOlder,
    scrollToNewest,
  };
}
