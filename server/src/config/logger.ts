import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { destination, type Logger, pino } from 'pino';
import type { Config } from './config.js';

/** Query parameters and PostgreSQL's messages can quote personal data, so neither is logged. */
function serializeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    return { type: 'DatabaseError', code: error.code, constraint: error.constraint };
  }
  return error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
}

/** Lines are written in batches: at 4 KiB, each second, and when the process exits. */
export function createLogger(level: Config['LOG_LEVEL']): Logger {
  const output = destination({ sync: false, minLength: 4096, periodicFlush: 1000 });
  return pino({ level, serializers: { err: serializeError } }, output);
}
