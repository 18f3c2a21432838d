import { listContainedItems, type Avatar, type CatalogItem, type PackItem } from '@poppet/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectOwnedItemIds } from '../../../state/ownership/ownershipSelectors';
import { spacing } from '../../../theme/tokens';
import { CoinAmount } from '../../common/indicators/CoinAmount';
import { Tile, TILE_INSET } from '../../common/tiles/Tile';
import { ItemArt } from '../ItemArt';
import { OwnedMark } from '../OwnedMark';

const TILE_WIDTH = 98;
const ART_HEIGHT = 56;

interface PackContentsProps {
  pack: PackItem;
  avatar: Avatar;
  selectedItem: CatalogItem;
  onSelect: (item: CatalogItem) => void;
}

export function PackContents({ pack, avatar, selectedItem, onSelect }: PackContentsProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {listContainedItems(pack).map(item => {
        const isOwned = ownedItemIds.has(item.id);
        return (
          <View key={item.id} style={styles.tile}>
            <Tile
              label={item.name}
              accessibilityLabel={`Preview ${item.name}${isOwned ? ', owned' : ''}`}
              isSelected={item === selectedItem}
              onPress={() => onSelect(item)}
              footer={isOwned ? <OwnedMark /> : <CoinAmount amount={item.price} />}
            >
              <ItemArt
                item={item}
                avatar={avatar}
                width={TILE_WIDTH - 2 * TILE_INSET}
                height={ART_HEIGHT}
              />
            </Tile>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  tile: { width: TILE_WIDTH },
});
