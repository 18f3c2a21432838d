import giftImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import { StyleSheet } from 'react-native';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { useAppSelector } from '../../../state/hooks';
import { selectInventory } from '../../../state/ownership/ownershipSelectors';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { EmptyState } from '../../common/states/EmptyState';
import { TileGrid } from '../../common/tiles/TileGrid';
import { InventoryCard } from './InventoryCard';

export function InventoryGrid({ onUse }: { onUse: (itemId: string) => void }) {
  const navigation = useAppNavigation();
  const gifts = useAppSelector(selectInventory);
  const paddingBottom = useBottomPadding();
  const openStore = () => navigation.navigate('StoreOverlay', { kind: 'gift' });

  if (gifts.length === 0) {
    return (
      <EmptyState
        heldImage={giftImage}
        title="No gifts yet"
        message="Gifts you buy or receive are kept here."
      >
        <Button label="Browse gifts" onPress={openStore} />
      </EmptyState>
    );
  }

  return (
    <TileGrid
      items={gifts}
      columnCount={2}
      paddingBottom={paddingBottom}
      renderTile={gift => <InventoryCard gift={gift} onUse={() => onUse(gift.id)} />}
      ListFooterComponent={
        <Button
          label="Get more gifts"
          variant="secondary"
          onPress={openStore}
          style={styles.footer}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
