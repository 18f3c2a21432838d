import type { ReportReason } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServiceContext } from '../context';
import { findAuthUser } from '../users/authUsers';
import { getEmailRecordRef } from '../users/emailRecords';
import { closeReport } from './reports';

/**
 * The account stays enabled in Authentication, so that its owner can read the reason and delete it.
 * Its address cannot start a new account.
 */
export async function suspendUser(context: ServiceContext, userId: string, reason: ReportReason) {
  const { database } = context;
  const userRef = database.users.doc(userId);
  const user = (await userRef.get()).data();
  if (!user) throw new Error(`user ${userId} does not exist`);
  const email = (await findAuthUser(context.auth, userId))?.email ?? user.email;

  await database.firestore
    .batch()
    .update(userRef, { suspension: { reason, createdAt: context.getTime() } })
    .set(getEmailRecordRef(database, email), { suspendedUserId: userId }, { merge: true })
    .delete(database.matchQueue.doc(userId))
    .commit();

  const reports = await database.abuseReports
    .where('reportedId', '==', userId)
    .where('closedAt', '==', null)
    .get();
  await Promise.all(reports.docs.map(report => closeReport(context, report, 'user_suspended')));
}

/** Also frees the address of a suspended user who has deleted their account. */
export async function restoreUser({ database }: ServiceContext, userId: string): Promise<void> {
  const [user, records] = await Promise.all([
    database.users.doc(userId).get(),
    database.emailRecords.where('suspendedUserId', '==', userId).get(),
  ]);
  if (!user.exists && records.empty) throw new Error(`user ${userId} does not exist`);

  const batch = database.firestore.batch();
  if (user.exists) batch.update(user.ref, { suspension: FieldValue.delete() });
  for (const { ref } of records.docs) batch.update(ref, { suspendedUserId: FieldValue.delete() });
  await batch.commit();
}
