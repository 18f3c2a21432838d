import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function AddFriendScreen() {
  return (
    <Screen>
      <BackHeader title="AddFriend" />
    </Screen>
  );
}
