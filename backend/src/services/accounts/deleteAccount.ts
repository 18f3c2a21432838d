import { AppError, type EndpointRequest } from '@poppet/core';
import { milliseconds } from 'date-fns/milliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import type { ServiceContext } from '../context';
import { findAuthUser } from '../users/authUsers';
import { deleteUserData } from './deleteUserData';

const MAX_SIGN_IN_AGE_MS = milliseconds({ minutes: 5 });
const DELETION_TIMEOUT_MS = milliseconds({ minutes: 10 });

/** Is idempotent. Deletes the user document last, because `resumeAccountDeletions` queries it. */
async function completeDeletion(context: ServiceContext, userId: string) {
  const { database, auth } = context;
  const userRef = database.users.doc(userId);
  const [snapshot, authUser] = await Promise.all([userRef.get(), findAuthUser(auth, userId)]);
  const emails = [snapshot.data()?.email, authUser?.email].filter(email => email !== undefined);

  await deleteUserData(context, {
    userId,
    emails: [...new Set(emails)],
    erasesSentContent: snapshot.data()?.erasesSentContent ?? false,
  });
  if (authUser) await auth.deleteUser(userId);
  await userRef.delete();
}

export async function deleteAccount(
  context: ServiceContext,
  userId: string,
  {
    signedInAtMs,
    erasesSentContent = false,
  }: EndpointRequest<'deleteAccount'> & { signedInAtMs: number },
): Promise<void> {
  const now = context.getTime();
  const userRef = context.database.users.doc(userId);
  const user = (await userRef.get()).data();

  if (!user?.deletionStartedAt) {
    const signInAgeMs = now.toMillis() - signedInAtMs;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new AppError(
        'recent_sign_in_required',
        `sign-in age ${signInAgeMs} ms exceeds ${MAX_SIGN_IN_AGE_MS} ms`,
      );
    }
    if (user) await userRef.update({ deletionStartedAt: now, erasesSentContent });
  }
  await completeDeletion(context, userId);
}

/** Completes the interrupted deletions of users who did not open the app again. */
export async function resumeAccountDeletions(context: ServiceContext): Promise<void> {
  const cutoff = Timestamp.fromMillis(context.getTime().toMillis() - DELETION_TIMEOUT_MS);
  const { docs } = await context.database.users.where('deletionStartedAt', '<', cutoff).get();
  for (const { id: userId } of docs) {
    await completeDeletion(context, userId).catch((error: unknown) =>
      context.logError(`deletion of user ${userId} failed`, error),
    );
  }
}
