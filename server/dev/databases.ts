import pg from 'pg';

export const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on its own connection and returns its rows. */
export async function runStatement<Row extends pg.QueryResultRow>(databaseUrl: string, sql: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const sql = `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `DROP DATABASE IF EXISTS ${name}`);
}
