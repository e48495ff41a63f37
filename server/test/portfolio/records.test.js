import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

const credit = (book, more) =>
  book.post({
    kind: 'dividend',
    counterparty: 'issuer',
    currency: 'USD',
    amount: '1',
    description: 'Dividend',
    ...more,
  });

test('activity lists each movement of cash, and a reset starts it afresh', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  const lines = async () =>
    (await trader.list('activity')).map((row) => `${row.kind} ${row.amount} ${row.balanceAfter}`);
  await trader.buy('AAPL', '1');
  assert.deepEqual(await lines(), [
    'fee -1.00 99799.00',
    'trade -200.00 99800.00',
    'demo_cash 100000.00 100000.00',
  ]);

  await trader.post(`/accounts/${trader.accountId}/reset`);
  assert.deepEqual(await lines(), ['demo_cash 100000.00 100000.00']);
  assert.equal(parse(await trader.list('activity.csv'), { columns: true }).length, 1);
});

test('the export holds every entry in order, with numbers as numbers and no formula', async (t) => {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  await harness.context.books.run(trader.accountId, (book) => {
    credit(book, { description: '=SUM(A1,"騰訊")\nHoldings', amount: '-2.5' });
    for (let count = 0; count < 2500; count += 1) credit(book);
  });

  const reply = await trader.request('GET', `/activity.csv?accountId=${trader.accountId}`);
  assert.match(reply.headers.get('content-type'), /^text\/csv/);
  assert.match(reply.headers.get('content-disposition'), /aliquot-demo-activity\.csv/);
  const rows = parse(reply.body, { columns: true });
  assert.equal(rows.length, 2502);
  assert.deepEqual([rows[1].Description, rows[1].Amount], [`'=SUM(A1,"騰訊")\nHoldings`, '-2.50']);
  assert.equal(rows.at(-1).Balance, '102497.50');
});

test("the value history begins with the first money and gains each day's closing value", async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  const values = async (filters) =>
    (await trader.list('portfolio/history', filters)).map(({ valueUsd }) => valueUsd);
  await trader.buy('AAPL', '10');
  assert.deepEqual(await values(), ['100000.00']);

  await harness.travelTo('2027-01-08T15:00:00-05:00');
  await harness.quote('AAPL', '210');
  await harness.travelTo('2027-01-08T18:00:00-05:00');
  assert.deepEqual(await values(), ['100000.00', '99999.00', '100099.00']);
  assert.deepEqual(await values({ from: '2027-01-08' }), ['100099.00']);

  await trader.post(`/accounts/${trader.accountId}/reset`);
  assert.deepEqual(await values(), ['100000.00']);
});

test('without a rate there is no total, and no point in the history', async (t) => {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  await harness.context.books.run(trader.accountId, (book) => credit(book, { currency: 'SGD' }));
  await harness.travelTo('2027-01-08T11:00:00-05:00');
  assert.equal((await trader.list('portfolio')).totals.valueUsd, null);
  assert.equal((await trader.list('portfolio/history')).length, 1);

  await harness.publishRates();
  assert.equal((await trader.list('portfolio')).totals.valueUsd, '100000.80');
});
