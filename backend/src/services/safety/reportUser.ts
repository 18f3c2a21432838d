import {
  getPairId,
  type EndpointRequest,
  DELETED_USER_PROFILE,
  REPORTED_EVENT_COUNT,
} from '@poppet/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AbuseReportDocument } from '../../database/documents';
import { getCalendarDay } from '../calendarDays';
import type { ServiceContext } from '../context';
import { holdEventMedia } from '../evidence/mediaHolds';
import { preventAutoLink } from '../invites/inviteEmail';
import { consumeQuotaInTransaction } from '../quotas';
import { omitSearchIndex } from '../search/indexEvent';
import { getLimitedProfile, findActiveUser } from '../users/users';
import { blockUser } from './blocks';

/** The report is already stored, so a delivery failure is logged and not thrown. */
async function emailSupport(
  context: ServiceContext,
  { id, path }: DocumentReference,
  report: AbuseReportDocument,
) {
  const text = [
    `Reason: ${report.reason}`,
    `Reported user: ${preventAutoLink(report.reportedProfile.displayName)} (${report.reportedId})`,
    `Reporter: ${report.reporterId}`,
    `Firestore document: ${path}`,
    `To read it: npm run moderate -- show ${id}`,
  ].join('\n');
  try {
    const subject = `Poppet abuse report: ${report.reason}`;
    await context.mailer.sendEmail({ to: context.supportEmail, subject, text });
  } catch (error) {
    context.logError(`e-mail for ${path} failed`, error);
  }
}

async function collectEvidence(
  { database, getTime }: ServiceContext,
  conversationId: string,
  reportedId: string,
) {
  // A copy is retained before its event changes, so in this order no version is missed.
  const latest = await database
    .getEvents(conversationId)
    .orderBy('createdAt')
    .limitToLast(REPORTED_EVENT_COUNT)
    .get();
  const retained = await database.retainedEvents
    .where('conversationId', '==', conversationId)
    .where('senderId', '==', reportedId)
    .where('expiresAt', '>', getTime())
    .orderBy('expiresAt')
    .limit(REPORTED_EVENT_COUNT)
    .get();
  return {
    latestEvents: latest.docs.map(snapshot => omitSearchIndex(snapshot.data())),
    removedEvents: retained.docs.map(snapshot => omitSearchIndex(snapshot.data().event)),
  };
}

/** Also reports a user who is already blocked, or who has deleted their account. */
export async function reportUser(
  context: ServiceContext,
  reporterId: string,
  { userId: reportedId, reason }: EndpointRequest<'reportUser'>,
): Promise<void> {
  const { database } = context;
  // The block comes first, so that it also protects a reporter who has reached the daily limit.
  await blockUser(context, reporterId, { userId: reportedId });

  const [reportedUser, evidence] = await Promise.all([
    database.users.doc(reportedId).get().then(findActiveUser),
    collectEvidence(context, getPairId(reporterId, reportedId), reportedId),
  ]);
  const report: AbuseReportDocument = {
    reporterId,
    reportedId,
    reportedProfile: reportedUser ? getLimitedProfile(reportedUser) : DELETED_USER_PROFILE,
    reason,
    ...evidence,
    createdAt: context.getTime(),
    closedAt: null,
  };
  const day = getCalendarDay(report.createdAt, 'UTC');
  const reportRef = database.abuseReports.doc(`${reporterId}_${reportedId}_${day}_${reason}`);

  const isNewReport = await database.firestore.runTransaction(async transaction => {
    if ((await transaction.get(reportRef)).exists) return false;
    await consumeQuotaInTransaction(context, transaction, {
      userId: reporterId,
      quotaName: 'reports',
    });
    transaction.create(reportRef, report);
    return true;
  });
  await holdEventMedia(database, reportRef, [...report.latestEvents, ...report.removedEvents]);
  if (isNewReport) await emailSupport(context, reportRef, report);
}
