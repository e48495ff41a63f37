import { dec, toCents } from './decimal.js';
import { priceOrNull } from './quotes.js';

/** The figures that follow the price. A company that makes a loss has no P/E. */
export function valuationAt(price, { sharesOutstanding, eps, dividendPerShare }) {
  const figure = (input, work) => (price && input ? toCents(work(dec(input))).toString() : null);
  return {
    marketValue: figure(sharesOutstanding, (shares) => shares.times(price)),
    peRatio: figure(priceOrNull(eps), (earnings) => dec(price).div(earnings)),
    dividendYieldPct: figure(dividendPerShare, (dividend) => dividend.times(100).div(price)),
  };
}
