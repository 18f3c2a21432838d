import type { NotificationMessage } from '@poppet/core';
import type { User } from '../accounts/users';
import type { ServiceContext } from '../context';
import { unregisterPushToken } from './pushTokens';

/** Never rejects: the change that the push announces is already stored. */
export async function sendPush(
  context: ServiceContext,
  { id: userId, pushToken: token, pushPlatform: platform }: User,
  message: NotificationMessage,
): Promise<void> {
  if (!token || !platform) return;
  try {
    const result = await context.pushSender.sendPush({ token, platform }, message);
    if (result === 'invalid_token') await unregisterPushToken(context, userId, { token });
  } catch (error) {
    context.logError(`push to user ${userId} failed`, error);
  }
}
