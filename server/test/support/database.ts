import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createDatabase, getDatabaseName, replaceDatabaseName } from '../../dev/databases.js';

const templateUrl = inject('templateDatabaseUrl');
const templateName = getDatabaseName(templateUrl);

/** Returns the URL of a database that does not exist yet. The global teardown drops it. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(templateUrl, `${templateName}_${randomBytes(4).toString('hex')}`);
}

export async function createMigratedDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}
