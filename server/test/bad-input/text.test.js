import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routesOf } from '../access/rules/index.js';
import { sceneFor } from '../access/scene.js';
import { send } from '../access/send.js';
import { BANK, apply, tryTransfer, tryWithdrawing, verifyEmail } from '../identity/people.js';
import { askForOptions } from '../options/support.js';
import { harnessFor } from '../support/harness.js';

const MARKUP = `"'><xmp x=`;

test('markup in any field shows as text on every page of the back office', async (t) => {
  const scene = await sceneFor(t);
  const { harness, operator } = scene;
  const customer = await harness.register(MARKUP);
  await apply(customer, { legalName: MARKUP });
  await apply(await scene.newcomer(), { legalName: MARKUP });
  const { id } = await harness.context.kyc.latestOf(customer.user.id);
  await operator.submit(`/office/identity/${id}`, { decision: 'approved' });
  await verifyEmail(customer);
  customer.accountId = (await customer.get('/accounts'))[0].id;
  customer.bank = await customer.post('/bank-accounts', {
    ...BANK,
    ...customer.login,
    bankName: MARKUP,
  });
  const deposit = await tryTransfer(customer, { kind: 'deposit', amount: '900' });
  await operator.submit(`/office/transfers/${deposit.body.id}`, { decision: 'approved' });
  await tryWithdrawing(customer, '10');
  await customer.buy('AAPL', '1');
  await askForOptions(customer);
  await scene.owner.post(`/posts/${(await scene.post(customer, MARKUP)).id}/reports`, {
    reason: MARKUP,
  });
  await scene.confirmation(MARKUP);

  const isPage = ({ method, path, produces }) =>
    method === 'get' && produces === 'text/html' && /^\/office\/(?!sign-in)/.test(path);
  const pages = {
    'sign-in': (await operator.submit('/office/sign-in', { email: MARKUP, password: 'x' })).body,
  };
  for (const route of routesOf(scene).filter(isPage)) {
    const open = async (query) => (await send(operator, route, { params: { id }, query })).body;
    pages[route.path] = (await open()) + (await open({ q: MARKUP }));
  }
  for (const [name, html] of Object.entries(pages)) {
    assert.ok(html.includes('&quot;&#39;&gt;&lt;xmp x='), name);
    assert.ok(!html.includes('<xmp'), name);
  }
});

test('an address adds no header and no second recipient to a mail', async (t) => {
  const { visitor } = await harnessFor(t);
  const register = (email, displayName = 'Ana') =>
    visitor.request('POST', '/auth/register', { email, password: 'a long password', displayName });
  for (const mark of ['\r\nBcc: ', '\n', ',', ';', '\x85', '\x1b', '\u202e', '>']) {
    assert.equal((await register(`ana${mark}eve@example.com`)).error.field, 'email');
  }
  assert.equal((await register('ana@example.com', 'Ana\u202eevE')).error.field, 'displayName');
  assert.equal((await register('mei@example.com', '陈美 👩‍💻 Zoë')).status, 201);

  const email = "ana.o'neil+cc=eve@example.com";
  await register(email);
  await visitor.post('/auth/reset-code', { email });
  assert.deepEqual(
    (await visitor.get('/dev/messages')).map(({ to }) => to),
    [email],
  );
});
