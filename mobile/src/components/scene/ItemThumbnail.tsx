import { findActionArt, findMoodArt } from '@poppet/animation/content/clipLibrary';
import { findGiftImage } from '@poppet/animation/content/itemIcon';
import { findPlaceThumbnail } from '@poppet/animation/content/places/placeThumbnails';
import type { Avatar } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingImage } from '../avatar/DrawingImage';
import { ClipTile } from './ClipTile';

const GIFT_FRACTION = 0.86;

interface ItemThumbnailProps {
  itemId: string;
  /** Stands on the right, and acts unless `isReceived` is set. */
  avatar: Avatar | null;
  partnerAvatar: Avatar | null;
  width: number;
  height: number;
  isReceived?: boolean;
}

/** A decorative still of an action, a gift, a mood or a place. Other ids leave the box empty. */
export const ItemThumbnail = memo(function ItemThumbnail({
  itemId,
  avatar,
  partnerAvatar,
  width,
  height,
  isReceived = false,
}: ItemThumbnailProps) {
  const clip = findActionArt(itemId) ?? findMoodArt(itemId);
  const giftImage = findGiftImage(itemId);
  const placeImage = findPlaceThumbnail(itemId);
  const giftSize = Math.min(width, height) * GIFT_FRACTION;
  return (
    <View style={[styles.thumbnail, { width, height }]} aria-hidden>
      {clip && (
        <ClipTile
          clip={clip}
          itemId={itemId}
          sender={isReceived ? partnerAvatar : avatar}
          receiver={isReceived ? avatar : partnerAvatar}
          direction={isReceived ? 1 : -1}
          width={width}
          height={height}
        />
      )}
      {giftImage !== undefined && (
        <DrawingImage source={giftImage} style={{ width: giftSize, height: giftSize }} />
      )}
      {placeImage !== undefined && (
        <DrawingImage source={placeImage} style={StyleSheet.absoluteFill} contentFit="cover" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
