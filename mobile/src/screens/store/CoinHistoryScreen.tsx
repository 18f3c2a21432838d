import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { LedgerList } from '../../components/store/coins/LedgerList';
import { useAppSelector } from '../../state/hooks';
import { selectCoinBalance } from '../../state/rewards/coinSelectors';

export function CoinHistoryScreen() {
  const balance = useAppSelector(selectCoinBalance);

  return (
    <Screen>
      <BackHeader title="Coin history" />
      {/* A new balance means a new entry, so the list loads again. */}
      <LedgerList key={balance} />
    </Screen>
  );
}
