import tzLookup from '@photostructure/tz-lookup';
import { buildPhone, buildWebsite } from './contact.js';
import { calculateMiles, findPointAlong, type Point } from './geometry.js';
import { buildHours, LATE_WEEKEND_HOURS } from './hours.js';
import { createNameGenerator } from './names.js';
import { buildHookupNote, buildRideAccessNote } from './notes.js';
import { selectPhotos } from './photos.js';
import { createRandom, type Random } from './random.js';
import { buildRatings, buildReviews } from './reviews.js';
import { findNearest } from './towns.js';
import type { SampleTrail } from './trails.js';

const HOOKUPS = ['full', 'full', 'full', 'full', 'partial', 'partial', 'partial', 'none'] as const;
const NON_PUBLISHED_STATES = ['draft', 'verified', 'unpublished'] as const;
/** Of every run of this many campgrounds, the last three are in NON_PUBLISHED_STATES. */
const STATE_CYCLE_LENGTH = 90;
/** A campground this close to a second trail has direct access to that trail too. */
const DIRECT_ACCESS_MILES = 1;

export type SampleCampground = ReturnType<typeof buildCampgrounds>[number];

function locateCampground({ lat, lon }: Point, trail: SampleTrail, trails: SampleTrail[]) {
  const point = { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
  const { name: town, region, country } = findNearest(trail.nearbyTowns, point);
  const directTrails = trails.filter(
    (other) => other === trail || other.route.some((vertex) => calculateMiles(vertex, point) < DIRECT_ACCESS_MILES),
  );
  const trailIds = directTrails.map(({ id }) => id);
  return { ...point, town, region, country, timeZone: tzLookup(lat, lon), trailIds };
}

/** Spreads campgrounds along `trail`, more of them on a longer one. */
function selectLocations(trail: SampleTrail): Point[] {
  const random = createRandom(`locations:${trail.name}`);
  const campgroundCount = Math.max(2, Math.round(0.64 * Math.sqrt(trail.lengthMiles)));
  return Array.from({ length: campgroundCount }, (_, index) =>
    findPointAlong(trail.route, (index + random.nextNumber(0.2, 0.8)) / campgroundCount),
  );
}

/** The campground that the screenshots and the end-to-end tests open. */
function buildFeaturedCampground(trails: SampleTrail[]) {
  const random = createRandom('featured campground');
  const trail = trails.find(({ name }) => name === 'Elroy-Sparta State Trail');
  if (!trail) throw new Error('trails.csv lacks the Elroy-Sparta State Trail');
  const otherRatings = [...Array<number>(27).fill(5), ...Array<number>(6).fill(4), 3, 2];
  const reviews = buildReviews([5, 5, 4, ...random.pickItems(otherRatings, otherRatings.length)], random);
  return {
    ...locateCampground(findNearest(trail.route, { lat: 43.8305, lon: -90.6215 }), trail, trails),
    id: random.nextUuid(),
    name: 'Tunnel Hollow RV Park',
    state: 'published',
    hookup: 'full',
    accessibleRestroom: true,
    hours: LATE_WEEKEND_HOURS,
    phone: '(608) 555-0142',
    website: buildWebsite('Tunnel Hollow'),
    rideAccessNote: 'Gate behind site 14 opens onto the trail.',
    hookupNote: '30 and 50 amp, rigs to 45 ft.',
    verifiedAgeDays: 45,
    photos: selectPhotos('river', 6, random),
    reviews,
  };
}

interface CampgroundPlan {
  site: ReturnType<typeof locateCampground>;
  trail: SampleTrail;
  state: (typeof NON_PUBLISHED_STATES)[number] | 'published';
  generateName: ReturnType<typeof createNameGenerator>;
}

export function buildCampground({ site, trail, state, generateName }: CampgroundPlan, random: Random) {
  const hookup = random.pickItem(HOOKUPS);
  const name = generateName(trail.scenery, hookup, random);
  const wasEverPublished = state === 'published' || state === 'unpublished';
  return {
    ...site,
    id: random.nextUuid(),
    name,
    state,
    hookup,
    accessibleRestroom: random.nextBoolean(hookup === 'none' ? 0.25 : 0.6),
    hours: buildHours(site.lat, random),
    phone: random.nextBoolean(0.9) ? buildPhone(trail.areaCode, random) : null,
    website: random.nextBoolean(0.85) ? buildWebsite(name) : null,
    rideAccessNote: random.nextBoolean(0.93) ? buildRideAccessNote(random) : null,
    hookupNote: random.nextBoolean(0.85) ? buildHookupNote(hookup, random) : null,
    verifiedAgeDays: state === 'draft' ? null : random.nextNumber(5, 420),
    photos: selectPhotos(trail.scenery, random.nextBoolean(0.1) ? 0 : random.nextInteger(1, 5), random),
    reviews: buildReviews(wasEverPublished ? buildRatings(random) : [], random),
  };
}

export function buildCampgrounds(trails: SampleTrail[]) {
  const generateName = createNameGenerator();
  const campgrounds = trails
    .flatMap((trail) =>
      selectLocations(trail).map((point) => ({ trail, site: locateCampground(point, trail, trails) })),
    )
    .map(({ trail, site }, index) => {
      const state = NON_PUBLISHED_STATES[STATE_CYCLE_LENGTH - 1 - (index % STATE_CYCLE_LENGTH)] ?? 'published';
      return buildCampground({ site, trail, state, generateName }, createRandom(`campground:${index}`));
    });
  return [buildFeaturedCampground(trails), ...campgrounds];
}
