import { useMemo, useRef } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { Chat } from '../../../state/chats/chat';
import { setReaction } from '../../../state/composer/changeThunks';
import { composerModeChanged } from '../../../state/composer/composerModesSlice';
import { useAppDispatch } from '../../../state/hooks';
import { cancelEvent, retryEvent } from '../../../state/outbox/retryThunks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { targetSet } from '../../../state/timeline/viewportSlice';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../theme/tokens';
import { useSendEvent } from '../useSendEvent';
import type { TimelineHandlers } from './eventViewProps';
import { HEART } from './QuickReactions';

type ParentHandlers = Required<Pick<TimelineHandlers, 'onReplay' | 'onSendItem' | 'onOpenMenu'>>;

export function useTimelineHandlers(
  { id: conversationId, userId, status }: Chat,
  { onReplay, onSendItem, onOpenMenu }: ParentHandlers,
): TimelineHandlers {
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const { hapticsService } = useServices();
  const lastTap = useRef<{ clientId: string; timestamp: number }>(null);

  return useMemo(() => {
    function onDoubleTap(event: TimelineEvent) {
      sendEvent(setReaction(event, event.reactions?.[userId] === HEART ? null : HEART));
    }

    function onTap(event: TimelineEvent, timestamp: number) {
      const { clientId } = event;
      const isDoubleTap =
        lastTap.current?.clientId === clientId &&
        Math.abs(timestamp - lastTap.current.timestamp) < DOUBLE_TAP_INTERVAL_MS;
      lastTap.current = isDoubleTap ? null : { clientId, timestamp };
      if (isDoubleTap) onDoubleTap(event);
    }

    function onReply({ clientId }: TimelineEvent) {
      hapticsService.playHaptic('selection');
      dispatch(composerModeChanged({ conversationId, mode: { type: 'reply', clientId } }));
    }

    return {
      ...(status === 'active' && { onTap, onDoubleTap, onReply }),
      onReplay,
      onSendItem,
      onRetry: ({ clientId }) => dispatch(retryEvent(clientId)),
      onDiscard: ({ clientId }) => dispatch(cancelEvent(clientId)),
      onOpenQuote: ({ clientId, createdAt }) => dispatch(targetSet({ clientId, createdAt })),
      onOpenMenu: event => {
        hapticsService.playHaptic('selection');
        onOpenMenu(event);
      },
    };
  }, [
    conversationId,
    dispatch,
    hapticsService,
    onOpenMenu,
    onReplay,
    onSendItem,
    sendEvent,
    status,
    userId,
  ]);
}
