import Clock from 'lucide-react-native/icons/clock';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import type { Quote } from '../../../state/timeline/quotes';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { formatClockTime } from '../../../text/timeText';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../theme/tokens';
import { AvatarHead } from '../../avatar/AvatarHead';
import { AppText } from '../../common/typography/AppText';
import { DeferredMount } from '../../deferred/Deferred';
import { AnswerButton } from './AnswerButton';
import { DayLabel } from './DayLabel';
import { EventContent } from './EventContent';
import { isAnnouncement } from './eventRuns';
import type { EventViewProps } from './eventViewProps';
import { FailureNote } from './FailureNote';
import { FoldedActions } from './FoldedActions';
import { BADGE_OVERHANG, ReactionBadge } from './ReactionBadge';
import { RefusedChangeNote } from './RefusedChangeNote';
import { ReplyQuote } from './ReplyQuote';
import { UnreadDivider } from './UnreadDivider';
import type { SwipeStyle } from './useReplySwipe';

const HEAD_SIZE = 28;
const HEAD_COLUMN_WIDTH = HEAD_SIZE + spacing.sm;

interface TimelineRowProps extends EventViewProps {
  quote: Quote | undefined;
  /** The run of actions that the row shows instead of `event`, which is its newest. */
  foldedEvents: TimelineEvent[] | undefined;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isSeen: boolean;
  isAnswerable: boolean;
  isHighlighted: boolean;
  /** Set on the row that was swiped last. */
  swipeStyle: SwipeStyle | undefined;
  /** Reports the event that a swipe from this touch answers. */
  onTouchRow: (event: TimelineEvent | null) => void;
  onUnfold: (event: TimelineEvent) => void;
}

function getAlignment({ event, chat, foldedEvents }: TimelineRowProps) {
  if (foldedEvents || isAnnouncement(event)) return 'center';
  return event.senderId === chat.userId ? 'own' : 'partner';
}

function getTimeText({ createdAt, editedAt, deletedAt }: TimelineEvent): string {
  return `${editedAt && !deletedAt ? 'Edited\n' : ''}${formatClockTime(createdAt)}`;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { event, chat, quote, foldedEvents, swipeStyle } = props;
  const alignment = getAlignment(props);
  const { status } = event.delivery;
  const hasReactions = event.reactions !== undefined && Object.keys(event.reactions).length > 0;
  const isWaiting = status === 'queued' || event.changes?.some(({ errorCode }) => !errorCode);

  function reportTouch() {
    props.onTouchRow(foldedEvents || event.deletedAt ? null : event);
    return false;
  }

  // The cell of an inverted list stacks its children upward, so the labels follow the row.
  return (
    <>
      <Animated.View
        onStartShouldSetResponderCapture={reportTouch}
        style={[styles.row, styles[alignment], props.isRunStart && styles.runStart, swipeStyle]}
      >
        {props.isHighlighted && (
          <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.highlight} />
        )}
        {swipeStyle && <Reply size={20} color={colors.accentText} style={styles.replyIcon} />}
        {quote && <ReplyQuote {...props} quote={quote} />}
        {foldedEvents ? (
          <FoldedActions events={foldedEvents} onUnfold={() => props.onUnfold(event)} />
        ) : (
          <EventContent {...props} />
        )}
        {isWaiting && (
          <View accessible role="img" aria-label="Waiting to send" style={styles.clock}>
            <Clock size={14} color={colors.textSecondary} />
          </View>
        )}
        {!isWaiting && status === 'sent' && alignment !== 'center' && (
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={alignment === 'own' ? styles.ownTime : styles.time}
          >
            {getTimeText(event)}
          </Text>
        )}
        {alignment === 'partner' && props.isRunEnd && (
          // An image is the most expensive view of a text row.
          <DeferredMount>
            <AvatarHead
              avatar={chat.partner.avatar}
              size={HEAD_SIZE}
              style={hasReactions ? styles.raisedHead : styles.head}
            />
          </DeferredMount>
        )}
        {hasReactions && <ReactionBadge {...props} />}
        {props.isAnswerable && (
          <View style={[styles.fullLine, foldedEvents && styles.centeredLine]}>
            <AnswerButton {...props} />
          </View>
        )}
        {status === 'failed' && <FailureNote {...props} />}
        {event.changes?.map(
          change =>
            change.errorCode && (
              <RefusedChangeNote key={change.type} change={change} errorCode={change.errorCode} />
            ),
        )}
        {props.isSeen && (
          <AppText variant="caption" color="textSecondary" align="right" style={styles.seen}>
            Seen
          </AppText>
        )}
      </Animated.View>
      {props.isFirstUnread && <UnreadDivider />}
      {props.isFirstOfDay && <DayLabel time={event.createdAt} />}
    </>
  );
});

const TIME_STYLE = { fontSize: 11, lineHeight: 14, paddingBottom: 3, color: colors.textSecondary };

const styles = StyleSheet.create({
  // A full-width child wraps to a line of its own, which saves a nested view in every row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    marginHorizontal: spacing.md,
    paddingTop: 3,
  },
  runStart: { paddingTop: spacing.sm },
  own: { flexDirection: 'row-reverse' },
  partner: { paddingLeft: HEAD_COLUMN_WIDTH },
  center: { justifyContent: 'center' },
  fullLine: { width: '100%', alignItems: 'flex-start' },
  centeredLine: { alignItems: 'center' },
  head: { position: 'absolute', left: 0, bottom: spacing.xs },
  raisedHead: { position: 'absolute', left: 0, bottom: spacing.xs + BADGE_OVERHANG },
  time: { ...TIME_STYLE, paddingLeft: 6 },
  ownTime: { ...TIME_STYLE, paddingRight: 6, textAlign: 'right' },
  clock: { padding: 5 },
  seen: { width: '100%', paddingTop: spacing.xs, paddingRight: spacing.xs },
  highlight: {
    position: 'absolute',
    top: 1,
    bottom: -spacing.xs,
    left: -spacing.md,
    right: -spacing.md,
    backgroundColor: colors.accentBackground,
  },
  replyIcon: { position: 'absolute', left: -36, bottom: spacing.sm },
});
