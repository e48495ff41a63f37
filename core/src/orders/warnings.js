import { dec, percentChange } from '../decimal.js';
import { formatPercent, formatPrice } from '../format.js';
import { isOption, titleOf } from '../instruments.js';
import { marketPrice } from '../quotes.js';

const FAR_THROUGH_PERCENT = 5;
const WIDE_SPREAD = { ofMid: '0.1', atLeast: '0.05' };

function farThrough({ side, limitPrice, stopPrice }, { quote }) {
  const reference = stopPrice ?? marketPrice(quote, side);
  if (limitPrice == null || reference === null) return;
  const through = percentChange(reference, limitPrice).times(side === 'buy' ? 1 : -1);
  if (through.lte(FAR_THROUGH_PERCENT)) return;
  const where = `${side === 'buy' ? 'above' : 'below'} ${stopPrice ? 'your stop' : 'the market'}`;
  return `Your limit is ${formatPercent(through)} ${where} price of ${formatPrice(reference)}.`;
}

function wideSpread(_ticket, { instrument, quote }) {
  if (!isOption(instrument) || quote?.ask == null) return;
  const [bid, ask] = [dec(quote.bid ?? 0), dec(quote.ask)];
  const spread = ask.minus(bid);
  const usual = bid.plus(ask).div(2).times(WIDE_SPREAD.ofMid);
  if (spread.lte(usual) || spread.lte(WIDE_SPREAD.atLeast)) return;
  return `The spread is wide: bid ${formatPrice(bid)}, ask ${formatPrice(ask)}. Closing at once would lose the difference.`;
}

function finalDay(_ticket, { instrument, today }) {
  if (instrument.lastTradingDate !== today) return;
  return `Today is the last trading day of ${titleOf(instrument)}.`;
}

function halted(_ticket, { instrument }) {
  if (!instrument.halted) return;
  return `Trading in ${titleOf(instrument)} is halted. Your order waits until it resumes.`;
}

/** Sentences about a valid ticket that the customer should read before confirming. */
export function warningsFor(ticket, context) {
  return [farThrough, wideSpread, finalDay, halted].flatMap((warn) => warn(ticket, context) ?? []);
}
