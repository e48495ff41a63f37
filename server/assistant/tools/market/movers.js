import { formatNumber, formatPrice } from '@aliquot/core/format';
import {
  askedFirst,
  marketName,
  marketsOf,
  noData,
  openTab,
  source,
  tableCard,
} from '../findings.js';
import { largestFirst, listOf, movement, nameOf, signedPercent } from '../wording.js';

const ASKS_LOSERS =
  /los|down|fall|fell|drop|worst|declin|tank|\bred\b|lag|hit|weak|sink|crash|dump|bleed/;
const ASKS_ACTIVE = /active|traded|volume|trading|trending|turnover|popular|busiest/;

export const movesTable = (title, rows) =>
  tableCard(title, ['Symbol', 'Price', 'Change'], rows, (row) => [
    row.symbol,
    formatPrice(row.last),
    signedPercent(row.changePct),
  ]);

export function movers(step, view) {
  const { text, period, dates, count = 3 } = step;
  if (dates || (period && period.label !== 'today')) {
    return noData(
      'I can rank a whole market only by its latest day. For a longer time, name the stocks to compare.',
      {
        followUps: ["What are today's top movers?"],
      },
    );
  }
  const markets = marketsOf(step, view);
  const lists = markets.map(view.movers);
  const all = (name) =>
    lists
      .flatMap((list) => list[name])
      .filter(({ type }) => type === 'etf' || !/\betfs?\b/.test(text));
  const gainers = largestFirst(all('gainers'), ({ changePct }) => changePct);
  const losers = largestFirst(all('losers'), ({ changePct }) => changePct).reverse();
  const active = /volume/.test(text)
    ? largestFirst(all('active'), ({ volume }) => volume)
    : all('active');

  const where = markets.length === 1 ? `in the ${marketName(markets[0])}` : 'across the markets';
  const moved = (row) => `${nameOf(row)} ${movement(row.changePct)}`;
  const told = (title, rows, tell) =>
    rows.length > 0 && `${title} ${where}: ${listOf(rows.slice(0, Number(count) || 1).map(tell))}.`;
  if (gainers.length + losers.length + active.length === 0)
    return noData(`I have no price moves ${where} yet.`);

  const shown = (ASKS_ACTIVE.test(text) && active) || (ASKS_LOSERS.test(text) ? losers : gainers);
  return {
    facts: askedFirst(text, [
      [/gain|winner/, told('The top gainers', gainers, moved) || `Nothing is up ${where}.`],
      [ASKS_LOSERS, told('The biggest losers', losers, moved) || `Nothing is down ${where}.`],
      [
        ASKS_ACTIVE,
        ASKS_ACTIVE.test(text) &&
          told(
            'The most traded',
            active,
            (row) => `${nameOf(row)} with ${formatNumber(row.volume)} shares`,
          ),
      ],
    ]),
    sources: [source('Latest quotes', view.now)],
    cards: [movesTable('Movers', shown.slice(0, Math.max(count, 5)))],
    actions: [openTab('Open Markets', 'Markets')],
    followUps: shown.slice(0, 1).map(({ symbol }) => `What is going on with ${symbol}?`),
  };
}
