import { useEffect, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';

const SCROLL_STEP_MS = 80;
const MAX_SCROLL_STEP_COUNT = 40;

export interface ScrollTarget {
  /** The index of the row to scroll to, or -1. */
  targetIndex: number;
  /** The `viewPosition` of the target: 0 at the bottom of the list, and 1 at its top. */
  targetPosition: number;
}

interface ScrollToTargetOptions extends ScrollTarget {
  isRowVisible: (index: number) => boolean;
  onTargetReached?: () => void;
}

/** The height of a row is unknown until it renders, so the list approaches the target in steps. */
export function useScrollToTarget<Item>(
  list: RefObject<FlatList<Item> | null>,
  { targetIndex, targetPosition, isRowVisible, onTargetReached }: ScrollToTargetOptions,
) {
  const isTargetVisible = useLatestCallback(() => isRowVisible(targetIndex));
  const finishScroll = useLatestCallback(() => onTargetReached?.());

  useEffect(() => {
    if (targetIndex === -1) return;
    let stepCount = 0;
    const timer = setInterval(() => {
      if ((isTargetVisible() && stepCount > 0) || stepCount++ === MAX_SCROLL_STEP_COUNT) {
        clearInterval(timer);
        finishScroll();
      } else {
        list.current?.scrollToIndex({
          index: targetIndex,
          viewPosition: targetPosition,
          animated: false,
        });
      }
    }, SCROLL_STEP_MS);
    return () => clearInterval(timer);
  }, [finishScroll, isTargetVisible, list, targetIndex, targetPosition]);

  function onScrollToIndexFailed(failure: { index: number; averageItemLength: number }) {
    list.current?.scrollToOffset({
      offset: failure.index * failure.averageItemLength,
      animated: false,
    });
  }

  return { onScrollToIndexFailed };
}
