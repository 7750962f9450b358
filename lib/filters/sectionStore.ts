import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

const FILTER_SECTION_IDS = ['hookups', 'trails', 'amenities'] as const;

export type FilterSectionId = (typeof FILTER_SECTION_IDS)[number];

/** The expanded sections of the Filters sheet. They are saved at once, whether or not the filters are applied. */
export const useFilterSectionStore = createPersistedStore(
  'filterSections',
  z.object({ openSections: z.array(z.enum(FILTER_SECTION_IDS)).catch([...FILTER_SECTION_IDS]) }),
);

export function setSectionOpen(sectionId: FilterSectionId, isOpen: boolean): void {
  useFilterSectionStore.setState(({ openSections }) => ({
    openSections: FILTER_SECTION_IDS.filter((id) => (id === sectionId ? isOpen : openSections.includes(id))),
  }));
}
