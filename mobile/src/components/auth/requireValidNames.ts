import { AppError, normalizeDisplayName } from '@poppet/core';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { ProfileValues } from './profileForm';

/** Rejects with the error that `createProfile` would return, before an Auth account exists. */
export async function requireValidNames(
  firebaseClient: FirebaseClient,
  values: ProfileValues,
): Promise<void> {
  const checkName = (displayName: string) =>
    firebaseClient.callEndpoint('checkDisplayName', { displayName });
  const inviterName = normalizeDisplayName(values.inviterName);
  const [ownCheck, inviterCheck] = await Promise.all([
    checkName(values.displayName),
    inviterName === '' ? null : checkName(inviterName),
  ]);

  if (!ownCheck.isAvailable)
    throw new AppError('display_name_taken', `displayName "${values.displayName}" is reserved`);
  if (inviterCheck?.isAvailable)
    throw new AppError('inviter_not_found', `no user has inviterName "${inviterName}"`);
}
