import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import { radii } from '../../../theme/tokens';
import { QuantityMark } from '../../common/indicators/QuantityMark';
import { Tag } from '../../common/indicators/Tag';
import { Tile, TILE_INSET } from '../../common/tiles/Tile';
import { useTileArtSize } from '../../common/tiles/TileGrid';
import { AppText } from '../../common/typography/AppText';
import { ItemThumbnail } from '../../scene/ItemThumbnail';
import type { DrawerItem } from './drawerItems';

interface DrawerTileProps {
  item: DrawerItem;
  chat: Chat;
  /** Only a gift has a quantity. */
  quantity: number | undefined;
  /** Gifts that the user gave to themselves, which cannot be sent. */
  readyQuantity?: number;
  isFreeToday: boolean;
  isSelected: boolean;
  onSelect: (item: DrawerItem) => void;
}

export const DrawerTile = memo(function DrawerTile({
  item,
  chat,
  quantity,
  readyQuantity = 0,
  isFreeToday,
  isSelected,
  onSelect,
}: DrawerTileProps) {
  const artSize = useTileArtSize();
  const name = isFreeToday ? `Free today: ${item.name}` : item.name;

  return (
    <Tile
      label={item.name}
      accessibilityLabel={quantity === undefined ? name : `${name}, ${quantity} left`}
      isSelected={isSelected}
      isDisabled={quantity === 0}
      badge={
        isFreeToday ? (
          <Tag label="Free today" />
        ) : (
          quantity !== undefined && <QuantityMark quantity={quantity} />
        )
      }
      footer={
        readyQuantity > 0 && (
          <AppText variant="caption" color="accentText" align="center">
            {readyQuantity} ready to use
          </AppText>
        )
      }
      // Only an action is meant to be sent in quick succession.
      ignoresDoubleTap={item.kind !== 'action'}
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
