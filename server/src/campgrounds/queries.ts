import {
  addRegionName,
  CAMPGROUND_DETAIL_COLUMNS,
  CAMPGROUND_SUMMARY_COLUMNS,
  RATINGS_JOIN,
} from '../catalog/queries.js';
import { queryRow, type Queryable } from '../db/pool.js';
import type { CampgroundListQuery, CampgroundPage, CampgroundState, CuratorCampground } from './schemas.js';

export type StoredCampground = Omit<CuratorCampground, 'timeZoneOverride' | 'publishErrors' | 'allowedActions'>;

/** The fields that an edit replaces. */
export type CampgroundFields = Pick<
  CuratorCampground,
  | 'name'
  | 'lat'
  | 'lon'
  | 'town'
  | 'region'
  | 'country'
  | 'hookup'
  | 'accessibleRestroom'
  | 'hours'
  | 'timeZone'
  | 'phone'
  | 'website'
  | 'rideAccessNote'
  | 'hookupNote'
  | 'trailIds'
  | 'rideAccessVerified'
>;

type CampgroundStatus = Pick<CuratorCampground, 'state' | 'verifiedAt'>;

const CURATOR_COLUMNS = `${CAMPGROUND_SUMMARY_COLUMNS}, ${CAMPGROUND_DETAIL_COLUMNS},
  state, state <> 'draft' AS "rideAccessVerified", revision, updated_at AS "updatedAt"`;

/** $1 is the search text. Text that folds to nothing, such as "%", matches nothing. */
const SEARCH_CONDITION = `$1 = '' OR strpos(search_name || ' ' || search_town, nullif(fold_search_text($1), '')) > 0`;

export async function findCampground(db: Queryable, id: string): Promise<StoredCampground | undefined> {
  const { rows } = await db.query<StoredCampground>(
    `SELECT ${CURATOR_COLUMNS} FROM campgrounds AS campground ${RATINGS_JOIN} WHERE id = $1`,
    [id],
  );
  return rows.map(addRegionName)[0];
}

export async function findCampgroundState(db: Queryable, id: string): Promise<CampgroundState | undefined> {
  const { rows } = await db.query<{ state: CampgroundState }>('SELECT state FROM campgrounds WHERE id = $1', [id]);
  return rows[0]?.state;
}

export async function findCampgroundPage(db: Queryable, query: CampgroundListQuery): Promise<StoredCampground[]> {
  // The inner query keeps the columns' subqueries from running for the rows that OFFSET skips.
  const { rows } = await db.query<StoredCampground>(
    `SELECT ${CURATOR_COLUMNS}
     FROM (
       SELECT * FROM campgrounds WHERE (${SEARCH_CONDITION}) AND ($2::text IS NULL OR state = $2)
       ORDER BY updated_at DESC, name, id OFFSET $3 LIMIT $4
     ) AS campground ${RATINGS_JOIN}
     ORDER BY updated_at DESC, name, id`,
    [query.q, query.state, query.offset, query.limit],
  );
  return rows.map(addRegionName);
}

export function countCampgroundsByState(db: Queryable, searchText: string): Promise<CampgroundPage['stateCounts']> {
  return queryRow(
    db,
    `SELECT count(*) FILTER (WHERE state = 'draft') AS draft,
            count(*) FILTER (WHERE state = 'verified') AS verified,
            count(*) FILTER (WHERE state = 'published') AS published,
            count(*) FILTER (WHERE state = 'unpublished') AS unpublished
     FROM campgrounds WHERE ${SEARCH_CONDITION}`,
    [searchText],
  );
}

/** Inserts the campground, or replaces its fields and increments its revision. */
export async function upsertCampground(
  db: Queryable,
  campground: CampgroundFields & CampgroundStatus & { id: string },
  version: number,
): Promise<void> {
  await db.query(
    `INSERT INTO campgrounds AS campground (
       id, name, lat, lon, town, region, country, hookup, accessible_restroom, hours, time_zone, phone, website,
       ride_access_note, hookup_note, state, verified_at, catalog_version
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     ON CONFLICT (id) DO UPDATE SET
       name = $2, lat = $3, lon = $4, town = $5, region = $6, country = $7, hookup = $8, accessible_restroom = $9,
       hours = $10, time_zone = $11, phone = $12, website = $13, ride_access_note = $14, hookup_note = $15,
       state = $16, verified_at = $17, catalog_version = $18, revision = campground.revision + 1, updated_at = now()`,
    [
      campground.id,
      campground.name,
      campground.lat,
      campground.lon,
      campground.town,
      campground.region,
      campground.country,
      campground.hookup,
      campground.accessibleRestroom,
      JSON.stringify(campground.hours),
      campground.timeZone,
      campground.phone,
      campground.website,
      campground.rideAccessNote,
      campground.hookupNote,
      campground.state,
      campground.verifiedAt,
      version,
    ],
  );
  await db.query('DELETE FROM campground_trails WHERE campground_id = $1', [campground.id]);
  await db.query('INSERT INTO campground_trails (campground_id, trail_id) SELECT $1, unnest($2::uuid[])', [
    campground.id,
    campground.trailIds,
  ]);
}

export async function updateCampgroundStatus(db: Queryable, id: string, status: CampgroundStatus, version: number) {
  await db.query(
    `UPDATE campgrounds
     SET state = $2, verified_at = $3, catalog_version = $4, revision = revision + 1, updated_at = now()
     WHERE id = $1`,
    [id, status.state, status.verifiedAt, version],
  );
}

/** For a review or a photo: clients sync the campground again, and a curator's open form stays valid. */
export async function updateCampgroundVersion(db: Queryable, id: string, version: number): Promise<void> {
  await db.query('UPDATE campgrounds SET catalog_version = $2 WHERE id = $1', [id, version]);
}

export async function deleteCampgroundRow(db: Queryable, id: string): Promise<void> {
  await db.query('DELETE FROM campgrounds WHERE id = $1', [id]);
}
