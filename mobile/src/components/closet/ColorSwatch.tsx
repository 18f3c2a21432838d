import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';

const RING_RADIUS = 15;

interface ColorSwatchProps {
  name: string;
  /** Undefined shows the symbol for the item's own color. */
  color?: string;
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
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.swatch, { backgroundColor: color ?? colors.inputBackground }]}>
        {!color && <RotateCcw size={16} color={colors.textPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: RING_RADIUS,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_RADIUS - 4,
    // Separates the darkest colors from the screen.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.raisedBackground,
  },
});
