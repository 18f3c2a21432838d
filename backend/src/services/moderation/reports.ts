import { getPairId } from '@poppet/core';
import type { Database } from '../../database/database';
import type { AbuseReportDocument } from '../../database/documents';
import type { ServiceContext } from '../context';
import {
  clearEventContent,
  hasUserContent,
  refreshAfterRemoval,
} from '../conversations/deleteEvent';

export type Report = AbuseReportDocument & { id: string };

/** Returns the oldest report first. */
export async function listOpenReports(database: Database): Promise<Report[]> {
  const { docs } = await database.abuseReports.where('closedAt', '==', null).get();
  return docs
    .map(snapshot => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis());
}

export async function requireReport(database: Database, id: string): Promise<Report> {
  const report = (await database.abuseReports.doc(id).get()).data();
  if (!report) throw new Error(`report ${id} does not exist`);
  return { ...report, id };
}

export async function closeReport(
  { database, getTime }: ServiceContext,
  { id }: { id: string },
  outcome: Report['outcome'],
): Promise<void> {
  await database.abuseReports.doc(id).update({ closedAt: getTime(), outcome });
}

/**
 * Removes events of the reported user from the chat, and returns their number. Without `clientIds`
 * it removes each one that the report copied. The report keeps its copies.
 */
export async function removeReportedContent(
  context: ServiceContext,
  report: Report,
  clientIds: string[],
): Promise<number> {
  const reportedIds = report.latestEvents
    .filter(({ senderId }) => senderId === report.reportedId)
    .map(({ clientId }) => clientId);
  const unknownId = clientIds.find(id => !reportedIds.includes(id));
  if (unknownId) throw new Error(`the report has no event ${unknownId} of the reported user`);

  const conversationId = getPairId(report.reporterId, report.reportedId);
  let removedCount = 0;
  for (const clientId of clientIds.length > 0 ? clientIds : reportedIds) {
    const event = (await context.database.getEvents(conversationId).doc(clientId).get()).data();
    if (!event || !hasUserContent(event)) continue;
    await clearEventContent(context, event, { isModerated: true });
    await refreshAfterRemoval(context, event);
    removedCount++;
  }
  await closeReport(context, report, 'content_removed');
  return removedCount;
}
