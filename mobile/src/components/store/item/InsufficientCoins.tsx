import type { Avatar, CatalogItem } from '@poppet/core';
import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectPurchasePrice } from '../../../state/ownership/ownershipSelectors';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { ERROR_TEXT } from '../../../text/errorText';
import { Button } from '../../common/controls/Button';
import { SheetMessage } from '../../common/sheets/SheetMessage';
import { formatCoins } from '../coins/coinText';
import { WaysToEarn } from '../coins/WaysToEarn';
import { ItemArt } from '../ItemArt';

const ART_SIZE = 88;
/** Below this height, the art would push the buttons out of view. */
const MIN_HEIGHT_FOR_ART = 700;

interface InsufficientCoinsProps {
  item: CatalogItem;
  avatar: Avatar;
  onClose: () => void;
}

export function InsufficientCoins({ item, avatar, onClose }: InsufficientCoinsProps) {
  const { height, fontScale } = useWindowDimensions();
  const hasArt = height / fontScale >= MIN_HEIGHT_FOR_ART;
  const price = useAppSelector(state => selectPurchasePrice(state, item));
  const balance = useAppSelector(selectCoinBalance);

  return (
    <SheetMessage
      illustration={
        hasArt && <ItemArt item={item} avatar={avatar} width={ART_SIZE} height={ART_SIZE} />
      }
      title={ERROR_TEXT.insufficient_coins}
      message={`You have ${formatCoins(balance)} and need ${price - balance} more.`}
    >
      <WaysToEarn />
      <Button label="Keep looking" variant="secondary" onPress={onClose} />
    </SheetMessage>
  );
}
