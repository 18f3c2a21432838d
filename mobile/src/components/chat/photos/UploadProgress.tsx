import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectUploadProgress } from '../../../state/outbox/attemptsSlice';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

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
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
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
  },
  track: { width: '60%', borderRadius: radii.full, backgroundColor: colors.textSecondary },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.textPrimary },
});
