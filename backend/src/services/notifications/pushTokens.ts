import type { EndpointRequest } from '@poppet/core';
import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';
import { retryOnConflict } from '../../database/writeConflicts';
import { requireCaller } from '../accounts/users';
import type { ServiceContext } from '../context';

const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

function getOwnerRef(database: Database, token: string) {
  return database.pushTokenOwners.doc(getHashedId(token));
}

/**
 * Takes the token from any other account, so that a device gets the pushes of one user only.
 * Concurrent registrations of one token conflict on its owner document.
 */
export function registerPushToken(
  { database }: ServiceContext,
  userId: string,
  { token, platform }: EndpointRequest<'registerPushToken'>,
): Promise<void> {
  return retryOnConflict(async () => {
    const [owner, caller] = await Promise.all([
      getOwnerRef(database, token).get(),
      database.users.doc(userId).get(),
    ]);
    const { pushToken, pushPlatform } = requireCaller(caller);
    if (owner.data()?.userId === userId && pushToken === token && pushPlatform === platform) return;

    // The query also finds a stored token that has no owner document. It follows the read of
    // `owner`, so a registration that it misses fails the precondition on `owner`.
    const holders = await database.users.where('pushToken', '==', token).select().get();

    const batch = database.firestore.batch();
    if (owner.exists) batch.update(owner.ref, { userId }, { lastUpdateTime: owner.updateTime });
    else batch.create(owner.ref, { userId });
    for (const holder of holders.docs.filter(({ id }) => id !== userId)) {
      batch.update(holder.ref, NO_PUSH_TOKEN, { lastUpdateTime: holder.updateTime });
    }
    if (pushToken && pushToken !== token) batch.delete(getOwnerRef(database, pushToken));
    batch.update(
      caller.ref,
      { pushToken: token, pushPlatform: platform },
      { lastUpdateTime: caller.updateTime },
    );
    await batch.commit();
  });
}

/** Keeps a different token, which another device of the user has registered since. */
export function unregisterPushToken(
  { database }: ServiceContext,
  userId: string,
  { token }: EndpointRequest<'unregisterPushToken'>,
): Promise<void> {
  return retryOnConflict(async () => {
    const user = await database.users.doc(userId).get();
    if (user.data()?.pushToken !== token) return;

    await database.firestore
      .batch()
      .update(user.ref, NO_PUSH_TOKEN, { lastUpdateTime: user.updateTime })
      .delete(getOwnerRef(database, token))
      .commit();
  });
}
