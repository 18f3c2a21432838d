import { type EndpointRequest, type EndpointResponse } from '@poppet/core';
import { Timestamp } from 'firebase-admin/firestore';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { writePushDevices } from '../notifications/pushTokens';
import { findAuthUser } from '../users/authUsers';
import { requireCaller } from '../users/users';

/**
 * Auth has no trigger for a changed address or password, so the app calls this. After a revocation
 * it removes every push device, and each phone that is still signed in registers again.
 */
export function syncAccount({ auth, database }: ServiceContext, userId: string): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await database.users.doc(userId).get();
    const user = requireCaller(snapshot);
    const { email = user.email, tokensValidAfterTime = 0 } = await auth.getUser(userId);
    const sessionsRevokedAt = Timestamp.fromDate(new Date(tokensValidAfterTime));

    if (sessionsRevokedAt > (user.sessionsRevokedAt ?? user.createdAt)) {
      const batch = database.firestore.batch();
      writePushDevices(database, batch, { snapshot, devices: [] });
      await batch.update(snapshot.ref, { email, sessionsRevokedAt }).commit();
    } else if (email !== user.email) {
      await snapshot.ref.update({ email }, { lastUpdateTime: snapshot.updateTime });
    }
  });
}

export async function getAccountStatus(
  { auth, database }: ServiceContext,
  _callerId: string | null,
  { userId }: EndpointRequest<'getAccountStatus'>,
): Promise<EndpointResponse<'getAccountStatus'>> {
  const [authUser, user] = await Promise.all([
    findAuthUser(auth, userId),
    database.users.doc(userId).get(),
  ]);
  if (!authUser || user.data()?.deletionStartedAt) return { status: 'deleted' };
  return { status: authUser.disabled ? 'disabled' : 'active' };
}
