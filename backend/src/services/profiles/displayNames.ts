import type { EndpointRequest, EndpointResponse } from '@poppet/core';
import { getHashedId } from '../../database/hashedId';
import type { ServiceContext } from '../context';
import { consumeQuota, consumeQuotaInTransaction } from '../quotas';
import { requireCaller } from '../users/users';
import {
  assertNameAvailable,
  isNameAvailable,
  parseDisplayName,
  releaseName,
  reserveName,
} from './nameReservations';

/** `userId` is null before sign-up. The name that a user already has is available to them. */
export async function checkDisplayName(
  context: ServiceContext,
  userId: string | null,
  request: EndpointRequest<'checkDisplayName'>,
  { ipAddress }: { ipAddress: string },
): Promise<EndpointResponse<'checkDisplayName'>> {
  const displayName = parseDisplayName(request.displayName);
  await consumeQuota(context, {
    userId: userId ?? getHashedId(ipAddress),
    quotaName: 'nameChecks',
  });
  return { isAvailable: await isNameAvailable(context.database, displayName, userId) };
}

export async function updateDisplayName(
  context: ServiceContext,
  userId: string,
  request: EndpointRequest<'updateDisplayName'>,
): Promise<void> {
  const { database } = context;
  const displayName = parseDisplayName(request.displayName);
  const userRef = database.users.doc(userId);
  await database.firestore.runTransaction(async transaction => {
    const previousName = requireCaller(await transaction.get(userRef)).displayName;
    if (previousName === displayName) return;

    await assertNameAvailable(database, transaction, { userId, displayName });
    await consumeQuotaInTransaction(context, transaction, { userId, quotaName: 'nameChanges' });
    releaseName(database, transaction, previousName);
    reserveName(database, transaction, { userId, displayName });
    transaction.update(userRef, { displayName });
  });
}
