import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { until } from '../support/caller.js';
import { aliquot } from '../support/command.js';
import { APPLE } from '../support/listings.js';
import { BLOWS } from './blows.js';
import { Load } from './load.js';
import { Site } from './site.js';

const TRADERS = 12;
const MOST_ANSWERS_BETWEEN_BLOWS = 60;
const RECOVERY_MS = 120_000;

const idsOf = (rows) => rows.map(({ id }) => id).sort();
const outcomeOf = ({ status, filledQty, feePaid, limitPrice, toAmount }) =>
  [status, filledQty, feePaid, limitPrice, toAmount].join();

/** All that a trader was told of is stored, as it was then or later, and nothing else is. */
async function assertKept(trader) {
  const { accountId, plan, told } = trader;
  const orders = await trader.getAll(`/orders?accountId=${accountId}&limit=200`);
  const transfers = await trader.getAll(`/transfers?accountId=${accountId}&limit=200`);
  const asked = [...orders.filter(({ source }) => source === 'manual'), ...transfers];
  assert.deepEqual(idsOf(asked), [...told.keys()].sort());
  for (const row of asked) {
    const then = told.get(row.id);
    const hasMovedOn = then.stage === 'working' && row.revision > then.revision;
    if (!hasMovedOn) assert.equal(outcomeOf(row), outcomeOf(then));
  }

  const runs = await trader.getAll(`/autoinvest/${plan.id}/runs?limit=200`);
  assert.equal(new Set(runs.map(({ dueDate }) => dueDate)).size, runs.length, 'A date ran twice');
  const planned = new Set(runs.map(({ orderId }) => orderId));
  const strays = orders.filter(({ id, source }) => source === 'auto_invest' && !planned.has(id));
  assert.deepEqual(strays, []);
}

/** Timed work and matching go on: today's plans run, and a low quote fills every resting buy. */
async function awaitRecovery(site, traders) {
  await site.quoteOnTradingDay('1.5');
  for (const trader of traders) {
    await until(async () => {
      const { nextRunAt } = await trader.get(`/autoinvest/${trader.plan.id}`);
      const working = await trader.list('orders', { stage: 'working' });
      return Date.parse(nextRunAt) > Date.parse(site.now) && working.length === 0;
    }, RECOVERY_MS);
  }
}

/**
 * Deals a server under load one of the `BLOWS` some `times`, and throws unless it lost nothing,
 * doubled nothing and resumed by itself. Gives how many requests were `acknowledged` and `retried`.
 */
export async function drill({ blow, database, times }) {
  const site = new Site();
  let load;
  try {
    await site.open(database);
    const traders = await Promise.all(Array.from({ length: TRADERS }, () => site.addTrader()));
    load = new Load(site, traders);
    const awaitAnswers = () => {
      const enough = load.acknowledged + randomInt(1, MOST_ANSWERS_BETWEEN_BLOWS);
      return until(() => load.acknowledged >= enough, RECOVERY_MS);
    };

    const survivor = await traders[0].buy(APPLE.symbol, '1', { limitPrice: '1.5', tif: 'gtc' });
    traders[0].told.set(survivor.id, survivor);
    await awaitAnswers();
    for (let turn = 0; turn < times; turn += 1) {
      await BLOWS[blow].strike(site, load, turn);
      await awaitAnswers();
    }
    await load.stop();

    await awaitRecovery(site, traders);
    for (const trader of traders) await assertKept(trader);
    assert.equal((await aliquot(['audit'], site.env)).output, 'The books add up.');
    return { acknowledged: load.acknowledged, retried: load.unanswered };
  } finally {
    await Promise.all([site.remove(), load?.stop()]);
  }
}
