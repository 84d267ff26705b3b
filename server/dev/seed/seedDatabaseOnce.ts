import type pg from 'pg';
import { centres } from '../../src/models/tables/centres.js';
import type { Stack } from '../startStack.js';
import { seedDatabase } from './seedDatabase.js';

// This table exists only while a seed is running, so finding it means that one was interrupted.
const MARKER_TABLE = 'seed_in_progress';
const DISCARD_JOBS =
  'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))';

async function discardInterruptedSeed(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const tableNames = rows.map(({ name }) => name);
  if (tableNames.includes(MARKER_TABLE)) {
    await pool.query(
      `truncate ${tableNames.join(', ')}; ${DISCARD_JOBS}; drop table ${MARKER_TABLE}`,
    );
  }
}

/** Leaves a database that already has a centre as it is. */
export async function seedDatabaseOnce(stack: Stack): Promise<void> {
  const { db, pool } = stack.context;
  await discardInterruptedSeed(pool);
  if ((await db.$count(centres)) > 0) {
    return;
  }
  await pool.query(`create table ${MARKER_TABLE} ()`);
  await seedDatabase(stack);
  // The emails and notifications of the seeded history belong to the past.
  stack.emails.length = 0;
  await pool.query(`${DISCARD_JOBS}; drop table ${MARKER_TABLE}`);
}
