import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { LedgerList } from '../../components/store/coins/LedgerList';

export function CoinHistoryScreen() {
  return (
    <Screen>
      <BackHeader title="Coin history" />
      <LedgerList />
    </Screen>
  );
}
