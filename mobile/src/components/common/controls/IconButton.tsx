import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../../../theme/tokens';
import { Touchable } from './Touchable';

const BACKGROUND_COLORS = {
  plain: colors.transparent,
  filled: colors.cardBackground,
  accent: colors.accentFill,
  overlay: colors.overlayBackground,
};

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_COLORS;
  hasUnreadDot?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  hasUnreadDot = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, { backgroundColor: BACKGROUND_COLORS[variant] }]}>
        <Icon size={sizes.icon} color={colors.textPrimary} />
        {hasUnreadDot && <View style={styles.unreadDot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  unreadDot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.errorColor,
  },
  disabled: { opacity: 0.4 },
});
