import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, radii } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
