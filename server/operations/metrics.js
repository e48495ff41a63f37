import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';

const OVERDUE_MS = 60_000;

export function createMetrics({ httpServer, bus, db, clock, fix }) {
  const registry = new Registry();
  const named = (name, help, more) => ({
    name: `aliquot_${name}`,
    help,
    registers: [registry],
    ...more,
  });
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram(
    named('http_request_seconds', 'Time to answer a request', {
      labelNames: ['method', 'route', 'status'],
    }),
  );
  httpServer.on('request', (request, response) => {
    const observe = requests.startTimer();
    response.once('finish', () =>
      observe({
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      }),
    );
  });

  const quotes = new Counter(named('quotes_total', 'Quotes that this server has seen'));
  bus.subscribe('quotes', ({ length }) => quotes.inc(length));

  const fills = new Counter(named('fills_total', 'Fills that this server has seen'));
  bus.subscribe('events', (events) =>
    fills.inc(events.filter(({ type }) => type === 'fill').length),
  );

  function gauge(name, help, read) {
    async function collect() {
      this.set(Number(await read()));
    }
    return new Gauge(named(name, help, { collect }));
  }
  gauge('jobs_overdue', 'Jobs that were due over a minute ago', () =>
    db.models.Job.count({ where: { runAt: { [Op.lt]: toInstant(clock.now() - OVERDUE_MS) } } }),
  );
  if (fix) gauge('fix_link_up', 'Whether this server is logged on to the venue', fix.isUp);

  return registry;
}
