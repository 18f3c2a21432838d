import bellImage from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector, useAppStore } from '../../state/hooks';
import {
  selectNotifications,
  selectUnreadNotificationIds,
} from '../../state/notifications/notificationSelectors';
import { markNotificationsRead } from '../../state/notifications/notificationThunks';
import { Button } from '../common/controls/Button';
import { ScreenList } from '../common/layout/ScreenList';
import { EmptyState } from '../common/states/EmptyState';
import { NotificationRow } from './NotificationRow';

/**
 * Marks the notifications as read on blur, so that the unread dots stay while the list has focus.
 */
function useMarkReadOnBlur(): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      return () => {
        const unreadIds = selectUnreadNotificationIds(store.getState());
        void store.dispatch(markNotificationsRead(unreadIds));
      };
    }, [store]),
  );
}

export function NotificationList() {
  const navigation = useAppNavigation();
  const notifications = useAppSelector(selectNotifications);
  const currentTime = useCurrentTime();
  useMarkReadOnBlur();

  if (notifications.length === 0) {
    return (
      <EmptyState
        heldImage={bellImage}
        title="All quiet for now"
        message="Friend requests, gifts and matches show up here."
      >
        <Button label="Add friend" onPress={() => navigation.navigate('AddFriend')} />
      </EmptyState>
    );
  }

  return (
    <ScreenList
      data={notifications}
      renderItem={({ item }) => <NotificationRow notification={item} currentTime={currentTime} />}
    />
  );
}
