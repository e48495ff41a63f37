// Markets to start a test from. Each is audited when its test ends.
import assert from 'node:assert/strict';
import { auditDatabase } from '../../audit/index.js';
import { startHarness } from '../support/harness.js';
import { APPLE, ASIA_OPEN, CHINA_MOBILE, DBS, lotStock } from '../support/listings.js';

export const MOBILE = CHINA_MOBILE.symbol;
export const NEWCOMER = lotStock('02888.HK', 'Harbour Batteries', 200, {
  market: 'HK_GREY',
  greyMarketDate: '2027-01-07',
  listingDate: '2027-01-08',
});

/** An instant of January 2027 in a market's time, from "08 09:30". */
export const newYork = (time) => `2027-01-${time.replace(' ', 'T').padEnd(11, ':00')}-05:00`;
export const asia = (time) => newYork(time).replace('-05:00', '+08:00');

export async function auditedHarness(t, options) {
  const harness = await startHarness(options);
  t.after(async () => {
    const violations = await auditDatabase(harness.context.db).finally(() => harness.stop());
    assert.deepEqual(violations, []);
  });
  return harness;
}

/** Apple at 200, and a trader with USD 100,000. */
export async function inNewYork(t, options) {
  const harness = await auditedHarness(t, options);
  await harness.list(APPLE, '200');
  return { harness, trader: await harness.trader() };
}

/** China Mobile at 80 and DBS at 40, and a trader with HKD 390,000 and SGD 25,000. */
export async function inAsia(t, options) {
  const harness = await auditedHarness(t, { at: ASIA_OPEN, ...options });
  await harness.list(CHINA_MOBILE, '80');
  await harness.list(DBS, '40');
  return { harness, trader: await harness.trader({ convert: { HKD: '50000', SGD: '20000' } }) };
}

/** Points a trader at an approved live account that holds a deposit. */
export async function goLive({ context }, trader, amount, currency = 'USD') {
  const { db, auth, books, accounts } = context;
  const { id } = trader.user;
  trader.accountId = await db.write(async (transaction) => {
    await auth.users.update(id, { kycState: 'approved' }, transaction);
    return accounts.ensure(id, 'live', transaction);
  });
  const gift = { kind: 'gift', counterparty: 'test', description: 'Opening balance' };
  await books.run(trader.accountId, (book) => book.post({ ...gift, currency, amount }));
}

export const enableOptions = ({ context }, { accountId }) =>
  context.books.run(accountId, (book) => book.updateAccount({ optionsEnabled: true }));

export function assertHas(row, expected) {
  const found = Object.fromEntries(Object.keys(expected).map((name) => [name, row?.[name]]));
  assert.deepEqual(found, expected);
}

export function assertRefused({ status, error }, message, expectedStatus = 422) {
  assert.equal(status, expectedStatus, error?.message);
  assert.match(error.message, message);
}

/** An order's fills as "quantity@price", or as one field, oldest first. */
export async function fillsOf(trader, order, field) {
  const fills = (await trader.list('fills', { orderId: order.id })).reverse();
  return fills.map((fill) => (field ? fill[field] : `${fill.qty}@${fill.price}`));
}

export const statusOf = async (trader, order) => (await trader.order(order)).status;

export async function inboxOf(trader, kind) {
  return (await trader.get('/notifications?limit=200')).filter((row) => row.kind === kind);
}

/** For tests that restart, which the in-memory database does not survive. */
export const NEEDS_DISK = { skip: process.env.TEST_DATABASE_URL === 'memory' };
