// A story reports simulated prices and nothing else, so it alleges nothing about any company.
import { addDays, formatDate } from '@aliquot/core/dates';
import { formatCompact, formatPercent, formatPrice } from '@aliquot/core/format';
import { MARKET_NAMES, currencyOf } from '@aliquot/core/instruments';
import { timeIn } from '../../../server/market/calendar/market-time.js';
import { toInstant } from '../../../server/platform/clock.js';
import { pick, seedOf } from '../noise.js';
import { changeBetween } from './company.js';

/** Ids repeat after so many days, so that each story replaces an old one and the table stays small. */
export const NEWS_DAYS = 14;

const WEEKDAYS = [0, 1, 2, 3, 4];
const SAMPLE_NOTE =
  'This sample story was written from simulated prices. It says nothing about any real company or market.';

function moved(change, [down, up] = ['falls', 'rises']) {
  return change.eq(0)
    ? 'is unchanged'
    : `${change.gt(0) ? up : down} ${formatPercent(change.abs())}`;
}

function closeText(tape, date) {
  const price = formatPrice(tape.closeOn(date));
  return tape.listing.type === 'index' ? price : `${currencyOf(tape.listing)} ${price}`;
}

const closesText = (tape, from, to) =>
  `${tape.listing.name} closed at ${closeText(tape, to)} in simulated trading on ${formatDate(to)}, against ${closeText(tape, from)} on ${formatDate(from)}.`;

function marketStory({ home, date, dayBefore }, index, moves) {
  const risen = moves.filter(({ change }) => change.gt(0)).length;
  const change = changeBetween(index, dayBefore, date);
  const named = (move) =>
    `${move.tape.listing.name} (${formatPercent(move.change, { signed: true })})`;
  return {
    name: `${home}-close`,
    symbols: [index.listing.symbol],
    headline: `${index.listing.name} ${moved(change)}, with ${risen} of ${moves.length} stocks higher`,
    summary: closesText(index, dayBefore, date),
    detail: `${named(moves[0])} did best on the day, and ${named(moves.at(-1))} worst.`,
  };
}

function moverStory({ home, date, dayBefore, close }, { tape, change }, verb) {
  return {
    name: `${home}-${verb}`,
    symbols: [tape.listing.symbol],
    headline: `${tape.listing.name} ${moved(change)} to ${verb} ${MARKET_NAMES[home]} stocks`,
    summary: closesText(tape, dayBefore, date),
    detail: `${formatCompact(tape.volumeAt(close))} shares changed hands.`,
  };
}

function weekStory({ date, weekBefore }, tape, index) {
  const { symbol, name } = tape.listing;
  const indexChange = formatPercent(changeBetween(index, weekBefore, date), { signed: true });
  return {
    name: `${symbol.replace('.', '-')}-week`,
    symbols: [symbol],
    headline: `${name} ${moved(changeBetween(tape, weekBefore, date), ['loses', 'gains'])} over the week`,
    summary: closesText(tape, weekBefore, date),
    detail: `The ${index.listing.name} moved ${indexChange} over the same days.`,
  };
}

/** A market's stories for a day that has closed. Each listing has one on its own day of the week. */
export function storiesOn({ calendar, timeline }, tapes, date) {
  const { home } = tapes[0].listing;
  const day = {
    home,
    date,
    close: timeline.momentOn(date, 1),
    dayBefore: timeline.dayBefore(home, date),
    weekBefore: timeline.dayBefore(home, addDays(date, -6)),
  };
  const index = tapes.find(({ listing }) => listing.type === 'index');
  const moves = tapes
    .filter(({ listing }) => listing.type === 'stock')
    .map((tape) => ({ tape, change: changeBetween(tape, day.dayBefore, date) }))
    .sort((a, b) => b.change.cmp(a.change));
  const isDue = ({ listing }) =>
    listing.type !== 'index' &&
    pick(WEEKDAYS, seedOf(listing.symbol), 0) === day.close.dayNumber % 7;
  const closeMs = calendar.dayOf(home, date)?.close ?? timeIn(home, date, '16:00');

  return [
    marketStory(day, index, moves),
    moverStory(day, moves[0], 'lead'),
    moverStory(day, moves.at(-1), 'trail'),
    ...tapes.filter(isDue).map((tape) => weekStory(day, tape, index)),
  ].map(({ name, detail, ...story }, rank) => ({
    ...story,
    id: `sample-${name}-${day.close.dayNumber % NEWS_DAYS}`,
    body: `${detail}\n\n${SAMPLE_NOTE}`,
    url: null,
    source: 'Aliquot sandbox',
    publishedAt: toInstant(closeMs - rank),
    isSample: true,
  }));
}
