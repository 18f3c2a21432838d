import { getMutedUntil } from './chatSettings';
import type { PushDevice, UserDocument } from './documents/user';

/** Returns the phones that get the user's pushes, newest first. */
export function getPushDevices(user: UserDocument<unknown>): PushDevice[] {
  const { pushToken: token, pushPlatform: platform, otherPushDevices = [] } = user;
  return token && platform ? [{ token, platform }, ...otherPushDevices] : [];
}

export function isConversationMuted(
  user: UserDocument<unknown>,
  conversationId: string,
  nowMs: number,
): boolean {
  return getMutedUntil(user, conversationId) > nowMs;
}
