import { useCallback } from 'react';
import { sendItem, type ItemContent } from '../../state/composer/sendThunks';
import { useSendEvent } from './useSendEvent';

export function useSendItem(conversationId: string): (content: ItemContent) => void {
  const sendEvent = useSendEvent();
  return useCallback(
    content => sendEvent(sendItem(conversationId, content)),
    [conversationId, sendEvent],
  );
}
