import { ZERO, toCents } from '@aliquot/core/decimal';
import { NOTHING_FILLED } from '@aliquot/core/orders/costs';
import { isWorking } from '@aliquot/core/orders/states';
import { instantIn } from '../market/calendar/market-time.js';
import { INSUFFICIENT_FUNDS } from '../trading/desk.js';

export const PLAN_RESULTS = ['ok', 'insufficient_funds', 'market_closed'];
export const RUN_RESULTS = [...PLAN_RESULTS, 'waiting', 'cancelled'];

const NO_PRICE = 'There was no price to trade at before the close';

/** A run's result is read from its order, so the two cannot disagree. */
function outcomeOf(run, order) {
  if (!order) return { result: 'market_closed', reason: run.reason };
  const { status, filledQty, rejectReason: reason } = order;
  if (ZERO.lt(filledQty)) return { result: 'ok', reason };
  if (isWorking(order)) return { result: 'waiting', reason };
  if (reason === INSUFFICIENT_FUNDS) return { result: 'insufficient_funds', reason };
  if (status === 'cancelled' && !reason) return { result: 'cancelled', reason };
  return { result: 'market_closed', reason: reason ?? NO_PRICE };
}

export function createPresenter({ db, market, clock }, schedule) {
  const { Order, PlanRun } = db.models;
  const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
  const findAll = (model, ids) => db.find(model, { where: { id: ids.filter(Boolean) } });

  async function runs(rows) {
    const orderIds = rows.map(({ orderId }) => orderId);
    const orders = byId(await findAll(Order, orderIds));
    return rows.map((run) => {
      const order = orders.get(run.orderId);
      const { filledQty, filledValue, avgPrice, feePaid: fee } = order ?? NOTHING_FILLED;
      const cost = toCents(filledValue).toFixed(2);
      return { ...run, ...outcomeOf(run, order), filledQty, avgPrice, cost, fee };
    });
  }

  async function plans(rows) {
    const runIds = rows.map(({ lastRunId }) => lastRunId);
    const lastRuns = byId(await runs(await findAll(PlanRun, runIds)));
    return rows.map(({ userId, dueDate, lastRunId, ...plan }) => {
      const lastRun = lastRuns.get(lastRunId) ?? null;
      const { nextRunAt } = plan.status === 'paused' ? schedule.upcoming(plan, clock.now()) : plan;
      return {
        ...plan,
        name: market.instruments.get(plan.symbol).name,
        nextRunAt: instantIn('US', Date.parse(nextRunAt)),
        lastResult: PLAN_RESULTS.includes(lastRun?.result) ? lastRun.result : null,
        lastRun,
      };
    });
  }

  return { runs, plans, plan: async (row) => (await plans([row]))[0] };
}
