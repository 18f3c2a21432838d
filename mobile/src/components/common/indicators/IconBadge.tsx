import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../../theme/tokens';

interface IconBadgeProps {
  icon: LucideIcon;
  /** The offsets in the parent view. */
  style: StyleProp<ViewStyle>;
}

/** A round icon on the edge of an avatar's head. */
export function IconBadge({ icon: Icon, style }: IconBadgeProps) {
  return (
    <View style={[styles.badge, style]}>
      <Icon size={13} strokeWidth={2.8} color={colors.textPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.accentFill,
  },
});
