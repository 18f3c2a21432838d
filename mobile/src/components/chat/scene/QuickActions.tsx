import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectRecentItemIds } from '../../../state/composer/recentsSlice';
import { useAppSelector } from '../../../state/hooks';
import { selectOwnedItemIds } from '../../../state/ownership/ownershipSelectors';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { MenuOverlay } from '../../common/sheets/MenuOverlay';
import { AppText } from '../../common/typography/AppText';
import { createFilter, getDrawerItems } from '../drawer/drawerItems';

const ACTION_COUNT = 4;

interface QuickActionsProps {
  onSelect: (itemId: string) => void;
  onClose: () => void;
}

/** A menu of the user's most recent actions, padded with the first actions of the drawer. */
export function QuickActions({ onSelect, onClose }: QuickActionsProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const recentItemIds = useAppSelector(selectRecentItemIds);
  const actions = getDrawerItems(createFilter('action'), ownedItemIds, recentItemIds).slice(
    0,
    ACTION_COUNT,
  );
  const top = useSafeAreaInsets().top + sizes.header + spacing.sm;
  useAnnouncement(`Quick actions: ${actions.map(({ name }) => name).join(', ')}`);

  return (
    <MenuOverlay closeLabel="Close quick actions" onClose={onClose}>
      <Animated.View
        role="menu"
        aria-label="Quick actions"
        entering={FadeIn.duration(120)}
        style={[styles.menu, { top }]}
      >
        {actions.map(({ id, name }) => (
          <Touchable
            key={id}
            role="menuitem"
            accessibilityLabel={name}
            onPress={() => onSelect(id)}
            style={styles.action}
          >
            <Image source={getItemIcon(id)} style={styles.icon} />
            <AppText
              variant="captionStrong"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </Animated.View>
    </MenuOverlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.bubble,
    backgroundColor: colors.cardBackground,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  icon: { width: 32, height: 32 },
});
