import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const SQLSTATES = {
  foreign_key_violation: '23503',
  unique_violation: '23505',
  undefined_table: '42P01',
};

/** PostgreSQL's error, if it reports `condition`. `error` can come from `pg` or from Drizzle. */
export function findDatabaseError(
  error: unknown,
  condition: keyof typeof SQLSTATES,
): pg.DatabaseError | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && cause.code === SQLSTATES[condition] ? cause : null;
}
