import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or an open transaction: both run the same queries. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** A parameter of this type must be inside the caller's transaction. */
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const ABANDONED_CLIENT_TIMEOUT_MS = 1000;

/**
 * The Socket.IO adapter never releases a client whose connection has ended, nor does Drizzle when
 * `begin` fails. Each would leak a pool connection, and make `pool.end()` wait forever.
 */
function releaseAbandonedClients(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));

  function releaseIfAcquired(client: pg.PoolClient): void {
    if (acquiredClients.has(client)) {
      client.release(true);
      // A second release would throw.
      client.release = () => undefined;
    }
  }
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        setTimeout(releaseIfAcquired, ABANDONED_CLIENT_TIMEOUT_MS, client);
      }
    }),
  );
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const poolOptions = {
    connectionString: databaseUrl,
    // Statements are short, so JIT-compiling one that the planner overestimates costs more than running it.
    onConnect: (client: pg.ClientBase) => client.query('set jit = off'),
  };
  const pool = new pg.Pool(poolOptions);
  // A dropped connection emits 'error', which ends the process unless it has a listener.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  releaseAbandonedClients(pool);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Builds a prepared query once per database, since building it costs more than running it. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query) {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queriesByDatabase.get(db) ?? prepareQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** For statements that cannot return zero rows, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}
