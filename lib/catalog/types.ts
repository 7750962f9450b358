import type { ApiSchemas } from '@/lib/api/types';

/** Premium fields are undefined in the summary tier. */
export type Campground = ApiSchemas['Campground'];
export type Trail = ApiSchemas['Trail'];
export type CatalogResponse = ApiSchemas['Catalog'];
export type Tier = CatalogResponse['tier'];

/** The device's copy of the published catalog. */
export interface Catalog {
  version: number;
  tier: Tier;
  lastSync: string;
  campgrounds: Campground[];
  trails: Trail[];
}

/** A campground with the values that filters and cards derive from its trails. */
export interface CatalogEntry {
  campground: Campground;
  directTrails: Trail[];
  /** The direct trails, then the trails that connect to them. */
  connectedTrails: Trail[];
  connectedMiles: number;
  hasPavedOrHardTrail: boolean;
}

export interface CatalogIndex {
  entries: CatalogEntry[];
  entriesById: Map<string, CatalogEntry>;
  trailsById: Map<string, Trail>;
  /** The trails that connect to a published campground. */
  reachableTrails: Trail[];
}
