import { useEffect, useMemo, useRef } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import { Gesture } from 'react-native-gesture-handler';

// A hidden ActionSheet unmounts its tiles, so the closed drawer rests at a snap point of 0%.
const SNAP_POINTS = [0, 100];
const CLOSED_INDEX = 0;
const OPEN_INDEX = 1;

/** The screen's transition and its first page of events are done by then. */
const MOUNT_DELAY_MS = 700;
const MIN_DRAG_DISTANCE = 4;
const DISMISS_DISTANCE = 60;

export function useDrawerPosition(isOpen: boolean, sheetHeight: number, onClose: () => void) {
  const ref = useRef<ActionSheetRef>(null);

  useEffect(() => {
    const moveSheet = () => ref.current?.snapToIndex(isOpen ? OPEN_INDEX : CLOSED_INDEX);
    const isMounted = ref.current?.isOpen();
    if (isOpen || isMounted) {
      moveSheet();
      return;
    }
    const timer = setTimeout(moveSheet, MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // ActionSheet's own gesture measures the list while it is off screen, and then mistakes a scroll
  // for a drag.
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(MIN_DRAG_DISTANCE)
        .onUpdate(({ translationY }) => {
          ref.current?.snapToOffset(100 * (1 - Math.max(0, translationY) / sheetHeight));
        })
        .onEnd(({ translationY }) => {
          if (translationY > DISMISS_DISTANCE) onClose();
          else ref.current?.snapToIndex(OPEN_INDEX);
        }),
    [onClose, sheetHeight],
  );

  return { sheetProps: { ref, snapPoints: SNAP_POINTS }, dragGesture };
}
