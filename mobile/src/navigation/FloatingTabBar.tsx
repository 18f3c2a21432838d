import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { BottomFade } from '../components/common/layout/BottomFade';
import type { TabRoutes } from '../routing/routes';
import { selectTotalUnreadCount } from '../state/chats/chatSelectors';
import { selectIncomingRequests } from '../state/friends/friendSelectors';
import { useAppSelector } from '../state/hooks';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { TabButton } from './TabButton';

const TAB_ICONS = { Chats: MessageCircle, Friends: Users, Store: ShoppingBag, Settings };

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useAppSelector(selectTotalUnreadCount);
  const requestCount = useAppSelector(selectIncomingRequests).length;
  const badgeCounts = { Chats: unreadCount, Friends: requestCount, Store: 0, Settings: 0 };
  const bottom = Math.max(insets.bottom, spacing.md);

  const selectTab = useLatestCallback((name: keyof TabRoutes) => {
    const target = state.routes.find(route => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  });

  return (
    <>
      <BottomFade height={bottom + sizes.tabBar + spacing.lg} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          return (
            <TabButton
              key={route.key}
              name={name}
              icon={TAB_ICONS[name]}
              badgeCount={badgeCounts[name]}
              isSelected={index === state.index}
              onSelect={selectTab}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.sheetBackground,
  },
});
