import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { buildCatalogIndex } from '@/lib/catalog/buildCatalogIndex';
import { HOOKUP_TYPES } from '@/lib/catalog/hookups';
import type { Campground, Trail } from '@/lib/catalog/types';
import { SURFACES } from '@/lib/trails/surfaces';
import type { Bookmark } from './types';

// Each bookmark has its own key. No value then nears Android's 2 MB limit, a corrupt value affects no other bookmark,
// and the key still identifies the campground of a corrupt value.
const KEY_PREFIX = 'bookmark:';
const FORMAT_VERSION = 1;

// Parsing drops every field that these schemas omit, which keeps premium fields out of storage.
const campgroundSchema: z.ZodType<Campground> = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  town: z.string(),
  region: z.string(),
  regionName: z.string(),
  country: z.string(),
  hookup: z.enum(HOOKUP_TYPES),
  accessibleRestroom: z.boolean(),
  rating: z.number(),
  ratingCount: z.number(),
  photoCount: z.number(),
  trailIds: z.array(z.string()),
  rideAccessNote: z.string().nullable(),
  hookupNote: z.string().nullable(),
  verifiedAt: z.string(),
});

const trailSchema: z.ZodType<Trail> = z.object({
  id: z.string(),
  name: z.string(),
  lengthMiles: z.number(),
  surface: z.enum(SURFACES),
  connectedTrailIds: z.array(z.string()),
  routePolylines: z.array(z.string()),
});

const storedBookmarkSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  campground: campgroundSchema,
  trails: z.array(trailSchema),
});

async function readBookmark(campgroundId: string): Promise<Bookmark> {
  try {
    const value = await AsyncStorage.getItem(KEY_PREFIX + campgroundId);
    const { createdAt, campground, trails } = storedBookmarkSchema.parse(JSON.parse(value ?? ''));
    return { campgroundId, createdAt, summary: buildCatalogIndex([campground], trails).entries[0] ?? null };
  } catch {
    return { campgroundId, createdAt: new Date(0).toISOString(), summary: null };
  }
}

export async function readBookmarks(): Promise<Bookmark[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return Promise.all(keys.map((key) => readBookmark(key.slice(KEY_PREFIX.length))));
}

export function serializeBookmark({ createdAt, summary }: Bookmark): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    createdAt,
    campground: summary && campgroundSchema.parse(summary.campground),
    trails: summary?.connectedTrails.map((trail) => trailSchema.parse(trail)),
  });
}

export function writeBookmark(bookmark: Bookmark): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + bookmark.campgroundId, serializeBookmark(bookmark));
}

export function deleteBookmark(campgroundId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + campgroundId);
}
