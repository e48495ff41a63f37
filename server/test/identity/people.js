import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { QUESTIONS } from '../../kyc/questions.js';
import { addOperator } from '../../office/operators.js';
import { Caller } from '../support/caller.js';

export const BANK = { bankName: 'DBS', swiftCode: 'DBSSSGSG', accountNumber: '012-345678-9' };

export const picture = (width = 640, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: '#8B6FB8' } });

/** Checks that a reply is this refusal. */
export function refused({ status, error }, expectedStatus, message) {
  assert.equal(status, expectedStatus, error?.message);
  assert.match(error.message, message);
}

export const messagesTo = (harness, to) =>
  harness.visitor.get(`/dev/messages?${new URLSearchParams({ to })}`);
export const codeSentTo = async (harness, to) =>
  (await messagesTo(harness, to)).find(({ code }) => code).code;

/** Sends an application, with `changes` to its fields, and gives the whole reply. */
export async function apply(customer, changes) {
  const { idImage, ...fields } = {
    legalName: 'Tan Mei Ling',
    dob: '1990-05-17',
    country: 'SG',
    taxId: 'S1234567D',
    riskAnswers: JSON.stringify(
      Object.fromEntries(QUESTIONS.map(({ id, options }) => [id, options[0].id])),
    ),
    idImage: await picture().png().toBuffer(),
    ...changes,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (idImage) form.append('idImage', new Blob([idImage]), 'id');
  return customer.request('POST', '/kyc', form);
}

export async function verifyEmail(customer) {
  const { sentTo } = await customer.post('/me/email-code', {});
  await customer.put('/me/email', { code: await codeSentTo(customer.server, sentTo) });
}

export async function linkPhone(customer, phone) {
  const { sentTo } = await customer.post('/me/phone-code', {
    phone,
    password: customer.login.password,
  });
  return customer.request('PUT', '/me/phone', {
    phone,
    code: await codeSentTo(customer.server, sentTo),
  });
}

/** Sends a transfer on the customer's account, and gives the whole reply. */
export const tryTransfer = (customer, terms, headers) =>
  customer.request(
    'POST',
    '/transfers',
    { accountId: customer.accountId, currency: 'USD', ...terms },
    headers,
  );

/** An approved and verified customer, pointed at a live account that holds `usd`, with a `bank`. */
export async function liveTrader(harness, usd) {
  const trader = await harness.trader();
  await apply(trader);
  await harness.visitor.post('/dev/kyc', { userId: trader.user.id, decision: 'approved' });
  await verifyEmail(trader);
  trader.demoId = trader.accountId;
  trader.accountId = (await trader.get('/accounts')).find(({ kind }) => kind === 'live').id;
  trader.bank = await trader.post('/bank-accounts', { ...BANK, password: trader.login.password });
  if (usd) {
    const { body } = await tryTransfer(trader, { kind: 'deposit', amount: usd });
    await harness.context.funding.decide(body.id, {});
  }
  return trader;
}

export function tryWithdrawing(trader, amount, more, headers) {
  const route = { bankAccountId: trader.bank.id, password: trader.login.password };
  return tryTransfer(trader, { kind: 'withdrawal', amount, ...route, ...more }, headers);
}

/** An operator's browser: it keeps the cookie, and sends each form with its page's CSRF token. */
export class Operator extends Caller {
  static async add(harness) {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    await addOperator(harness.context.db, login);
    return Object.assign(new Operator(harness), { login });
  }

  static async signedIn(harness) {
    const operator = await Operator.add(harness);
    await operator.open('/office/sign-in');
    await operator.submit('/office/sign-in', operator.login);
    await operator.open('/office');
    return operator;
  }

  async request(method, path, payload, headers) {
    const reply = await super.request(method, path, payload, {
      cookie: this.cookie ?? '',
      ...headers,
    });
    this.cookie = reply.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return reply;
  }

  async open(path) {
    const html = await this.get(path);
    this.csrf = html.match(/name="csrf" value="(.+?)"/)[1];
    return html;
  }

  submit = (path, fields) =>
    this.request('POST', path, new URLSearchParams({ csrf: this.csrf, ...fields }));
}
