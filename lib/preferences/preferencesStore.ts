import { z } from 'zod';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  mapsApp: z.enum(['google', 'apple', 'waze', 'ask']).catch('ask'),
  units: z.enum(['mi', 'km']).catch('mi'),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Units = Preferences['units'];

export const usePreferencesStore = createPersistedStore('preferences', preferencesSchema);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export function useUnits(): Units {
  return usePreferencesStore((state) => state.units);
}
