import { inspect } from 'node:util';
import type { StoredEvent } from '../../database/documents';
import { getEventMediaIds } from '../media/mediaIds';
import type { Report } from './reports';

/** Escapes control characters, so that a user's text cannot drive the operator's terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

export function formatReportLine({ id, createdAt, reason, reportedProfile }: Report): string {
  return [
    createdAt.toDate().toISOString(),
    reason,
    quoteText(reportedProfile.displayName),
    id,
  ].join('  ');
}

function formatEvent(event: StoredEvent, reportedId: string): string {
  const parts = [
    event.createdAt.toDate().toISOString(),
    event.senderId === reportedId ? 'reported' : 'reporter',
    event.clientId,
    event.type,
    event.itemId,
    event.body && quoteText(event.body),
    ...getEventMediaIds(event).map(mediaId => `file ${mediaId}`),
    event.deletedAt && '(unsent)',
  ];
  return `  ${parts.filter(Boolean).join('  ')}`;
}

export function formatReport(report: Report): string {
  const formatEvents = (events: StoredEvent[]) =>
    events.length > 0 ? events.map(event => formatEvent(event, report.reportedId)) : ['  none'];
  return [
    formatReportLine(report),
    `Status: ${report.outcome ?? 'open'}`,
    `Reported user: ${report.reportedId}`,
    `Reporter: ${report.reporterId}`,
    'Latest events:',
    ...formatEvents(report.latestEvents),
    'Unsent, edited or erased before the report:',
    ...formatEvents(report.removedEvents),
  ].join('\n');
}
