import type { CatalogItem } from '@poppet/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsFullyOwned, selectGiftCount } from '../../../state/ownership/ownershipSelectors';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';
import { BalancePill } from '../coins/BalancePill';
import { describeGiftCount, getCategoryText } from '../itemText';

/** Below this width, the label would break the item's name between two letters. */
const MIN_WIDTH_FOR_BALANCE_LABEL = 300;

export function ItemHeader({ item }: { item: CatalogItem }) {
  const { width, fontScale } = useWindowDimensions();
  const hasBalanceLabel = width / fontScale >= MIN_WIDTH_FOR_BALANCE_LABEL;
  const isOwned = useAppSelector(state => selectIsFullyOwned(state, item));
  const giftCount = useAppSelector(state => selectGiftCount(state, item.id));

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {item.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {getCategoryText(item)}
          {isOwned && ' · Owned'}
          {giftCount.quantity + giftCount.readyQuantity > 0 && ` · ${describeGiftCount(giftCount)}`}
        </AppText>
      </View>
      <BalancePill label={hasBalanceLabel ? 'You have' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  text: { flex: 1 },
});
