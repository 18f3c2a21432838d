import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { formatElapsedTime } from '../../text/timeText';
import { colors, spacing } from '../../theme/tokens';
import { CountBadge } from '../common/indicators/CountBadge';
import { Tag } from '../common/indicators/Tag';
import { ListRow } from '../common/rows/ListRow';
import { AppText } from '../common/typography/AppText';
import { MoodHead } from '../scene/MoodHead';
import { getChatSummary } from './chatSummary';
import { ChatSummaryLine } from './ChatSummaryLine';

export const CHAT_HEAD_SIZE = 58;

export const ChatRow = memo(function ChatRow({
  entry,
  currentTime,
}: {
  entry: InboxEntry;
  currentTime: number;
}) {
  const navigation = useAppNavigation();
  const summary = getChatSummary(entry);
  const { chat, unreadCount } = entry;
  const { partner } = chat;
  const elapsedTime = formatElapsedTime(entry.lastEventAt, currentTime);
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';
  const failureLabel = entry.deliveryStatus === 'failed' ? ', a message was not sent' : '';

  return (
    <ListRow
      accessibilityLabel={`Chat with ${partner.displayName}, ${summary}${failureLabel}${unreadLabel}, ${elapsedTime}`}
      onPress={() => navigation.navigate('Chat', { conversationId: chat.id })}
    >
      <MoodHead avatar={partner.avatar} moodId={partner.mood} size={CHAT_HEAD_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrinkable}>
            {partner.displayName}
          </AppText>
          {chat.isMuted && <BellOff size={14} color={colors.textSecondary} />}
        </View>
        <View style={styles.line}>
          {chat.isMatch && chat.status === 'active' && <Tag label="New match" />}
          <View style={styles.shrinkable}>
            <ChatSummaryLine entry={entry} summary={summary} />
          </View>
        </View>
      </View>
      <View style={styles.status}>
        <AppText variant="caption" color="textSecondary">
          {elapsedTime}
        </AppText>
        <CountBadge count={unreadCount} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
