import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { LoadBoundary } from '../../components/common/states/LoadBoundary';
import { RowsSkeleton } from '../../components/common/states/RowsSkeleton';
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
