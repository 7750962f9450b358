import Toast from 'react-native-toast-message';
import { updatePreferences, usePreferencesStore } from '@/lib/preferences/preferencesStore';
import { failWritesAfter, storedValues } from '@/test/mocks/asyncStorage';

async function loadPreferences(storedValue: string) {
  storedValues.set('preferences', storedValue);
  await usePreferencesStore.persist.rehydrate();
  return usePreferencesStore.getState();
}

it('reads format version 1', async () => {
  const state = { theme: 'dark', mapsApp: 'waze', units: 'km' };

  expect(await loadPreferences(JSON.stringify({ state, version: 1 }))).toEqual(state);
});

it('replaces only the corrupt field of a stored value', async () => {
  const storedValue = JSON.stringify({ state: { theme: 7, units: 'km' }, version: 1 });

  expect(await loadPreferences(storedValue)).toMatchObject({ theme: 'system', units: 'km' });
});

it('uses the defaults for a value that is not JSON', async () => {
  expect(await loadPreferences('{"state":')).toEqual({ theme: 'system', mapsApp: 'ask', units: 'mi' });
});

it('tells the user when a change cannot be saved', async () => {
  const show = jest.spyOn(Toast, 'show');
  failWritesAfter(0);

  updatePreferences({ units: 'km' });
  await new Promise((resolve) => setTimeout(resolve));

  expect(show).toHaveBeenCalledWith(expect.objectContaining({ text1: expect.stringMatching(/^Couldn’t save/) }));
});
