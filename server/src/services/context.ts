import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config.js';
import type { Clock } from '../integrations/clock.js';
import type { Mailer } from '../integrations/mailer.js';
import type { PaymentGateway } from '../integrations/paymentGateway.js';
import type { Realtime } from '../integrations/realtime.js';
import type { Database } from '../models/database.js';

/** Everything outside the process. An entry point builds these and hands them to `createApp`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  /** Null when members pay at reception. */
  paymentGateway: PaymentGateway | null;
}

/** The first parameter of every use case. */
export interface Context extends Dependencies {
  db: Database;
  realtime: Realtime;
}

/** The part of `Context` that the admin CLI can build from `DATABASE_URL` alone. */
export type DataContext = Pick<Context, 'db' | 'clock'>;

/** For use cases that also write links. */
export type LinkContext = DataContext & { config: Pick<Config, 'PUBLIC_URL'> };
