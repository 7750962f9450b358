import type { ApiSchemas } from '@/lib/api/types';

export type ImportResult = ApiSchemas['ImportResult'];
export type ImportRow = ApiSchemas['ImportRow'];
export type PastImport = ApiSchemas['CampgroundImport'];
