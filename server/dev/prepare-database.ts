import pg from 'pg';
import { migrateDatabase } from '../src/db/migrate.js';
import { queryRow, type Queryable } from '../src/db/pool.js';
import { createDatabase, getDatabaseName, runStatement } from './databases.js';

const MARKER_TABLE = 'dev_database_marker';
const UNKNOWN_DATABASE_CODE = '3D000';

async function listTables(databaseUrl: string): Promise<string[]> {
  const rows = await runStatement<{ tablename: string }>(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );
  return rows.map((row) => row.tablename);
}

async function listTablesOrCreateDatabase(databaseUrl: string): Promise<string[]> {
  try {
    return await listTables(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await createDatabase(databaseUrl);
    return [];
  }
}

/** Creates and migrates the database. Refuses one that it did not set up, which may be production. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  const { host, username } = new URL(databaseUrl);
  const databaseName = getDatabaseName(databaseUrl);
  const tables = await listTablesOrCreateDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot open database "${databaseName}" at ${host} as "${username}": ${error.message || error.code}.\n` +
        'Start PostgreSQL, and set DATABASE_URL to a role that can create databases, for example:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/rackless_dev',
    );
  });
  if (tables.length > 0 && !tables.includes(MARKER_TABLE)) {
    throw new Error(
      `Database "${databaseName}" has tables but no ${MARKER_TABLE} table, so it may hold real data. ` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }
  await runStatement(databaseUrl, `CREATE TABLE IF NOT EXISTS ${MARKER_TABLE} ()`);
  await migrateDatabase(databaseUrl);
}

export async function isCatalogEmpty(db: Queryable): Promise<boolean> {
  const sql = 'SELECT NOT EXISTS (SELECT FROM campgrounds) AND NOT EXISTS (SELECT FROM trails) AS "isEmpty"';
  return (await queryRow<{ isEmpty: boolean }>(db, sql)).isEmpty;
}
