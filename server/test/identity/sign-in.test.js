import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Caller } from '../support/caller.js';
import { harnessFor } from '../support/harness.js';
import { createHourlyRateLimits } from '../support/rates.js';
import { codeSentTo, linkPhone, messagesTo, refused, verifyEmail } from './people.js';

const PHONE = '+6591234567';
const WRONG_CODE = /wrong or has expired/;
const another = (code) => (code === '000000' ? '000001' : '000000');

async function withLinkedPhone(t, options) {
  const harness = await harnessFor(t, options);
  const customer = await harness.register();
  await linkPhone(customer, PHONE);
  const signIn = (body) =>
    harness.visitor.request('POST', '/auth/login', { phone: PHONE, ...body });
  async function newCode(body) {
    await harness.visitor.post('/auth/phone-code', { phone: PHONE, ...body });
    return codeSentTo(harness, PHONE);
  }
  return { harness, customer, signIn, newCode };
}

test('a linked number signs in however it is typed, once for each code', async (t) => {
  const { customer, signIn, newCode } = await withLinkedPhone(t);
  const spellings = [
    '+65 9123 4567',
    '(+65) 9123-4567',
    '0065 91234567',
    '＋６５ ９１２３４５６７',
    '\u202a+65 9123 4567\u202c',
  ];
  for (const typed of [
    ...spellings.map((phone) => ({ phone })),
    { phone: '9123 4567', country: 'sg' },
  ]) {
    const code = await newCode(typed);
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    assert.equal((await signIn({ ...typed, code: spaced })).body.user.id, customer.user.id);
    refused(await signIn({ code }), 422, WRONG_CODE);
  }
});

test('a number that could be of several countries, or of none, says what is missing', async (t) => {
  const { visitor } = await harnessFor(t);
  refused(
    await visitor.request('POST', '/auth/phone-code', { phone: '9123 4567' }),
    422,
    /country code/,
  );
  refused(
    await visitor.request('POST', '/auth/phone-code', { phone: '+65 123' }),
    422,
    /Check the number/,
  );
  refused(
    await visitor.request('POST', '/auth/phone-code', { phone: '91234567', country: 'ZZ' }),
    422,
    /Check the number/,
  );
});

test('a code ends after five tries, when a new one is sent, and when two race for it', async (t) => {
  const { signIn, newCode } = await withLinkedPhone(t);
  const guessed = await newCode();
  await Promise.all(Array.from({ length: 5 }, () => signIn({ code: another(guessed) })));
  refused(await signIn({ code: guessed }), 422, WRONG_CODE);

  const [old, code] = [await newCode(), await newCode()];
  refused(await signIn({ code: old }), 422, WRONG_CODE);
  const racers = await Promise.all([signIn({ code }), signIn({ code })]);
  assert.deepEqual(racers.map(({ status }) => status).sort(), [200, 422]);
});

test("a code lasts ten minutes of the wall clock, whatever the market's clock does", async (t) => {
  const { harness, signIn, newCode } = await withLinkedPhone(t);
  const first = await newCode();
  await harness.skip(86_400);
  assert.equal((await signIn({ code: first })).status, 200);

  const code = await newCode();
  const later = Date.now() + 601_000;
  t.mock.method(Date, 'now', () => later);
  refused(await signIn({ code }), 422, WRONG_CODE);
});

test('a stranger is answered and slowed just as a customer is, and is sent nothing', async (t) => {
  const { harness, customer } = await withLinkedPhone(t, { rateLimits: createHourlyRateLimits() });
  const stranger = { phone: '+85291234567', email: 'nobody@example.com' };
  for (const path of ['/auth/phone-code', '/auth/reset-code']) {
    for (const body of [stranger, { phone: PHONE, email: customer.login.email }]) {
      const statuses = [];
      while (statuses.length < 6)
        statuses.push((await harness.visitor.request('POST', path, body)).status);
      assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
    }
  }
  for (const to of Object.values(stranger)) assert.deepEqual(await messagesTo(harness, to), []);
});

test('a code waits for its sender in no readable form, and the reply does not wait', async (t) => {
  const gateway = new EventTarget();
  const sms = (message) => {
    gateway.dispatchEvent(new CustomEvent('message', { detail: message }));
    return once(gateway, 'accepted');
  };
  const harness = await harnessFor(t, { adapters: { sms } });
  const customer = await harness.register();
  const arrival = once(gateway, 'message');
  await customer.post('/me/phone-code', { phone: PHONE, password: customer.login.password });
  const [code] = (await arrival)[0].detail.text.match(/\d{6}/);

  const { db } = harness.context;
  const jobs = await db.find(db.models.Job, { where: { kind: 'sms.send' } });
  const stored = JSON.stringify([jobs[0].payload, await db.find(db.models.Code)]);
  gateway.dispatchEvent(new Event('accepted'));
  assert.ok(!stored.includes(code) && !stored.includes(PHONE));
});

test("a reset ends every token and socket, and an unverified holder's phone", async (t) => {
  const { harness, customer } = await withLinkedPhone(t);
  const { email } = customer.login;
  const closed = once((await customer.connect()).socket, 'close');
  await harness.visitor.post('/auth/reset-code', { email: ` ${email.toUpperCase()} ` });
  const reset = { email, code: await codeSentTo(harness, email) };
  refused(
    await harness.visitor.request('POST', '/auth/reset', { ...reset, password: 'short' }),
    422,
    /8 characters/,
  );

  const { user } = await harness.visitor.post('/auth/reset', {
    ...reset,
    password: 'a new password',
  });
  assert.deepEqual([user.phone, user.emailVerifiedAt], [null, harness.now]);
  assert.equal((await closed)[0], 4401);
  refused(await customer.request('GET', '/me'), 401, /Sign in/);
  refused(
    await harness.visitor.request('POST', '/auth/login', customer.login),
    401,
    /Wrong e-mail/,
  );
  await harness.visitor.post('/auth/login', { email, password: 'a new password' });
});

test('a code serves only its own purpose', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const { sentTo: email } = await customer.post('/me/email-code', {});
  const reset = { email, code: await codeSentTo(harness, email), password: 'a new password' };
  refused(await harness.visitor.request('POST', '/auth/reset', reset), 422, WRONG_CODE);
});

test('a change of password needs proof, ends the other tokens and is told by mail', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const elsewhere = new Caller(
    harness,
    (await harness.visitor.post('/auth/login', customer.login)).token,
  );
  const closed = once((await elsewhere.connect()).socket, 'close');
  const change = (proof) =>
    customer.request('PUT', '/me/password', { ...proof, newPassword: 'a new password' });
  refused(await change({}), 422, /Enter your password/);
  refused(await change({ password: 'not the one' }), 422, /Wrong password/);
  refused(await change({ code: '123456' }), 422, WRONG_CODE);

  assert.equal((await change({ password: customer.login.password })).status, 204);
  assert.equal((await closed)[0], 4401);
  refused(await elsewhere.request('GET', '/me'), 401, /Sign in/);
  const [warning] = await messagesTo(harness, (await customer.get('/me')).email);
  assert.equal(warning.subject, 'Your password was changed');
});

test('a new address needs proof and its own code, and the old one is told', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  await verifyEmail(customer);
  const email = "o'neil+new@example.com";
  refused(await customer.request('POST', '/me/email-code', { email }), 422, /Enter your password/);

  await customer.post('/me/email-code', { email, password: customer.login.password });
  assert.equal(
    (await customer.put('/me/email', { email, code: await codeSentTo(harness, email) })).email,
    email,
  );
  assert.match((await messagesTo(harness, customer.login.email))[0].subject, /address was changed/);
});

test('a number belongs to one user until it is removed', async (t) => {
  const { harness, customer } = await withLinkedPhone(t);
  const other = await harness.register();
  refused(await linkPhone(other, PHONE), 409, /another account/);
  await customer.delete('/me/phone');
  assert.equal((await linkPhone(other, PHONE)).body.phone, PHONE);
});

test('an address and a password sign in from any keyboard', async (t) => {
  const { visitor } = await harnessFor(t);
  const login = { email: 'mei@example.com', password: 'pässword'.normalize('NFC') };
  const register = (displayName) =>
    visitor.request('POST', '/auth/register', { ...login, displayName });
  refused(await register('\u200b'), 422, /Enter your name/);
  const { user } = (await register('Mei')).body;

  const retyped = { email: ' Ｍei＠example。com', password: login.password.normalize('NFD') };
  assert.equal((await visitor.post('/auth/login', retyped)).user.id, user.id);
});
