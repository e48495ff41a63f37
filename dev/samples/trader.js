import { dec, roundDown } from '@aliquot/core/decimal';
import { dateIn } from '../../server/market/calendar/market-time.js';
import { toInstant } from '../../server/platform/clock.js';
import { Ticket } from '../../server/trading/shapes.js';
import { apply } from './applications.js';
import { LOGINS } from './logins.js';

const DEPOSIT_USD = '150000';
const BANK = { bankName: 'Sandbox Bank', swiftCode: 'SANDSGS0', accountNumber: '0007654321' };
const CONVERSIONS_USD = { HKD: '25000', SGD: '12000' };
const WATCHED = ['D05.SI', '00700.HK', 'SPY', 'TSLA', 'NVDA', 'AAPL'];
const PURCHASES = [
  { symbol: 'AAPL', qty: '40' },
  { symbol: 'SPY', notionalUsd: '2500' },
  { symbol: '00700.HK', qty: '100' },
  { symbol: 'D05.SI', qty: '100' },
];

async function openLiveAccount(context, applicant) {
  const { db, auth, accounts, kyc, office, clock } = context;
  await apply(context, applicant, {
    dob: '1986-03-09',
    country: 'SG',
    taxId: 'S0000002G',
    answerIndex: 2,
  });
  await office.decideIdentity(LOGINS.operator, (await kyc.latestOf(applicant.id)).id, {
    decision: 'approved',
  });
  const profile = {
    mode: 'pro',
    phone: LOGINS.trader.phone,
    emailVerifiedAt: toInstant(clock.now()),
  };
  const user = await db.write((transaction) =>
    auth.users.update(applicant.id, profile, transaction),
  );
  return { user, accountId: (await accounts.list(user)).find(({ kind }) => kind === 'live').id };
}

async function fund({ funding }, { user, accountId }) {
  const transfer = (terms) => funding.request(user, { accountId, currency: 'USD', ...terms });
  const deposit = await transfer({ kind: 'deposit', method: 'bank', amount: DEPOSIT_USD });
  await funding.decide(deposit.id, {});
  for (const [toCurrency, amount] of Object.entries(CONVERSIONS_USD)) {
    await transfer({ kind: 'fx', toCurrency, amount });
  }
  await funding.bankAccounts.add(user, { ...BANK, password: LOGINS.trader.password });
  // This one is left for the operator to credit.
  await transfer({ kind: 'deposit', method: 'bank', amount: '2000' });
}

async function trade({ trading, market }, { user, accountId }) {
  const limitPrice = roundDown(dec(market.quotes.get('MSFT').last).times('0.9'), 0).toString();
  const resting = { symbol: 'MSFT', qty: '10', orderType: 'limit', limitPrice, tif: 'gtc' };
  const place = (terms) =>
    trading.orders.place(
      user,
      Ticket.parse({ accountId, side: 'buy', orderType: 'market', ...terms }),
    );
  for (const terms of [...PURCHASES, resting]) await place(terms);
  const { status } = await place({ symbol: 'NVDA', qty: '60' });
  // On real hours the market may be closed, which leaves nothing to sell.
  if (status === 'filled') await place({ symbol: 'NVDA', qty: '15', side: 'sell' });
}

/** Gives a customer a live history through the services that the routes call, so the books balance. */
export async function makeTrader(context, customer) {
  const { options, watchlist, autoinvest, clock } = context;
  const live = await openLiveAccount(context, customer);
  const { user, accountId } = live;
  await fund(context, live);
  await options.requests.ask(user, accountId);
  await options.requests.decide(accountId, { decision: 'approved' });
  for (const symbol of WATCHED) await watchlist.add(user.id, symbol);
  const startDate = dateIn('US', clock.now());
  await autoinvest.create(user, {
    accountId,
    symbol: 'SPY',
    amountUsd: '100',
    frequency: 'weekly',
    startDate,
  });
  await trade(context, live);
}
