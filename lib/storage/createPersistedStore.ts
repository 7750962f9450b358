import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { showToast } from '@/lib/feedback/toast';

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value).catch(() => {
      showToast('Couldn’t save that change. Your phone’s storage may be full.', { tone: 'error' });
    }),
};

/**
 * Creates a store that is saved under its own AsyncStorage `key`, in format version 1.
 *
 * `schema` must give every field a `.catch()` default: those defaults are the initial state, and they replace a corrupt
 * field without discarding the others. `loadStoredState` rehydrates the store at launch.
 */
export function createPersistedStore<State extends object>(key: string, schema: ZodType<State>) {
  return create<State>()(
    persist(() => schema.parse({}), {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
}
