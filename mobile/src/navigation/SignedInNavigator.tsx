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
      {status === 'missing' && (
        <Stack.Screen name="ChooseName" getComponent={() => ChooseNameScreen} />
      )}
      {status === 'suspended' && (
        <Stack.Screen name="Suspended" getComponent={() => SuspendedScreen} />
      )}
      {status === 'avatar_missing' && (
        <Stack.Screen name="AvatarSetup" getComponent={() => AvatarSetupScreen} />
      )}
      {status === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {/* iOS 26 would take a swipe to reply for a swipe to go back. */}
          <Stack.Screen
            name="Chat"
            getComponent={() => ChatScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ChatSearch" getComponent={() => ChatSearchScreen} />
          <Stack.Screen name="ArchivedChats" getComponent={() => ArchivedChatsScreen} />
          <Stack.Screen name="NewChat" getComponent={() => NewChatScreen} />
          <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
          <Stack.Screen name="AddFriend" getComponent={() => AddFriendScreen} />
          <Stack.Screen name="FriendProfile" getComponent={() => FriendProfileScreen} />
          <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
          <Stack.Screen name="InviteCode" getComponent={() => InviteCodeScreen} />
          <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
          <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Stack.Screen name="Inventory" getComponent={() => InventoryScreen} />
          <Stack.Screen name="EditDisplayName" getComponent={() => EditDisplayNameScreen} />
          <Stack.Screen name="EditEmail" getComponent={() => EditEmailScreen} />
          <Stack.Screen name="EditPassword" getComponent={() => EditPasswordScreen} />
          <Stack.Screen name="BlockedUsers" getComponent={() => BlockedUsersScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
          <Stack.Screen
            name="Closet"
            getComponent={() => ClosetScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Group screenOptions={{ animation: 'fade' }}>
            <Stack.Screen
              name="PhotoViewer"
              getComponent={() => PhotoViewerScreen}
              // From iOS 26, the back swipe starts anywhere and would compete with panning the photo.
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Matching" getComponent={() => MatchingScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Group navigationKey={status}>
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        <Stack.Screen name="CommunityRules" getComponent={() => CommunityRulesScreen} />
        <Stack.Screen name="StoreOverlay" getComponent={() => StoreOverlayScreen} />
        <Stack.Screen name="CoinHistory" getComponent={() => CoinHistoryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
