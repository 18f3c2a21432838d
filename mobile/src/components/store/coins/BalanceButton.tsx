import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { sizes } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { BalancePill } from './BalancePill';

export function BalanceButton({ onPress }: { onPress: () => void }) {
  const balance = useAppSelector(selectCoinBalance);

  return (
    <Touchable
      accessibilityLabel={`Balance: ${balance} coins`}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <BalancePill />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
