export const REPORT_REASONS = [
  'harassment',
  'inappropriate_content',
  'spam',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A report copies up to this many of the latest events, and up to this many removed events. */
export const REPORTED_EVENT_COUNT = 50;
