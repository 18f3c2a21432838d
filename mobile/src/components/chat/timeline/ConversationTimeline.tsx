import { memo, useState } from 'react';
import type { Chat } from '../../../state/chats/chat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectQuotes } from '../../../state/timeline/quotes';
import { selectSeenEventId } from '../../../state/timeline/readSelectors';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { selectHistoryStatus, selectListedEvents } from '../../../state/timeline/timelineSelectors';
import { loadNewerEvents, loadOlderEvents } from '../../../state/timeline/timelineThunks';
import { newestRequested } from '../../../state/timeline/viewportSlice';
import { Deferred } from '../../deferred/Deferred';
import { EmptyTimeline } from './EmptyTimeline';
import { EventMenu } from './EventMenu';
import type { TimelineHandlers } from './eventViewProps';
import { HistoryStatusRow } from './HistoryStatusRow';
import { Timeline } from './Timeline';
import { useTimelineHandlers } from './useTimelineHandlers';
import { useViewport } from './useViewport';

interface ConversationTimelineProps extends Pick<TimelineHandlers, 'onReplay' | 'onSendItem'> {
  chat: Chat;
  onSetSceneCollapsed: (isCollapsed: boolean) => void;
}

export const ConversationTimeline = memo(function ConversationTimeline({
  chat,
  onReplay,
  onSendItem,
  onSetSceneCollapsed,
}: ConversationTimelineProps) {
  const { id } = chat;
  const dispatch = useAppDispatch();
  const events = useAppSelector(state => selectListedEvents(state, id));
  const quotes = useAppSelector(state => selectQuotes(state, id));
  const seenEventId = useAppSelector(state => selectSeenEventId(state, id));
  const olderStatus = useAppSelector(state => selectHistoryStatus(state, id, 'older'));
  const newerStatus = useAppSelector(state => selectHistoryStatus(state, id, 'newer'));
  const { listKey, listProps } = useViewport(chat);
  const [pressedEvent, setPressedEvent] = useState<TimelineEvent | null>(null);
  const handlers = useTimelineHandlers(chat, { onReplay, onSendItem, onOpenMenu: setPressedEvent });

  if (events.length === 0) return <EmptyTimeline chat={chat} onSendItem={onSendItem} />;

  const loadOlder = () => dispatch(loadOlderEvents(id));
  const loadNewer = () => dispatch(loadNewerEvents(id));
  // The menu follows an edit of its event, and closes when the event is unsent.
  const menuEvent =
    pressedEvent &&
    events.find(({ clientId, deletedAt }) => clientId === pressedEvent.clientId && !deletedAt);

  function jumpToNewest() {
    dispatch(newestRequested());
    onSetSceneCollapsed(false);
  }

  return (
    <>
      {/* Deferred, so that a new event's clip starts before its row renders. */}
      <Deferred>
        <Timeline
          key={listKey}
          {...listProps}
          events={events}
          quotes={quotes}
          chat={chat}
          handlers={handlers}
          seenEventId={seenEventId}
          olderStatusRow={
            olderStatus === 'complete' ? null : (
              <HistoryStatusRow direction="older" status={olderStatus} onRetry={loadOlder} />
            )
          }
          newerStatusRow={
            newerStatus === 'complete' ? null : (
              <HistoryStatusRow direction="newer" status={newerStatus} onRetry={loadNewer} />
            )
          }
          onLoadOlder={loadOlder}
          onLoadNewer={newerStatus === 'complete' ? undefined : loadNewer}
          onReadBack={() => onSetSceneCollapsed(true)}
          onJumpToNewest={jumpToNewest}
        />
      </Deferred>
      <EventMenu event={menuEvent ?? null} chat={chat} onClose={() => setPressedEvent(null)} />
    </>
  );
});
