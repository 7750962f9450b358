import type { ApiSchemas } from '@/lib/api/types';

export type Review = ApiSchemas['Review'];
