import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CoinAmount } from '../../common/CoinAmount';
import { useAnimatedCount } from './useAnimatedCount';

export function BalancePill() {
  const displayedBalance = useAnimatedCount(useAppSelector(selectCoinBalance));

  return (
    <View style={styles.pill}>
      <CoinAmount amount={displayedBalance} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
});
