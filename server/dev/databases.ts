import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/lapwing_dev';

/** The URL of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(query: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(query);
  } finally {
    await client.end();
  }
}

export function createPostgresDatabase(
  databaseName: string,
  templateName = 'template1',
): Promise<void> {
  return runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
  );
}

export function dropPostgresDatabase(databaseName: string): Promise<void> {
  return runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const client = new pg.Client(DEV_DATABASE_URL);
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) {
      throw error;
    }
    await createPostgresDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}
