import { buildCatalogIndex } from '@/lib/catalog/buildCatalogIndex';
import { buildLocalSearch } from '@/lib/search/buildLocalSearch';
import { buildCampground, buildTrail } from '@/test/factories/catalog';

const CAMPGROUNDS = [
  { name: 'Blake Farm Camp' },
  { name: 'Harbor Camp', town: 'Lake City', region: 'MN', regionName: 'Minnesota' },
  { name: 'Mirror Lake Woods' },
  { name: 'Lakeview Trestle Camp' },
  { name: 'Devil’s Den Campground' },
  { name: 'Cañon City RV Park' },
  { name: 'Cœur d’Alene Shores' },
  { name: 'Tunnel Hollow RV Park' },
  { name: 'Millrace Landing', town: 'Lanesboro', region: 'MN', regionName: 'Minnesota' },
  { name: 'Pine Ridge Campground' },
];

async function searchNames(query: string, campgrounds = CAMPGROUNDS) {
  const search = await buildLocalSearch(buildCatalogIndex(campgrounds.map(buildCampground), []));
  return search(query).campgrounds.map((campground) => campground.name);
}

it('ranks the start of a name, then a later word, then the town', async () => {
  expect(await searchNames('lake')).toEqual(['Lakeview Trestle Camp', 'Mirror Lake Woods', 'Harbor Camp']);
});

it.each([
  ['devils', 'Devil’s Den Campground'],
  ["devil's", 'Devil’s Den Campground'],
  ['DEVIL’S', 'Devil’s Den Campground'],
  ['canon city', 'Cañon City RV Park'],
  ['coeur dalene', 'Cœur d’Alene Shores'],
  ['lake view', 'Lakeview Trestle Camp'],
  ['pineridge', 'Pine Ridge Campground'],
  ['hollow tunnel', 'Tunnel Hollow RV Park'],
  ['tunnle hollow', 'Tunnel Hollow RV Park'],
  ['lanesbro', 'Millrace Landing'],
  ['millrace, mn', 'Millrace Landing'],
  ['landing minnesota', 'Millrace Landing'],
  ['ridge campg', 'Pine Ridge Campground'],
])('finds only the expected campground for "%s"', async (query, expectedName) => {
  expect(await searchNames(query)).toEqual([expectedName]);
});

it.each(['%%', '__', 'q\\', '\0\0', '   ', '.*', 'zzqqxx', 'constructor'])('finds nothing for %j', async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

it('returns at most 12 campgrounds', async () => {
  const campgrounds = Array.from({ length: 120 }, (_, index) => ({ name: `Lake ${index}` }));

  expect(await searchNames('lake', campgrounds)).toHaveLength(12);
});

it('finds only the trails that connect to a campground', async () => {
  const trails = [buildTrail({ name: 'Root River Trail' }), buildTrail({ name: 'Root Spur' })];
  const search = await buildLocalSearch(buildCatalogIndex([buildCampground({ trailIds: [trails[0].id] })], trails));

  expect(search('root').trails).toEqual([trails[0]]);
});
