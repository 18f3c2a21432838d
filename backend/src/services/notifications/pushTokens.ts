import {
  getPushDevices,
  MAX_PUSH_DEVICE_COUNT,
  type EndpointRequest,
  type PushDevice,
} from '@poppet/core';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredUser } from '../../database/documents';
import { getHashedId } from '../../database/hashedId';
import { retryOnConflict, upsertIfUnchanged } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';

type UserSnapshot = DocumentSnapshot<StoredUser>;

function getOwnerRef(database: Database, token: string) {
  return database.pushTokenOwners.doc(getHashedId(token));
}

function readDevices(snapshot: UserSnapshot): PushDevice[] {
  const user = snapshot.data();
  return user ? getPushDevices(user) : [];
}

function readOtherDevices(snapshot: UserSnapshot, token: string): PushDevice[] {
  return readDevices(snapshot).filter(device => device.token !== token);
}

/** The batch fails if `snapshot` is outdated. */
function writeUserDevices(batch: WriteBatch, snapshot: UserSnapshot, devices: PushDevice[]) {
  const [newest, ...otherPushDevices] = devices;
  batch.update(
    snapshot.ref,
    { pushToken: newest?.token ?? null, pushPlatform: newest?.platform ?? null, otherPushDevices },
    { lastUpdateTime: snapshot.updateTime },
  );
}

/** Replaces the user's devices, and deletes the owner documents of the removed ones. */
export function writePushDevices(
  database: Database,
  batch: WriteBatch,
  { snapshot, devices }: { snapshot: UserSnapshot; devices: PushDevice[] },
): void {
  writeUserDevices(batch, snapshot, devices);
  for (const { token } of readDevices(snapshot)) {
    if (!devices.some(device => device.token === token)) batch.delete(getOwnerRef(database, token));
  }
}

async function findTokenHolders({ users }: Database, device: PushDevice): Promise<UserSnapshot[]> {
  const results = await Promise.all([
    users.where('pushToken', '==', device.token).get(),
    users.where('otherPushDevices', 'array-contains', device).get(),
  ]);
  return results.flatMap(({ docs }) => docs);
}

/**
 * Takes the token from any other account, so that a device gets the pushes of one user only.
 * Concurrent registrations of one token conflict on its owner document.
 */
export function registerPushToken(
  { database }: ServiceContext,
  userId: string,
  device: EndpointRequest<'registerPushToken'>,
): Promise<void> {
  return retryOnConflict(async () => {
    const [owner, caller] = await Promise.all([
      getOwnerRef(database, device.token).get(),
      database.users.doc(userId).get(),
    ]);
    const isListed = getPushDevices(requireCaller(caller)).some(
      ({ token, platform }) => token === device.token && platform === device.platform,
    );
    if (isListed && owner.data()?.userId === userId) return;

    // The queries also find a stored token that has no owner document. They follow the read of
    // `owner`, so a registration that they miss fails the precondition on `owner`.
    const holders = await findTokenHolders(database, device);

    const batch = database.firestore.batch();
    upsertIfUnchanged(batch, owner, { userId });
    for (const holder of holders.filter(({ id }) => id !== userId)) {
      writeUserDevices(batch, holder, readOtherDevices(holder, device.token));
    }
    writePushDevices(database, batch, {
      snapshot: caller,
      devices: [device, ...readOtherDevices(caller, device.token)].slice(0, MAX_PUSH_DEVICE_COUNT),
    });
    await batch.commit();
  });
}

export function unregisterPushToken(
  { database }: ServiceContext,
  userId: string,
  { token }: EndpointRequest<'unregisterPushToken'>,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await database.users.doc(userId).get();
    if (!readDevices(snapshot).some(device => device.token === token)) return;

    const batch = database.firestore.batch();
    writePushDevices(database, batch, { snapshot, devices: readOtherDevices(snapshot, token) });
    await batch.commit();
  });
}
