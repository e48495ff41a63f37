// An observation is `{kind, fact, weight, isNew}`. The more unusual, the heavier; a brief needs at
// least one that is new in the last 24 hours.
import { daysBetween } from '@aliquot/core/dates';
import { percentChange } from '@aliquot/core/decimal';
import { formatAmount, formatCompact, formatPercent, formatPrice } from '@aliquot/core/format';
import { indicesOf } from '../tools/findings.js';
import { filingFact } from '../tools/market/company.js';
import { actionFact } from '../tools/market/dividends.js';
import { nextReportFact } from '../tools/market/earnings.js';
import { dailySwingOf } from '../tools/market/indicators.js';
import { headlineOf, isFresh } from '../tools/market/news.js';
import { dayChangeOf, priceFact, pricedQuote } from '../tools/market/quote.js';
import { returnsFact } from '../tools/market/returns.js';
import { daysAway, distance, fullDate, movement } from '../tools/wording.js';

const SOON_DAYS = 14;
const RECENT_NEWS_DAYS = 7;
const UNUSUAL_MULTIPLE = 1.5;
const SMALLEST_SWING_PCT = 0.05;
const NEAR_PCT = 2;

const observed = (kind, weight, fact, more) => fact && { kind, weight, fact, ...more };

function swingAgainstUsual(change, closes) {
  const swing = dailySwingOf(closes);
  if (change === null || !(swing > SMALLEST_SWING_PCT)) return null;
  const multiple = Math.abs(change) / swing;
  const size =
    multiple >= UNUSUAL_MULTIPLE
      ? `${formatAmount(multiple, { fewest: 1 })} times`
      : 'in line with';
  return observed(
    'swing',
    Math.min(2 * multiple, 7),
    `The move is ${size} its usual daily swing of ${formatPercent(swing)}.`,
  );
}

function againstMarket({ symbol, market }, change, view) {
  const index = indicesOf(market, view).find((each) => each.symbol !== symbol && each.changePct);
  if (!index || change === null) return null;
  const weight = Math.min(1 + Math.abs(change - index.changePct), 6);
  return observed(
    'market',
    weight,
    `In the wider market, the ${index.name} is ${movement(index.changePct)}.`,
  );
}

function volumeAgainstUsual({ volume }, { averageVolume }) {
  if (!volume) return null;
  const multiple = averageVolume ? volume / averageVolume : 0;
  const against = multiple >= 0.01 ? `, ${formatAmount(multiple)} times a usual full day` : '';
  const weight = multiple >= UNUSUAL_MULTIPLE ? Math.min(3 * multiple, 7) : 1;
  return observed('volume', weight, `Volume is ${formatCompact(volume)}${against}.`);
}

function placeInRange({ last }, { yearHigh, yearLow }) {
  if (!yearHigh) return null;
  const [fromHigh, fromLow] = [yearHigh, yearLow].map((end) => percentChange(end, last));
  const [gap, end, price] = fromLow.lt(fromHigh.abs())
    ? [fromLow, 'low', yearLow]
    : [fromHigh, 'high', yearHigh];
  return observed(
    'range',
    gap.abs().lte(NEAR_PCT) ? 6 : 1.5,
    `The price is ${distance(gap)} its 52-week ${end} of ${formatPrice(price)}.`,
  );
}

async function aboutTrading(instrument, view) {
  const quote = pricedQuote(view, instrument);
  if (!quote) return [];
  const figures = await view.keyFigures(instrument.symbol);
  const { candles } = await view.chart(instrument.symbol, '3M');
  const closes = candles.filter(({ at }) => at < quote.tradeDate).map(({ close }) => Number(close));
  const change = quote.change == null ? null : Number(dayChangeOf(quote));
  const { bid, ask, high, low } = quote;
  return [
    observed('price', Infinity, priceFact(instrument, quote, view), {
      isNew: isFresh(quote.asOf, view),
    }),
    swingAgainstUsual(change, closes),
    againstMarket(instrument, change, view),
    volumeAgainstUsual(quote, figures),
    placeInRange(quote, figures),
    observed('returns', 1.2, await returnsFact(instrument, view)),
    observed('day', 0.5, high && `The day's range is ${formatPrice(low)} to ${formatPrice(high)}.`),
    observed(
      'book',
      0.2,
      bid && ask && `The bid is ${formatPrice(bid)} and the ask ${formatPrice(ask)}.`,
    ),
  ];
}

async function aboutStories({ symbol, market }, view) {
  const ageOf = (date) => daysBetween(date.slice(0, 10), view.today(market));
  const stories = (await view.news({ symbol, limit: 2 })).filter(
    (story) => ageOf(story.publishedAt) <= RECENT_NEWS_DAYS,
  );
  const [filing] = await view.filings(symbol);
  return [
    ...stories.map((story, index) => {
      const isNew = isFresh(story.publishedAt, view);
      return observed('news', isNew ? 9 - 3 * index : 0.4, `In the news: ${headlineOf(story)}.`, {
        isNew,
        story,
      });
    }),
    filing &&
      ageOf(filing.filedOn) <= 1 &&
      observed('filing', 7, filingFact(filing), { isNew: true }),
  ];
}

async function aboutComingDates(instrument, view) {
  const { symbol, market, lastTradingDate, halted } = instrument;
  const today = view.today(market);
  const coming = (kind, weight, date, tell) => {
    const days = date ? daysBetween(today, date) : -1;
    return (
      days >= 0 &&
      observed(kind, days <= SOON_DAYS ? weight - days / 4 : 1.1, tell(), { isNew: days === 0 })
    );
  };
  const { next } = await view.earnings(symbol);
  const actions = (await view.actionsOf(symbol)).filter(({ kind }) =>
    ['dividend', 'split'].includes(kind),
  );
  return [
    observed('halt', 20, halted && 'Trading is halted, so orders wait.'),
    coming('earnings', 8, next?.reportDate, () => nextReportFact(instrument, next, view)),
    ...actions.map((action) =>
      coming(action.kind, 7, action.exDate, () => actionFact(instrument, action, today)),
    ),
    coming(
      'ending',
      12,
      lastTradingDate,
      () =>
        `Its last trading day is ${fullDate(lastTradingDate)}, ${daysAway(today, lastTradingDate)}.`,
    ),
  ];
}

/** What there is to say about an instrument today: its price, then the most unusual first. */
export async function observeInstrument(instrument, view) {
  const parts = [aboutTrading, aboutStories, aboutComingDates];
  const observations = await Promise.all(parts.map((observe) => observe(instrument, view)));
  return observations
    .flat()
    .filter(Boolean)
    .sort((a, b) => b.weight - a.weight);
}
