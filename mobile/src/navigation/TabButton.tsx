import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { Touchable } from '../components/common/controls/Touchable';
import { CountBadge } from '../components/common/indicators/CountBadge';
import { AppText } from '../components/common/typography/AppText';
import type { TabRoutes } from '../routing/routes';
import { colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../theme/tokens';

const SELECTION_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'flexGrow',
  transitionDuration: 180,
};

interface TabButtonProps {
  name: keyof TabRoutes;
  icon: LucideIcon;
  badgeCount: number;
  isSelected: boolean;
  onSelect: (name: keyof TabRoutes) => void;
}

export const TabButton = memo(function TabButton({
  name,
  icon: Icon,
  badgeCount,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.tab,
        isSelected && styles.selectedTab,
        !isMotionReduced && SELECTION_TRANSITION,
      ]}
    >
      <Touchable
        role="tab"
        accessibilityLabel={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={styles.content}
      >
        <Icon size={24} color={isSelected ? colors.textOnSelected : colors.textSecondary} />
        {!isSelected && <CountBadge count={badgeCount} style={styles.badge} />}
        {isSelected && (
          <AppText
            variant="bodyStrong"
            color="textOnSelected"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {name}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tab: { flexBasis: 0, flexGrow: 1, borderRadius: radii.full },
  selectedTab: { flexGrow: 2.3, overflow: 'hidden', backgroundColor: colors.selectedBackground },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: 1,
    right: '50%',
    marginRight: -25,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
  },
});
