import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DBS } from '../support/listings.js';
import { NEEDS_DISK } from '../trading/scenes.js';
import { CALL, EXPIRY, callAt, chainFor, onExpiryDay, putAt } from './support.js';

const CHAIN = '/options/chains/AAPL';
const LATER = '2027-02-19';

test(
  'a chain pairs calls and puts by strike, lowest first, also after a restart',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader } = await chainFor(t);
    await harness.feed('instruments', [
      callAt('1000'),
      putAt('200'),
      putAt('97.5'),
      callAt('200', { expiry: LATER }),
    ]);
    await harness.quote(CALL, { bid: '5', ask: '5.1', volume: 12, openInterest: 340 });
    const chain = await trader.get(CHAIN);

    assert.deepEqual([chain.spot, chain.expiry], ['200', EXPIRY]);
    assert.deepEqual(chain.expiries, [
      { date: EXPIRY, daysLeft: 8 },
      { date: LATER, daysLeft: 43 },
    ]);
    assert.deepEqual(
      chain.strikes.map(({ strike, call, put }) => `${call ? 'C' : ''}${strike}${put ? 'P' : ''}`),
      ['97.5P', '190P', 'C200P', 'C1000'],
    );
    const { sequence, ...call } = chain.strikes[2].call;
    assert.deepEqual(call, { symbol: CALL, bid: '5', ask: '5.1', volume: 12, openInterest: 340 });
    assert.equal(chain.strikes[2].put.bid, null);
    assert.equal((await trader.get(`${CHAIN}?expiry=${LATER}`)).strikes.length, 1);

    await harness.restart();
    assert.deepEqual(await trader.get(CHAIN), chain);
  },
);

test('an expiry leaves the chain at its close', async (t) => {
  const { harness, trader } = await chainFor(t, { at: onExpiryDay('15:59') });
  const contractState = async () => {
    const { closesAt, daysLeft, hasEnded } = await trader.get(`/options/contracts/${CALL}`);
    return [closesAt, daysLeft, hasEnded];
  };
  await harness.list(callAt('200', { expiry: '2031-01-17' }));
  assert.deepEqual((await trader.get(CHAIN)).expiries[0], { date: EXPIRY, daysLeft: 0 });
  assert.deepEqual(await contractState(), [onExpiryDay('16:00'), 0, false]);

  await harness.travelTo(onExpiryDay('16:00'));
  assert.equal((await trader.get(CHAIN)).expiry, '2031-01-17');
  assert.equal((await trader.request('GET', `${CHAIN}?expiry=${EXPIRY}`)).status, 404);
  assert.deepEqual(await contractState(), [onExpiryDay('16:00'), 0, true]);
});

test('a contract whose expiry is moved changes its place, and settles on the new date', async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.buy(CALL, '1');
  await harness.list({ ...callAt('200'), expiry: '2027-01-14' });
  assert.equal((await trader.get(CHAIN)).strikes[0].call.symbol, CALL);
  assert.equal((await trader.get(`${CHAIN}?expiry=${EXPIRY}`)).strikes.length, 1);
  await harness.travelTo('2027-01-14T17:00:00-05:00');
  assert.equal(await trader.position(CALL), undefined);
});

test('a stock without options has an empty chain, and anything else is refused', async (t) => {
  const { harness, trader } = await chainFor(t);
  await harness.list(DBS);
  const { expiry, strikes } = await trader.get('/options/chains/d05.si');
  assert.deepEqual([expiry, strikes], [null, []]);
  for (const [path, status] of [
    ['/options/chains/NOPE', 404],
    ['/options/contracts/AAPL', 404],
    [`${CHAIN}?expiry=soon`, 400],
  ]) {
    assert.equal((await trader.request('GET', path)).status, status);
  }
  assert.equal((await harness.visitor.request('GET', CHAIN)).status, 401);
});
