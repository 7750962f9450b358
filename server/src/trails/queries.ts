import { TRAIL_DETAIL_COLUMNS, TRAIL_SUMMARY_COLUMNS } from '../catalog/queries.js';
import { queryRow, type Queryable } from '../db/pool.js';
import type { CuratorTrail, TrailInput } from './schemas.js';

const CURATOR_COLUMNS = `${TRAIL_SUMMARY_COLUMNS}, ${TRAIL_DETAIL_COLUMNS}, revision, updated_at AS "updatedAt",
  (SELECT count(*) FROM campground_trails WHERE trail_id = trail.id) AS "campgroundCount"`;

interface LocatedTrail extends CuratorTrail {
  /** [lon, lat] of each campground on the trail. */
  campgroundPositions: number[][];
}

export async function findTrail(db: Queryable, id: string): Promise<CuratorTrail | undefined> {
  const { rows } = await db.query<CuratorTrail>(`SELECT ${CURATOR_COLUMNS} FROM trails AS trail WHERE id = $1`, [id]);
  return rows[0];
}

export async function findTrailsByName(db: Queryable, searchText: string): Promise<LocatedTrail[]> {
  const { rows } = await db.query<LocatedTrail>(
    `SELECT ${CURATOR_COLUMNS},
       to_json(ARRAY(
         SELECT json_build_array(lon, lat) FROM campground_trails JOIN campgrounds ON campgrounds.id = campground_id
         WHERE trail_id = trail.id AND lat IS NOT NULL
       )) AS "campgroundPositions"
     FROM trails AS trail WHERE $1 = '' OR strpos(search_name, nullif(fold_search_text($1), '')) > 0
     ORDER BY search_name, id`,
    [searchText],
  );
  return rows;
}

export async function countTrails(db: Queryable, ids: string[]): Promise<number> {
  const { count } = await queryRow<{ count: number }>(db, 'SELECT count(*) FROM trails WHERE id = ANY($1)', [ids]);
  return count;
}

/** Inserts the trail, or replaces its fields and increments its revision. */
export async function upsertTrail(db: Queryable, id: string, trail: TrailInput, version: number): Promise<void> {
  await db.query(
    `INSERT INTO trails AS trail (id, name, description, length_miles, surface, website, phone, catalog_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET
       name = $2, description = $3, length_miles = $4, surface = $5, website = $6, phone = $7, catalog_version = $8,
       revision = trail.revision + 1, updated_at = now()`,
    [id, trail.name, trail.description, trail.lengthMiles, trail.surface, trail.website, trail.phone, version],
  );
}

/** Also updates the version and revision of each trail that gains or loses a link to trail `id`. */
export async function replaceTrailLinks(db: Queryable, id: string, connectedTrailIds: string[], version: number) {
  await db.query(
    `UPDATE trails SET catalog_version = $3, revision = revision + 1, updated_at = now()
     WHERE (id = ANY($2)) <> (id IN (SELECT connected_trail_id FROM trail_connections WHERE trail_id = $1))`,
    [id, connectedTrailIds, version],
  );
  await db.query('DELETE FROM trail_links WHERE lower_trail_id = $1 OR higher_trail_id = $1', [id]);
  await db.query(
    `INSERT INTO trail_links (lower_trail_id, higher_trail_id)
     SELECT least($1, connected_id), greatest($1, connected_id) FROM unnest($2::uuid[]) AS connected_id`,
    [id, connectedTrailIds],
  );
}

/** Returns the names of the published campgrounds that have no trail but this one. */
export async function findDependentCampgroundNames(db: Queryable, trailId: string): Promise<string[]> {
  const { rows } = await db.query<{ name: string }>(
    `SELECT name FROM campgrounds AS campground JOIN campground_trails ON campground_id = campground.id
     WHERE trail_id = $1 AND state = 'published'
       AND NOT EXISTS (SELECT FROM campground_trails WHERE campground_id = campground.id AND trail_id <> $1)
     ORDER BY name`,
    [trailId],
  );
  return rows.map((row) => row.name);
}

/** Also updates the version and revision of each campground that loses the trail. */
export async function deleteTrailRow(db: Queryable, id: string, version: number): Promise<void> {
  await db.query(
    `UPDATE campgrounds SET catalog_version = $2, revision = revision + 1, updated_at = now()
     WHERE id IN (SELECT campground_id FROM campground_trails WHERE trail_id = $1)`,
    [id, version],
  );
  await db.query('DELETE FROM trails WHERE id = $1', [id]);
}
