import { countActiveFilters, describeHookupFilter, describeTrailFilters } from '@/lib/filters/describeFilters';
import { DEFAULT_FILTERS } from '@/lib/filters/filterStore';

it.each([
  [[], 'Any'],
  [['none'], 'No hookups'],
  [['full', 'partial'], 'Full or partial'],
  [['full', 'partial', 'none'], 'Any'],
])('describes the hookup types %j as "%s"', (hookups, expected) => {
  expect(describeHookupFilter({ ...DEFAULT_FILTERS, hookups })).toBe(expected);
});

it.each([
  [{}, 'mi', 'Any'],
  [{ requiresPavedOrHard: true }, 'mi', 'Paved or hard'],
  [{ minConnectedMiles: 20, requiresPavedOrHard: true }, 'mi', 'At least 20 mi · paved or hard'],
  [{ minConnectedMiles: 20 }, 'km', 'At least 32 km'],
])('describes the trail filters %j in %s as "%s"', (filters, units, expected) => {
  expect(describeTrailFilters({ ...DEFAULT_FILTERS, ...filters }, units)).toBe(expected);
});

it.each([
  [{}, 0],
  [{ hookups: ['full', 'none'] }, 2],
  [{ minConnectedMiles: 5, requiresPavedOrHard: true, requiresAccessibleRestroom: true }, 3],
])('counts %j as %i active filters', (filters, expected) => {
  expect(countActiveFilters({ ...DEFAULT_FILTERS, ...filters })).toBe(expected);
});
