import { joinDetails } from '@/lib/format/joinDetails';

/** Formats a town with its region, as in "Norwalk, WI". Either part can be missing. */
export function formatTown({ town, region }: { town: string | null; region: string | null }): string {
  return joinDetails([town, region], ', ');
}
