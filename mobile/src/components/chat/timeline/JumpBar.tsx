import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';

export const JUMP_BAR_HEIGHT = sizes.touchTarget;

/** A row of its own between the timeline and the composer, so that it covers no event. */
export function JumpBar({ hasUnread, onPress }: { hasUnread: boolean; onPress: () => void }) {
  const color = hasUnread ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      accessibilityLabel={hasUnread ? 'Jump to new messages' : 'Jump to newest'}
      onPress={onPress}
      style={styles.bar}
    >
      <View style={[styles.pill, hasUnread && styles.unreadPill]}>
        <ArrowDown size={16} color={colors[color]} />
        <AppText variant="tileLabel" color={color} numberOfLines={1}>
          {hasUnread ? 'New messages' : 'Jump to newest'}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: JUMP_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderColor,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 32,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  unreadPill: { backgroundColor: colors.accentFill },
});
