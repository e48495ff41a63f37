import { formatDate, formatWallTime } from '@aliquot/core/dates';
import { ZERO, dec, percentChange } from '@aliquot/core/decimal';
import { formatAmount, formatNumber, formatPrice } from '@aliquot/core/format';
import { MARKET_CITIES, currencyOf, titleOf, unitOf } from '@aliquot/core/instruments';
import { isStale, priceOrNull } from '@aliquot/core/quotes';
import { instantIn } from '../../../market/calendar/market-time.js';
import { askedFirst, noData, quoteCard, quoteSource } from '../findings.js';
import { inAskedCurrency } from '../rules/rates.js';
import { movement, nameOf, priceIn } from '../wording.js';

export const noPrice = (instrument) => noData(`There is no price for ${nameOf(instrument)} yet.`);

/** The latest quote, if it has a price. */
export function pricedQuote(view, { symbol }) {
  const quote = view.quoteOf(symbol);
  return priceOrNull(quote?.last) ? quote : null;
}

export const dayChangeOf = (quote) =>
  quote?.change == null ? null : percentChange(quote.prevClose, quote.last);

export function priceFact(instrument, quote, view) {
  const lead = `${nameOf(instrument)} is at ${priceIn(instrument, quote.last)}`;
  if (quote.change == null) return `${lead}.`;
  const isToday = quote.tradeDate >= view.today(instrument.market);
  const size = ZERO.eq(quote.change) ? '' : ` (${formatPrice(dec(quote.change).abs())})`;
  const when = isToday ? 'today' : `on ${formatDate(quote.tradeDate)}`;
  return `${lead}, ${movement(dayChangeOf(quote))}${size} ${when}.`;
}

function bookFact(title, { bid, ask }) {
  if (!bid || !ask)
    return (
      (bid || ask) &&
      `${title} has only ${bid ? 'a bid' : 'an ask'}, at ${formatPrice(bid ?? ask)}.`
    );
  return `The bid for ${title} is ${formatPrice(bid)} and the ask ${formatPrice(ask)}, a spread of ${formatPrice(dec(ask).minus(bid))}.`;
}

function ageFact({ market, halted }, quote, { nowMs }) {
  if (halted) return 'Trading in it is halted.';
  const time = formatWallTime(instantIn(market, Date.parse(quote.asOf)));
  return isStale(quote, nowMs) && `This quote is from ${time} ${MARKET_CITIES[market]} time.`;
}

export function quoteOf(instrument, step, view) {
  const quote = pricedQuote(view, instrument);
  if (!quote) return noPrice(instrument);
  const title = titleOf(instrument);
  const { last, prevClose, open, high, low, volume } = quote;
  return {
    facts: [
      priceFact(instrument, quote, view),
      inAskedCurrency(last, currencyOf(instrument), step, view),
      ...askedFirst(step.text, [
        [/clos/, prevClose && `The previous close was ${formatPrice(prevClose)}.`],
        [/\b(bid|ask|offer|spread)/, bookFact(title, quote)],
        [
          /open|start|beg[ia]n|high|low|range/,
          open &&
            `It opened at ${formatPrice(open)}, with a high of ${formatPrice(high)} and a low of ${formatPrice(low)}.`,
        ],
        [/volume/, volume > 0 && `Volume is ${formatNumber(volume)}.`],
      ]),
      ageFact(instrument, quote, view),
    ],
    sources: [quoteSource(quote)],
    cards: [quoteCard(instrument)],
    followUps: [
      `What is going on with ${instrument.underlying ?? title}?`,
      `How has ${instrument.underlying ?? title} done this year?`,
    ],
  };
}

export async function volumeOf(instrument, _step, view) {
  const quote = pricedQuote(view, instrument);
  if (!quote) return noPrice(instrument);
  const { averageVolume } = await view.keyFigures(instrument.symbol);
  return {
    facts: [
      `Volume in ${nameOf(instrument)} is ${formatNumber(quote.volume)} ${unitOf(instrument)}s on ${formatDate(quote.tradeDate)}.`,
      averageVolume &&
        `That is ${formatAmount(quote.volume / averageVolume)} times its recent daily average of ${formatNumber(averageVolume)}.`,
      priceFact(instrument, quote, view),
    ],
    sources: [quoteSource(quote)],
    cards: [quoteCard(instrument)],
    followUps: [`What is going on with ${instrument.symbol}?`],
  };
}
