export const REPORT_REASONS = [
  'harassment',
  'inappropriate_content',
  'spam',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
