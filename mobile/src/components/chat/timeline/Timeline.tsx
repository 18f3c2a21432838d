import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Chat } from '../../../state/chats/chat';
import type { Quote } from '../../../state/timeline/quotes';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { spacing } from '../../../theme/tokens';
import { isFirstOfDay, isSameRun } from './eventRuns';
import type { TimelineHandlers } from './eventViewProps';
import { findRowIndex, foldActions } from './foldActions';
import { JUMP_BAR_HEIGHT, JumpBar } from './JumpBar';
import { TimelineCell } from './TimelineCell';
import { TimelineRow } from './TimelineRow';
import { useReplySwipe } from './useReplySwipe';
import { useTimelineScroll, type ScrollListeners } from './useTimelineScroll';

interface TimelineProps extends ScrollListeners {
  /** Newest first. */
  events: readonly TimelineEvent[];
  chat: Chat;
  handlers: TimelineHandlers;
  quotes?: ReadonlyMap<string, Quote>;
  seenEventId?: string | null;
  firstUnreadId?: string;
  /** The list scrolls this event to its middle, or to its top if it is the first unread one. */
  targetId?: string;
  /** Also true while the target is not among `events`. */
  hasTarget?: boolean;
  highlightedId?: string | null;
  hasUnread?: boolean;
  /** Shown above the oldest event. */
  olderStatusRow?: ReactElement | null;
  /** Shown below the newest event. */
  newerStatusRow?: ReactElement | null;
  onLoadOlder?: () => void;
  onJumpToNewest?: () => void;
}

function getEventKey({ clientId }: TimelineEvent): string {
  return clientId;
}

/** Returns the partner's newest action, unless the user has sent anything since. */
function findUnansweredAction({ events, chat, onLoadNewer }: TimelineProps) {
  if (chat.status === 'read_only' || onLoadNewer) return undefined;
  const event = events.find(({ type, senderId }) => type === 'action' || senderId === chat.userId);
  return event?.senderId === chat.userId ? undefined : event;
}

function useFoldedEvents({ events, firstUnreadId, highlightedId }: TimelineProps) {
  const [unfoldedIds, setUnfoldedIds] = useState<ReadonlySet<string>>(new Set());
  const unfold = useCallback(
    ({ clientId }: Pick<TimelineEvent, 'clientId'>) =>
      setUnfoldedIds(ids => new Set(ids).add(clientId)),
    [],
  );
  if (highlightedId && !unfoldedIds.has(highlightedId)) unfold({ clientId: highlightedId });

  const timeline = useMemo(
    () => foldActions(events, { unfoldedIds, firstUnreadId }),
    [events, firstUnreadId, unfoldedIds],
  );
  return { timeline, unfold };
}

export function Timeline(props: TimelineProps) {
  const { chat, handlers, quotes, firstUnreadId, targetId } = props;
  const { timeline, unfold } = useFoldedEvents(props);
  const { rowEvents, foldedRuns } = timeline;
  const unansweredAction = findUnansweredAction(props);
  const swipe = useReplySwipe(handlers.onReply);

  const targetIndex = findRowIndex(timeline, targetId);
  const firstUnreadIndex = findRowIndex(timeline, firstUnreadId);
  const targetPosition = targetId === firstUnreadId ? 1 : 0.5;
  const scroll = useTimelineScroll({
    ...props,
    newestEvent: rowEvents[0],
    targetIndex,
    targetPosition,
  });
  const hasJumpBar = scroll.isReadingOlder || props.onLoadNewer !== undefined;

  /** Returns undefined for a row of folded actions, which ends the run of bubbles beside it. */
  const getBubbleEvent = (index: number) =>
    foldedRuns.has(rowEvents[index]?.clientId ?? '') ? undefined : rowEvents[index];

  const renderRow = ({ item: event, index }: ListRenderItemInfo<TimelineEvent>) => (
    <TimelineRow
      event={event}
      chat={chat}
      handlers={handlers}
      quote={event.replyToId ? quotes?.get(event.replyToId) : undefined}
      foldedEvents={foldedRuns.get(event.clientId)}
      isRunStart={!isSameRun(getBubbleEvent(index), getBubbleEvent(index + 1))}
      isRunEnd={!isSameRun(getBubbleEvent(index - 1), getBubbleEvent(index))}
      isFirstOfDay={isFirstOfDay(event, rowEvents[index + 1])}
      isFirstUnread={index === firstUnreadIndex}
      isSeen={event.clientId === props.seenEventId}
      isAnswerable={event === unansweredAction}
      isHighlighted={event.clientId === props.highlightedId}
      swipeStyle={event.clientId === swipe.swipedId ? swipe.style : undefined}
      onTouchRow={swipe.onTouchRow}
      onUnfold={unfold}
    />
  );

  function jumpToNewest() {
    props.onJumpToNewest?.();
    scroll.scrollToNewest();
  }

  return (
    <>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View role="log" aria-label="Messages" collapsable={false} style={styles.container}>
          <FlatList
            {...scroll.listProps}
            inverted
            data={rowEvents}
            keyExtractor={getEventKey}
            renderItem={renderRow}
            CellRendererComponent={TimelineCell}
            ListHeaderComponent={props.newerStatusRow}
            ListFooterComponent={props.olderStatusRow}
            onEndReached={props.onLoadOlder}
            onEndReachedThreshold={1}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={hasJumpBar && styles.clippedList}
            contentContainerStyle={styles.content}
          />
        </View>
      </GestureDetector>
      {hasJumpBar && <JumpBar hasUnread={props.hasUnread ?? false} onPress={jumpToNewest} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // The negative margin keeps the list's height when the jump bar mounts, so that no row moves.
  clippedList: { marginBottom: -JUMP_BAR_HEIGHT },
  content: { paddingTop: spacing.xs },
});
