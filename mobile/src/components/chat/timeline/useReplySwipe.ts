import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';

const START_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 12;
const REPLY_DISTANCE = 52;
const MAX_DISTANCE = 72;
const RETURN_TRANSITION = { duration: 180 };
/** The system's back gesture starts here. */
const EDGE_WIDTH = 24;

/** One gesture serves the whole list, because one for each row would double the cost of a row. */
export function useReplySwipe(onReply: ((event: TimelineEvent) => void) | undefined) {
  const offsetX = useSharedValue(0);
  // The row keeps `style` until the next swipe, because a detached style leaves its last value.
  const [swipe, setSwipe] = useState<{ clientId: string | undefined }>();
  // False from the start of a swipe until React has moved `style` to its row.
  const isAttached = useSharedValue(false);
  useEffect(() => isAttached.set(true), [isAttached, swipe]);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: isAttached.get() ? offsetX.get() : 0 }],
  }));

  const { gesture, onTouchRow } = useMemo(() => {
    const touch: { event: TimelineEvent | null } = { event: null };
    const startSwipe = () => setSwipe({ clientId: touch.event?.clientId });
    const endSwipe = (isComplete: boolean) => {
      if (isComplete && touch.event) onReply?.(touch.event);
      touch.event = null;
    };

    return {
      onTouchRow: (event: TimelineEvent | null) => {
        touch.event = event;
      },
      gesture: Gesture.Pan()
        .enabled(onReply !== undefined)
        .hitSlop({ left: -EDGE_WIDTH })
        .activeOffsetX(START_DISTANCE)
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .onStart(() => {
          isAttached.set(false);
          scheduleOnRN(startSwipe);
        })
        .onUpdate(({ translationX }) => offsetX.set(clamp(translationX, 0, MAX_DISTANCE)))
        .onFinalize((_event, isSuccess) => {
          scheduleOnRN(endSwipe, isSuccess && offsetX.get() >= REPLY_DISTANCE);
          offsetX.set(withTiming(0, RETURN_TRANSITION));
        }),
    };
  }, [isAttached, offsetX, onReply]);

  return { gesture, onTouchRow, swipedId: swipe?.clientId, style };
}

export type SwipeStyle = ReturnType<typeof useReplySwipe>['style'];
