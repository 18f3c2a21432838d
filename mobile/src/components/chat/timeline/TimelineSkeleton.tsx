import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Skeleton, SkeletonBlock } from '../../common/states/Skeleton';

const BUBBLE_HEIGHT = 37;

export function TimelineSkeleton() {
  return (
    <Skeleton style={styles.container}>
      <SkeletonBlock width="52%" height={BUBBLE_HEIGHT} />
      <SkeletonBlock width="34%" height={BUBBLE_HEIGHT} />
      <View style={styles.ownSide}>
        <SkeletonBlock width="60%" height={BUBBLE_HEIGHT} />
      </View>
      <SkeletonBlock width="44%" height={BUBBLE_HEIGHT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
  },
  ownSide: { alignItems: 'flex-end' },
});
