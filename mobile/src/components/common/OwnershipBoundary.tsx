import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { LoadBoundary } from './LoadBoundary';
import { Skeleton, SkeletonBlock } from './Skeleton';

const SKELETON_TILE_COUNT = 12;

/** Shows `children` once it is known what the user owns, and a grid skeleton until then. */
export function OwnershipBoundary({ children }: { children: ReactNode }) {
  const skeleton = (
    <Skeleton style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width="31.4%" height={146} borderRadius={radii.tile} />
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
