import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NotificationPermissionGate } from '../components/notifications/NotificationPermissionGate';
import { useNotificationTaps } from '../components/notifications/useNotificationTaps';
import { DailyRewardSheet } from '../components/store/DailyRewardSheet';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  useNotificationTaps();

  return (
    <>
      <Tabs.Navigator
        tabBar={props => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Chats" component={ChatsScreen} />
        <Tabs.Screen name="Friends" component={FriendsScreen} />
        <Tabs.Screen name="Store" component={StoreScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <NotificationPermissionGate>
        <DailyRewardSheet />
      </NotificationPermissionGate>
    </>
  );
}
