import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function FriendsScreen() {
  return (
    <Screen>
      <BackHeader title="Friends" />
    </Screen>
  );
}
