import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function BlockedUsersScreen() {
  return (
    <Screen>
      <BackHeader title="BlockedUsers" />
    </Screen>
  );
}
