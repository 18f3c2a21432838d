import Bell from 'lucide-react-native/icons/bell';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectUnreadNotificationIds } from '../../state/notifications/notificationSelectors';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { Header } from '../common/layout/Header';
import { MoodHead } from '../scene/MoodHead';

export function ChatsHeader() {
  const navigation = useAppNavigation();
  const avatar = useOwnAvatar();
  const unreadCount = useAppSelector(selectUnreadNotificationIds).length;
  const closetButton = (
    <Touchable
      accessibilityLabel="Open Closet"
      onPress={() => navigation.navigate('Closet')}
      style={styles.closetButton}
    >
      <MoodHead avatar={avatar} moodId={null} size={38} />
    </Touchable>
  );

  return (
    <Header title="Chats" leading={closetButton}>
      <IconButton
        icon={Bell}
        variant="filled"
        accessibilityLabel={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
        hasUnreadDot={unreadCount > 0}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        icon={SquarePen}
        variant="filled"
        accessibilityLabel="New chat"
        onPress={() => navigation.navigate('NewChat')}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  closetButton: { padding: spacing.xs },
});
