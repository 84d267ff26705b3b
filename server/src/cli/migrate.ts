import { parseConfig } from '../config/config.js';
import { createLogger } from '../config/logger.js';
import { createPool } from '../models/database.js';
import { migrateDatabase } from '../models/migrateDatabase.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);

await migrateDatabase(pool);
await pool.end();
logger.info('Database is migrated');
