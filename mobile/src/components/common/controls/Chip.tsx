import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, radii, sizes } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, isSelected, onPress, onLayout }: ChipProps) {
  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="label" color={isSelected ? 'textOnSelected' : 'textPrimary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  selectedPill: { backgroundColor: colors.selectedBackground },
});
