import { BackHeader } from '../../components/common/BackHeader';
import { ConnectionPill } from '../../components/common/ConnectionPill';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { RowsSkeleton } from '../../components/common/RowsSkeleton';
import { Screen } from '../../components/common/Screen';
import { NotificationList } from '../../components/notifications/NotificationList';

export function NotificationsScreen() {
  return (
    <Screen>
      <BackHeader title="Notifications" />
      <ConnectionPill />
      <LoadBoundary
        source="notifications"
        skeleton={<RowsSkeleton />}
        errorTitle="Couldn't load your notifications"
      >
        <NotificationList />
      </LoadBoundary>
    </Screen>
  );
}
