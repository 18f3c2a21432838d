import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme/tokens';
import { LoadBoundary } from './LoadBoundary';
import { Skeleton, SkeletonBlock } from './Skeleton';

const SKELETON_TILE_COUNT = 12;
const TILE_SIZES_BY_COLUMN_COUNT = {
  2: { width: '48.6%', height: 196 },
  3: { width: '31.4%', height: 146 },
} as const;

interface OwnershipBoundaryProps {
  columnCount?: keyof typeof TILE_SIZES_BY_COLUMN_COUNT;
  children: ReactNode;
}

/** Shows `children` once it is known what the user owns, and a grid skeleton until then. */
export function OwnershipBoundary({ columnCount = 3, children }: OwnershipBoundaryProps) {
  const tileSize = TILE_SIZES_BY_COLUMN_COUNT[columnCount];
  const skeleton = (
    <Skeleton style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonBlock key={index} {...tileSize} borderRadius={radii.tile} />
      ))}
    </Skeleton>
  );

  return (
    <LoadBoundary source="ownership" skeleton={skeleton} errorTitle="Couldn't load your items">
      {children}
    </LoadBoundary>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 10,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
});
