import { Router } from 'express';
import type { Context } from '../../services/context.js';

export function createHealthRouter({ pool, logger }: Context): Router {
  const router = Router();

  // It ignores the database: restarting the process would not end an outage there.
  router.get('/health', (_request, response) => response.json({ status: 'ok' }));

  router.get('/ready', async (_request, response) => {
    try {
      await pool.query('select 1');
      response.json({ status: 'ok' });
    } catch (error) {
      logger.warn({ err: error }, 'Readiness check failed');
      response.status(503).json({ status: 'database_unavailable' });
    }
  });

  return router;
}
