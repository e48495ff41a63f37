import { ZERO, dec, floorToStep } from './decimal.js';
import { isOption } from './instruments.js';

const ALL_PENNY_UNDERLYINGS = ['SPY', 'QQQ', 'IWM'];

function tableNameOf(instrument) {
  const { market, type, underlying, pennyProgram } = instrument;
  if (isOption(instrument)) {
    if (ALL_PENNY_UNDERLYINGS.includes(underlying)) return 'us_option_all_penny';
    return pennyProgram ? 'us_option_penny' : 'us_option';
  }
  if (market === 'US') return 'us_stock';
  return `${market === 'SG' ? 'sg' : 'hk'}_${type === 'etf' ? 'etf' : 'stock'}`;
}

/** The `{bands, lowest}` that an instrument's prices follow on a date. `tables` are oldest first. */
export function ticksFor(instrument, tables, date) {
  if (instrument.tickSize) {
    return { bands: [[null, instrument.tickSize]], lowest: instrument.tickSize };
  }
  const name = tableNameOf(instrument);
  const versions = tables.filter((table) => table.name === name);
  const { bands, lowest } = versions.findLast(({ from }) => from <= date) ?? versions[0];
  return { bands, lowest: lowest ?? bands[0][1] };
}

const bandUpTo = ({ bands }, price) => bands.find(([top]) => top === null || dec(price).lte(top));

/** The step between valid prices at and just below this one. */
export const tickAt = (ticks, price) => (bandUpTo(ticks, price) ?? ticks.bands.at(-1))[1];

export function isOnTick(ticks, price) {
  const band = bandUpTo(ticks, price);
  return Boolean(band) && dec(price).gte(ticks.lowest) && dec(price).mod(band[1]).eq(ZERO);
}

/** The lowest valid price above this one, or null at the table's top. */
export function tickAbove(ticks, price) {
  if (dec(price).lt(ticks.lowest)) return dec(ticks.lowest);
  const band = ticks.bands.find(([top]) => top === null || dec(price).lt(top));
  return band ? floorToStep(price, band[1]).plus(band[1]) : null;
}

/** The highest valid price below this one, or null at the table's foot. */
export function tickBelow(ticks, price) {
  if (dec(price).lte(ticks.lowest)) return null;
  const band = bandUpTo(ticks, price);
  if (!band) return dec(ticks.bands.at(-1)[0]);
  const floor = floorToStep(price, band[1]);
  return floor.eq(price) ? floor.minus(band[1]) : floor;
}

/** Moves a price by a signed number of ticks, stopping at the table's ends. */
export function stepTicks(ticks, price, count) {
  const step = count > 0 ? tickAbove : tickBelow;
  let moved = dec(price);
  for (let left = Math.abs(count); left > 0; left -= 1) moved = step(ticks, moved) ?? moved;
  return moved;
}
