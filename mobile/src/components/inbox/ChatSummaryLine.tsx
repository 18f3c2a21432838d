import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../state/chats/chat';
import { selectDraft } from '../../state/composer/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectOpenConversationId } from '../../state/timeline/openChatSlice';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

export function ChatSummaryLine({ chat, summary }: { chat: Chat; summary: string }) {
  // The draft of the open chat is ignored, so that a keystroke does not render this row.
  const draft = useAppSelector(state =>
    selectOpenConversationId(state) === chat.id ? '' : selectDraft(state, chat.id).trim(),
  );
  const isUnread = chat.unreadCount > 0;
  const itemId = chat.lastEvent?.itemId;
  const itemIcon = itemId ? getItemIcon(itemId) : undefined;

  if (draft !== '' && !isUnread && chat.status === 'active') {
    return (
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        <AppText variant="label" color="accentText">
          Draft:{' '}
        </AppText>
        {draft}
      </AppText>
    );
  }

  return (
    <View style={styles.line}>
      {chat.lastEventStatus === 'queued' && <Clock size={14} color={colors.textSecondary} />}
      {chat.lastEventStatus === 'failed' && <CircleAlert size={14} color={colors.errorColor} />}
      <AppText
        variant={isUnread ? 'label' : 'secondary'}
        color={isUnread ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={styles.summary}
      >
        {summary}
      </AppText>
      {itemIcon !== undefined && <Image source={itemIcon} style={styles.itemIcon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flexShrink: 1 },
  itemIcon: { width: 19, height: 19 },
});
