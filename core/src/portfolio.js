// What an account is worth. A figure that needs a missing price or rate is null, never a guess.
import { ZERO, dec, roundHalfUp, sum, toCents } from './decimal.js';
import { valueOf } from './instruments.js';
import { valuePosition } from './positions.js';
import { priceOrNull } from './quotes.js';

const cents = (value) => (value == null ? null : toCents(value).toFixed(2));

function percentOf(gain, base) {
  if (gain == null || base == null || ZERO.eq(base)) return null;
  return roundHalfUp(dec(gain).times(100).div(dec(base).abs()), 2).toFixed(2);
}

/** The last price or, for a contract that has never traded, the middle of its bid and ask. */
function markOf(quote) {
  const last = priceOrNull(quote?.last);
  if (last || !quote?.bid || !quote.ask) return last;
  return dec(quote.bid).plus(quote.ask).div(2).toString();
}

/**
 * The gain of the market's latest trade date, and the money that it was made on. What was held
 * overnight counts from the previous close, and that day's trades from their own prices.
 */
function dayOf(position, quote, price) {
  const day = quote?.tradeDate > position.tradeDate ? quote.tradeDate : position.tradeDate;
  const untraded = { openingQty: position.qty, netCost: ZERO };
  const { openingQty, netCost } = position.lastDay.date >= day ? position.lastDay : untraded;
  const worth = (qty, at) => (ZERO.eq(qty) ? ZERO : at && valueOf(position, qty, at));

  const opening = worth(openingQty, quote?.tradeDate === day ? quote.prevClose : price);
  const closing = worth(position.qty, price);
  if (!opening || !closing) return { gain: null, stake: null };
  const hasGrown = dec(position.qty).abs().gt(dec(openingQty).abs());
  return {
    gain: closing.minus(opening).minus(netCost),
    stake: hasGrown ? opening.plus(netCost) : opening,
  };
}

/**
 * A position's figures at a quote, in its own currency. Beside its own fields the position has its
 * instrument's `type` and its market's latest `tradeDate`.
 */
export function figuresOf(position, quote) {
  const price = markOf(quote);
  const held = price ? valuePosition(position, position, price) : {};
  const day = dayOf(position, quote, price);
  return {
    price,
    marketValue: cents(held.marketValue),
    cost: cents(held.cost ?? valueOf(position, position.qty, position.avgCost)),
    unrealised: cents(held.unrealised),
    unrealisedPct: cents(held.unrealisedPct),
    dayGain: cents(day.gain),
    dayGainPct: percentOf(day.gain, day.stake),
  };
}

/** An amount in USD at `perUsd`. Nothing needs no rate. */
export function toUsd(amount, perUsd) {
  if (amount == null) return null;
  return ZERO.eq(amount) ? ZERO : perUsd && toCents(dec(amount).div(perUsd));
}

const sumOrNull = (values) => (values.some((value) => value == null) ? null : sum(values));

/**
 * An account's totals in USD. `positions`, and those `closed` on the latest trade date, carry their
 * `figuresOf`. `cash` has each currency's `total`, `realised`, `feesPaid` and `perUsd`.
 */
export function totalsOf({ positions, closed, cash }) {
  const inUsd = (rows, field) =>
    sumOrNull(
      cash.map(({ currency, perUsd }) => {
        const amounts = rows.filter((row) => row.currency === currency).map((row) => row[field]);
        return toUsd(sumOrNull(amounts), perUsd);
      }),
    );
  const [cashUsd, positionsUsd] = [inUsd(cash, 'total'), inUsd(positions, 'marketValue')];
  const value = sumOrNull([cashUsd, positionsUsd]);
  const dayGain = inUsd([...positions, ...closed], 'dayGain');
  const unrealised = inUsd(positions, 'unrealised');
  return {
    valueUsd: cents(value),
    cashUsd: cents(cashUsd),
    positionsUsd: cents(positionsUsd),
    dayGainUsd: cents(dayGain),
    dayGainPct: percentOf(dayGain, dayGain && value?.minus(dayGain)),
    unrealisedUsd: cents(unrealised),
    realisedUsd: cents(inUsd(cash, 'realised')),
    feesPaidUsd: cents(inUsd(cash, 'feesPaid')),
  };
}
