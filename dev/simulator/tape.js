import { ticksFor } from '@aliquot/core/ticks';
import { bell, seedOf, uniform } from './noise.js';
import { createPricePath } from './price-path.js';

const DEPTH_LEVELS = 5;
const INDEX_BANDS = [[null, '0.01']];
const SPREAD_FRACTION = 0.00005;
const DAILY_TURNOVER = { stock: 0.014, etf: 0.15, index: 0 };
/** Each level is worth more than a demo account holds, so an ordinary order fills at one price. */
const LEAST_LEVEL_VALUE = { US: 120_000, SG: 160_000, HK: 950_000, HK_GREY: 950_000 };
const BURSTS_A_DAY = [288, 78, 20];
const WICK_REACH = 0.055;
const ROUNDING_SLACK = 1e-7;

/** The tick table in floats, which five years of prices need for speed. Prices leave as strings. */
function createGrid(bands) {
  const steps = bands.map(([top, tick]) => ({
    top: Number(top ?? Infinity),
    tick: Number(tick),
    places: tick.split('.')[1]?.length ?? 0,
  }));
  const stepAt = (price) => steps.find(({ top }) => price < top) ?? steps.at(-1);

  function floor(price) {
    const { tick, places } = stepAt(price + ROUNDING_SLACK);
    const ticks = Math.max(Math.floor((price + ROUNDING_SLACK) / tick), 1);
    return Math.round(ticks * tick * 10 ** places) / 10 ** places;
  }
  return {
    floor,
    above: (price) => floor(price + stepAt(price + ROUNDING_SLACK).tick),
    below: (price) => floor(price - 2 * ROUNDING_SLACK),
  };
}

/** The part of a day's volume that is done. It comes in bursts, most near the open and the close. */
function tradedBy(progress, daySeed) {
  let part = progress;
  for (const bursts of BURSTS_A_DAY) {
    const edge = (index) =>
      index + (index % bursts && 0.7 * (uniform(daySeed + bursts, index) - 0.5));
    const burst = Math.floor(part * bursts);
    part = (edge(burst) + (edge(burst + 1) - edge(burst)) * (part * bursts - burst)) / bursts;
  }
  return part + 0.09 * Math.sin(2 * Math.PI * part);
}

/**
 * One listing's trading at any moment. `shifts` are the moves made by hand, oldest first, as
 * `{position, factor}`: from that position on, the path is multiplied by the factor.
 */
export function createTape(listing, { timeline, tickTables, today, shifts }) {
  const isIndex = listing.type === 'index';
  const grid = createGrid(isIndex ? INDEX_BANDS : ticksFor(listing, tickTables, today).bands);
  const pathAt = createPricePath(listing, timeline.momentOn(listing.anchorDate, 0));
  const seed = seedOf(`${listing.symbol} tape`);
  const beatOf = ({ position }) => Math.floor(position * 2 ** 15);

  function lastAt(moment) {
    const factor = shifts.findLast(({ position }) => position <= moment.position)?.factor ?? 1;
    return grid.floor(pathAt(moment) * factor);
  }

  function touchAt(moment) {
    const last = lastAt(moment);
    const spread = last * SPREAD_FRACTION;
    return uniform(seed, beatOf(moment)) < 0.5 || grid.below(last) === last
      ? { last, bid: last, ask: grid.above(grid.floor(last + spread)) }
      : { last, bid: grid.below(last - spread), ask: last };
  }

  function depthFrom(best, step, beat) {
    const prices = [best];
    while (prices.length < DEPTH_LEVELS) prices.push(step(prices.at(-1)));
    return [...new Set(prices)].map((price, level) => {
      const value = LEAST_LEVEL_VALUE[listing.market] * (1 + (2 + level) * uniform(beat, level));
      const size = Math.ceil(value / price / listing.lotSize) * listing.lotSize;
      return [String(price), String(size)];
    });
  }

  return {
    listing,
    lastAt,
    closeOn: (date) => String(lastAt(timeline.momentOn(date, 1))),

    /** The shares traded so far on the moment's date. */
    volumeAt({ dayNumber, progress }) {
      const usual = listing.shares * listing.volatility * DAILY_TURNOVER[listing.type];
      const traded =
        usual * Math.exp(0.3 * bell(seed, dayNumber)) * tradedBy(progress, seed + dayNumber);
      return Math.round(traded / listing.lotSize) * listing.lotSize;
    },

    /** A likely `[low, high]` for a day of which only the open and close were worked out. */
    rangeAround(prices, { dayNumber }) {
      const reach = (side) =>
        listing.volatility * WICK_REACH * uniform(seed + side, dayNumber) ** 2;
      const [low, high] = [
        Math.min(...prices) * (1 - reach(1)),
        Math.max(...prices) * (1 + reach(2)),
      ];
      return [grid.floor(low), grid.floor(high)];
    },

    /** A quote's bid, ask, sizes and depth. An index has none. */
    bookAt(moment) {
      if (isIndex) return {};
      const touch = touchAt(moment);
      const bids = depthFrom(touch.bid, grid.below, seed + beatOf(moment));
      const asks = depthFrom(touch.ask, grid.above, seed - beatOf(moment));
      const [[bid, bidSize], [ask, askSize]] = [bids[0], asks[0]];
      return { bid, ask, bidSize, askSize, bids, asks };
    },

    /** Makes the path pass through a price at a moment, and go on from there. */
    shiftTo(price, moment) {
      shifts.push({ position: moment.position, factor: price / pathAt(moment) });
    },
  };
}
