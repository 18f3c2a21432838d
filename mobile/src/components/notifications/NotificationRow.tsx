import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { findItemOfKind, NOTIFICATION_TEMPLATES, type NotificationDocument } from '@poppet/core';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatElapsedTime } from '../../text/timeText';
import { colors, radii } from '../../theme/tokens';
import { ListRow } from '../common/rows/ListRow';
import { AppText } from '../common/typography/AppText';
import { NotificationHead } from './NotificationHead';
import { useOpenTarget } from './useOpenTarget';

/** Returns the text that follows the actor's name. */
function getNotificationBody({ type, itemId }: NotificationDocument): string {
  if (type !== 'gift') return NOTIFICATION_TEMPLATES[type].body;
  return `sent you ${findItemOfKind('gift', itemId)?.nounPhrase ?? 'a gift'}`;
}

interface NotificationRowProps {
  notification: NotificationDocument;
  currentTime: number;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  currentTime,
}: NotificationRowProps) {
  const openTarget = useOpenTarget();
  const { displayName } = notification.actorProfile;
  const body = getNotificationBody(notification);
  const elapsedTime = formatElapsedTime(notification.createdAt, currentTime, ' ago');
  const itemIcon = getItemIcon(notification.itemId);
  const isUnread = notification.readAt === null;

  return (
    <ListRow
      accessibilityLabel={`${displayName} ${body}, ${elapsedTime}${isUnread ? ', unread' : ''}`}
      onPress={() => openTarget(notification.target)}
    >
      <NotificationHead notification={notification} />
      <View style={styles.text}>
        <AppText color={isUnread ? 'textPrimary' : 'textSecondary'} align="left">
          <AppText variant="bodyStrong">{displayName}</AppText> {body}
        </AppText>
        <AppText variant="caption" color={isUnread ? 'accentText' : 'textSecondary'} align="left">
          {elapsedTime}
        </AppText>
      </View>
      {itemIcon !== undefined && <Image source={itemIcon} style={styles.itemIcon} />}
      {isUnread && <View style={styles.unreadDot} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  itemIcon: { width: 40, height: 40 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.accentColor,
  },
});
