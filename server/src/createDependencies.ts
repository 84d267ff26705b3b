import type { Config } from './config/config.js';
import { createLogger } from './config/logger.js';
import { systemClock } from './integrations/clock.js';
import { createHttpPaymentGateway } from './integrations/httpPaymentGateway.js';
import { createSmtpMailer } from './integrations/mailer.js';
import { createPool } from './models/database.js';
import type { Dependencies } from './services/context.js';

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    pool: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    paymentGateway: createHttpPaymentGateway(config),
  };
}
