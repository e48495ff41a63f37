import assert from 'node:assert/strict';
import { waitUntil } from '../support/caller.js';
import { aliquot } from '../support/command.js';
import { APPLE } from '../support/listings.js';
import { Deployment } from './deployment.js';
import { FAULTS } from './faults.js';
import { LoadGenerator } from './load-generator.js';

const TRADER_COUNT = 12;

const getSortedIds = (rows) => rows.map(({ id }) => id).sort();
const getState = ({ status, filledQty, feePaid, limitPrice, toAmount }) =>
  [status, filledQty, feePaid, limitPrice, toAmount].join();

/** Asserts that exactly the acknowledged rows are stored, at the same or a later revision. */
async function assertRowsPersisted(trader) {
  const { accountId, acknowledgedRows } = trader;
  const orders = await trader.getAll(`/orders?accountId=${accountId}&limit=200`);
  const transfers = await trader.getAll(`/transfers?accountId=${accountId}&limit=200`);
  const storedRows = [...orders.filter(({ source }) => source === 'manual'), ...transfers];
  assert.deepEqual(getSortedIds(storedRows), [...acknowledgedRows.keys()].sort());
  for (const stored of storedRows) {
    const expected = acknowledgedRows.get(stored.id);
    const isNewer = expected.stage === 'working' && stored.revision > expected.revision;
    if (!isNewer) assert.equal(getState(stored), getState(expected));
  }
}

/** Asserts one plan run per due date, and no auto-invest order without a run. */
async function assertPlanRunsUnique(trader) {
  const { accountId, plan } = trader;
  const runs = await trader.getAll(`/autoinvest/${plan.id}/runs?limit=200`);
  const dueDates = new Set(runs.map(({ dueDate }) => dueDate));
  assert.equal(dueDates.size, runs.length, `Plan ${plan.id} has a duplicate dueDate`);

  const runOrderIds = new Set(runs.map(({ orderId }) => orderId));
  const orders = await trader.getAll(`/orders?accountId=${accountId}&limit=200`);
  const orphans = orders.filter(
    ({ id, source }) => source === 'auto_invest' && !runOrderIds.has(id),
  );
  assert.deepEqual(orphans, []);
}

/** Waits until jobs and matching have resumed: due plans ran, and a low quote filled every buy. */
async function waitForRecovery(deployment, traders) {
  await deployment.sendQuoteOnTradingDay('1.5');
  for (const trader of traders) {
    await waitUntil(async () => {
      const { nextRunAt } = await trader.get(`/autoinvest/${trader.plan.id}`);
      const workingOrders = await trader.list('orders', { stage: 'working' });
      return Date.parse(nextRunAt) > Date.parse(deployment.now) && workingOrders.length === 0;
    });
  }
}

/**
 * Injects `FAULTS[faultName]` into a server under load, `iterations` times. Throws if a write was
 * lost or duplicated, or the server did not recover. Returns `{acknowledgedCount, retriedCount}`.
 */
export async function runFaultInjection({ faultName, database, iterations }) {
  const fault = FAULTS[faultName];
  const deployment = new Deployment();
  let load;
  try {
    await deployment.start(database, fault);
    const traders = await Promise.all(
      Array.from({ length: TRADER_COUNT }, () => deployment.addTrader()),
    );
    load = new LoadGenerator(deployment, traders);

    // This order rests through every fault, and must still match afterwards.
    const restingOrder = await traders[0].buy(APPLE.symbol, '1', { limitPrice: '1.5', tif: 'gtc' });
    traders[0].acknowledgedRows.set(restingOrder.id, restingOrder);
    await load.waitForAcknowledgements();
    for (let iteration = 0; iteration < iterations; iteration += 1) {
      await fault.inject(deployment, load, iteration);
      await load.waitForAcknowledgements();
    }
    await load.stop();

    await waitForRecovery(deployment, traders);
    for (const trader of traders) {
      await assertRowsPersisted(trader);
      await assertPlanRunsUnique(trader);
    }
    assert.equal((await aliquot(['audit'], deployment.env)).output, 'The books add up.');
    return { acknowledgedCount: load.acknowledgedCount, retriedCount: load.retriedCount };
  } finally {
    await Promise.all([deployment.remove(), load?.stop()]);
  }
}
