import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Skeleton, SkeletonBlock } from './Skeleton';

export function RowsSkeleton({
  rowCount = 6,
  headSize = 48,
}: {
  rowCount?: number;
  headSize?: number;
}) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={headSize} height={headSize} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '36%' : '48%'} height={13} />
            <SkeletonBlock width={index % 3 === 0 ? '72%' : '58%'} height={11} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
});
