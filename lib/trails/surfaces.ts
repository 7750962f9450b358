import type { Trail } from '@/lib/catalog/types';

export type Surface = Trail['surface'];

export const SURFACES = ['paved', 'hard', 'mixed', 'unpaved'] as const satisfies Surface[];

export const SURFACE_LABELS: Record<Surface, string> = {
  paved: 'Paved',
  hard: 'Hard-packed',
  mixed: 'Mixed surface',
  unpaved: 'Unpaved',
};

export function isPavedOrHard(trail: Trail): boolean {
  return trail.surface === 'paved' || trail.surface === 'hard';
}
