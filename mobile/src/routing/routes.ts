import type { Avatar, EventDocument, ItemKind } from '@poppet/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Chats: undefined;
  Friends: undefined;
  Store: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  ChooseName: undefined;
  Suspended: undefined;
  AvatarSetup: { tryOnItemId: string } | undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `jumpTo` opens the chat at that event, and highlights it. */
  Chat: { conversationId: string; jumpTo?: { clientId: string; createdAt: number } };
  ChatSearch: { conversationId: string };
  NewChat: undefined;
  ArchivedChats: undefined;
  /** `giftItemId` is a gift to use at once. */
  Practice: { giftItemId: string } | undefined;
  /** `fileNames` are those of an unsent event. */
  PhotoViewer: { event: EventDocument & { fileNames?: string[] }; index: number };

  AddFriend: undefined;
  FriendProfile: { userId: string };
  Invite: undefined;
  InviteCode: undefined;
  /** An invite that the user has received. */
  Invitation: { code: string };
  Matching: undefined;
  Notifications: undefined;

  Closet: { tryOnItemId: string } | undefined;
  /** The Store on top of a chat or the Closet, which keep their state underneath. */
  StoreOverlay: { kind: ItemKind; itemId?: string; unsavedAvatar?: Avatar };
  Inventory: { conversationId: string } | undefined;
  CoinHistory: undefined;

  EditDisplayName: undefined;
  EditEmail: undefined;
  EditPassword: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
