import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { StartupError } from '../config/StartupError.js';
import { findDatabaseError } from './databaseErrors.js';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** An advisory lock serialises concurrent calls, so every host of a deployment can run it. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('lapwing_migrations'))");
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  await pool.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${message || code}`);
  });
}

async function getLastMigrationTime(pool: pg.Pool): Promise<number> {
  try {
    const { rows } = await pool.query<{ time: string | null }>(
      'select max(created_at) as time from drizzle.__drizzle_migrations',
    );
    return Number(rows[0]?.time);
  } catch (error) {
    if (findDatabaseError(error, 'undefined_table')) {
      return 0;
    }
    throw error;
  }
}

/** A database that is ahead of the code passes, as it must during a rolling release. */
export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  const lastTime = await getLastMigrationTime(pool);
  if (readMigrationFiles(MIGRATION_CONFIG).some(({ folderMillis }) => folderMillis > lastTime)) {
    throw new StartupError('The database has pending migrations. Run `npm run db:migrate`.');
  }
}
