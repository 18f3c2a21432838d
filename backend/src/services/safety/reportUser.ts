import { getPairId, type EndpointRequest } from '@poppet/core';
import type { AbuseReportDocument } from '../../database/documents';
import { getCalendarDay } from '../calendarDays';
import type { ServiceContext } from '../context';
import { consumeQuotaInTransaction } from '../quotas';
import { getLimitedProfile, requireTargetUser } from '../users/users';
import { blockUser } from './blocks';

const REPORTED_EVENT_COUNT = 50;

/** The report is already stored, so a delivery failure is logged and not thrown. */
async function emailSupport(context: ServiceContext, path: string, report: AbuseReportDocument) {
  const text = [
    `Reason: ${report.reason}`,
    `Reported user: ${report.reportedProfile.displayName} (${report.reportedId})`,
    `Reporter: ${report.reporterId}`,
    `Firestore document: ${path}`,
  ].join('\n');
  try {
    const subject = `Poppet abuse report: ${report.reason}`;
    await context.mailer.sendEmail({ to: context.supportEmail, subject, text });
  } catch (error) {
    context.logError(`e-mail for ${path} failed`, error);
  }
}

export async function reportUser(
  context: ServiceContext,
  reporterId: string,
  { userId: reportedId, reason }: EndpointRequest<'reportUser'>,
): Promise<void> {
  const { database } = context;
  // The block comes first, so that it also protects a reporter who has reached the daily limit.
  await blockUser(context, reporterId, { userId: reportedId });

  const events = database.getEvents(getPairId(reporterId, reportedId));
  const [reportedSnapshot, latestEvents] = await Promise.all([
    database.users.doc(reportedId).get(),
    events.orderBy('createdAt').limitToLast(REPORTED_EVENT_COUNT).get(),
  ]);
  const report: AbuseReportDocument = {
    reporterId,
    reportedId,
    reportedProfile: getLimitedProfile(requireTargetUser(reportedSnapshot, reporterId)),
    reason,
    latestEvents: latestEvents.docs.map(event => event.data()),
    removedEvents: [],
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
  if (isNewReport) await emailSupport(context, reportRef.path, report);
}
