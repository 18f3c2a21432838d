import type { CatalogItem } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectFreeTodayItemIds } from '../../../state/ownership/dailyFreeSelectors';
import {
  selectHasItem,
  selectIsFullyOwned,
  selectOwnedItemIds,
  selectPurchasePrice,
} from '../../../state/ownership/ownershipSelectors';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { FormError } from '../../common/forms/FormError';
import { AppText } from '../../common/typography/AppText';
import { describeItem } from '../itemText';

interface ItemOfferProps {
  item: CatalogItem;
  errorText: string | undefined;
  nextStepLabel: string;
  onBuy: () => void;
  onNextStep: () => void;
}

export function ItemOffer({ item, errorText, nextStepLabel, onBuy, onNextStep }: ItemOfferProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const price = useAppSelector(state => selectPurchasePrice(state, item));
  const isOwned = useAppSelector(state => selectIsFullyOwned(state, item));
  const hasGiftToSend = useAppSelector(state => item.kind === 'gift' && selectHasItem(state, item));
  const isFreeToday = useAppSelector(selectFreeTodayItemIds).includes(item.id);

  return (
    <View style={styles.container}>
      <AppText color="textSecondary" align="center" style={styles.description}>
        {isFreeToday
          ? 'Free for everyone today. Buy it to keep it.'
          : describeItem(item, ownedItemIds)}
      </AppText>
      {hasGiftToSend && <Button label={nextStepLabel} variant="secondary" onPress={onNextStep} />}
      {isFreeToday && <Button label={nextStepLabel} onPress={onNextStep} />}
      <FormError text={errorText} />
      {isOwned ? (
        <Button label={nextStepLabel} onPress={onNextStep} />
      ) : (
        <Button
          label={`Buy for ${price} coins`}
          variant={isFreeToday ? 'secondary' : 'primary'}
          onPress={onBuy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  description: { marginBottom: spacing.xs },
});
