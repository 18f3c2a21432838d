import { MATCH_TIMEOUT_MS } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../common/indicators/ProgressBar';
import { AppText } from '../common/typography/AppText';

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
      <ProgressBar
        fraction={remainingMs / MATCH_TIMEOUT_MS}
        height={6}
        color="accentColor"
        trackColor="inputBackground"
        style={styles.bar}
      />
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
  bar: { flex: 1 },
  seconds: { fontVariant: ['tabular-nums'] },
});
