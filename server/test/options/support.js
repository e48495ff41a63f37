import { dec } from '@aliquot/core/decimal';
import { contract } from '../support/listings.js';
import { inNewYork } from '../trading/scenes.js';

export const EXPIRY = '2027-01-15';
export const onExpiryDay = (time) => `${EXPIRY}T${time}:00-05:00`;

const termsOf = (right) => (strike, more) =>
  contract({ underlying: 'AAPL', expiry: EXPIRY, right, strike, ...more });
export const callAt = termsOf('call');
export const putAt = termsOf('put');

export const CALL = callAt('200').symbol;
export const PUT = putAt('190').symbol;

export const askForOptions = (trader) =>
  trader.post(`/accounts/${trader.accountId}/options`, { acknowledged: true });

export async function optionsTrader(harness) {
  const trader = await harness.trader();
  await askForOptions(trader);
  return trader;
}

/** AAPL at 200, its 200 call at 5.00–5.10 and its 190 put at 2.00–2.05, with a customer who may trade them. */
export async function chainFor(t, options) {
  const { harness, trader } = await inNewYork(t, options);
  await askForOptions(trader);
  await harness.list(callAt('200'), { bid: '5', ask: '5.1' });
  await harness.list(putAt('190'), { bid: '2', ask: '2.05' });

  async function closeAt(price) {
    await harness.travelTo(onExpiryDay('15:59'));
    await harness.quote('AAPL', price);
  }
  return {
    harness,
    trader,
    closeAt,
    expireAt: (price) => closeAt(price).then(() => harness.travelTo(onExpiryDay('17:00'))),
    /** Lists another contract, and gives its symbol. */
    list: (listing, prices = '1') => harness.list(listing, prices).then(() => listing.symbol),
  };
}

/** Leaves an account with exactly this much available. */
export function setCash(harness, { accountId }, available) {
  return harness.context.books.run(accountId, (book) => {
    const amount = dec(available).minus(book.cash('USD').available);
    book.post({
      kind: 'demo_cash',
      counterparty: 'demo',
      currency: 'USD',
      amount,
      description: 'Test cash',
    });
  });
}

/** `{symbol: qty}`. */
export const holdingsOf = async (trader) =>
  Object.fromEntries((await trader.list('positions')).map(({ symbol, qty }) => [symbol, qty]));

/** Oldest first. */
export const noticesOf = async (trader, kinds) =>
  (await trader.get('/notifications?limit=200')).filter(({ kind }) => kinds.test(kind)).reverse();

export async function refusalOf(trader, fields) {
  const { status, error } = await trader.tryPlacing(fields);
  return `${status} ${error?.message}`;
}
