import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { AvatarHead } from '../../avatar/AvatarHead';
import { AppText } from '../../common/typography/AppText';
import { AnswerButton } from './AnswerButton';
import { EventContent } from './EventContent';
import { isAnnouncement } from './eventRuns';
import type { EventViewProps } from './eventViewProps';
import { FailureNote } from './FailureNote';
import { TimeLabel } from './TimeLabel';

const HEAD_SIZE = 28;
const HEAD_COLUMN_WIDTH = HEAD_SIZE + spacing.sm;

interface TimelineRowProps extends EventViewProps {
  isFirstOfDay: boolean;
  isSeen: boolean;
  isAnswerable: boolean;
}

function getAlignment({ event, chat }: EventViewProps) {
  if (isAnnouncement(event)) return 'center';
  return event.senderId === chat.userId ? 'own' : 'partner';
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { event, chat, isRunStart, isRunEnd, isFirstOfDay, isSeen, isAnswerable } = props;
  const alignment = getAlignment(props);
  const isFromPartner = alignment === 'partner';

  return (
    <View style={[styles.row, styles[alignment], isRunStart && styles.runStart]}>
      {isFirstOfDay && (
        <View style={[styles.fullLine, isFromPartner && styles.headColumnOffset]}>
          <TimeLabel time={event.createdAt} />
        </View>
      )}
      {event.delivery.status === 'queued' && (
        <View accessible role="img" aria-label="Waiting to send" style={styles.clock}>
          <Clock size={14} color={colors.textSecondary} />
        </View>
      )}
      <EventContent {...props} />
      {isFromPartner && isRunEnd && (
        <AvatarHead avatar={chat.partner.avatar} size={HEAD_SIZE} style={styles.head} />
      )}
      {isAnswerable && (
        <View style={styles.fullLine}>
          <AnswerButton {...props} />
        </View>
      )}
      {event.delivery.status === 'failed' && <FailureNote {...props} />}
      {isSeen && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.seen}>
          Seen
        </AppText>
      )}
    </View>
  );
});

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
  own: { justifyContent: 'flex-end' },
  partner: { paddingLeft: HEAD_COLUMN_WIDTH },
  center: { justifyContent: 'center' },
  fullLine: { width: '100%', alignItems: 'flex-start' },
  headColumnOffset: { paddingRight: HEAD_COLUMN_WIDTH },
  head: { position: 'absolute', left: 0, bottom: spacing.xs },
  clock: { padding: 5 },
  seen: { width: '100%', paddingTop: spacing.xs, paddingRight: spacing.xs },
});
