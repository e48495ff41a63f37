import { addDays } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { priceOrNull } from '@aliquot/core/quotes';
import { splitPrice, splitQuote } from '@aliquot/core/splits';

const NEARBY_DAYS = 30;

/** Whether a step between two prices is nearer to the split's than to none. */
function showsSplit(before, after, { from, to }) {
  const step = Math.log(Number(before) / Number(after));
  return Math.abs(step - Math.log(to / from)) < Math.abs(step);
}

/** History is fed already adjusted, so a split that comes late may be in the candles or not. */
async function hasOldCandles(research, action, newPrice) {
  const { symbol, exDate, announcedAt, effectiveAt } = action;
  if (announcedAt <= effectiveAt) return true;
  const nearby = { from: addDays(exDate, -NEARBY_DAYS), to: addDays(exDate, NEARBY_DAYS) };
  const candles = await research.flushAndReadCandles(symbol, nearby);
  const before = candles.findLast(({ date }) => date < exDate)?.close;
  const after = candles.find(({ date }) => date >= exDate)?.open ?? newPrice;
  return Boolean(before) && (!after || showsSplit(before, after, action));
}

/** Quotes that came before the news of their split carry an old share's close. */
function correctPrevClose(quotes, action) {
  const quote = quotes.get(action.symbol);
  if (quote?.tradeDate !== action.exDate || !quote.change) return;
  if (!showsSplit(quote.prevClose, quote.last, action)) return;
  const prevClose = splitPrice(quote.prevClose, action).toString();
  quotes.publish([{ ...quote, prevClose, change: dec(quote.last).minus(prevClose).toString() }]);
}

/** Rescales the held quote and earlier candles, each once. Gives an old share's last price. */
export async function rescalePrices({ market, research }, register, action) {
  const { symbol, effectiveAt, from, to } = action;
  const quote = await register.once(action, 'quote', () => market.quotes.get(symbol));
  const isOld = quote?.asOf < effectiveAt;
  const last = priceOrNull(quote?.last);

  const isDue = await hasOldCandles(research, action, isOld ? null : last);
  await register.once(action, 'candles', async (transaction) => {
    if (isDue) await research.rescaleCandles(symbol, action, transaction);
  });
  if (!isOld) {
    correctPrevClose(market.quotes, action);
    return last && splitPrice(last, { from: to, to: from });
  }

  if (market.quotes.get(symbol)?.sequence <= quote.sequence) {
    market.quotes.publish([{ ...splitQuote(quote, action), sequence: quote.sequence + 1 }]);
  }
  await market.quotes.save();
  return last;
}
