// What only a witness of the whole run can check. Each gives sentences, one for each fault.
import { DAY_MS } from '@aliquot/core/dates';
import { isOption } from '@aliquot/core/instruments';
import { awaitsTrigger, levelsFor, triggersStop } from '@aliquot/core/orders/matching';
import { withinLimit } from '@aliquot/core/orders/prices';
import { Op } from 'sequelize';
import { auditDatabase } from '../../audit/index.js';
import { dateIn } from '../../market/calendar/market-time.js';
import { toInstant } from '../../platform/clock.js';
import { createQuoteTest } from '../../trading/simulated-venue/match.js';

function isMarketable(order, quote) {
  if (awaitsTrigger(order)) return triggersStop(order, quote);
  const [[price, size] = []] = levelsFor(quote, order.side);
  if (size !== null || order.displayQty || order.notionalUsd) return false;
  return !order.limitPrice || withinLimit(order.side, price, order.limitPrice);
}

/** Once the server has settled, nothing that was due in an account is left undone. */
export function overdueIn({ market, clock }, { orders, positions }) {
  const canTradeOn = createQuoteTest(market, () => false);
  const now = toInstant(clock.now());
  const faults = [];
  for (const order of orders) {
    const quote = market.quotes.held(order.symbol);
    const name = `A ${order.orderType} order for ${order.symbol}`;
    if (order.dueAt <= now || order.expiresAt <= now) faults.push(`${name} is past its time`);
    if (market.instruments.get(order.symbol).delisted) faults.push(`${name} outlived its listing`);
    if (canTradeOn(quote, order.session, clock.now()) && isMarketable(order, quote)) {
      faults.push(`${name} was passed over by a quote`);
    }
  }
  for (const instrument of [...positions.keys()].map(market.instruments.get)) {
    const hasExpired = isOption(instrument) && instrument.expiry < dateIn('US', clock.now());
    if (instrument.delisted || hasExpired) faults.push(`${instrument.symbol} is held past its end`);
  }
  return faults;
}

/** No plan has run twice for one date, or is still waiting on a day that is over. */
async function faultsOfPlans({ db, clock }) {
  const { Plan, PlanRun } = db.models;
  const runs = await PlanRun.count({ group: ['planId', 'dueDate'] });
  const where = { status: 'active', nextRunAt: { [Op.lt]: toInstant(clock.now() - DAY_MS / 2) } };
  return [
    ...runs.filter(({ count }) => count > 1).map(({ dueDate }) => `A plan ran twice on ${dueDate}`),
    ...(await db.find(Plan, { where })).map(({ dueDate }) => `A plan is stuck at ${dueDate}`),
  ];
}

/** The audit, and that each acknowledged order and transfer is stored exactly once. */
export async function auditAll({ db, clock }, customers) {
  const names = new Map(customers.map(({ accountId, name }) => [accountId, name]));
  const faults = (await auditDatabase(db)).map(
    ({ accountId, rule, message }) => `${names.get(accountId)}: [${rule}] ${message}`,
  );
  for (const [model, where] of [['Order', { source: 'manual' }], ['Transfer']]) {
    const counted = await db.models[model].count({ where, group: ['accountId'] });
    const counts = new Map(counted.map(({ accountId, count }) => [accountId, count]));
    for (const { accountId, name, acknowledged } of customers) {
      const [stored, told] = [counts.get(accountId) ?? 0, acknowledged[model]];
      if (stored !== told) faults.push(`${name}: ${stored} ${model} rows, ${told} acknowledged`);
    }
  }
  return faults.concat(await faultsOfPlans({ db, clock }));
}
