import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function ClosetScreen() {
  return (
    <Screen>
      <BackHeader title="Closet" />
    </Screen>
  );
}
