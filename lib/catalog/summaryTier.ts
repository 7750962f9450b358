import type { Campground, Catalog, Trail } from './types';

export function toSummaryCampground(campground: Campground): Campground {
  const { hours, timeZone, phone, website, photoIds, photos, ratingHistogram, latestReviews, ...summary } = campground;
  return summary;
}

export function toSummaryTrail(trail: Trail): Trail {
  const { description, phone, website, ...summary } = trail;
  return summary;
}

export function toSummaryCatalog(catalog: Catalog): Catalog {
  return {
    ...catalog,
    tier: 'summary',
    campgrounds: catalog.campgrounds.map(toSummaryCampground),
    trails: catalog.trails.map(toSummaryTrail),
  };
}
