import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

/** Fills the frame of a photo that is not shown. */
export function PhotoMessage({ icon: Icon, text }: { icon: LucideIcon; text: string | null }) {
  return (
    <View style={styles.container}>
      <Icon size={26} color={colors.textSecondary} />
      {text !== null && (
        <AppText variant="captionStrong" color="textSecondary" align="center">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
});
