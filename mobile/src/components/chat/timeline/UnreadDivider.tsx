import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

export function UnreadDivider() {
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText role="heading" variant="captionStrong" color="accentText">
        Unread messages
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accentColor, opacity: 0.45 },
});
