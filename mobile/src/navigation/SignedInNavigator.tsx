import { ChooseNameScreen } from '../screens/auth/ChooseNameScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { ProfileErrorScreen } from '../screens/auth/ProfileErrorScreen';
import { SuspendedScreen } from '../screens/auth/SuspendedScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ChatSearchScreen } from '../screens/chat/ChatSearchScreen';
import { PhotoViewerScreen } from '../screens/chat/PhotoViewerScreen';
import { PracticeScreen } from '../screens/chat/PracticeScreen';
import { AvatarSetupScreen } from '../screens/closet/AvatarSetupScreen';
import { ClosetScreen } from '../screens/closet/ClosetScreen';
import { AddFriendScreen } from '../screens/friends/AddFriendScreen';
import { FriendProfileScreen } from '../screens/friends/FriendProfileScreen';
import { InvitationScreen } from '../screens/friends/InvitationScreen';
import { InviteCodeScreen } from '../screens/friends/InviteCodeScreen';
import { InviteScreen } from '../screens/friends/InviteScreen';
import { MatchingScreen } from '../screens/friends/MatchingScreen';
import { NotificationsScreen } from '../screens/friends/NotificationsScreen';
import { ArchivedChatsScreen } from '../screens/inbox/ArchivedChatsScreen';
import { NewChatScreen } from '../screens/inbox/NewChatScreen';
import { BlockedUsersScreen } from '../screens/settings/BlockedUsersScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditDisplayNameScreen } from '../screens/settings/EditDisplayNameScreen';
import { EditEmailScreen } from '../screens/settings/EditEmailScreen';
import { EditPasswordScreen } from '../screens/settings/EditPasswordScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { CoinHistoryScreen } from '../screens/store/CoinHistoryScreen';
import { InventoryScreen } from '../screens/store/InventoryScreen';
import { StoreOverlayScreen } from '../screens/store/StoreOverlayScreen';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/store';
import { selectUserStatus } from '../state/user/userSelectors';
import { selectUser } from '../state/user/userSlice';
import { MainTabs } from './MainTabs';
import { Stack, STACK_OPTIONS } from './stack';

function selectAccountStatus(state: RootState) {
  const status = selectUserStatus(state);
  if (status !== 'ready') return status;
  const { avatar, suspension } = selectUser(state);
  if (suspension) return 'suspended';
  return avatar === null ? 'avatar_missing' : status;
}

/** The account's documents decide which screens exist, so an interrupted sign-up resumes. */
export function SignedInNavigator() {
  const status = useAppSelector(selectAccountStatus);
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'error') return <ProfileErrorScreen />;

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {status === 'missing' && <Stack.Screen name="ChooseName" component={ChooseNameScreen} />}
      {status === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {status === 'avatar_missing' && (
        <Stack.Screen name="AvatarSetup" component={AvatarSetupScreen} />
      )}
      {status === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {/* iOS 26 would take a swipe to reply for a swipe to go back. */}
          <Stack.Screen
            name="Chat"
            component={ChatScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ChatSearch" component={ChatSearchScreen} />
          <Stack.Screen name="ArchivedChats" component={ArchivedChatsScreen} />
          <Stack.Screen name="NewChat" component={NewChatScreen} />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="AddFriend" component={AddFriendScreen} />
          <Stack.Screen name="FriendProfile" component={FriendProfileScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
          <Stack.Screen name="Invitation" component={InvitationScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Inventory" component={InventoryScreen} />
          <Stack.Screen name="EditDisplayName" component={EditDisplayNameScreen} />
          <Stack.Screen name="EditEmail" component={EditEmailScreen} />
          <Stack.Screen name="EditPassword" component={EditPasswordScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen
            name="Closet"
            component={ClosetScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              // From iOS 26, the back swipe starts anywhere and would compete with panning the photo.
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Matching" component={MatchingScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Group navigationKey={status}>
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        <Stack.Screen name="StoreOverlay" component={StoreOverlayScreen} />
        <Stack.Screen name="CoinHistory" component={CoinHistoryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
