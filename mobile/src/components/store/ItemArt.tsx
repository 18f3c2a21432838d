import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { listContainedItems, type Avatar, type CatalogItem } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { ClosetItemImage } from '../avatar/ClosetItemImage';
import { TILE_INSET } from '../common/tiles/Tile';
import { ItemThumbnail } from '../scene/ItemThumbnail';
import { GiftArt } from './GiftArt';

const CELL_COLORS = [
  colors.closetMiddle,
  colors.closetEdge,
  colors.accentText,
  colors.closetCenter,
];
const COLLAGE_GAP = spacing.xs;

interface ItemArtProps {
  item: CatalogItem;
  avatar: Avatar;
  width: number;
  height: number;
}

function ItemImage({ item, avatar, width, height }: ItemArtProps) {
  const size = Math.min(width, height);
  if (item.kind === 'gift') return <GiftArt itemId={item.id} size={size} />;
  if (item.kind === 'closet') {
    return <ClosetItemImage avatar={avatar} slot={item.slot} itemId={item.id} size={size} />;
  }
  return (
    <ItemThumbnail
      itemId={item.id}
      avatar={avatar}
      partnerAvatar={MASCOT_AVATAR}
      width={width}
      height={height}
    />
  );
}

function SingleItemArt(props: ItemArtProps) {
  return (
    <View style={[styles.art, { width: props.width, height: props.height }]}>
      <ItemImage {...props} />
    </View>
  );
}

function PackArt({ item, avatar, width, height }: ItemArtProps) {
  const cellWidth = Math.floor((width - COLLAGE_GAP) / 2);
  const cellHeight = Math.floor((height - COLLAGE_GAP) / 2);

  return (
    <View style={[styles.collage, { width, height }]}>
      {listContainedItems(item)
        .slice(0, CELL_COLORS.length)
        .map((content, index) => (
          <View key={content.id} style={[styles.cell, { backgroundColor: CELL_COLORS[index] }]}>
            <SingleItemArt item={content} avatar={avatar} width={cellWidth} height={cellHeight} />
          </View>
        ))}
    </View>
  );
}

/** A static image of any catalog item, drawn with `avatar`. */
export const ItemArt = memo(function ItemArt(props: ItemArtProps) {
  return props.item.kind === 'pack' ? <PackArt {...props} /> : <SingleItemArt {...props} />;
});

const styles = StyleSheet.create({
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile - TILE_INSET,
  },
  collage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    // Yoga does not center a single line of stretched cells.
    alignItems: 'center',
    justifyContent: 'center',
    gap: COLLAGE_GAP,
  },
  cell: { borderRadius: radii.tile - TILE_INSET },
});
