import { formatDate } from '@aliquot/core/dates';
import { formatCount, formatPercent } from '@aliquot/core/format';
import { daysOf, isWithin } from '../../language/periods.js';
import { askedFirst, noData, openPage, source, tableCard } from '../findings.js';
import { daysAway, fullDate, listOf, movement, nameOf, signedPercent } from '../wording.js';
import { symbolsInScope } from './scope.js';

const earningsSource = (event) =>
  source(event.isSample ? 'Sample earnings calendar' : 'Earnings calendar');

export const nextReportFact = (instrument, { reportDate }, view) =>
  `${nameOf(instrument)} next reports earnings on ${fullDate(reportDate)}, ${daysAway(view.today(instrument.market), reportDate)}.`;

function pastFacts({ symbol }, { past, averageMovePct }, text) {
  const [last, ...earlier] = past;
  const moved = (events) => events.filter(({ movePct }) => movePct !== null);
  const earlierMoves = moved(earlier).map(
    (each) => `${signedPercent(each.movePct)} on ${formatDate(each.reportDate)}`,
  );
  return askedFirst(text, [
    [
      null,
      last &&
        `${symbol} last reported on ${formatDate(last.reportDate)}${last.movePct === null ? '' : `, and the price then moved ${movement(last.movePct)}`}.`,
    ],
    [
      /average|usual|typical|normal|tend|a lot|wild|big\b/,
      moved(past).length > 1 &&
        `Over its last ${formatCount(moved(past).length, 'report')}, ${symbol} moved ${formatPercent(averageMovePct)} on average, up or down.`,
    ],
    [
      /before|biggest|worst|best/,
      earlierMoves.length > 0 && `After earlier reports, ${symbol} moved ${listOf(earlierMoves)}.`,
    ],
  ]);
}

const extrasOf = (instrument, { next, past }) => ({
  sources: [earningsSource(next ?? past[0])],
  cards: [
    tableCard('Moves after earnings', ['Reported', 'Move'], past, (each) => [
      formatDate(each.reportDate),
      signedPercent(each.movePct),
    ]),
  ],
  actions: [openPage(instrument)],
});

export async function nextEarningsOf(instrument, { text }, view) {
  const earnings = await view.earnings(instrument.symbol);
  const past = pastFacts(instrument, earnings, text).slice(0, 2);
  if (!earnings.next) {
    return {
      outcome: 'unsure',
      facts: [`I have no coming earnings date for ${nameOf(instrument)}.`, ...past],
    };
  }
  return {
    ...extrasOf(instrument, earnings),
    facts: [nextReportFact(instrument, earnings.next, view), ...past],
    followUps: [`How has ${instrument.symbol} moved after earnings?`],
  };
}

export async function earningsMovesOf(instrument, { text }, view) {
  const earnings = await view.earnings(instrument.symbol);
  const next = earnings.next && nextReportFact(instrument, earnings.next, view);
  if (earnings.past.length === 0) {
    return {
      outcome: 'unsure',
      facts: [`I have no past earnings of ${nameOf(instrument)}.`, next],
    };
  }
  return {
    ...extrasOf(instrument, earnings),
    facts: [...pastFacts(instrument, earnings, text), next, 'Past moves do not tell the next one.'],
    followUps: [`What are the key figures of ${instrument.symbol}?`],
  };
}

export async function earningsCalendar(step, view) {
  const { symbols, among } = await symbolsInScope(step, view);
  const asked = daysOf(step, view.today(step.markets?.[0]), 'coming');
  const days = asked?.coming ?? asked;
  const coming = (await Promise.all(symbols.map(view.earnings)))
    .flatMap(({ next }) => next ?? [])
    .sort((a, b) => a.reportDate.localeCompare(b.reportDate));
  if (coming.length === 0) return noData(`I have no coming earnings dates among ${among}.`);

  const due = coming.filter(({ reportDate }) => !days || isWithin(days, reportDate));
  const told = ({ symbol, reportDate }) =>
    `${nameOf(view.instrumentOf(symbol))} on ${formatDate(reportDate)}`;
  return {
    facts: [
      due.length > 0
        ? `Reporting ${days?.label ?? 'next'} among ${among}: ${listOf(due.map(told), 6)}.`
        : `None of ${among} reports ${days.label}. The next is ${told(coming[0])}.`,
    ],
    sources: [earningsSource(coming[0])],
    cards: [
      tableCard('Coming earnings', ['Symbol', 'Date'], due, (each) => [
        each.symbol,
        formatDate(each.reportDate),
      ]),
    ],
    followUps: [`How has ${coming[0].symbol} moved after earnings?`],
  };
}
