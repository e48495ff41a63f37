import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dec } from '@aliquot/core/decimal';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';
import { BANK, codeSentTo, liveTrader, refused, tryTransfer, tryWithdrawing } from './people.js';

const FRIDAY = '2027-01-08T11:00:00-05:00';

const withdrawable = async (trader, currency = 'USD') =>
  (await trader.get(`/withdrawable?accountId=${trader.accountId}`)).find(
    (row) => row.currency === currency,
  );

/** On a Friday: `settled` cash, and about USD 2,000 from a sale that settles on Monday. */
async function afterASale(t) {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await liveTrader(harness, '3000');
  await trader.buy('AAPL', '10');
  const { available: settled } = await trader.cash();
  await harness.travelTo(FRIDAY);
  await harness.quote('AAPL', '200');
  await trader.sell('AAPL', '10');
  return { harness, trader, settled };
}

test('a withdrawal holds its cash until it is paid or declined', async (t) => {
  const harness = await harnessFor(t);
  const { funding } = harness.context;
  await harness.list(APPLE, '200');
  const trader = await liveTrader(harness, '1000');
  const racers = await Promise.all([1, 2, 3].map(() => tryWithdrawing(trader, '450')));
  assert.deepEqual(racers.map(({ status }) => status).sort(), [201, 201, 422]);
  assert.deepEqual(await trader.cash(), { available: '100.00', held: '900.00' });
  refused(await trader.tryPlacing({ symbol: 'AAPL', qty: '1' }), 422, /Insufficient funds/);

  const [paid, declined] = racers.flatMap(({ body }) => body.id ?? []);
  refused(await trader.request('DELETE', `/transfers/${paid}`), 409, /cannot be cancelled/);
  await funding.decide(paid, { amount: '1' });
  await funding.decide(declined, { failReason: 'The bank returned it' });
  await assert.rejects(funding.decide(declined, {}), /no longer waiting/);
  assert.deepEqual(await trader.cash(), { available: '550.00', held: '0.00' });
});

test("a sale's proceeds can leave once New York reaches their settlement date", async (t) => {
  const { harness, trader, settled } = await afterASale(t);
  const { available } = await trader.cash();
  const unsettled = dec(available).minus(settled).toFixed(2);
  assert.deepEqual(await withdrawable(trader), {
    currency: 'USD',
    amount: settled,
    unsettled,
    settlesOn: '2027-01-11',
  });
  await harness.travelTo('2027-01-10T23:59:00-05:00');
  refused(
    await tryWithdrawing(trader, dec(settled).plus('0.01').toString()),
    422,
    /settles by 11 Jan 2027/,
  );
  await harness.skip(60);
  assert.equal((await tryWithdrawing(trader, available)).status, 201);
});

test('reinvested proceeds tie up no settled cash, and a purchase beyond them does', async (t) => {
  const { trader, settled } = await afterASale(t);
  await trader.buy('AAPL', '9');
  assert.equal((await withdrawable(trader)).amount, settled);
  await trader.buy('AAPL', '3');
  assert.equal((await withdrawable(trader)).amount, (await trader.cash()).available);
});

test('converting does not settle proceeds, there or back again', async (t) => {
  const { harness, trader, settled } = await afterASale(t);
  await harness.publishRates();
  await trader.convert('100', 'SGD');
  await trader.convert('1500', 'HKD');
  await tryTransfer(trader, { kind: 'fx', currency: 'HKD', toCurrency: 'USD', amount: '780' });
  assert.equal((await withdrawable(trader, 'SGD')).amount, '125.00');
  assert.equal((await withdrawable(trader)).amount, dec(settled).minus(100).toFixed(2));

  // Hong Kong's Monday has begun, but not New York's.
  await harness.travelTo('2027-01-11T09:00:00+08:00');
  refused(await tryWithdrawing(trader, '1', { currency: 'HKD' }), 422, /HKD 0.00 now/);
  await harness.travelTo('2027-01-12T00:00:00+08:00');
  assert.equal((await tryWithdrawing(trader, '10920', { currency: 'HKD' })).status, 201);
});

test('a deposit made in the New York evening is settled at once', async (t) => {
  const trader = await liveTrader(await harnessFor(t, { at: '2027-01-07T22:00:00-05:00' }), '50');
  assert.equal((await tryWithdrawing(trader, '50')).status, 201);
});

test('a live conversion needs a fresh rate that is no worse than the one shown', async (t) => {
  const harness = await harnessFor(t);
  const trader = await liveTrader(harness, '100');
  const convert = (rate) =>
    tryTransfer(trader, { kind: 'fx', toCurrency: 'HKD', amount: '10', rate });
  await harness.publishRates();
  refused(await convert('7.81'), 422, /moved to 7.8/);
  assert.equal((await convert('7.79')).body.toAmount, '78.00');
  await harness.skip(61);
  refused(await convert('7.8'), 422, /no current exchange rate/);
});

test('a withdrawal asks for the password or a code, and its retry needs no second code', async (t) => {
  const harness = await harnessFor(t);
  const trader = await liveTrader(harness, '100');
  refused(await tryWithdrawing(trader, '10', { password: undefined }), 422, /Enter your password/);
  refused(await tryWithdrawing(trader, '10', { password: 'not the one' }), 422, /Wrong password/);

  const { sentTo } = await trader.post('/me/proof-code');
  const proof = { password: undefined, code: await codeSentTo(harness, sentTo) };
  const send = (key) => tryWithdrawing(trader, '10', proof, { 'Idempotency-Key': key });
  assert.deepEqual((await send('one')).body, (await send('one')).body);
  refused(await send('two'), 422, /wrong or has expired/);
  assert.equal((await trader.cash()).held, '10.00');
});

test("a bank account needs proof, is saved once and encrypted, and is its owner's alone", async (t) => {
  const harness = await harnessFor(t);
  const { db } = harness.context;
  const [trader, other] = [await liveTrader(harness, '100'), await liveTrader(harness)];
  const add = (changes) =>
    trader.request('POST', '/bank-accounts', {
      ...BANK,
      password: trader.login.password,
      ...changes,
    });
  assert.deepEqual([trader.bank.holderName, trader.bank.lastDigits], ['Tan Mei Ling', '6789']);
  assert.doesNotMatch(JSON.stringify(await db.find(db.models.BankAccount)), /0123456789/);
  refused(await add({ password: 'not the one' }), 422, /Wrong password/);
  refused(await add({ swiftCode: 'DBS' }), 422, /SWIFT/);
  refused(
    await add({ swiftCode: 'dbss sg sg', accountNumber: '0123 4567 89' }),
    409,
    /already saved/,
  );

  refused(
    await tryWithdrawing(trader, '10', { bankAccountId: other.bank.id }),
    422,
    /saved bank account/,
  );
  refused(await other.request('DELETE', `/bank-accounts/${trader.bank.id}`), 404, /not found/);
  await trader.delete(`/bank-accounts/${trader.bank.id}`);
  refused(await tryWithdrawing(trader, '10'), 422, /saved bank account/);
});
