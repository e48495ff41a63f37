import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';
import { apply, liveTrader, refused, tryTransfer, tryWithdrawing } from './people.js';

const tryClosing = (customer, password = customer.login.password) =>
  customer.request('POST', '/me/close', { password });

test('closing waits until nothing live remains, and keeps the ledger and the identity', async (t) => {
  const harness = await harnessFor(t);
  const { db, funding, kyc } = harness.context;
  await harness.list(APPLE, '200');
  const trader = await liveTrader(harness, '1000');
  await trader.buy('AAPL', '1');
  const resting = await trader.buy('AAPL', '1', { limitPrice: '150' });
  refused(await tryClosing(trader), 409, /Cancel your open live orders/);
  await trader.delete(`/orders/${resting.id}`);
  refused(await tryClosing(trader), 409, /Sell your live positions/);
  await trader.sell('AAPL', '1');
  refused(await tryClosing(trader), 409, /Withdraw your live cash/);

  const { body: withdrawal } = await tryWithdrawing(trader, (await trader.cash()).available);
  await funding.decide(withdrawal.id, {});
  const { body: deposit } = await tryTransfer(trader, { kind: 'deposit', amount: '5' });
  refused(await tryClosing(trader), 409, /transfer is still under way/);
  await trader.delete(`/transfers/${deposit.id}`);

  const entries = () => db.models.LedgerEntry.count({ where: { accountId: trader.accountId } });
  const before = await entries();
  assert.equal((await tryClosing(trader)).status, 204);
  assert.equal(await entries(), before);
  assert.equal((await kyc.latestOf(trader.user.id)).legalName, 'Tan Mei Ling');
});

test('closing ends tokens, sockets, demo orders and an application, and frees the address', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const customer = await harness.trader();
  await customer.buy('AAPL', '1', { limitPrice: '150' });
  await apply(customer);
  const closed = once((await customer.connect()).socket, 'close');
  refused(await tryClosing(customer, 'not the one'), 422, /Wrong password/);

  await tryClosing(customer);
  assert.equal((await closed)[0], 4401);
  refused(await customer.request('GET', '/me'), 401, /Sign in/);
  refused(
    await harness.visitor.request('POST', '/auth/login', customer.login),
    401,
    /Wrong e-mail/,
  );
  assert.equal(await harness.context.db.models.Order.count(), 0);
  assert.deepEqual((await harness.context.kyc.pending({ limit: 9 })).rows, []);
  const again = await harness.visitor.post('/auth/register', {
    ...customer.login,
    displayName: 'Mei',
  });
  assert.equal(again.user.kycState, 'none');
});
