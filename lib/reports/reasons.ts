import type { ApiSchemas } from '@/lib/api/types';

export type ReportReason = ApiSchemas['ReportReason'];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  no_ride_access: 'Can’t ride out to the trail',
  wrong_hookup: 'Hookups are wrong',
  wrong_location: 'Pin is in the wrong place',
  wrong_details: 'Hours or contact details are wrong',
  closed: 'Permanently closed',
  spam: 'Spam or advertising',
  offensive: 'Offensive or abusive',
  other: 'Something else',
};

export const CAMPGROUND_REPORT_REASONS = [
  'no_ride_access',
  'wrong_hookup',
  'wrong_location',
  'wrong_details',
  'closed',
  'other',
] as const satisfies ReportReason[];

export const REVIEW_REPORT_REASONS = ['spam', 'offensive', 'other'] as const satisfies ReportReason[];
