import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAlwaysOpenCalendar } from '../../../dev/always-open.js';
import { createCalendar } from '../../market/calendar/calendar.js';
import { exchangeSchedule } from '../../market/calendar/exchange-schedule.js';
import { APPLE } from '../support/listings.js';
import { investorFor, openOn } from './support.js';

const ON_DISK = { database: process.env.TEST_DATABASE_URL === 'memory' ? 'sqlite' : undefined };

test('a run waits for the first good quote, pays its fee on top and moves on seven days', async (t) => {
  const { harness, trader, start, latest, history } = await investorFor(t, { price: '190' });
  const plan = await start();
  await harness.travelTo(openOn('2027-01-08'));
  assert.deepEqual(await history(plan), ['2027-01-08 waiting']);

  await harness.skip(40);
  await harness.quote('AAPL', '200');
  const [order] = await trader.list('orders');
  assert.deepEqual(
    [order.source, order.status, order.filledQty],
    ['auto_invest', 'filled', '0.05'],
  );
  assert.deepEqual(await trader.cash(), { available: '99989.90', held: '0.00' });
  const { lastResult, nextRunAt } = await latest(plan);
  assert.deepEqual([lastResult, nextRunAt], ['ok', openOn('2027-01-15')]);
});

test('a stock that has never been quoted is bought on its first quote, or loses its day', async (t) => {
  const { harness, start, history, tradeAt } = await investorFor(t, { price: null });
  const plan = await start({ frequency: 'daily' });
  await harness.travelTo('2027-01-08T16:00:00-05:00');
  assert.deepEqual(await history(plan), ['2027-01-08 market_closed']);
  await tradeAt('2027-01-11T09:32:00-05:00');
  assert.deepEqual(await history(plan), ['2027-01-08 market_closed', '2027-01-11 ok']);
});

test('when cash covers only one plan, the older buys and the other is skipped and told why', async (t) => {
  const { start, latest, inbox, tradeAt } = await investorFor(t);
  const [older, newer] = [await start({ amountUsd: '99947.50' }), await start({ amountUsd: '50' })];
  await tradeAt(openOn('2027-01-08'));

  assert.equal((await latest(older)).lastResult, 'ok');
  const { status, lastResult, nextRunAt } = await latest(newer);
  assert.deepEqual(
    [status, lastResult, nextRunAt],
    ['active', 'insufficient_funds', openOn('2027-01-15')],
  );
  const [skip, ...more] = await inbox('auto_invest_skipped');
  assert.match(skip.body, /needed USD 50.50 with the fee, and you had USD 50.00/);
  assert.deepEqual([skip.target.planId, more], [newer.id, []]);
});

test("an outage loses the days that it covers, and that day's run still happens, once", async (t) => {
  const { harness, trader, start, history, inbox } = await investorFor(t, ON_DISK);
  const plan = await start({ frequency: 'daily' });
  await harness.restart('2027-01-12T14:00:00-05:00');
  await harness.restart();
  await harness.quote('AAPL', '200');

  assert.deepEqual(await history(plan), [
    '2027-01-08 market_closed',
    '2027-01-11 market_closed',
    '2027-01-12 ok',
  ]);
  assert.equal((await trader.list('orders')).length, 1);
  const titles = (await inbox('auto_invest_skipped')).map(({ title }) => title);
  assert.deepEqual(titles, ['Auto-invest skipped AAPL 2 times']);
});

test('a halt that lasts the day is recorded as closed, and frees the cash', async (t) => {
  const { harness, trader, start, latest, inbox, tradeAt } = await investorFor(t);
  const plan = await start();
  await harness.list({ ...APPLE, halted: true });
  await tradeAt('2027-01-08T10:00:00-05:00');
  await harness.travelTo('2027-01-08T16:00:00-05:00');

  assert.equal((await latest(plan)).lastResult, 'market_closed');
  assert.deepEqual(await trader.cash(), { available: '100000.00', held: '0.00' });
  assert.equal((await inbox('auto_invest_skipped')).length, 1);
});

test('a closure announced late costs a daily plan its day, and delays a weekly one', async (t) => {
  const { harness, start, history, tradeAt } = await investorFor(t, ON_DISK);
  const [daily, weekly] = [await start({ frequency: 'daily' }), await start()];
  const holidays = structuredClone(harness.context.market.rulebook.holidays);
  holidays.US[2027].holidays['2027-01-08'] = 'Day of mourning';
  harness.options.adapters = { calendar: createCalendar(exchangeSchedule(holidays)) };
  await harness.restart();
  await tradeAt(openOn('2027-01-11'));

  assert.deepEqual(await history(daily), ['2027-01-08 market_closed', '2027-01-11 ok']);
  assert.deepEqual(await history(weekly), ['2027-01-08 ok']);
});

test('where every hour is open, plans still run at 09:30', async (t) => {
  const adapters = { calendar: createAlwaysOpenCalendar() };
  const { start, history, tradeAt } = await investorFor(t, { adapters });
  const plan = await start({ startDate: '2027-01-10' });
  await tradeAt('2027-01-10T09:29:00-05:00');
  assert.deepEqual(await history(plan), []);
  await tradeAt(openOn('2027-01-10'));
  assert.deepEqual(await history(plan), ['2027-01-10 ok']);
});

test('a delisting pauses the plan, which cannot be resumed', async (t) => {
  const { harness, trader, start, latest, inbox } = await investorFor(t);
  const plan = await start({ startDate: '2027-01-15' });
  const delisting = { symbol: 'AAPL', kind: 'delisting', exDate: '2027-01-08', amount: '210' };
  await harness.feed('corporate-actions', [delisting]);
  await harness.travelTo(openOn('2027-01-08'));

  assert.equal((await latest(plan)).status, 'paused');
  assert.equal((await inbox('auto_invest_paused')).length, 1);
  const { error } = await trader.request('PATCH', `/autoinvest/${plan.id}`, { status: 'active' });
  assert.equal(error.message, 'AAPL has stopped trading');
});

test('a locked live account starts no plan, skips its runs and can still pause', async (t) => {
  const { harness, trader, terms, start, latest, change, inbox, tradeAt } = await investorFor(t);
  const { db, accounts, auth } = harness.context;
  const setKyc = (kycState) =>
    db.write((work) => auth.users.update(trader.user.id, { kycState }, work));
  trader.accountId = await db.write((work) => accounts.ensure(trader.user.id, 'live', work));
  await setKyc('approved');
  const plan = await start();
  await setKyc('pending');

  const { status, error } = await trader.request('POST', '/autoinvest', terms());
  assert.deepEqual([status, error.message], [403, 'Account under review']);
  await tradeAt(openOn('2027-01-08'));
  assert.deepEqual(await trader.list('orders'), []);
  assert.equal((await latest(plan)).lastRun.reason, 'Account under review');
  assert.match((await inbox('auto_invest_skipped'))[0].body, /^Account under review/);
  assert.equal((await change(plan, { status: 'paused' })).status, 'paused');
});
