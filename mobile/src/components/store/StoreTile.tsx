import type { Avatar, CatalogItem } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import {
  selectIsFullyOwned,
  selectOwnedItemIds,
  selectPurchasePrice,
  selectUsableGiftCount,
} from '../../state/ownership/ownershipSelectors';
import { spacing } from '../../theme/tokens';
import { CoinAmount } from '../common/indicators/CoinAmount';
import { QuantityMark } from '../common/indicators/QuantityMark';
import { Tag } from '../common/indicators/Tag';
import { Tile } from '../common/tiles/Tile';
import { ItemArt } from './ItemArt';
import { getPackSaving } from './itemText';
import { OwnedMark } from './OwnedMark';

interface StoreTileProps {
  item: CatalogItem;
  avatar: Avatar;
  artWidth: number;
  artHeight: number;
  onSelect: (item: CatalogItem) => void;
}

export const StoreTile = memo(function StoreTile({
  item,
  avatar,
  artWidth,
  artHeight,
  onSelect,
}: StoreTileProps) {
  const price = useAppSelector(state => selectPurchasePrice(state, item));
  const isOwned = useAppSelector(state => selectIsFullyOwned(state, item));
  const giftCount = useAppSelector(state => selectUsableGiftCount(state, item.id));
  const saving = useAppSelector(state =>
    item.kind === 'pack' ? getPackSaving(item, selectOwnedItemIds(state)) : 0,
  );
  const priceText = isOwned ? 'owned' : `${price} coins`;
  const countText = giftCount > 0 ? `, you have ${giftCount}` : '';

  return (
    <Tile
      label={item.name}
      accessibilityLabel={`${item.name}, ${priceText}${countText}`}
      onPress={() => onSelect(item)}
      badge={giftCount > 0 && <QuantityMark quantity={giftCount} />}
      footer={
        <View style={styles.footer}>
          {isOwned ? <OwnedMark /> : <CoinAmount amount={price} />}
          {saving > 0 && <Tag label={`Save ${saving}`} />}
        </View>
      }
    >
      <ItemArt item={item} avatar={avatar} width={artWidth} height={artHeight} />
    </Tile>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
