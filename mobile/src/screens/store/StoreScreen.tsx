import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function StoreScreen() {
  return (
    <Screen>
      <BackHeader title="Store" />
    </Screen>
  );
}
