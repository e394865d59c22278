export const REPORT_REASONS = ['spam', 'abuse', 'sexual', 'false_info', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const MAX_SUSPENSIONS_AT_ONCE = 50
export const PURGE_AFTER_DAYS = 30
