import { DAY_MS } from '../dates.js';
import { dec } from '../decimal.js';
import { isCrossed, priceOrNull } from '../quotes.js';
import { greeksOf, impliedVolatility } from './model.js';

const DAYS_A_YEAR = 365;

export const yearsUntil = (endMs, nowMs) => Math.max(endMs - nowMs, 0) / (DAYS_A_YEAR * DAY_MS);

/** Halfway between the bid and the ask, else the last price, else null. */
export function midPrice(quote) {
  const hasBoth = quote?.bid != null && quote.ask != null && !isCrossed(quote);
  return hasBoth ? dec(quote.bid).plus(quote.ask).div(2).toString() : priceOrNull(quote?.last);
}

/**
 * What a contract's `price` implies, in the units that traders quote: `volatility` in percent,
 * `theta` for a day, `vega` and `rho` for one percentage point. Null where it implies nothing.
 */
export function analyseContract({ right, strike }, { price, spot, years, rate, dividendYield }) {
  if (price == null || spot == null) return null;
  const inputs = {
    right,
    years,
    strike: Number(strike),
    spot: Number(spot),
    rate: Number(rate),
    dividendYield: Number(dividendYield ?? 0),
  };
  const volatility = impliedVolatility(inputs, Number(price));
  if (volatility === null) return null;

  const { delta, gamma, theta, vega, rho } = greeksOf({ ...inputs, volatility });
  return {
    volatility: volatility * 100,
    delta,
    gamma,
    theta: theta / DAYS_A_YEAR,
    vega: vega / 100,
    rho: rho / 100,
  };
}
