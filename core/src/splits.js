// A split is `{from, to}`: every `from` old shares become `to` new ones.
import { QTY_DECIMALS, ZERO, dec, max, roundDown, roundHalfUp, toCents } from './decimal.js';
import { isFractionable } from './instruments.js';
import { COST_DECIMALS } from './positions.js';

const PRICE_DECIMALS = 6;
const QUOTE_PRICES = 'last bid ask open high low prevClose regularLast change'.split(' ');

/** "4 for 1". */
export const describeSplit = ({ from, to }) => `${to} for ${from}`;

export const splitQty = (qty, { from, to }, decimals = QTY_DECIMALS) =>
  roundDown(dec(qty).times(to).div(from), decimals);

export const splitPrice = (price, { from, to }, decimals = PRICE_DECIMALS) =>
  roundHalfUp(dec(price).times(from).div(to), decimals);

/** A quote in terms of the new shares. */
export function splitQuote(quote, split) {
  const price = (value) => value && splitPrice(value, split).toString();
  const size = (value) => value && splitQty(value, split, 0).toString();
  const depth = (levels) => levels?.map(([at, offered]) => [price(at), size(offered)]);
  return {
    ...quote,
    ...Object.fromEntries(QUOTE_PRICES.map((field) => [field, price(quote[field])])),
    volume: Number(size(quote.volume)),
    bidSize: size(quote.bidSize),
    askSize: size(quote.askSize),
    bids: depth(quote.bids),
    asks: depth(quote.asks),
  };
}

/**
 * A position once `oldQty` of its shares have split, with the `cash` for a fraction that the
 * instrument cannot trade and the gain that this realises. `lastPrice` is that of an old share;
 * without one the fraction is paid at cost.
 */
export function splitPosition(instrument, position, split, { oldQty, lastPrice }) {
  const { qty: held = ZERO, avgCost: oldCost = lastPrice ?? ZERO } = position ?? {};
  const { from, to } = split;
  const kept = splitQty(oldQty, split, isFractionable(instrument) ? QTY_DECIMALS : 0);
  const alreadyNew = dec(held).minus(oldQty);

  // Multiplying first keeps thirds exact.
  const leftOver = dec(oldQty).times(to).minus(kept.times(from));
  const fractionAt = (price) => toCents(leftOver.times(price).div(to));
  const cash = fractionAt(lastPrice ?? oldCost);
  const diluted = {
    from: dec(held).times(from),
    to: alreadyNew.times(from).plus(oldQty.times(to)),
  };
  return {
    qty: max(ZERO, kept.plus(alreadyNew)),
    avgCost: splitPrice(oldCost, alreadyNew.gt(ZERO) ? diluted : split, COST_DECIMALS),
    cash,
    realised: cash.minus(fractionAt(oldCost)),
  };
}
