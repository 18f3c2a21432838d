import { type Avatar, type CatalogItem, wearItem } from '@poppet/core';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsForeground } from '../../../state/session/sessionSlice';
import { radii, spacing } from '../../../theme/tokens';
import { ClosetPreview } from '../../closet/ClosetPreview';
import { getSceneHeight } from '../../scene/sceneLayout';
import { Confetti } from '../Confetti';
import { ScenePreview } from './ScenePreview';

const MIN_HEIGHT = 150;

interface ItemPreviewProps {
  item: CatalogItem;
  avatar: Avatar;
  isCelebrating: boolean;
  /** The height that the rest of the sheet needs. A short window crops the preview to leave it. */
  reservedHeight: number;
}

export function ItemPreview({ item, avatar, isCelebrating, reservedHeight }: ItemPreviewProps) {
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * spacing.xl;
  const height = Math.min(
    getSceneHeight(width),
    Math.max(windowSize.height - reservedHeight * Math.max(windowSize.fontScale, 1), MIN_HEIGHT),
  );
  const isActive = useAppSelector(selectIsForeground);
  // ClosetPreview restarts its reaction whenever the identity of its avatar changes.
  const dressedAvatar = useMemo(
    () => (item.kind === 'closet' ? wearItem(avatar, item.slot, item.id) : avatar),
    [avatar, item],
  );

  return (
    <View style={styles.preview}>
      {item.kind === 'closet' ? (
        <ClosetPreview
          avatar={dressedAvatar}
          slot={item.slot}
          reaction={isCelebrating ? 'cheer' : 'admire'}
          height={height}
          isActive={isActive}
        />
      ) : (
        <ScenePreview
          item={item}
          avatar={avatar}
          width={width}
          height={height}
          isActive={isActive}
          isCelebrating={isCelebrating}
        />
      )}
      {isCelebrating && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.scene,
  },
});
