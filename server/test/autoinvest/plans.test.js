import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DBS, usStock } from '../support/listings.js';
import { investorFor, openOn } from './support.js';

test('due dates count from the start date, and a closed day moves no later one', async (t) => {
  const { trader } = await investorFor(t);
  for (const [frequency, startDate, expected] of [
    ['daily', '2027-01-15', '01-15 01-19 01-20'],
    ['daily', '2027-01-09', '01-11 01-12 01-13'],
    ['weekly', '2027-01-11', '01-11 01-19 01-25'],
    ['weekly', '2027-01-09', '01-11 01-19 01-25'],
    ['monthly', '2027-01-31', '02-01 03-01 03-31'],
    ['monthly', '2027-03-31', '03-31 04-30 06-01'],
    // Its open has passed, so it starts on the next trading day and counts from there.
    ['weekly', '2027-01-07', '01-08 01-15 01-22'],
    ['monthly', '1999-12-25', '01-08 02-08 03-08'],
  ]) {
    const runs = await trader.get(
      `/autoinvest/schedule?frequency=${frequency}&startDate=${startDate}`,
    );
    const days = runs.map(({ runAt }) => runAt.slice(5, 10)).join(' ');
    assert.equal(days, expected, `${frequency} from ${startDate}`);
  }
});

test('a plan made before the open starts that day, and keeps to 09:30 as the clocks change', async (t) => {
  const { start, latest, tradeAt } = await investorFor(t, { at: '2027-03-12T09:29:59-05:00' });
  const plan = await start({ startDate: '2027-03-12' });
  assert.equal(plan.nextRunAt, openOn('2027-03-12'));
  await tradeAt(plan.nextRunAt);
  assert.equal((await latest(plan)).nextRunAt, '2027-03-19T09:30:00-04:00');
});

test('a bad plan is refused with its field and reason', async (t) => {
  const { harness, trader, terms } = await investorFor(t);
  await harness.list(usStock('GME', 'GameStop', { autoInvestEligible: false }));
  await harness.list({ ...DBS, autoInvestEligible: true });
  for (const [fields, status, message] of [
    [{ symbol: 'GME' }, 422, /GME is not available for auto-invest/],
    [{ symbol: 'D05.SI' }, 422, /not available/],
    [{ amountUsd: '0.99' }, 422, /Minimum USD 1/],
    [{ amountUsd: '10.001' }, 422, /whole cents/],
    [{ amountUsd: '1000000.01' }, 422, /Maximum USD 1,000,000/],
    [{ amountUsd: 10 }, 400, /decimal in a string/],
    [{ frequency: 'hourly' }, 400, /daily, weekly, monthly/],
    [{ startDate: '2027-02-30' }, 400, /must be a date/],
    [{ startDate: '2028-06-01' }, 422, /within a year/],
  ]) {
    const reply = await trader.request('POST', '/autoinvest', terms(fields));
    assert.deepEqual([reply.status, reply.error.field], [status, Object.keys(fields)[0]]);
    assert.match(reply.error.message, message);
  }
  assert.deepEqual(await trader.list('autoinvest'), []);
});

test('a retry starts one plan, and no other customer finds it', async (t) => {
  const { harness, trader, terms } = await investorFor(t);
  const send = () => trader.post('/autoinvest', terms(), { 'Idempotency-Key': 'once' });
  const [{ id }] = await Promise.all([send(), send()]);
  assert.equal((await trader.list('autoinvest')).length, 1);

  const other = await harness.trader();
  for (const call of [
    ['POST', '/autoinvest', terms()],
    ['GET', `/autoinvest?accountId=${trader.accountId}`],
    ['GET', `/autoinvest/${id}/runs`],
    ['PATCH', `/autoinvest/${id}`, { status: 'paused' }],
    ['DELETE', `/autoinvest/${id}`],
  ]) {
    assert.equal((await other.request(...call)).status, 404);
  }
});

test('paused time is never bought back, and resuming keeps the weekday', async (t) => {
  const { start, change, history, tradeAt } = await investorFor(t);
  const plan = await start();
  await change(plan, { status: 'paused' });
  await tradeAt('2027-01-15T10:00:00-05:00');
  assert.equal((await change(plan, { status: 'active' })).nextRunAt, openOn('2027-01-22'));
  await tradeAt(openOn('2027-01-22'));
  assert.deepEqual(await history(plan), ['2027-01-22 ok']);
});

test('no edit makes a due date run again', async (t) => {
  const { trader, start, change, history, tradeAt } = await investorFor(t);
  const plan = await start();
  await tradeAt(openOn('2027-01-08'));
  await change(plan, { status: 'paused' });
  await change(plan, { status: 'active' });
  const same = await change(plan, { amountUsd: '25', startDate: plan.startDate });
  assert.deepEqual([same.startDate, same.nextRunAt], ['2027-01-08', openOn('2027-01-15')]);

  assert.equal((await change(plan, { frequency: 'daily' })).nextRunAt, openOn('2027-01-11'));
  await tradeAt(openOn('2027-01-11'));
  assert.deepEqual(await history(plan), ['2027-01-08 ok', '2027-01-11 ok']);
  assert.equal((await trader.position('AAPL')).qty, '0.175');
});

test('deleting a plan keeps its shares, and a demo reset removes every plan', async (t) => {
  const { trader, start, tradeAt } = await investorFor(t);
  const [deleted] = [await start(), await start()];
  await tradeAt(openOn('2027-01-08'));
  await trader.delete(`/autoinvest/${deleted.id}`);
  await tradeAt(openOn('2027-01-15'));
  assert.equal((await trader.position('AAPL')).qty, '0.15');

  await trader.post(`/accounts/${trader.accountId}/reset`);
  await tradeAt(openOn('2027-01-22'));
  assert.deepEqual([await trader.list('autoinvest'), await trader.list('orders')], [[], []]);
});
