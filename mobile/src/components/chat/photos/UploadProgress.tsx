import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectUploadProgress } from '../../../state/outbox/attemptsSlice';
import { colors, spacing } from '../../../theme/tokens';
import { ProgressBar } from '../../common/indicators/ProgressBar';
import { AppText } from '../../common/typography/AppText';

export function UploadProgress({ clientId }: { clientId: string }) {
  const fraction = useAppSelector(state => selectUploadProgress(state, clientId));
  if (fraction === null) return null;

  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sending photo"
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <AppText variant="captionStrong">Sending {percent}%</AppText>
      <ProgressBar
        fraction={fraction}
        height={4}
        color="textPrimary"
        trackColor="textSecondary"
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.overlayBackground,
    pointerEvents: 'none',
  },
  bar: { width: '60%' },
});
