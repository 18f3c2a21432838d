export const REPORT_REASONS = [
  'harassment',
  'inappropriate_content',
  'spam',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A report copies this many of the latest events, and as many removed ones. */
export const REPORTED_EVENT_COUNT = 50;
