import { dec } from './decimal.js';

export const QUOTE_FRESH_MS = 15_000;

export const isStale = (quote, nowMs) => nowMs - Date.parse(quote.asOf) > QUOTE_FRESH_MS;

/** A price of zero is no price. */
export const priceOrNull = (price) => (Number(price) > 0 ? price : null);

/** The price that this side trades against: the ask to buy, the bid to sell. */
export const oppositePrice = (quote, side) => (side === 'buy' ? quote?.ask : quote?.bid) ?? null;

/** The opposite price, else the last price, else null. */
export const marketPrice = (quote, side) => oppositePrice(quote, side) ?? priceOrNull(quote?.last);

export const isCrossed = ({ bid, ask }) => bid != null && ask != null && dec(bid).gt(ask);
