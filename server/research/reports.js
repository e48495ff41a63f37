import { daysBetween } from '@aliquot/core/dates';
import { dec, roundHalfUp, sum } from '@aliquot/core/decimal';
import { dateIn } from '../market/calendar/market-time.js';
import { lastOfEach, saveInSlices, writeInSlices } from '../market/slices.js';

const PAST_REPORTS_SHOWN = 8;
const FILINGS_SHOWN = 20;
// Reports are a quarter apart, so two dates within half of one are the same report, moved.
const SAME_REPORT_DAYS = 45;

/** The mean size of the moves, up or down. */
function averageMove(events) {
  const sizes = events.flatMap(({ movePct }) => (movePct === null ? [] : dec(movePct).abs()));
  return sizes.length > 0 ? roundHalfUp(sum(sizes).div(sizes.length), 2).toString() : null;
}

const isSameReport = (a, b) =>
  a.symbol === b.symbol && Math.abs(daysBetween(a.reportDate, b.reportDate)) <= SAME_REPORT_DAYS;

/** What companies report: their earnings dates and their filings. */
export function createReports({ db, clock, market: { instruments } }) {
  const { EarningsEvent, Filing } = db.models;
  const listedOnly = (rows) =>
    rows
      .filter(({ symbol }) => instruments.get(symbol))
      .map((row) => ({ isSample: false, ...row }));

  async function writeEarnings(events, transaction) {
    const where = { symbol: [...new Set(events.map(({ symbol }) => symbol))], upcoming: true };
    const expected = await db.find(EarningsEvent, { where, transaction });
    const moved = expected.filter((old) => events.some((event) => isSameReport(old, event)));
    await db.removeAll(EarningsEvent, moved, transaction);
    await db.saveAll(EarningsEvent, events, transaction);
  }

  return {
    async saveEarnings(rows) {
      const kept = listedOnly(rows);
      const events = lastOfEach(kept, ({ symbol, reportDate }) => `${symbol} ${reportDate}`);
      await writeInSlices(db, events, writeEarnings);
      return kept.length;
    },

    async saveFilings(rows) {
      const kept = listedOnly(rows);
      const filings = lastOfEach(kept, ({ symbol, id }) => `${symbol} ${id}`);
      await saveInSlices(db, Filing, filings);
      return kept.length;
    },

    /** `{next, past, averageMovePct}`, with the past reports newest first. */
    async earnings(symbol) {
      const today = dateIn(instruments.require(symbol).market, clock.now());
      const order = [['reportDate', 'DESC']];
      const events = await db.find(EarningsEvent, { where: { symbol }, order });
      const next = events.findLast(({ upcoming, reportDate }) => upcoming && reportDate >= today);
      const past = events.filter(({ upcoming }) => !upcoming).slice(0, PAST_REPORTS_SHOWN);
      return { next: next ?? null, past, averageMovePct: averageMove(past) };
    },

    filings(symbol) {
      const where = { symbol: instruments.require(symbol).symbol };
      return db.find(Filing, { where, order: [['filedOn', 'DESC'], 'id'], limit: FILINGS_SHOWN });
    },
  };
}
