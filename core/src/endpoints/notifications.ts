import type { PushPlatform } from '../documents/user';
import type { Endpoint, UserReference } from './endpoint';

export interface NotificationEndpoints {
  registerPushToken: Endpoint<{ token: string; platform: PushPlatform }>;
  unregisterPushToken: Endpoint<{ token: string }>;
  /** Works signed out: the token, which only its device and `userId` know, is the credential. */
  releasePushToken: Endpoint<UserReference & { token: string }>;
  /** Removes a read chat's notification from the caller's phones. */
  clearNotification: Endpoint<{ conversationId: string; readUntil: number }>;
}
