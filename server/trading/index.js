import { z } from 'zod';
import { createDesk } from './desk.js';
import { watchFinalDays } from './final-day.js';
import { Fill, Order, TakenSize } from './models.js';
import { createOrders } from './orders.js';
import { createPreviewIds } from './preview-ids.js';
import { createPreviews } from './previews.js';
import { ORDERS_DUE_JOB, createReports } from './reports.js';
import { orderRoutes } from './routes.js';
import { createSimulatedVenue } from './simulated-venue/index.js';
import { createGate } from './terms.js';

export const models = { Order, Fill, TakenSize };

export const settings = {
  RULEBOOK_FILE: z.string().optional().describe('a JSON file of holidays, hours, ticks and fees'),
};

export function create(context) {
  const { db, market, accounts, jobs, adapters } = context;
  const reports = createReports(market);
  const pauses = [];
  const isPaused = (instrument, nowMs) => pauses.some((holds) => holds(instrument, nowMs));
  const simulated = createSimulatedVenue(context, reports, isPaused);
  // By account kind. Without an adapter, `live` is left for an outside venue's feature to set.
  const venues = { demo: simulated, live: adapters.liveVenue?.(simulated) };

  const previewIds = createPreviewIds(context.settings.SECRET_KEY);
  const gate = createGate({ market, venues, previewIds, isPaused });
  const desk = createDesk({ market, venues, reports, gate });
  const previews = createPreviews({ market, venues, gate, previewIds });
  const orders = createOrders(context, { desk, previews });

  jobs.define(ORDERS_DUE_JOB, orders.advanceDue);
  watchFinalDays(context, { desk, reports });
  accounts.onReset(async (accountId, transaction) => {
    for (const name of ['Fill', 'Order', 'TakenSize']) {
      await db.models[name].destroy({ where: { accountId }, transaction });
    }
  });

  return {
    service: {
      orders,
      desk,
      previews,
      reports,
      venues,
      /** Adds `holds(instrument, nowMs)`. While it is true, the instrument takes no order or fill. */
      pauseWhile: (holds) => void pauses.push(holds),
    },
    capabilities: { liveTrading: Boolean(venues.live) },
    routes: orderRoutes(orders),
    resync: simulated.resync,
    settle: simulated.settle,
  };
}
