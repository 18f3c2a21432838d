import { normalizeEmail, REPORT_REASONS, type MediaMimeType } from '@poppet/core';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServiceContext } from '../context';
import { findMediaFile } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';
import { formatReport, formatReportLine } from './formatReport';
import {
  closeReport,
  listOpenReports,
  removeReportedContent,
  requireReport,
  type Report,
} from './reports';
import { restoreUser, suspendUser } from './suspensions';

export const USAGE = `Usage: npm run moderate -- [--project PROJECT_ID] COMMAND

  list                            Lists the open reports, oldest first
  show REPORT_ID [DIRECTORY]      Prints a report, and saves its files in DIRECTORY
  dismiss REPORT_ID               Closes a report
  remove REPORT_ID [EVENT_ID...]  Removes these or all reported messages, and closes the report
  suspend USER_ID REASON          Suspends a user, and closes the reports about them
  restore USER_ID                 Ends a suspension
  delete EMAIL [erase]            Deletes an account at its owner's request, with or without what it sent

REASON is one of ${REPORT_REASONS.join(', ')}.`;

const FILE_EXTENSIONS: Record<MediaMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'audio/mp4': 'm4a',
};

async function saveFiles({ database }: ServiceContext, report: Report, directory: string) {
  await mkdir(directory, { recursive: true });
  const lines = [];
  const events = [...report.latestEvents, ...report.removedEvents];
  for (const mediaId of new Set(events.flatMap(getEventMediaIds))) {
    const file = await findMediaFile(database, mediaId, { includeRemoved: true });
    if (!file) continue;
    const path = join(directory, `${mediaId}.${FILE_EXTENSIONS[file.mimeType]}`);
    await writeFile(path, file.bytes);
    lines.push(`Saved ${path}`);
  }
  return lines;
}

async function startDeletion(
  { auth, database, getTime }: ServiceContext,
  email: string,
  erasesSentContent: boolean,
) {
  const { uid } = await auth.getUserByEmail(normalizeEmail(email));
  const userRef = database.users.doc(uid);
  if ((await userRef.get()).exists)
    await userRef.update({ deletionStartedAt: getTime(), erasesSentContent });
  else await auth.deleteUser(uid);
}

/** Returns the text to print. Throws USAGE for arguments that match no command. */
export async function runModerationCommand(
  context: ServiceContext,
  [command, id, ...otherArguments]: string[],
): Promise<string> {
  const { database } = context;
  if (command === 'list') {
    return (await listOpenReports(database)).map(formatReportLine).join('\n') || 'No open reports.';
  }
  if (!id) throw new Error(USAGE);

  switch (command) {
    case 'show': {
      const report = await requireReport(database, id);
      const [directory] = otherArguments;
      const fileLines = directory ? await saveFiles(context, report, directory) : [];
      return [formatReport(report), ...fileLines].join('\n');
    }
    case 'dismiss':
      await closeReport(context, await requireReport(database, id), 'dismissed');
      return `Dismissed report ${id}.`;
    case 'remove': {
      const report = await requireReport(database, id);
      return `Removed events: ${await removeReportedContent(context, report, otherArguments)}.`;
    }
    case 'suspend': {
      const reason = REPORT_REASONS.find(name => name === otherArguments[0]);
      if (!reason) throw new Error(USAGE);
      await suspendUser(context, id, reason);
      return `Suspended user ${id}.`;
    }
    case 'restore':
      await restoreUser(context, id);
      return `Restored user ${id}.`;
    case 'delete': {
      const [option] = otherArguments;
      if (option !== undefined && option !== 'erase') throw new Error(USAGE);
      await startDeletion(context, id, option === 'erase');
      return `The hourly schedule will complete the deletion of ${id}.`;
    }
    default:
      throw new Error(USAGE);
  }
}
