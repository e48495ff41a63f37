import { dayCandleOf } from '@aliquot/core/candles';
import { addDays, daysBetween, formatDate } from '@aliquot/core/dates';
import { dec, percentChange } from '@aliquot/core/decimal';
import { formatNumber, formatPrice } from '@aliquot/core/format';
import { daysOf, trailing } from '../../language/periods.js';
import { chartCard, noData, openPage, source } from '../findings.js';
import { distance, fullDate, movement, nameOf, priceIn } from '../wording.js';
import { pricedQuote, quoteOf } from './quote.js';

// Longer than any run of holidays.
export const LONGEST_GAP_DAYS = 10;

export const historySource = (date) => source('Daily prices', date);

/** The candles of some days, with the day that is still trading. */
export async function candlesWithin(view, { symbol }, { first, last }) {
  const stored = await view.dailyCandles(symbol, { from: first, to: last });
  const live = dayCandleOf(view.quoteOf(symbol));
  const isNew =
    live && live.date >= first && live.date <= last && !(live.date <= stored.at(-1)?.date);
  return isNew ? [...stored, live] : stored;
}

export async function pastPriceOf(instrument, step, view) {
  const today = view.today(instrument.market);
  const { period, dates } = step;
  const date = dates?.[0].past ?? (period && (period.last < today ? period.last : period.base));
  const quote = pricedQuote(view, instrument);
  if (!date || date === today) return quoteOf(instrument, step, view);

  const days = { first: addDays(date, -LONGEST_GAP_DAYS), last: date };
  const candle = date < today && (await candlesWithin(view, instrument, days)).at(-1);
  const isLastClose =
    quote?.prevClose &&
    view.calendar.addTradingDays(instrument.market, date, 1) === quote.tradeDate;
  if (isLastClose && candle?.date !== date) return quoteOf(instrument, { text: 'close' }, view);
  if (!candle) return noData(`I have no price for ${nameOf(instrument)} on ${formatDate(date)}.`);

  const { open, high, low, close, volume } = candle;
  const note = candle.date === date ? '' : `, its last close before ${formatDate(date)}`;
  return {
    facts: [
      `${nameOf(instrument)} closed at ${priceIn(instrument, close)} on ${fullDate(candle.date)}${note}.`,
      `That day it opened at ${formatPrice(open)}, with a high of ${formatPrice(high)}, a low of ${formatPrice(low)} and volume of ${formatNumber(volume)}.`,
      quote &&
        `It is now at ${formatPrice(quote.last)}, ${movement(percentChange(close, quote.last))} since.`,
    ],
    sources: [historySource(candle.date)],
    actions: [openPage(instrument)],
    followUps: [`What is the 52-week range of ${instrument.symbol}?`],
  };
}

export async function rangeOf(instrument, step, view) {
  const today = view.today(instrument.market);
  const isEver = /all time|\bever\b|record/.test(step.text);
  const usual = isEver
    ? { label: 'on record', first: '1900-01-01', last: today }
    : trailing(today, 52, 'week');
  const isToday = /\b(day|intraday)\b/.test(step.text) && !step.period && !step.dates;
  const days = daysOf(step, today) ?? usual;
  if (isToday || days.label === 'today') return quoteOf(instrument, { text: 'range' }, view);

  const candles = await candlesWithin(view, instrument, {
    ...days,
    first: days.isTrailing ? days.base : days.first,
  });
  if (!(candles[0]?.date < today))
    return noData(`I have no price history for ${nameOf(instrument)} ${days.label}.`);

  const top = candles.reduce((best, each) => (dec(each.high).gt(best.high) ? each : best));
  const bottom = candles.reduce((best, each) => (dec(each.low).lt(best.low) ? each : best));
  const ends = [
    `a high of ${priceIn(instrument, top.high)} on ${formatDate(top.date)}`,
    `a low of ${priceIn(instrument, bottom.low)} on ${formatDate(bottom.date)}`,
  ];
  if (/low|bottom|cheap|minimum/.test(step.text) && !/high/.test(step.text)) ends.reverse();
  const last = pricedQuote(view, instrument)?.last;
  return {
    facts: [
      `${nameOf(instrument)} ${days.label} had ${ends.join(' and ')}.`,
      last &&
        `At ${formatPrice(last)} it is ${distance(percentChange(top.high, last))} that high and ${distance(percentChange(bottom.low, last))} that low.`,
      daysBetween(days.first, candles[0].date) > LONGEST_GAP_DAYS &&
        `My history for it begins on ${formatDate(candles[0].date)}.`,
    ],
    sources: [historySource(candles.at(-1).date)],
    cards: [chartCard(`${instrument.symbol} ${days.label}`, candles)],
    actions: [openPage(instrument)],
    followUps: [`What do the indicators show for ${instrument.symbol}?`],
  };
}
