import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/session/sessionSlice';
import { loadingRetried } from '../../../state/sync/listenerErrorsSlice';
import { selectHasFailedListener } from '../../../state/sync/loadStatus';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../typography/AppText';

const STALE_TEXT = "Couldn't refresh. Tap to try again.";

/** Appears only while the screen shows saved data that receives no updates. */
export function ConnectionPill({ mentionsOutbox = false }: { mentionsOutbox?: boolean }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailedListener = useAppSelector(selectHasFailedListener);

  if (!isOnline) {
    return (
      <View role="status" aria-live="polite" style={styles.pill}>
        <WifiOff size={16} color={colors.textPrimary} />
        <AppText variant="caption" style={styles.text}>
          {mentionsOutbox ? "You're offline. Messages will send later." : "You're offline."}
        </AppText>
      </View>
    );
  }
  if (!hasFailedListener) return null;

  return (
    <Touchable
      accessibilityLabel={STALE_TEXT}
      onPress={() => dispatch(loadingRetried())}
      style={[styles.pill, styles.touchTarget]}
    >
      <RefreshCw size={16} color={colors.textPrimary} />
      <AppText variant="caption" style={styles.text}>
        {STALE_TEXT}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  touchTarget: { minHeight: sizes.touchTarget },
  text: { flexShrink: 1 },
});
