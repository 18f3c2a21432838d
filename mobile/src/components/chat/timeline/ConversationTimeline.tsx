import { memo, useMemo, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { Chat } from '../../../state/chats/chat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { cancelEvent, retryEvent } from '../../../state/outbox/retryThunks';
import { selectSeenEventId } from '../../../state/timeline/readSelectors';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import {
  selectHistoryStatus,
  selectTimelineEvents,
} from '../../../state/timeline/timelineSelectors';
import { loadOlderEvents } from '../../../state/timeline/timelineThunks';
import { Deferred } from '../../common/layout/Deferred';
import { Sheet } from '../../common/sheets/Sheet';
import { EmptyTimeline } from './EmptyTimeline';
import { EventMenu } from './EventMenu';
import type { TimelineHandlers } from './eventViewProps';
import { HistoryStatusRow } from './HistoryStatusRow';
import { Timeline } from './Timeline';

interface ConversationTimelineProps extends Pick<TimelineHandlers, 'onReplay' | 'onSendItem'> {
  chat: Chat;
}

export const ConversationTimeline = memo(function ConversationTimeline({
  chat,
  onReplay,
  onSendItem,
}: ConversationTimelineProps) {
  const conversationId = chat.id;
  const dispatch = useAppDispatch();
  const { hapticsService } = useServices();
  const events = useAppSelector(state => selectTimelineEvents(state, conversationId));
  const seenEventId = useAppSelector(state => selectSeenEventId(state, conversationId));
  const historyStatus = useAppSelector(state => selectHistoryStatus(state, conversationId));
  const [menuEvent, setMenuEvent] = useState<TimelineEvent | null>(null);

  const handlers = useMemo<TimelineHandlers>(
    () => ({
      onReplay,
      onSendItem,
      onRetry: ({ clientId }) => dispatch(retryEvent(clientId)),
      onDiscard: ({ clientId }) => dispatch(cancelEvent(clientId)),
      onOpenMenu: event => {
        hapticsService.playHaptic('selection');
        setMenuEvent(event);
      },
    }),
    [dispatch, hapticsService, onReplay, onSendItem],
  );
  const loadOlder = () => dispatch(loadOlderEvents(conversationId));
  const closeMenu = () => setMenuEvent(null);

  if (events.length === 0) {
    return <EmptyTimeline conversationId={conversationId} chat={chat} onSendItem={onSendItem} />;
  }
  return (
    <>
      {/* The scene starts to act out a new event before its row renders. */}
      <Deferred>
        <Timeline
          events={events}
          chat={chat}
          handlers={handlers}
          seenEventId={seenEventId}
          historyStatusRow={
            historyStatus === 'complete' ? null : (
              <HistoryStatusRow status={historyStatus} onRetry={loadOlder} />
            )
          }
          onLoadOlder={loadOlder}
        />
      </Deferred>
      <Sheet isOpen={menuEvent !== null} onClose={closeMenu} accessibilityLabel="Message options">
        {menuEvent && <EventMenu event={menuEvent} chat={chat} onClose={closeMenu} />}
      </Sheet>
    </>
  );
});
