import { optionPrice } from '@aliquot/core/options/model';
import { tickAbove, tickBelow } from '@aliquot/core/ticks';
import { seedOf, uniform } from '../simulator/noise.js';

// A contract's value is its average over a calm future and a rough one that ends lower. That gives
// a smile which leans to low strikes, and an average of model prices can hold no arbitrage. The
// leans cancel out, so the stock's forward price stays what it is.
const FUTURES = [
  { chance: 0.75, swing: 0.82, lean: 0.1 },
  { chance: 0.25, swing: 1.6, lean: -0.3 },
];
const WIDEST_LEANING_SPREAD = 2;
const HALF_SPREAD = { least: 0.004, ofValue: 0.008 };
const BUSIEST_OPEN_INTEREST = { popular: 24_000, other: 2500 };

/** A share's worth of an option, with the model's inputs. Never less than exercising gives. */
export function fairValue(inputs) {
  const { right, spot, strike, years, volatility } = inputs;
  const spread = Math.min(volatility * Math.sqrt(years), WIDEST_LEANING_SPREAD);
  const valueIn = ({ swing, lean }) =>
    optionPrice({ ...inputs, spot: spot * (1 + lean * spread), volatility: volatility * swing });
  const average = FUTURES.reduce((total, future) => total + future.chance * valueIn(future), 0);
  return Math.max(average, right === 'call' ? spot - strike : strike - spot);
}

const below = (ticks, value) => tickBelow(ticks, value.toFixed(6))?.toString() ?? null;
const above = (ticks, value) => tickAbove(ticks, value.toFixed(6)).toString();

export function nearestTick(ticks, value) {
  const higher = above(ticks, value);
  const lower = tickBelow(ticks, higher)?.toString() ?? higher;
  return value - lower < higher - value ? lower : higher;
}

/** Prices on the tick. The bid and ask hold the value between them, so they offer no arbitrage either. */
export function pricesAround(ticks, value) {
  const half = HALF_SPREAD.least + value * HALF_SPREAD.ofValue;
  return {
    bid: below(ticks, value - half),
    ask: above(ticks, value + half),
    last: nearestTick(ticks, value),
  };
}

/** Busiest near the money and near expiry. Volume grows with the `progress` of the day. */
export function activityOf(
  symbol,
  { spot, strike, years, volatility },
  { dayNumber, progress, isPopular },
) {
  const seed = seedOf(symbol);
  const distance = Math.log(strike / spot) / (volatility * Math.sqrt(years + 0.02));
  const usual =
    BUSIEST_OPEN_INTEREST[isPopular ? 'popular' : 'other'] / (1 + 4 * distance ** 2) ** 1.5;
  const openInterest = usual * (0.2 + uniform(seed, 0)) * (0.95 + 0.1 * uniform(seed, dayNumber));
  const turnover = (0.1 + uniform(seed + 1, dayNumber)) / (1 + 20 * years);
  return {
    openInterest: Math.round(openInterest),
    volume: Math.floor(openInterest * turnover * progress),
  };
}
