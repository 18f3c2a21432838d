import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { spacing } from '../../../theme/tokens';
import { isFirstOfDay, isSameRun } from './eventRuns';
import type { TimelineHandlers } from './eventViewProps';
import { JumpButton } from './JumpButton';
import { TimelineRow } from './TimelineRow';
import { useTimelineScroll } from './useTimelineScroll';

interface TimelineProps {
  /** Newest first. */
  events: readonly TimelineEvent[];
  chat: Chat;
  handlers: TimelineHandlers;
  seenEventId?: string | null;
  /** Shown above the oldest event. */
  historyStatusRow?: ReactElement | null;
  onLoadOlder?: () => void;
}

function getEventKey({ clientId }: TimelineEvent): string {
  return clientId;
}

/** Returns the partner's newest action, unless the user has sent anything since. */
function findUnansweredAction({ events, chat }: TimelineProps): TimelineEvent | undefined {
  const event = events.find(({ type, senderId }) => type === 'action' || senderId === chat.userId);
  return chat.status === 'read_only' || event?.senderId === chat.userId ? undefined : event;
}

export function Timeline(props: TimelineProps) {
  const { events, chat, handlers, seenEventId, historyStatusRow, onLoadOlder } = props;
  const scroll = useTimelineScroll(events[0]);
  const unansweredAction = findUnansweredAction(props);

  const renderRow = ({ item: event, index }: ListRenderItemInfo<TimelineEvent>) => (
    <TimelineRow
      event={event}
      chat={chat}
      handlers={handlers}
      isRunStart={!isSameRun(event, events[index + 1])}
      isRunEnd={!isSameRun(events[index - 1], event)}
      isFirstOfDay={isFirstOfDay(event, events[index + 1])}
      isSeen={event.clientId === seenEventId}
      isAnswerable={event === unansweredAction}
    />
  );

  return (
    <View role="log" aria-label="Messages" style={styles.container}>
      <FlatList
        {...scroll.listProps}
        inverted
        data={events}
        keyExtractor={getEventKey}
        renderItem={renderRow}
        ListFooterComponent={historyStatusRow}
        onEndReached={onLoadOlder}
        onEndReachedThreshold={1}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {scroll.isReadingOlder && (
        <JumpButton hasNewEvent={scroll.hasNewEvent} onPress={scroll.scrollToNewest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: spacing.xs },
});
