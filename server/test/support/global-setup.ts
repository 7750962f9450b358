import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, replaceDatabaseName, runStatement } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { loadGazetteer } from '../../src/geocode/load-gazetteer.js';
import { createLogger } from '../../src/logger.js';

/** Migrates one template database, which each test file copies. The teardown drops the template and every copy. */
export default async function createTemplateDatabase(project) {
  const templateName = `rackless_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(process.env.DATABASE_URL, templateName);
  await createDatabase(templateUrl).catch((error) => {
    throw new Error(`Cannot create a test database on DATABASE_URL's server: ${error.message || error.code}`);
  });
  await migrateDatabase(templateUrl);
  const pool = createPool(templateUrl, createLogger('warn'));
  await loadGazetteer(pool);
  await pool.end();
  project.provide('templateDatabaseUrl', templateUrl);

  return async () => {
    const rows = await runStatement(
      replaceDatabaseName(templateUrl, 'postgres'),
      `SELECT datname FROM pg_database WHERE starts_with(datname, '${templateName}')`,
    );
    await Promise.all(rows.map((row) => dropDatabase(replaceDatabaseName(templateUrl, row.datname))));
  };
}
