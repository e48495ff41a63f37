import { dec } from '@aliquot/core/decimal';
import { formatCompact } from '@aliquot/core/format';
import { MARKET_NAMES } from '@aliquot/core/instruments';
import { noData, openScreen, source, tableCard } from '../findings.js';
import { capitalised, largestFirst, listOf, nameOf } from '../wording.js';
import { describeMarketCap } from './company.js';
import { MEASURES, criteriaIn } from './screen-criteria.js';

const MOST_SCREENED = 200;
const ASKS_RANKING = /\b(most|least|rank|top|highest|lowest|best|worst)\b/;
const CURRENCY_MARKETS = { USD: 'US', HKD: 'HK', SGD: 'SG' };

function boundLabel({ name, least, most }) {
  const { label, unit = '' } = MEASURES[name];
  const ends = [
    least && `at least ${formatCompact(least)}${unit}`,
    most && `at most ${formatCompact(most)}${unit}`,
  ];
  return `${label} ${listOf(ends)}`;
}

/** The screener has no price, sector word or flag, so those narrow what it gives. */
function rowsFor({ bounds, sort, isAscending, type, tests }, market, view) {
  const limits = bounds.flatMap(({ name, least, most }) => [
    [`min${capitalised(name)}`, least],
    [`max${capitalised(name)}`, most],
  ]);
  const order = sort && sort !== 'price' ? { sort, order: isAscending ? 'asc' : 'desc' } : {};
  const given = Object.fromEntries(limits.filter(([, value]) => value));
  const screened = view.screen({ ...given, ...order, market, type, limit: MOST_SCREENED });
  const inPriceRange = ({ last }) =>
    bounds.every(
      ({ name, least = last, most = last }) =>
        name !== 'price' || (dec(last).gte(least) && dec(last).lte(most)),
    );
  const rows = screened.filter(
    (row) =>
      inPriceRange(row) &&
      tests.every(({ test }) => test(row)) &&
      MEASURES[sort ?? 'price'].tell(row),
  );
  const byPrice = () => largestFirst(rows, ({ last }) => dec(last).times(isAscending ? -1 : 1));
  return { rows: sort === 'price' ? byPrice() : rows, isCut: screened.length === MOST_SCREENED };
}

export function screen({ text, markets = [], money, count = 6 }, view) {
  const criteria = criteriaIn(text);
  const { bounds, sort, isAscending, type, tests } = criteria;
  // Prices in different currencies cannot be ranked together.
  const usual = sort === 'price' ? CURRENCY_MARKETS[money?.currency ?? 'USD'] : undefined;
  const market = /\bgrey\b|\bipos?\b/.test(text) ? 'HK_GREY' : (markets[0] ?? usual);
  const { rows, isCut } = rowsFor(criteria, market, view);

  const { label, tell } = MEASURES[sort ?? 'price'];
  const terms = [
    ...bounds.map(boundLabel),
    ...tests.map((test) => test.label),
    sort && `${isAscending ? 'lowest' : 'highest'} ${label} first`,
  ].filter(Boolean);
  const wanted = `${MARKET_NAMES[market] ?? 'All'} ${type ? 'ETFs' : 'listings'}${terms.length > 0 ? ` (${terms.join(', ')})` : ''}`;
  const actions = [openScreen('Open the screener', 'Screener')];
  if (!sort && ASKS_RANKING.test(text)) {
    return noData(
      'I can rank by market cap, P/E, dividend yield, day change, turnover or price. Which do you mean?',
      { actions },
    );
  }
  if (rows.length === 0) {
    const hasFigures =
      rowsFor({ ...criteria, bounds: [], tests: [] }, market, view).rows.length > 0;
    return hasFigures
      ? { facts: [`${wanted}: none matches.`], actions }
      : noData('I do not have the figures to run that screen.', { actions });
  }
  return {
    facts: [
      `${wanted}: ${listOf(
        rows.map((row) => `${nameOf(row)} at ${tell(row)}`),
        Number(count) || 1,
      )}.`,
      sort === 'marketValueUsd' && describeMarketCap(rows[0]),
      isCut && `I looked at the first ${MOST_SCREENED} only.`,
      'A screen is a filter, not a recommendation.',
    ],
    sources: [source('Screener', view.now)],
    cards: [
      tableCard('Matches', ['Symbol', capitalised(label)], rows, (row) => [row.symbol, tell(row)]),
    ],
    actions,
    followUps: [`What are the key figures of ${rows[0].symbol}?`],
  };
}
