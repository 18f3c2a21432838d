import X from 'lucide-react-native/icons/x';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { MatchProgress } from '../../components/matching/MatchProgress';
import { NotificationPermissionGate } from '../../components/notifications/NotificationPermissionGate';

export function MatchingScreen() {
  return (
    <Screen>
      <BackHeader icon={X} />
      <MatchProgress />
      <NotificationPermissionGate />
    </Screen>
  );
}
