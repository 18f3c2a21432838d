import type { EndpointRequest } from '@poppet/core';
import { requireCaller } from '../accounts/users';
import type { ServiceContext } from '../context';

const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from any other account, so that a device gets the pushes of one user only. */
export async function registerPushToken(
  context: ServiceContext,
  userId: string,
  { token, platform }: EndpointRequest<'registerPushToken'>,
): Promise<void> {
  const { users } = context.database;
  const user = requireCaller(await users.doc(userId).get());
  if (user.pushToken !== token || user.pushPlatform !== platform) {
    await users.doc(userId).update({ pushToken: token, pushPlatform: platform });
  }

  // The query follows the write, so simultaneous calls cannot leave two owners. Inside a
  // transaction it would contend with the transactions on other user documents.
  const owners = await users.where('pushToken', '==', token).get();
  const previousOwners = owners.docs.filter(({ id }) => id !== userId);
  await Promise.all(previousOwners.map(({ id }) => unregisterPushToken(context, id, { token })));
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
