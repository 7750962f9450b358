import { NEARBY_CATEGORIES, type NearbyCategory } from './schemas.js';

const PLURAL_NAMES: Record<NearbyCategory, string> = {
  attraction: 'attractions',
  restaurant: 'restaurants',
  grocery: 'groceries',
  bike_shop: 'bike_shops',
};

/** The first match wins, so a bike shop with a cafe is a bike shop. */
const OSM_TAG_RULES: { category: NearbyCategory; key: string; values: string[] }[] = [
  { category: 'bike_shop', key: 'shop', values: ['bicycle'] },
  {
    category: 'grocery',
    key: 'shop',
    values: ['supermarket', 'convenience', 'greengrocer', 'grocery', 'general', 'farm'],
  },
  {
    category: 'restaurant',
    key: 'amenity',
    values: ['restaurant', 'cafe', 'fast_food', 'pub', 'ice_cream'],
  },
  {
    category: 'attraction',
    key: 'tourism',
    values: ['attraction', 'museum', 'gallery', 'viewpoint', 'zoo', 'aquarium', 'theme_park'],
  },
  { category: 'attraction', key: 'leisure', values: ['park', 'nature_reserve'] },
];

/** Accepts a category in any letter case, singular or plural: "Bike shops" is `bike_shop`. */
export function parseCategory(text: string): NearbyCategory | undefined {
  const name = text.toLowerCase().replace(/[ -]/g, '_');
  return NEARBY_CATEGORIES.find((category) => name === category || name === PLURAL_NAMES[category]);
}

/** OpenStreetMap separates multiple values of one tag with semicolons. */
export function findOsmCategory(tags: Record<string, unknown>): NearbyCategory | undefined {
  return OSM_TAG_RULES.find(({ key, values }) =>
    String(tags[key])
      .split(';')
      .some((value) => values.includes(value.trim())),
  )?.category;
}
