import { MATCH_TIMEOUT_MS } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const ONE_SECOND_MS = 1000;

export function SearchCountdown({ expiresAt }: { expiresAt: number }) {
  const remainingMs = Math.max(0, expiresAt - useCurrentTime(ONE_SECOND_MS));
  const remainingSeconds = Math.round(remainingMs / ONE_SECOND_MS);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Searching"
      aria-valuetext={`${remainingSeconds} seconds left`}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remainingMs) / MATCH_TIMEOUT_MS}%` }]} />
      </View>
      <AppText variant="captionStrong" color="textSecondary" style={styles.seconds}>
        {remainingSeconds}s
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  track: {
    flex: 1,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accentColor },
  seconds: { fontVariant: ['tabular-nums'] },
});
