// Black-Scholes-Merton, for European exercise. These are estimates, so they are floats. Inputs are
// `{right, spot, strike, years, rate, dividendYield?, volatility}`, the last three as annual
// fractions with continuous compounding.
import { cumulative, density } from './normal.js';

const VOLATILITY_RANGE = [0.0001, 20];
const VOLATILITY_PRECISION = 1e-9;
// With less time value than this, in dollars a share, a price says nothing about volatility.
const LEAST_TIME_VALUE = 1e-8;

function partsOf({ right, spot, strike, years, rate, dividendYield = 0, volatility }) {
  const timeLeft = Math.max(years, 0);
  const spread = volatility * Math.sqrt(timeLeft);
  const spotToday = spot * Math.exp(-dividendYield * timeLeft);
  const strikeToday = strike * Math.exp(-rate * timeLeft);
  const sign = right === 'call' ? 1 : -1;
  if (spread === 0) return { spread, price: Math.max(sign * (spotToday - strikeToday), 0) };

  const d1 = Math.log(spotToday / strikeToday) / spread + spread / 2;
  const shareLeg = sign * spotToday * cumulative(sign * d1);
  const cashLeg = sign * strikeToday * cumulative(sign * (d1 - spread));
  const price = Math.max(shareLeg - cashLeg, 0);
  return { spread, price, shareLeg, cashLeg, weight: spotToday * density(d1) };
}

/** The value of an option on one share. With no time left it is the intrinsic value. */
export const optionPrice = (inputs) => partsOf(inputs).price;

/**
 * How the price moves with each input, or null with no time or volatility left. `theta` is for a
 * year; `vega`, `rho` and `dividendRho` are for a change of 1.00, not of 1%.
 */
export function greeksOf(inputs) {
  const { spot, years, rate, dividendYield = 0, volatility } = inputs;
  const { spread, shareLeg, cashLeg, weight } = partsOf(inputs);
  if (spread === 0) return null;
  const decay = (weight * volatility) / (2 * Math.sqrt(years));
  return {
    delta: shareLeg / spot,
    gamma: weight / (spot * spot * spread),
    theta: dividendYield * shareLeg - rate * cashLeg - decay,
    vega: weight * Math.sqrt(years),
    rho: years * cashLeg,
    dividendRho: -years * shareLeg,
  };
}

/** The volatility at which the model gives `price`, or null where there is none. */
export function impliedVolatility(inputs, price) {
  const priceAt = (volatility) => optionPrice({ ...inputs, volatility });
  let [low, high] = VOLATILITY_RANGE;
  if (!(priceAt(low) + LEAST_TIME_VALUE < price && price < priceAt(high))) return null;

  // Halving always arrives, where Newton's method runs off far from the money.
  while (high - low > VOLATILITY_PRECISION) {
    const middle = (low + high) / 2;
    if (priceAt(middle) < price) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}
