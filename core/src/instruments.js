import { formatDayMonth } from './dates.js';
import { dec } from './decimal.js';

export const MARKETS = ['US', 'SG', 'HK', 'HK_GREY'];
export const CURRENCIES = ['USD', 'SGD', 'HKD'];
export const SHARES_PER_CONTRACT = 100;

export const MARKET_NAMES = {
  US: 'US',
  SG: 'Singapore',
  HK: 'Hong Kong',
  HK_GREY: 'Hong Kong grey',
};
export const MARKET_CITIES = { ...MARKET_NAMES, US: 'New York', HK_GREY: 'Hong Kong' };

const MARKET_CURRENCIES = { US: 'USD', SG: 'SGD', HK: 'HKD', HK_GREY: 'HKD' };

export const currencyOf = ({ market }) => MARKET_CURRENCIES[market];
export const isOption = ({ type }) => type === 'option';
export const isGrey = ({ market }) => market === 'HK_GREY';
export const unitOf = (instrument) => (isOption(instrument) ? 'contract' : 'share');

export const isFractionable = (instrument) =>
  Boolean(instrument.fractionable) && instrument.market === 'US' && !isOption(instrument);

/** What a quantity is worth at a price, unrounded. */
export function valueOf(instrument, qty, price) {
  const value = dec(qty).times(price);
  return isOption(instrument) ? value.times(SHARES_PER_CONTRACT) : value;
}

/** The short name that customers see: the symbol, or "AAPL 15 Jan 200 Call". */
export function titleOf(instrument) {
  if (!isOption(instrument)) return instrument.symbol;
  const { underlying, expiry, strike, right } = instrument;
  return `${underlying} ${formatDayMonth(expiry)} ${dec(strike)} ${right === 'call' ? 'Call' : 'Put'}`;
}
