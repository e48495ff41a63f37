import { z } from 'zod';
import { tokenGuard } from '../platform/http/bearer.js';
import { Refusal } from '../platform/refusal.js';

export const settings = {
  METRICS_TOKEN: z
    .string()
    .min(16)
    .optional()
    .describe('a random secret of at least 16 characters'),
};

export async function create(context) {
  const {
    db,
    log,
    settings: { METRICS_TOKEN },
  } = context;
  const metrics = METRICS_TOKEN && (await import('./metrics.js')).createMetrics(context);

  return {
    guards: { monitor: tokenGuard(METRICS_TOKEN) },
    routes: [
      {
        method: 'get',
        path: '/health',
        access: 'public',
        summary: 'Answers once the server is up',
        rate: false,
        handle: () => {},
      },
      {
        method: 'get',
        path: '/ready',
        access: 'public',
        summary: 'Answers while the server can reach its database',
        rate: false,
        handle: () =>
          db.sequelize.authenticate().catch((error) => {
            log.error({ err: error }, 'The database is out of reach');
            throw new Refusal(503, 'not_ready', 'The database is out of reach');
          }),
      },
      {
        method: 'get',
        path: '/metrics',
        access: 'monitor',
        summary: 'Prometheus metrics, for the holder of METRICS_TOKEN',
        produces: 'text/plain',
        handle: async ({ response }) =>
          response.type(metrics.contentType).send(await metrics.metrics()),
      },
    ],
  };
}
