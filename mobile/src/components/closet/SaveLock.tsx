import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

/** Dims and disables `children` while `isLocked`, because a completed save closes the editor. */
export function SaveLock({ isLocked, children }: { isLocked: boolean; children: ReactNode }) {
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.container, isLocked && styles.locked]}
      >
        {children}
      </View>
      {isLocked && (
        <Animated.View entering={FadeIn} style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.pill}>
            <AppText role="status" aria-live="polite" variant="label">
              Saving your look…
            </AppText>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locked: { pointerEvents: 'none' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlayBackground,
  },
  pill: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
});
