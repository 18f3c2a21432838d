import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

export function Tag({ label }: { label: string }) {
  return (
    <View style={styles.tag}>
      <AppText variant="captionStrong" color="accentText" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.accentBackground,
  },
});
