import type { ApiSchemas } from '@/lib/api/types';

/** One interval of one weekday. It ends on the next day when `closes` is not later than `opens`. */
export type OpeningHours = ApiSchemas['OpeningHours'];

export type DailyInterval = Pick<OpeningHours, 'opens' | 'closes'>;

export type ClockFormat = '12h' | '24h';
