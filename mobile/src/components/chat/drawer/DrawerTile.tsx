import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import { radii } from '../../../theme/tokens';
import { QuantityMark } from '../../common/indicators/QuantityMark';
import { Tile, TILE_INSET } from '../../common/tiles/Tile';
import { useTileArtSize } from '../../common/tiles/TileGrid';
import { ItemThumbnail } from '../../scene/ItemThumbnail';
import type { DrawerItem } from './drawerItems';

interface DrawerTileProps {
  item: DrawerItem;
  chat: Chat;
  /** Only a gift has a quantity. */
  quantity: number | undefined;
  isSelected: boolean;
  onSelect: (item: DrawerItem) => void;
}

export const DrawerTile = memo(function DrawerTile({
  item,
  chat,
  quantity,
  isSelected,
  onSelect,
}: DrawerTileProps) {
  const artSize = useTileArtSize();

  return (
    <Tile
      label={item.name}
      accessibilityLabel={quantity === undefined ? item.name : `${item.name}, ${quantity} left`}
      isSelected={isSelected}
      isDisabled={quantity === 0}
      badge={quantity !== undefined && <QuantityMark quantity={quantity} />}
      onPress={() => onSelect(item)}
    >
      <View style={item.kind === 'place' && styles.placeArt}>
        <ItemThumbnail
          itemId={item.id}
          avatar={chat.userAvatar}
          partnerAvatar={chat.partner.avatar}
          {...artSize}
        />
      </View>
    </Tile>
  );
});

const styles = StyleSheet.create({
  placeArt: { borderRadius: radii.tile - TILE_INSET, overflow: 'hidden' },
});
