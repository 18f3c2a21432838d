import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';

interface ColorSwatchProps {
  name: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ name, color, isSelected, onPress }: ColorSwatchProps) {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  ring: {
    flex: 1,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: { flex: 1, borderRadius: radii.full },
});
