import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';

export function FriendListSkeleton() {
  return (
    <>
      <Skeleton style={styles.searchField}>
        <SkeletonBlock width="100%" height={sizes.touchTarget} />
      </Skeleton>
      <RowsSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
