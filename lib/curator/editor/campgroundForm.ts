import { z } from 'zod';
import { HOOKUP_TYPES } from '@/lib/catalog/hookups';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import {
  createDecimalSchema,
  createTextSchema,
  nameSchema,
  phoneSchema,
  websiteSchema,
} from '@/lib/curator/forms/fieldSchemas';
import { expandRulesIntoHours, groupHoursIntoRules, type HoursRule } from '@/lib/curator/hours/hoursRules';

export const MAX_NOTE_LENGTH = 280;

export const coordinatesSchema = z
  .object({
    lat: createDecimalSchema({ min: -90, max: 90, message: 'Enter a latitude from -90 to 90.' }),
    lon: createDecimalSchema({ min: -180, max: 180, message: 'Enter a longitude from -180 to 180.' }),
  })
  .refine(({ lat, lon }) => lat !== null || lon === null, { path: ['lat'], error: 'Enter the latitude too.' })
  .refine(({ lat, lon }) => lon !== null || lat === null, { path: ['lon'], error: 'Enter the longitude too.' })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0, { path: ['lat'], error: '0, 0 is in the ocean.' });

/** Parses the form's values into the body of a create or an update. */
export const campgroundFormSchema = coordinatesSchema.safeExtend({
  name: nameSchema,
  hookup: z.enum(HOOKUP_TYPES).nullable(),
  hookupNote: createTextSchema(MAX_NOTE_LENGTH),
  accessibleRestroom: z.boolean(),
  town: createTextSchema(120),
  region: createTextSchema(120),
  country: z
    .string()
    .trim()
    .regex(/^([a-z]{2})?$/i, 'Use two letters, like US or CA.'),
  trailIds: z.array(z.string()),
  rideAccessVerified: z.boolean(),
  rideAccessNote: createTextSchema(MAX_NOTE_LENGTH),
  hours: z.custom<HoursRule[]>().transform(expandRulesIntoHours),
  timeZoneOverride: createTextSchema(60),
  phone: phoneSchema,
  website: websiteSchema,
});

export type CampgroundFormValues = z.input<typeof campgroundFormSchema>;
export type CampgroundBody = z.output<typeof campgroundFormSchema>;

/** Missing fields get the values of a new campground. */
export function toFormValues(campground: Partial<CuratorCampground>): CampgroundFormValues {
  return {
    name: campground.name ?? '',
    hookup: campground.hookup ?? null,
    hookupNote: campground.hookupNote ?? '',
    accessibleRestroom: campground.accessibleRestroom ?? false,
    lat: String(campground.lat ?? ''),
    lon: String(campground.lon ?? ''),
    town: campground.town ?? '',
    region: campground.region ?? '',
    country: campground.country ?? 'US',
    trailIds: campground.trailIds ?? [],
    rideAccessVerified: campground.rideAccessVerified ?? false,
    rideAccessNote: campground.rideAccessNote ?? '',
    hours: groupHoursIntoRules(campground.hours ?? []),
    timeZoneOverride: campground.timeZoneOverride ?? '',
    phone: campground.phone ?? '',
    website: campground.website ?? '',
  };
}

/** Returns the starting values of the next campground along the same trails. */
export function carryOverValues({ trailIds, region, country, hours }: CuratorCampground): CampgroundFormValues {
  return toFormValues({ trailIds, region, country, hours });
}
