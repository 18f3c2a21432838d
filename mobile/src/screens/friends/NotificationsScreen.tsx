import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function NotificationsScreen() {
  return (
    <Screen>
      <BackHeader title="Notifications" />
    </Screen>
  );
}
