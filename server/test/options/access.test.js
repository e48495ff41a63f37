import assert from 'node:assert/strict';
import { test } from 'node:test';
import { goLive } from '../trading/scenes.js';
import { CALL, PUT, askForOptions, chainFor, holdingsOf, noticesOf, refusalOf } from './support.js';

const ONE_CALL = { symbol: CALL, qty: '1' };

const pathOf = ({ accountId }) => `/accounts/${accountId}/options`;

test('a demo account enables options with its own acknowledgement', async (t) => {
  const { harness, trader: stranger } = await chainFor(t);
  const trader = await harness.trader();
  const path = pathOf(trader);
  for (const body of [{}, { acknowledged: false }, { acknowledged: 'true' }]) {
    assert.equal((await trader.request('POST', path, body)).status, 400);
  }
  assert.equal((await stranger.request('POST', path, { acknowledged: true })).status, 404);
  assert.equal((await stranger.request('GET', path)).status, 404);
  assert.equal((await trader.get(path)).state, 'none');
  assert.match(await refusalOf(trader, ONE_CALL), /^403 Options are not enabled/);

  assert.equal((await askForOptions(trader)).optionsEnabled, true);
  assert.equal((await trader.get(path)).state, 'approved');
  assert.equal((await trader.place(ONE_CALL)).status, 'filled');
});

test('a live account waits for the operator, and may ask again after a refusal', async (t) => {
  const { harness, trader } = await chainFor(t);
  const { requests } = harness.context.options;
  const waiting = async () =>
    (await requests.pending({ limit: 10 })).rows.map((row) => row.accountId);
  await goLive(harness, trader, '1000');
  const decide = (decision, reason) => requests.decide(trader.accountId, { decision, reason });
  await assert.rejects(decide('approved'), { status: 404 });

  const replies = await Promise.all([askForOptions(trader), askForOptions(trader)]);
  assert.deepEqual(
    replies.map(({ optionsEnabled }) => optionsEnabled),
    [false, false],
  );
  assert.deepEqual(await waiting(), [trader.accountId]);
  await decide('rejected', 'Too little experience');
  assert.deepEqual(await trader.get(pathOf(trader)), {
    state: 'rejected',
    reason: 'Too little experience',
  });
  assert.match(await refusalOf(trader, ONE_CALL), /^403/);

  await askForOptions(trader);
  const { received } = await trader.connect();
  await decide('approved');
  await assert.rejects(decide('rejected'), { status: 409 });
  assert.equal((await received('account.update')).optionsEnabled, true);
  assert.deepEqual(
    (await noticesOf(trader, /^options_/)).map(({ kind }) => kind),
    ['options_rejected', 'options_approved'],
  );
  assert.equal((await trader.place(ONE_CALL)).status, 'filled');
  await askForOptions(trader);
  assert.deepEqual(await waiting(), []);
});

test('Lite cancels and closes options, but opens none', async (t) => {
  const { trader } = await chainFor(t);
  await Promise.all([trader.buy(CALL, '1'), trader.sell(PUT, '1')]);
  const order = await trader.buy(CALL, '1', { limitPrice: '1' });
  await trader.patch('/me', { mode: 'lite' });
  assert.match(await refusalOf(trader, ONE_CALL), /^403.*Pro/);
  assert.match(await refusalOf(trader, { symbol: PUT, side: 'sell', qty: '1' }), /^403.*Pro/);
  assert.equal((await trader.request('PATCH', `/orders/${order.id}`, { qty: '2' })).status, 403);

  await trader.delete(`/orders/${order.id}`);
  await Promise.all([trader.sell(CALL, '1'), trader.buy(PUT, '1')]);
  assert.deepEqual(await holdingsOf(trader), {});
});
