import { useAppNavigation } from '../../../routing/useAppNavigation';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { Button } from '../../common/controls/Button';
import { CoinAmount } from '../../common/indicators/CoinAmount';
import { Sheet } from '../../common/sheets/Sheet';
import { SheetMessage } from '../../common/sheets/SheetMessage';
import { WaysToEarn } from './WaysToEarn';

const TITLE = 'Earn coins';

export function EarnCoinsSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const navigation = useAppNavigation();
  const balance = useAppSelector(selectCoinBalance);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={TITLE}>
      <SheetMessage
        illustration={<CoinAmount amount={balance} variant="title" />}
        title={TITLE}
        message="Coins never cost real money."
      >
        <WaysToEarn />
        <Button
          label="Coin history"
          variant="secondary"
          onPress={() => navigation.navigate('CoinHistory')}
        />
      </SheetMessage>
    </Sheet>
  );
}
