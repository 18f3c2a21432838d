import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, type ColorName } from '../../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height: number;
  color: ColorName;
  trackColor: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Has no role, because its parent describes the progress to screen readers. */
export function ProgressBar({ fraction, height, color, trackColor, style }: ProgressBarProps) {
  return (
    <View style={[styles.rounded, { backgroundColor: colors[trackColor] }, style]}>
      <View
        style={[
          styles.rounded,
          { width: `${100 * fraction}%`, minWidth: height, height, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.full },
});
