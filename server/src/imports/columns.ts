import { COORDINATE_COLUMNS } from '../input-files/csv-header.js';

export const CAMPGROUND_COLUMNS = {
  name: {
    names: [
      'name',
      'campground',
      'campground name',
      'facility name',
      'facilityname',
      'poi name',
      'poiname',
      'park name',
      'site name',
      'title',
      'map label',
      'maplabel',
    ],
    isRequired: true,
  },
  ...COORDINATE_COLUMNS,
  town: { names: ['town', 'city', 'nearest town', 'locality'] },
  region: { names: ['region', 'state', 'province', 'state province', 'region code', 'state code'] },
  country: { names: ['country', 'country code'] },
  hookup: { names: ['hookup', 'hookups', 'hookup type', 'hook up', 'hook ups', 'hook up type'] },
  electric: { names: ['electric', 'electricity', 'power'] },
  water: { names: ['water'] },
  sewer: { names: ['sewer'] },
  // A plain "restroom" column does not say that the restroom is wheelchair accessible.
  accessibleRestroom: {
    names: ['accessible restroom', 'accessible restrooms', 'wheelchair accessible restroom', 'ada restroom'],
  },
  phone: { names: ['phone', 'phone number', 'telephone', 'tel', 'facility phone'] },
  website: { names: ['website', 'web site', 'url', 'web', 'link', 'book url', 'booking url'] },
  trail: { names: ['trail', 'trails', 'trail name', 'trail names', 'bike path', 'nearest trail name'] },
  rideAccessNote: { names: ['ride access note', 'access note'] },
  hookupNote: { names: ['hookup note'] },
};

export type CampgroundValues = Record<keyof typeof CAMPGROUND_COLUMNS, string>;
