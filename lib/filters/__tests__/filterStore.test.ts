import AsyncStorage from '@react-native-async-storage/async-storage';
import { toggleHookup, useFilterStore } from '@/lib/filters/filterStore';

it('adds a hookup type in the order of the legend', () => {
  expect(toggleHookup(['none'], 'full')).toEqual(['full', 'none']);
});

it('removes a hookup type that is selected', () => {
  expect(toggleHookup(['full', 'none'], 'full')).toEqual(['none']);
});

it.each([-5, 7, 105, '20'])('discards only a stored minimum length of %j', async (minConnectedMiles) => {
  await AsyncStorage.setItem(
    'filters',
    JSON.stringify({ version: 1, state: { hookups: ['full'], minConnectedMiles } }),
  );

  await useFilterStore.persist.rehydrate();

  expect(useFilterStore.getState()).toMatchObject({ hookups: ['full'], minConnectedMiles: 0 });
});
