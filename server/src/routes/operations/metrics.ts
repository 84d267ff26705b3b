import { timingSafeEqual } from 'node:crypto';
import { type RequestHandler, Router } from 'express';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server as SocketServer } from 'socket.io';
import { getBearerToken } from '../../middleware/authenticateRequest.js';
import { describeRequest } from '../../middleware/logRequests.js';
import { AppError } from '../../models/AppError.js';
import { hashSecretToken } from '../../services/auth/secretTokens.js';
import type { Context } from '../../services/context.js';

async function countJobs(pool: pg.Pool, condition: string): Promise<number> {
  const query = `select count(*) from graphile_worker.jobs where ${condition}`;
  // A scrape during a database outage still reports the other metrics.
  const result = await pool.query<{ count: string }>(query).catch(() => null);
  return Number(result?.rows[0]?.count);
}

function registerGauges(registry: Registry, pool: pg.Pool, io: SocketServer): void {
  function addGauge(name: string, help: string, getValue: () => number | Promise<number>) {
    return new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }
  addGauge('lapwing_sockets', 'Connected sockets', () => io.sockets.sockets.size);
  addGauge('lapwing_pool_connections', 'Open database connections', () => pool.totalCount);
  addGauge('lapwing_pool_waiting', 'Queries waiting for a connection', () => pool.waitingCount);
  addGauge('lapwing_jobs_due', 'Jobs that are due and have not started', () =>
    countJobs(pool, 'run_at <= now() and locked_at is null and attempts < max_attempts'),
  );
  addGauge('lapwing_jobs_failing', 'Jobs whose last attempt failed', () =>
    countJobs(pool, 'last_error is not null'),
  );
}

function measureRequests(registry: Registry): RequestHandler {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  return (request, response, next) => {
    const stopTimer = histogram.startTimer();
    response.once('finish', () => {
      const { method, route = 'other', status } = describeRequest(request, response);
      stopTimer({ method, route, status });
    });
    next();
  };
}

/** Hashing gives both buffers the same length. */
function isSameToken(left: string, right: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecretToken(left)), Buffer.from(hashSecretToken(right)));
}

/** Measures the routes mounted after it. Without `METRICS_TOKEN` it does nothing. */
export function createMetricsRouter({ config, pool }: Context, io: SocketServer): Router {
  const router = Router();
  const token = config.METRICS_TOKEN;
  if (!token) {
    return router;
  }
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(registry, pool, io);

  router.get('/metrics', async (request, response) => {
    if (!isSameToken(getBearerToken(request), token)) {
      throw new AppError('unauthenticated', 'The bearer token must be METRICS_TOKEN');
    }
    response.type(registry.contentType).send(await registry.metrics());
  });
  router.use(measureRequests(registry));
  return router;
}
