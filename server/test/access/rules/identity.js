import { PAYMENTS } from '../../../../dev/stand-ins/payments.js';
import { signResult } from '../../../funding/card-protocol.js';
import { codeSentTo, linkPhone } from '../../identity/people.js';
import { PHOTO, RISK_ANSWERS } from '../scene.js';
import { anyone, customers, ofAccount, on, owner } from './kinds.js';

const NEW_PASSWORD = 'quite another password';

/** An example by a new customer, whose body is `bodyOf(customer, scene)`. */
const byNewcomer = (bodyOf) => async (scene) => {
  const as = await scene.newcomer();
  return { as, body: await bodyOf?.(as, scene) };
};

async function codeFor(customer, path, body, to) {
  const reply = await customer.post(path, { ...body, password: customer.login.password });
  return { ...body, code: await codeSentTo(customer.server, to ?? reply.sentTo) };
}

async function cardResult(scene) {
  const { id: transferId, amount, currency } = await scene.deposit({ method: 'card' });
  const result = { transferId, amount, currency, status: 'paid', providerRef: transferId };
  return { body: { ...result, signature: signResult(PAYMENTS.card.secret, result) } };
}

const transfer = (termsOf) => async (scene) => ({
  body: { ...scene.account, amount: '20', currency: 'USD', ...(await termsOf(scene)) },
});

export const IDENTITY_RULES = {
  'POST /auth/register': anyone((scene) => ({
    body: { email: scene.email(), password: NEW_PASSWORD, displayName: 'Ana' },
  })),
  'POST /auth/login': anyone(
    byNewcomer(({ login }) => login),
    byNewcomer(async (customer, scene) => {
      const { phone } = (await linkPhone(customer, scene.phone())).body;
      return codeFor(customer, '/auth/phone-code', { phone }, phone);
    }),
  ),
  'POST /auth/phone-code': anyone((scene) => ({ body: { phone: scene.phone() } })),
  'POST /auth/reset-code': anyone((scene) => ({ body: { email: scene.email() } })),
  'POST /auth/reset': anyone(
    byNewcomer(async (customer) => {
      const { email } = customer.login;
      const proof = await codeFor(customer, '/auth/reset-code', { email }, email);
      return { ...proof, password: NEW_PASSWORD };
    }),
  ),
  'POST /auth/logout': customers(byNewcomer()),

  'GET /me': customers(),
  'PATCH /me': customers({ body: { displayName: 'Mei' } }),
  'POST /me/proof-code': customers(),
  'PUT /me/password': customers(
    byNewcomer(({ login: { password } }) => ({ password, newPassword: NEW_PASSWORD })),
  ),
  'POST /me/email-code': customers((scene) => ({
    body: { ...scene.owner.login, email: scene.email() },
  })),
  'PUT /me/email': customers(
    byNewcomer((customer, scene) => codeFor(customer, '/me/email-code', { email: scene.email() })),
  ),
  'POST /me/phone-code': customers((scene) => ({
    body: { phone: scene.phone(), password: scene.owner.login.password },
  })),
  'PUT /me/phone': customers(
    byNewcomer((customer, scene) => codeFor(customer, '/me/phone-code', { phone: scene.phone() })),
  ),
  'DELETE /me/phone': customers(),
  'POST /me/close': customers(byNewcomer(({ login: { password } }) => ({ password }))),

  'GET /kyc/questions': customers(),
  'GET /kyc': customers(),
  'POST /kyc': customers(
    byNewcomer(() => ({
      legalName: 'Ana Lim',
      dob: '1990-05-17',
      country: 'SG',
      taxId: 'S1234567D',
      riskAnswers: RISK_ANSWERS,
      idImage: PHOTO,
    })),
  ),

  'POST /transfers': owner(
    transfer(() => ({ kind: 'fx', toCurrency: 'HKD', rate: '7' })),
    transfer((scene) => scene.deposit().then(() => ({ kind: 'deposit', method: 'card' }))),
    transfer(({ owner: { bank, login } }) => ({
      kind: 'withdrawal',
      bankAccountId: bank.id,
      password: login.password,
    })),
  ),
  'GET /transfers': owner(ofAccount()),
  'GET /withdrawable': owner(ofAccount()),
  'GET /transfers/:id': owner(on('deposit')),
  'DELETE /transfers/:id': owner(on('deposit')),
  'POST /payments/card': anyone(cardResult),
  'GET /bank-accounts': customers(),
  'POST /bank-accounts': customers(async (scene) => ({ body: await scene.bankDetails() })),
  'DELETE /bank-accounts/:id': owner(async (scene) => {
    const { id } = await scene.owner.post('/bank-accounts', await scene.bankDetails());
    return { params: { id } };
  }),
};
