import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addOperator, removeOperator } from '../../office/operators.js';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';
import {
  Operator,
  apply,
  liveTrader,
  picture,
  refused,
  tryTransfer,
  tryWithdrawing,
} from './people.js';

async function withOperator(t, options) {
  const harness = await harnessFor(t, options);
  const { db } = harness.context;
  const logged = async () =>
    (await db.find(db.models.AuditEntry, { order: ['id'] })).map(({ action }) => action);
  return { harness, logged, operator: await Operator.signedIn(harness) };
}

test('only an operator gets in, by a form of our own', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const operator = await Operator.add(harness);
  refused(await customer.request('GET', '/office'), 401, /Sign in/);
  const browsing = await operator.request('GET', '/office/orders', undefined, {
    accept: 'text/html',
  });
  assert.equal(browsing.headers.get('location'), '/office/sign-in');
  refused(await operator.submit('/office/sign-in', operator.login), 403, /out of date/);

  await operator.open('/office/sign-in');
  const visitorCookie = operator.cookie;
  assert.match((await operator.submit('/office/sign-in', customer.login)).body, /Wrong e-mail/);
  const { headers } = await operator.submit('/office/sign-in', operator.login);
  assert.match(headers.get('set-cookie'), /Path=\/office; HttpOnly; SameSite=Lax/);
  assert.notEqual(operator.cookie, visitorCookie);
  const home = await operator.request('GET', '/office');
  assert.match(home.headers.get('content-security-policy'), /^default-src 'none'/);
});

test('signing out, a new password and removal each end a shift', async (t) => {
  const harness = await harnessFor(t);
  const { db } = harness.context;
  const endings = [
    (operator) => operator.submit('/office/sign-out'),
    ({ login }) => addOperator(db, { ...login, password: 'another password' }),
    ({ login }) => removeOperator(db, login.email),
  ];
  for (const end of endings) {
    const operator = await Operator.signedIn(harness);
    await end(operator);
    refused(await operator.request('GET', '/office'), 401, /Sign in/);
  }
});

test('an identity check shows text as text, and each look and decision is logged once', async (t) => {
  const { harness, operator, logged } = await withOperator(t);
  const customer = await harness.register();
  await apply(customer, { legalName: '<script>alert(1)</script>' });
  const [path] = (await operator.open('/office/identity')).match(/\/office\/identity\/[\w-]+/);
  const page = await operator.open(path);
  assert.match(page, /&lt;script&gt;.*S1234567D.*data:image\/jpeg;base64/s);
  assert.doesNotMatch(page, /<script/);

  const { csrf } = await Operator.signedIn(harness);
  refused(await operator.submit(path, { decision: 'approved', csrf }), 403, /out of date/);
  refused(await operator.submit(path, { decision: 'rejected', reason: ' ' }), 422, /reason/);
  assert.equal((await operator.submit(path, { decision: 'approved' })).status, 303);
  refused(await operator.submit(path, { decision: 'rejected', reason: 'Late' }), 409, /no longer/);
  assert.equal((await customer.get('/me')).kycState, 'approved');
  assert.deepEqual(await logged(), [
    'Signed in',
    'Opened an identity check',
    'Signed in',
    'Approved an identity check',
  ]);
  assert.match(
    await operator.open('/office/audit'),
    new RegExp(`${operator.login.email}</td><td>Approved`),
  );
});

test('a deposit is found by its reference and credited as it arrived, and a withdrawal shows where to pay', async (t) => {
  const { harness, operator, logged } = await withOperator(t);
  const trader = await liveTrader(harness);
  const app = await trader.connect();
  const { id, reference } = (await tryTransfer(trader, { kind: 'deposit', amount: '2000' })).body;
  assert.match(
    await operator.open(`/office/transfers?q=${reference.toLowerCase()}`),
    /Deposit of USD 2,000.00/,
  );
  assert.match(await operator.open('/office/transfers?q=AQ1'), /Nothing that waits/);

  const credit = (amount) =>
    operator.submit(`/office/transfers/${id}`, { decision: 'approved', amount });
  refused(await credit('lots'), 422, /Enter an amount/);
  await Promise.all([credit('1,985.00'), credit('1,985.00')]);
  await app.received('transfer.update', ({ status }) => status === 'completed');
  assert.equal((await trader.cash()).available, '1985.00');
  assert.equal((await logged()).filter((action) => action === 'Completed a transfer').length, 1);

  await tryWithdrawing(trader, '85');
  await trader.delete(`/bank-accounts/${trader.bank.id}`);
  assert.match(
    await operator.open('/office/transfers'),
    /Withdrawal of USD 85.00.*Tan Mei Ling.*0123456789/s,
  );
});

test('an options request is decided in the office', async (t) => {
  const { harness, operator, logged } = await withOperator(t);
  const trader = await liveTrader(harness);
  await trader.post(`/accounts/${trader.accountId}/options`, { acknowledged: true });
  assert.match(await operator.open('/office/options'), /Tan Mei Ling.*I am just starting/s);
  await operator.submit(`/office/options/${trader.accountId}`, { decision: 'approved' });
  assert.equal(
    (await trader.get('/accounts')).find(({ kind }) => kind === 'live').optionsEnabled,
    true,
  );
  assert.equal((await logged()).at(-1), 'Enabled options');
});

test('a reported post is shown with its picture, and hidden', async (t) => {
  const { harness, operator, logged } = await withOperator(t);
  const [author, reader] = [await harness.register(), await harness.register()];
  const form = new FormData();
  form.append('body', 'A <b>sure</b> thing');
  form.append('images', new Blob([await picture().png().toBuffer()]), 'chart');
  const { id, imageKeys } = await author.post('/posts', form);
  await reader.post(`/posts/${id}/reports`, { reason: 'Spam' });

  assert.match(await operator.open('/office/posts'), /A &lt;b&gt;sure.*Spam/s);
  assert.equal((await operator.request('GET', `/office/pictures/${imageKeys[0]}`)).status, 200);
  await operator.submit(`/office/posts/${id}`, { decision: 'hide' });
  assert.deepEqual(await reader.get('/posts?feed=trending'), []);
  assert.equal((await logged()).at(-1), 'Hid a post');
});

test("an outside venue's booking waits for its confirmation", async (t) => {
  const liveVenue = (simulated) => ({ ...simulated, name: 'outside' });
  const { harness, operator, logged } = await withOperator(t, { adapters: { liveVenue } });
  const { books, corporate } = harness.context;
  const trader = await liveTrader(harness);
  const cash = {
    kind: 'dividend',
    amount: '12.50',
    currency: 'USD',
    description: 'Dividend from AAPL',
  };
  corporate.confirmations.define('test', (book) => book.post({ ...cash, counterparty: 'issuer' }));
  const asked = {
    ...cash,
    kind: 'test',
    key: 'a',
    date: '2027-01-07',
    symbol: 'AAPL',
    payload: {},
  };
  await books.run(trader.accountId, (book) => corporate.confirmations.bookOrAsk(book, asked));

  const [path] = (await operator.open('/office/confirmations')).match(
    /\/office\/confirmations\/[\w-]+/,
  );
  await operator.submit(path, { decision: 'approved' });
  assert.equal((await trader.cash()).available, '12.50');
  assert.equal((await logged()).at(-1), 'Confirmed a booking');
});

test('orders are found by customer, account, symbol and id, a page at a time', async (t) => {
  const { harness, operator } = await withOperator(t);
  await harness.list(APPLE, '200');
  const [trader, other] = [await harness.trader(), await harness.trader()];
  const ids = [
    await trader.buy('AAPL', '1'),
    await trader.buy('AAPL', '2'),
    await other.buy('AAPL', '3'),
  ].map(({ id }) => id);
  const shownIn = (html) => ids.filter((id) => html.includes(`<td>${id}`));
  const search = async (q) =>
    shownIn(await operator.open(`/office/orders?${new URLSearchParams({ q })}`));
  assert.deepEqual(await search(trader.login.email.toUpperCase()), ids.slice(0, 2));
  assert.deepEqual(await search(other.accountId), [ids[2]]);
  assert.deepEqual(await search(` ${ids[0]} `), [ids[0]]);
  assert.deepEqual(await search("' OR 1=1"), []);

  const first = await operator.open('/office/orders?q=aapl&limit=2');
  const next = first.match(/rel="next" href="(.+?)"/)[1].replaceAll('&amp;', '&');
  assert.deepEqual([shownIn(first), shownIn(await operator.open(next))], [ids.slice(1), [ids[0]]]);
});
