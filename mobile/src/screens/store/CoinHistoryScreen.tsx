import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function CoinHistoryScreen() {
  return (
    <Screen>
      <BackHeader title="CoinHistory" />
    </Screen>
  );
}
