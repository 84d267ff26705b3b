import { parseSettings } from '../config/config.js';
import { createLogger } from '../config/logger.js';
import { exitOnStartupError } from '../config/StartupError.js';
import { createPool } from '../models/database.js';
import { assertDatabaseReachable, migrateDatabase } from '../models/migrateDatabase.js';

async function runMigrateCommand(): Promise<void> {
  const config = parseSettings(process.env, ['DATABASE_URL', 'LOG_LEVEL']);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  await assertDatabaseReachable(pool);
  await migrateDatabase(pool);
  await pool.end();
  logger.info('Database is migrated');
}

await runMigrateCommand().catch(exitOnStartupError);
