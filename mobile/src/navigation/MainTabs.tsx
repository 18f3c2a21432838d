import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { NotificationPermissionGate } from '../components/notifications/NotificationPermissionGate';
import { useNotificationTaps } from '../components/notifications/useNotificationTaps';
import { StreakRewardNotice } from '../components/store/coins/StreakRewardNotice';
import { DailyRewardSheet } from '../components/store/DailyRewardSheet';
import { useOpenPendingInvite } from '../hooks/usePendingInvite';
import type { TabRoutes } from '../routing/routes';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { ChatsScreen } from '../screens/inbox/ChatsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Eases out, so that the new tab is readable in the first frames. */
const CROSS_FADE: BottomTabNavigationOptions = {
  animation: 'fade',
  transitionSpec: {
    animation: 'timing',
    config: { duration: 150, easing: Easing.out(Easing.cubic) },
  },
};

export function MainTabs() {
  const isMotionReduced = useReducedMotion();
  useNotificationTaps();
  useOpenPendingInvite();

  return (
    <>
      <Tabs.Navigator
        tabBar={props => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false, ...(!isMotionReduced && CROSS_FADE) }}
      >
        <Tabs.Screen name="Chats" getComponent={() => ChatsScreen} />
        <Tabs.Screen name="Friends" getComponent={() => FriendsScreen} />
        <Tabs.Screen name="Store" getComponent={() => StoreScreen} options={{ lazy: false }} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
      <NotificationPermissionGate>
        <DailyRewardSheet />
      </NotificationPermissionGate>
      <StreakRewardNotice />
    </>
  );
}
