import type { EndpointRequest } from '@poppet/core';
import { requireCaller } from '../accounts/users';
import type { ServiceContext } from '../context';

const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from any other account, so that a device gets the pushes of one user only. */
export function registerPushToken(
  { database }: ServiceContext,
  userId: string,
  { token, platform }: EndpointRequest<'registerPushToken'>,
): Promise<void> {
  const userRef = database.users.doc(userId);
  return database.firestore.runTransaction(async transaction => {
    const user = requireCaller(await transaction.get(userRef));
    if (user.pushToken === token && user.pushPlatform === platform) return;

    const previousOwners = await transaction.get(database.users.where('pushToken', '==', token));
    for (const { ref } of previousOwners.docs) transaction.update(ref, NO_PUSH_TOKEN);
    transaction.update(userRef, { pushToken: token, pushPlatform: platform });
  });
}

/** Keeps a different token, which another device of the user has registered since. */
export function unregisterPushToken(
  { database }: ServiceContext,
  userId: string,
  { token }: EndpointRequest<'unregisterPushToken'>,
): Promise<void> {
  const userRef = database.users.doc(userId);
  return database.firestore.runTransaction(async transaction => {
    const user = (await transaction.get(userRef)).data();
    if (user?.pushToken === token) transaction.update(userRef, NO_PUSH_TOKEN);
  });
}
