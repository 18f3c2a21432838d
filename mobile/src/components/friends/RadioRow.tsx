import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, isSelected, onPress }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.inputBackground },
  label: { flex: 1 },
  indicator: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  selectedIndicator: {
    borderWidth: 7,
    borderColor: colors.accentColor,
    backgroundColor: colors.textPrimary,
  },
});
