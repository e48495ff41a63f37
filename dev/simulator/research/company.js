import { addDays, formatDate } from '@aliquot/core/dates';
import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { QUARTER_DAYS, exDividendDayOf, reportDayOf } from '../price-path.js';

const PAST_REPORTS = 8;
const PAST_DIVIDENDS = 4;
const DAYS_TO_PAY = 14;

const hasReports = ({ type, greyMarketDate }) => type === 'stock' && !greyMarketDate;
const perShare = (amount) => (amount ? roundHalfUp(amount, amount < 1 ? 4 : 2).toString() : null);

export const keyFiguresOf = (listing) => ({
  symbol: listing.symbol,
  sector: listing.type === 'stock' ? listing.sector : null,
  about: listing.greyMarketDate ? 'An invented company, for trying the grey market.' : null,
  sharesOutstanding: listing.shares ? String(listing.shares) : null,
  eps: perShare(listing.earningsPerShare),
  dividendPerShare: perShare(listing.dividendPerShare),
  isSample: true,
});

/** The next date after `closedDate` that is this day of a quarter, and so many before it. */
function quarterlyDates(timeline, { home, closedDate, quarterDay, pastCount }) {
  const daysSince = (timeline.momentOn(closedDate, 0).dayNumber - quarterDay) % QUARTER_DAYS;
  return Array.from({ length: pastCount + 1 }, (_, back) =>
    timeline.dayFrom(home, addDays(closedDate, (1 - back) * QUARTER_DAYS - daysSince)),
  );
}

/** The change in percent from one day's close to another's. */
export const changeBetween = (tape, from, to) =>
  roundHalfUp(percentChange(tape.closeOn(from), tape.closeOn(to)), 2);

/** A company reports before the open, so each move is that day's change. */
export function earningsOf(timeline, tape, closedDate) {
  const { symbol, home } = tape.listing;
  if (!hasReports(tape.listing)) return [];
  const terms = {
    home,
    closedDate,
    quarterDay: reportDayOf(tape.listing),
    pastCount: PAST_REPORTS,
  };
  return quarterlyDates(timeline, terms).map((reportDate) => {
    const upcoming = reportDate > closedDate;
    const move = changeBetween(tape, timeline.dayBefore(home, reportDate), reportDate);
    return {
      symbol,
      reportDate,
      upcoming,
      movePct: upcoming ? null : String(move),
      isSample: true,
    };
  });
}

export function filingOf(home, { symbol, reportDate }) {
  const isAnnual = reportDate.slice(5) < '04';
  const usForm = isAnnual ? '10-K' : '10-Q';
  return {
    id: `sample-${reportDate}`,
    symbol,
    form: home === 'US' ? usForm : 'Results',
    title: isAnnual ? 'Annual report' : 'Quarterly report',
    summary: `A sample for the simulated report of ${formatDate(reportDate)}. The company did not file it.`,
    url: null,
    filedOn: reportDate,
    isSample: true,
  };
}

export function dividendsOf(timeline, listing, closedDate) {
  const { symbol, home, dividendPerShare } = listing;
  if (!dividendPerShare) return [];
  const terms = {
    home,
    closedDate,
    quarterDay: exDividendDayOf(listing),
    pastCount: PAST_DIVIDENDS,
  };
  return quarterlyDates(timeline, terms).map((exDate) => ({
    id: 'sample',
    symbol,
    kind: 'dividend',
    exDate,
    payDate: timeline.dayFrom(home, addDays(exDate, DAYS_TO_PAY)),
    amount: perShare(dividendPerShare / 4),
  }));
}
