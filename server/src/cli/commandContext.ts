import { resolve } from 'node:path';
import { parseSettings } from '../config/config.js';
import { createLogger } from '../config/logger.js';
import { systemClock } from '../integrations/clock.js';
import { createDatabase, createPool } from '../models/database.js';
import type { Centre } from '../models/schemas/centres.js';
import { getCentreByCode } from '../services/centres/getCentreByCode.js';
import type { DataContext } from '../services/context.js';

export const CENTRE_OPTION = ['--centre <code>', "the centre's code"] as const;

export async function runWithDatabase(action: (context: DataContext) => Promise<void>) {
  const { DATABASE_URL } = parseSettings(process.env, ['DATABASE_URL']);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  try {
    await action({ db: createDatabase(pool), clock: systemClock });
  } finally {
    await pool.end();
  }
}

export function runWithCentre(
  code: string,
  action: (context: DataContext, centre: Centre) => Promise<void>,
) {
  return runWithDatabase(async (context) => action(context, await getCentreByCode(context, code)));
}

/** npm runs a script in the package's directory, and records the caller's in `INIT_CWD`. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
