import { formatDate } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { formatAmount, formatPrice } from '@aliquot/core/format';
import { between, lookBackOf, trailing, whole } from '../../language/periods.js';
import { chartCard, indicesOf, noData, openPage, openScreen, tableCard } from '../findings.js';
import {
  capitalised,
  largestFirst,
  listOf,
  movement,
  nameOf,
  priceIn,
  signedPercent,
} from '../wording.js';
import { candlesWithin, historySource } from './history.js';
import { dayChangeOf, priceFact, pricedQuote, quoteOf } from './quote.js';

const PRICES_ONLY = 'Returns count price changes only, without dividends.';

const usualPeriods = (today) => [
  whole('this year', today, 'year'),
  trailing(today, 1, 'month'),
  trailing(today, 1, 'year'),
];

/** `{from, to, startPrice, endPrice, returnPct}`, or null without the history. */
async function returnOf(view, instrument, { label, base, last }) {
  if (label !== 'today') return view.performance(instrument.symbol, { from: base, to: last });
  const quote = pricedQuote(view, instrument);
  const returnPct = dayChangeOf(quote);
  return (
    returnPct && {
      to: quote.tradeDate,
      startPrice: quote.prevClose,
      endPrice: quote.last,
      returnPct,
    }
  );
}

/** "It is up 3.00% this year and …", for the periods that have a history. */
export async function returnsFact(
  instrument,
  view,
  periods = usualPeriods(view.today(instrument.market)),
) {
  const results = await Promise.all(periods.map((period) => returnOf(view, instrument, period)));
  const moves = results.map(
    (each, index) => each && `${movement(each.returnPct)} ${periods[index].label}`,
  );
  return moves.some(Boolean) && `${instrument.symbol} is ${listOf(moves)}.`;
}

async function withoutHistory(instrument, period, view) {
  const today = view.today(instrument.market);
  const [first] = await candlesWithin(view, instrument, period);
  const since = first && (await returnsFact(instrument, view, [between(first.date, today, today)]));
  const lack = `I do not have the prices to work out the return of ${nameOf(instrument)} ${period.label}.`;
  return { ...noData(lack), facts: [lack, since] };
}

export async function performanceOf(instrument, step, view) {
  const today = view.today(instrument.market);
  const period = lookBackOf(step, today);
  if (period?.label === 'today') return quoteOf(instrument, step, view);
  const shown = period ?? trailing(today, 1, 'year');
  const candles = await candlesWithin(view, instrument, { ...shown, first: shown.base });
  const extras = {
    sources: [historySource(candles.at(-1)?.date)],
    cards: [chartCard(`${instrument.symbol} ${shown.label}`, candles)],
    actions: [openPage(instrument)],
    followUps: [
      `What is the 52-week range of ${instrument.symbol}?`,
      `Any news on ${instrument.symbol}?`,
    ],
  };
  if (!period) {
    const [quote, returns] = [pricedQuote(view, instrument), await returnsFact(instrument, view)];
    if (!returns) return quoteOf(instrument, step, view);
    return {
      ...extras,
      facts: [returns, quote && priceFact(instrument, quote, view), PRICES_ONLY],
    };
  }

  const result = await returnOf(view, instrument, period);
  if (!result && period.other)
    return performanceOf(instrument, { ...step, period: period.other }, view);
  if (!result) return withoutHistory(instrument, period, view);
  const { from, to, startPrice, endPrice, returnPct } = result;
  const change = formatPrice(dec(endPrice).minus(startPrice).abs());
  return {
    ...extras,
    facts: [
      `${nameOf(instrument)} ${period.last < today ? 'was' : 'is'} ${movement(returnPct)} (${change}) ${period.label}, from ${priceIn(instrument, startPrice)} on ${formatDate(from)} to ${formatPrice(endPrice)} on ${formatDate(to)}.`,
      period.other && (await returnsFact(instrument, view, [period.other])),
      PRICES_ONLY,
    ],
  };
}

async function rankedOver(view, instruments, period) {
  const results = await Promise.all(instruments.map((each) => returnOf(view, each, period)));
  const known = results.flatMap((result, index) =>
    result ? { ...result, instrument: instruments[index] } : [],
  );
  return { period, rows: largestFirst(known, ({ returnPct }) => returnPct) };
}

function standingsFact({ period, rows }, nameEach) {
  const moves = rows.map(
    ({ instrument, returnPct }) => `${nameEach(instrument)} ${movement(returnPct)}`,
  );
  return `${capitalised(period.label)}: ${moves.join(', ')}.`;
}

function verdictFact({ period, rows }, text) {
  const asksWorst =
    /\b(worse|worst|weak|lag|underperform|(fell|lost|down|drop\w*) (more|further|the most))/.test(
      text,
    );
  const [one, next] = asksWorst ? rows.toReversed() : rows;
  const gap = dec(one.returnPct).minus(next.returnPct).abs();
  if (gap.eq(0)) return `They are level ${period.label}.`;
  const [two, several] = asksWorst ? ['worse', 'worst'] : ['better', 'best'];
  return `${nameOf(one.instrument)} did ${rows.length > 2 ? several : two} ${period.label}, by ${formatAmount(gap)} percentage points.`;
}

export async function compare(step, view) {
  const instruments = step.symbols.map(view.instrumentOf);
  if (instruments.length === 1) {
    const [index] = /\b(market|index|benchmark)\b/.test(step.text)
      ? indicesOf(instruments[0].market, view)
      : [];
    if (!index)
      return noData(
        `What should I compare ${nameOf(instruments[0])} with? Name another listed stock or fund.`,
      );
    instruments.push(index);
  }
  const today = view.today(instruments[0].market);
  const asked = lookBackOf(step, today);
  const periods = asked
    ? [asked, asked.other].filter(Boolean)
    : [...usualPeriods(today), { label: 'today' }];
  const all = await Promise.all(periods.map((period) => rankedOver(view, instruments, period)));
  const [main, ...others] = all.filter(({ rows }) => rows.length === instruments.length);
  if (!main) {
    const lacking = instruments.filter(
      (each) => !all[0].rows.some((row) => row.instrument === each),
    );
    return noData(
      `I do not have the prices of ${listOf(lacking.map(nameOf))} ${periods[0].label}, so I cannot compare.`,
    );
  }
  const symbols = instruments.map(({ symbol }) => symbol);
  return {
    facts: [
      `${verdictFact(main, step.text)} ${standingsFact(main, symbols.length > 3 ? ({ symbol }) => symbol : nameOf)}`,
      ...others.map((each) => standingsFact(each, ({ symbol }) => symbol)),
      `${PRICES_ONLY} Each is in its own currency.`,
    ],
    sources: [historySource(main.rows[0].to)],
    cards: [
      tableCard(
        capitalised(main.period.label),
        ['Symbol', 'From', 'To', 'Return'],
        main.rows,
        (row) => [
          row.instrument.symbol,
          formatPrice(row.startPrice),
          formatPrice(row.endPrice),
          signedPercent(row.returnPct),
        ],
      ),
    ],
    actions: [openScreen('Chart them together', 'Compare', { symbols })],
    followUps: [`What are the key figures of ${listOf(symbols)}?`],
  };
}
