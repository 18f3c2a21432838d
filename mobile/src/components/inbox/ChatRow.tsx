import { summarizeEvent } from '@poppet/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { getViewer } from '../../state/chats/chat';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { maskProfanity } from '../../text/maskProfanity';
import { formatElapsedTime } from '../../text/timeText';
import { colors, spacing } from '../../theme/tokens';
import { CountBadge } from '../common/indicators/CountBadge';
import { Tag } from '../common/indicators/Tag';
import { ListRow } from '../common/rows/ListRow';
import { AppText } from '../common/typography/AppText';
import { MoodHead } from '../scene/MoodHead';
import { ChatSummaryLine } from './ChatSummaryLine';

export const CHAT_HEAD_SIZE = 58;

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Chat options' }];

function getChatSummary({ chat, lastEvent }: InboxEntry): string {
  if (!lastEvent) return chat.status === 'active' ? 'Say hello' : 'No messages';

  const summary = summarizeEvent(lastEvent, getViewer(chat));
  return (chat.isMatch ? maskProfanity(summary) : summary).replace(/\s+/g, ' ');
}

export const ChatRow = memo(function ChatRow({
  entry,
  currentTime,
  onOpenMenu,
}: {
  entry: InboxEntry;
  currentTime: number;
  onOpenMenu: (conversationId: string) => void;
}) {
  const navigation = useAppNavigation();
  const summary = getChatSummary(entry);
  const { chat, unreadCount } = entry;
  const { partner } = chat;
  const elapsedTime = formatElapsedTime(entry.lastEventAt, currentTime);
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';
  const failureLabel = entry.deliveryStatus === 'failed' ? ', a message was not sent' : '';
  const isMuted = entry.mutedUntil > currentTime;
  const settingsLabel = `${entry.isPinned ? ', pinned' : ''}${isMuted ? ', muted' : ''}`;

  return (
    <ListRow
      accessibilityLabel={`Chat with ${partner.displayName}, ${summary}${failureLabel}${unreadLabel}, ${elapsedTime}${settingsLabel}`}
      onLongPress={() => onOpenMenu(chat.id)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onOpenMenu(chat.id)}
      onPress={() => navigation.navigate('Chat', { conversationId: chat.id })}
    >
      <MoodHead avatar={partner.avatar} moodId={partner.mood} size={CHAT_HEAD_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrinkable}>
            {partner.displayName}
          </AppText>
          {isMuted && <BellOff size={14} color={colors.textSecondary} />}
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
        <View style={styles.line}>
          {entry.isPinned && (
            <Pin
              size={16}
              color={colors.textSecondary}
              fill={colors.textSecondary}
              style={styles.pin}
            />
          )}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pin: { transform: [{ rotate: '40deg' }] },
  shrinkable: { flexShrink: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
