import { useCallback, useRef } from 'react';
import { sendItem, type ItemContent } from '../../state/composer/sendThunks';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme/tokens';
import { useSendEvent } from './useSendEvent';

/** Returns a function that sends an item. A double tap spends only one of a gift. */
export function useSendItem(conversationId: string): (content: ItemContent) => void {
  const sendEvent = useSendEvent();
  const lastSend = useRef<{ itemId: string; time: number }>(null);

  return useCallback(
    content => {
      const { type, itemId } = content;
      const time = performance.now();
      const isDoubleTap =
        lastSend.current?.itemId === itemId &&
        time - lastSend.current.time < DOUBLE_TAP_INTERVAL_MS;
      if (isDoubleTap && (type === 'gift' || type === 'gift_use')) return;

      lastSend.current = { itemId, time };
      sendEvent(sendItem(conversationId, content));
    },
    [conversationId, sendEvent],
  );
}
