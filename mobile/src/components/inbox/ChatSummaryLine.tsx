import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { selectDraft } from '../../state/composer/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectOpenConversationId } from '../../state/timeline/openChatSlice';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';
import { DeferredMount } from '../deferred/Deferred';

function ItemIcon({ itemId }: { itemId: string }) {
  const icon = getItemIcon(itemId);
  return icon === undefined ? null : <Image source={icon} style={styles.itemIcon} />;
}

export function ChatSummaryLine({ entry, summary }: { entry: InboxEntry; summary: string }) {
  const { chat, lastEvent, deliveryStatus, unreadCount } = entry;
  // The draft of the open chat is ignored, so that a keystroke does not render this row.
  const draft = useAppSelector(state =>
    selectOpenConversationId(state) === chat.id ? '' : selectDraft(state, chat.id).trim(),
  );
  const isUnread = unreadCount > 0;
  const itemId = lastEvent?.itemId;

  if (draft !== '' && !isUnread && deliveryStatus !== 'failed' && chat.status === 'active') {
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
      {deliveryStatus === 'queued' && <Clock size={14} color={colors.textSecondary} />}
      {deliveryStatus === 'failed' && <CircleAlert size={14} color={colors.errorColor} />}
      <AppText
        variant={isUnread ? 'label' : 'secondary'}
        color={isUnread ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={styles.summary}
      >
        {summary}
      </AppText>
      {itemId && (
        <DeferredMount>
          <ItemIcon itemId={itemId} />
        </DeferredMount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flexShrink: 1 },
  itemIcon: { width: 19, height: 19 },
});
