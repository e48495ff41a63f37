import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditDatabase } from '../../audit/index.js';
import { Ticket } from '../../trading/shapes.js';
import { harnessFor } from '../support/harness.js';
import { inNewYork } from '../trading/scenes.js';

// Each is [model, which row, what is done to it, the rules that this breaks].
const DAMAGE = [
  ['CashBalance', { currency: 'USD' }, { available: '97898.01' }, 'ledger'],
  ['CashBalance', { currency: 'USD' }, { available: '-1.00', held: '98000.00' }, 'cash holds'],
  ['LedgerEntry', { kind: 'fee' }, { amount: '-0.99' }, 'ledger'],
  ['Position', { symbol: 'AAPL' }, { qty: '10.000001' }, 'positions'],
  ['Order', { side: 'sell' }, { qty: '11' }, 'reserves'],
  ['Order', { limitPrice: '100' }, { heldCash: '100.00' }, 'holds'],
  ['Order', { status: 'filled' }, { fee: '0.50', feeLines: [{ amount: '0.50' }] }, 'fees'],
  ['Order', { status: 'filled' }, { qty: '12' }, 'fills'],
  ['Order', { status: 'filled' }, { venue: 'fix' }, 'separation'],
  ['Account', {}, { kind: 'live' }, 'separation'],
];

test('the audit names each kind of damage', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '10');
  await trader.buy('AAPL', '1', { limitPrice: '100' });
  await trader.sell('AAPL', '10', { limitPrice: '300' });

  const { db } = harness.context;
  for (const [name, where, changes, rules] of DAMAGE) {
    const model = db.models[name];
    const sound = await db.findOne(model, { where });
    const key = model.primaryKeyAttributes.map((field) => ({ [field]: sound[field] }));
    const store = (values) =>
      db.write((transaction) => model.update(values, { where: key, transaction }));
    await store(changes);
    const broken = new Set((await auditDatabase(db)).map(({ rule }) => rule));
    await store(sound);
    assert.equal([...broken].sort().join(' '), rules);
  }
});

test('a dividend that was paid twice is found, though the cash adds up', async (t) => {
  const harness = await harnessFor(t);
  const { db, books } = harness.context;
  const { accountId } = await harness.trader();
  const source = { kind: 'dividend', counterparty: 'issuer', sourceId: 'one', description: '' };
  const pay = (book) => book.post({ ...source, currency: 'USD', amount: '1' });
  await books.runEach([{ accountId }, { accountId }], pay);
  assert.match((await auditDatabase(db))[0].message, /pays a dividend a second time/);
});

test('an account of several pages passes while it is trading', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const { db, trading } = harness.context;
  const ticket = Ticket.parse(trader.ticket({ symbol: 'AAPL', notionalUsd: '1' }));
  const buy = () => trading.orders.place(trader.user, ticket);
  await Promise.all(Array.from({ length: 2100 }, buy));

  let isOver = false;
  const auditing = auditDatabase(db).finally(() => (isOver = true));
  while (!isOver) await buy();
  assert.deepEqual(await auditing, []);
});
