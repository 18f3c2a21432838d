import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { colors, sizes } from '../../theme/tokens';
import { CountBadge } from '../common/indicators/CountBadge';
import { ListRow } from '../common/rows/ListRow';
import { AppText } from '../common/typography/AppText';
import { CHAT_HEAD_SIZE } from './ChatRow';

export function ArchivedRow({ entries }: { entries: InboxEntry[] }) {
  const navigation = useAppNavigation();
  const unreadCount = entries.reduce((total, entry) => total + entry.unreadCount, 0);
  const countText = entries.length === 1 ? '1 chat' : `${entries.length} chats`;

  return (
    <ListRow
      accessibilityLabel={`Archived, ${countText}${unreadCount > 0 ? `, ${unreadCount} unread` : ''}`}
      onPress={() => navigation.navigate('ArchivedChats')}
    >
      <View style={styles.icon}>
        <Archive size={sizes.icon} color={colors.textSecondary} />
      </View>
      <AppText variant="bodyStrong" style={styles.title}>
        Archived
      </AppText>
      {unreadCount > 0 ? (
        <CountBadge count={unreadCount} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {countText}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  icon: { width: CHAT_HEAD_SIZE, alignItems: 'center' },
  title: { flex: 1 },
});
