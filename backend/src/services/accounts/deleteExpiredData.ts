import {
  CLOSED_REPORT_RETENTION_DAYS,
  INVITE_LIFETIME_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  UNUSED_UPLOAD_RETENTION_DAYS,
} from '@poppet/core';
import type { Query } from 'firebase-admin/firestore';
import { deleteQueryResults, forEachPage } from '../../database/batches';
import { addDaysToTime, getCalendarDay } from '../calendarDays';
import type { ServiceContext } from '../context';
import { deleteEvidence } from '../evidence/mediaHolds';
import { deleteMediaFile } from '../media/mediaFiles';

export async function deleteExpiredData({ database, getTime }: ServiceContext): Promise<void> {
  const now = getTime();
  const getCutoff = (days: number) => addDaysToTime(now, -days);
  const deleteEvidenceResults = (query: Query) =>
    forEachPage(query, documents =>
      Promise.all(documents.map(({ ref }) => deleteEvidence(database, ref))),
    );

  await deleteEvidenceResults(database.retainedEvents.where('expiresAt', '<=', now));
  await deleteEvidenceResults(
    database.abuseReports.where('closedAt', '<=', getCutoff(CLOSED_REPORT_RETENTION_DAYS)),
  );
  await forEachPage(
    database.mediaFiles
      .where('isSent', '==', false)
      .where('createdAt', '<=', getCutoff(UNUSED_UPLOAD_RETENTION_DAYS)),
    files =>
      Promise.all(files.map(file => deleteMediaFile(database, file.data().ownerId, file.id))),
  );
  await deleteQueryResults(
    database.allNotifications.where('createdAt', '<=', getCutoff(NOTIFICATION_RETENTION_DAYS)),
  );
  await deleteQueryResults(
    database.invites.where('createdAt', '<=', getCutoff(INVITE_LIFETIME_DAYS)),
  );
  await deleteQueryResults(
    database.rateLimits.where('day', '<', getCalendarDay(getCutoff(1), 'UTC')),
  );
}
