import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

const entry = (amount) => ({
  kind: 'demo_cash',
  counterparty: 'demo',
  currency: 'USD',
  amount,
  description: 'Test',
});

async function runTogether(t, spoiler) {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  const decisions = [(book) => book.post(entry('1')), spoiler, (book) => book.post(entry('2'))];
  const outcomes = await Promise.allSettled(
    decisions.map((decide) => harness.context.books.run(trader.accountId, decide)),
  );
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await trader.cash(), { available: '100003.00', held: '0.00' });
}

test('a command that throws fails alone and leaves no trace', (t) =>
  runTogether(t, (book) => {
    book.post(entry('500'));
    throw new Error('Changed its mind');
  }));

test('a command whose row the database refuses fails alone', (t) =>
  runTogether(t, (book) => book.post({ ...entry('500'), description: null })));

test('a command cannot overdraw an account', (t) =>
  runTogether(t, (book) => book.post(entry('-100001.01'))));

test('decimals of any length come back from the database unchanged', async (t) => {
  const harness = await harnessFor(t);
  const { accountId } = await harness.trader();
  const { books, db } = harness.context;
  await books.run(accountId, (book) => book.post(entry('9007199254740993.01')));
  const { available } = await db.findOne(db.models.CashBalance, { where: { accountId } });
  assert.equal(available, '9007199254840993.01');
});

test('a demo reset leaves USD 100,000 and nothing else, and the ledger still adds up', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader({ convert: { HKD: '100' } });
  await trader.buy('AAPL', '3');
  await trader.buy('AAPL', '1', { limitPrice: '190' });
  await trader.post(`/accounts/${trader.accountId}/reset`);
  await harness.quote('AAPL', '180');

  assert.deepEqual(await trader.cash(), { available: '100000.00', held: '0.00' });
  assert.deepEqual(await trader.cash('HKD'), { available: '0.00', held: '0.00' });
  for (const name of ['orders', 'fills', 'positions'])
    assert.deepEqual(await trader.list(name), []);
  const { db } = harness.context;
  const last = await db.findOne(db.models.LedgerEntry, { order: [['id', 'DESC']] });
  assert.equal(last.balanceAfter, '100000.00');
});
