import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

/** Shows a failure that belongs to no single field. */
export function FormError({ text }: { text: string | undefined }) {
  useAnnouncement(text);
  if (text === undefined) return null;

  return (
    <View role="alert" accessible style={styles.container}>
      <CircleAlert size={18} color={colors.errorColor} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.errorBackground,
  },
  text: { flex: 1 },
});
