import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

interface SceneLabelProps {
  icon: LucideIcon;
  text: string;
  style: StyleProp<ViewStyle>;
}

export function SceneLabel({ icon: Icon, text, style }: SceneLabelProps) {
  return (
    <View aria-hidden style={[styles.pill, style]}>
      <Icon size={13} color={colors.textPrimary} />
      <AppText variant="captionStrong">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.bubble,
    backgroundColor: colors.overlayBackground,
    pointerEvents: 'none',
  },
});
