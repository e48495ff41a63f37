import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOGINS } from '../../../dev/samples/logins.js';
import { onlyThisMachine } from '../../../dev/stand-ins/this-machine.js';
import { createServer } from '../../create-server.js';
import { harnessFor } from '../support/harness.js';
import { createStorage } from '../support/storage.js';
import { Trader } from '../support/trader.js';
import { Operator, apply, refused, tryTransfer } from './people.js';

const SIMULATED = { env: { SANDBOX_MARKET: 'simulated' } };

async function sampleTrader(harness) {
  await harness.settle();
  const trader = new Trader(
    harness,
    (await harness.visitor.post('/auth/login', { ...LOGINS.trader, phone: undefined })).token,
  );
  trader.accountId = (await trader.get('/accounts')).find(({ kind }) => kind === 'live').id;
  return trader;
}

test('every login on the control page works, and a restart adds nothing', async (t) => {
  const harness = await harnessFor(t, SIMULATED);
  const page = await harness.visitor.get('/dev');
  const states = {};
  for (const [name, { email, password }] of Object.entries(LOGINS)) {
    assert.ok(page.includes(`<samp>${email}</samp><br><samp>${password}</samp>`));
    states[name] = (
      await harness.visitor.request('POST', '/auth/login', { email, password })
    ).body.user?.kycState;
  }
  assert.deepEqual(states, {
    beginner: 'none',
    trader: 'approved',
    applicant: 'pending',
    operator: undefined,
  });

  const operator = new Operator(harness);
  await operator.open('/office/sign-in');
  await operator.submit('/office/sign-in', LOGINS.operator);
  assert.match(await operator.open('/office/identity'), /Chloe Wong/);

  await harness.restart();
  const trader = await sampleTrader(harness);
  const counts = await Promise.all(
    ['positions', 'orders', 'transfers', 'autoinvest', 'watchlist'].map((name) =>
      trader.list(name),
    ),
  );
  assert.deepEqual(
    counts.map(({ length }) => length),
    [5, 7, 4, 1, 6],
  );
});

test('the control page moves a price and the clock', async (t) => {
  const harness = await harnessFor(t, SIMULATED);
  const trader = await sampleTrader(harness);
  const submit = (path, fields) =>
    harness.visitor.request('POST', path, new URLSearchParams(fields));
  const resting = (await trader.list('orders')).find(({ status }) => status === 'open');
  refused(await submit('/dev/price', { symbol: 'MSFT', price: 'cheap' }), 422, /Enter a price/);
  await submit('/dev/price', { symbol: 'msft', price: '$50.00' });
  await harness.settle();
  assert.equal((await trader.order(resting)).status, 'filled');

  const before = Date.parse(harness.now);
  await submit('/dev/skip', { hours: '24' });
  assert.ok(Date.parse(harness.now) - before >= 86_400_000);
});

test('the controls and the office answer neither another machine nor another site', async (t) => {
  const { visitor } = await harnessFor(t);
  const fromAfar = { socket: { remoteAddress: '192.0.2.7' }, hostname: 'localhost', headers: {} };
  assert.throws(() => onlyThisMachine(fromAfar), /only on the machine/);
  for (const path of ['/dev', '/dev/messages', '/office', '/office/sign-in']) {
    refused(
      await visitor.request('GET', path, undefined, { origin: 'http://other.example' }),
      403,
      /only on the machine/,
    );
  }
});

test('production refuses in plain words what is not set up, and has no stand-in', async (t) => {
  const storage = await createStorage();
  const env = { ...storage.env, PORT: '0', SECRET_KEY: 'k'.repeat(32), LOG_LEVEL: 'silent' };
  const server = await createServer({ env, origin: 'production' });
  t.after(() => server.stop().then(storage.remove));
  const customer = await Trader.register({ url: await server.start() });

  const { mail, sms, bankDeposits, cardDeposits } = await customer.get('/capabilities');
  assert.deepEqual([mail, sms, bankDeposits, cardDeposits], [false, false, false, false]);
  refused(
    await customer.request('POST', '/auth/phone-code', { phone: '+6591234567' }),
    422,
    /not available yet/,
  );
  refused(
    await customer.request('POST', '/auth/reset-code', customer.login),
    422,
    /not available yet/,
  );
  await apply(customer);
  customer.accountId = (await customer.get('/accounts'))[0].id;
  for (const method of ['bank', 'card']) {
    refused(
      await tryTransfer(customer, { kind: 'deposit', method, amount: '5' }),
      422,
      /not available yet/,
    );
  }
  for (const path of ['/dev', '/sandbox/card'])
    refused(await customer.request('GET', path), 404, /not found/);
});
