import { offsetPoint, type Point } from './geometry.js';
import { createRandom } from './random.js';

// prettier-ignore
const NAME_STEMS = [
  'Blue Door', 'Copper Kettle', 'Depot Street', 'Three Sisters', 'Red Barn', 'Old Mill', 'Lamplighter', 'Union Square',
  'Hollis', 'Marlowe', 'Okafor', 'Lindqvist', 'Navarro', 'Beaumont', 'Crooked Fence', 'Second Street', 'Wren & Finch',
  'Junction', 'Harvest Moon', 'Tin Roof', 'Four Corners', 'Little Acorn', 'North Star', 'Front Porch', 'Stone Arch',
];

const CATEGORIES = [
  {
    category: 'attraction',
    minCount: 1,
    maxCount: 4,
    suffixes: ['Museum', 'Overlook', 'Nature Center', 'Gardens', 'Gallery', 'Playhouse', 'Homestead', 'Orchard'],
  },
  {
    category: 'restaurant',
    minCount: 3,
    maxCount: 7,
    suffixes: [
      'Café',
      'Diner',
      'Pizza',
      'Taproom',
      'Smokehouse',
      'Bakery',
      'Creamery',
      'Taqueria',
      'Grill',
      'Pie Shop',
    ],
  },
  { category: 'grocery', minCount: 1, maxCount: 3, suffixes: ['Market', 'Grocery', 'General Store', 'Food Co-op'] },
  { category: 'bike_shop', minCount: 0, maxCount: 3, suffixes: ['Cycles', 'Bike Works', 'Cyclery', 'Bike Rental'] },
] as const;

export function buildNearbyPlaces(campground: Point & { id: string }) {
  const random = createRandom(`nearby:${campground.id}`);
  return CATEGORIES.flatMap(({ category, minCount, maxCount, suffixes }) =>
    random.pickItems(suffixes, random.nextInteger(minCount, maxCount)).map((suffix) => ({
      ...offsetPoint(campground, random.nextNumber(0.2, 3.5), random),
      name: `${random.pickItem(NAME_STEMS)} ${suffix}`,
      category,
      rating: random.nextBoolean(0.8) ? random.nextInteger(35, 49) / 10 : null,
    })),
  );
}
