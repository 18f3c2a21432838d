import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { CHAT_HEAD_SIZE } from './ChatRow';
import { STRIP_HEAD_SIZE } from './MoodStripItem';

const STRIP_HEAD_COUNT = 5;

export function ChatsSkeleton() {
  return (
    <>
      <Skeleton style={styles.header}>
        <SkeletonBlock width="100%" height={sizes.touchTarget} />
        <View style={styles.strip}>
          {Array.from({ length: STRIP_HEAD_COUNT }, (_, index) => (
            <SkeletonBlock key={index} width={STRIP_HEAD_SIZE} height={STRIP_HEAD_SIZE} />
          ))}
        </View>
      </Skeleton>
      <RowsSkeleton rowCount={5} headSize={CHAT_HEAD_SIZE} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
    overflow: 'hidden',
  },
  strip: { flexDirection: 'row', gap: spacing.lg + spacing.xs },
});
