import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CoinAmount } from '../../common/indicators/CoinAmount';
import { AppText } from '../../common/typography/AppText';
import { useAnimatedCount } from './useAnimatedCount';

export function BalancePill({ label }: { label?: string }) {
  const displayedBalance = useAnimatedCount(useAppSelector(selectCoinBalance));

  return (
    <View style={styles.pill}>
      {label !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      )}
      <CoinAmount amount={displayedBalance} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
});
