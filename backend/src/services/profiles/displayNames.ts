import type { EndpointRequest, EndpointResponse } from '@poppet/core';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';
import { isNameAvailable, parseDisplayName, reserveName } from './nameReservations';

/** `userId` is null before sign-up. The name that a user already has is available to them. */
export async function checkDisplayName(
  { database }: ServiceContext,
  userId: string | null,
  request: EndpointRequest<'checkDisplayName'>,
): Promise<EndpointResponse<'checkDisplayName'>> {
  const displayName = parseDisplayName(request.displayName);
  return { isAvailable: await isNameAvailable(database, displayName, userId) };
}

export async function updateDisplayName(
  { database }: ServiceContext,
  userId: string,
  request: EndpointRequest<'updateDisplayName'>,
): Promise<void> {
  const displayName = parseDisplayName(request.displayName);
  const userRef = database.users.doc(userId);
  await database.firestore.runTransaction(async transaction => {
    const previousName = requireCaller(await transaction.get(userRef)).displayName;
    await reserveName(database, transaction, { userId, displayName, previousName });
    transaction.update(userRef, { displayName });
  });
}
