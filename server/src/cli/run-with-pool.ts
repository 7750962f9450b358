import type { Pool } from 'pg';
import { databaseConfigSchema, loadConfig } from '../config.js';
import { createPool } from '../db/pool.js';
import { createLogger } from '../logger.js';

/** Opens a pool on DATABASE_URL for the duration of `work`. */
export async function runWithPool<Result>(work: (pool: Pool) => Promise<Result>): Promise<Result> {
  const pool = createPool(loadConfig(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}
