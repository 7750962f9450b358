import type { CuratorTrail } from '@/lib/curator/trails/types';
import { buildTrail } from './catalog';

export function buildCuratorTrail(overrides: Partial<CuratorTrail> = {}): CuratorTrail {
  return {
    ...(buildTrail() as CuratorTrail),
    campgroundCount: 0,
    revision: 1,
    updatedAt: '2026-06-15T12:00:00.000Z',
    ...overrides,
  };
}
