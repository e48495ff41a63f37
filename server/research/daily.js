import { dayCandleOf, rescaled, widened } from '@aliquot/core/candles';
import { addDays } from '@aliquot/core/dates';
import { returnOver } from '@aliquot/core/returns';
import { Op, QueryTypes } from 'sequelize';
import { dateIn } from '../market/calendar/market-time.js';
import { lastOfEach, writeInSlices } from '../market/slices.js';
import { createCloses } from './closes.js';

// A close from further back than this says nothing of the price on a period's first day.
export const LONGEST_GAP_DAYS = 14;

// A history comes as one text: the drivers take several times longer to hand over its thousands of cells.
const HISTORY = `SELECT string_agg(concat_ws(' ', "date", "open", high, low, "close", volume), ',' ORDER BY "date")
  AS days FROM daily_candles WHERE symbol = $1 AND "date" BETWEEN $2 AND $3`;

function candleFrom(text) {
  const [date, open, high, low, close, volume] = text.split(' ');
  return { date, open, high, low, close, volume: Number(volume) };
}

/** One candle for each instrument and trading day. */
export function createDaily(context) {
  const { db, clock, market } = context;
  const model = db.models.DailyCandle;
  const closes = createCloses(context);

  async function stored(symbol, { from = '1900-01-01', to = '2999-12-31' } = {}) {
    const options = { bind: [symbol, from, to], type: QueryTypes.SELECT };
    const [{ days }] = await db.sequelize.query(HISTORY, options);
    return days?.split(',').map(candleFrom) ?? [];
  }

  /** The stored candles from a date on, and after them the day that is still trading. */
  async function untilNow({ symbol, market: marketName }, from) {
    const candles = await stored(symbol, { from, to: dateIn(marketName, clock.now()) });
    const live = dayCandleOf(market.quotes.held(symbol));
    if (!live || live.date < from || live.date < candles.at(-1)?.date) return candles;
    if (live.date !== candles.at(-1)?.date) return [...candles, live];
    return live.date > lastClosedDate(marketName) ? candles.with(-1, live) : candles;
  }

  function lastClosedDate(marketName) {
    const today = dateIn(marketName, clock.now());
    const isToCome = market.calendar.dayOf(marketName, today)?.close > clock.now();
    return isToCome ? addDays(today, -1) : today;
  }

  return {
    stored,
    untilNow,
    load: closes.load,

    /** The price return from the close on `from` to the close on `to`, or to the live price. */
    async performance(symbol, period) {
      const from = addDays(period.from, -LONGEST_GAP_DAYS);
      return returnOver(await untilNow(market.instruments.require(symbol), from), period);
    },

    /** Adds or replaces the feed's candles, and gives how many it kept. */
    async save(symbol, rows) {
      const instrument = market.instruments.get(symbol);
      if (!instrument) return 0;
      const closedDate = lastClosedDate(instrument.market);
      const rowOf = (row) => widened({ ...row, symbol, isOfficial: row.date <= closedDate });
      const priced = rows.filter(({ close }) => close);
      const days = lastOfEach(priced, ({ date }) => date);
      await writeInSlices(db, days, async (slice, transaction) => {
        await db.saveAll(model, slice.map(rowOf), transaction);
        if (slice.at(-1) === days.at(-1)) await closes.announce(symbol, transaction);
      });
      return priced.length;
    },

    /** Stores candles that were built from quotes, except where the feed has sent the official one. */
    saveBuilt(candles) {
      const keyOf = ({ symbol, date }) => `${symbol} ${date}`;
      const rowOf = (candle) => ({ ...candle, isOfficial: false });
      return writeInSlices(db, lastOfEach(candles, keyOf), async (slice, transaction) => {
        const valuesOf = (name) => [...new Set(slice.map((row) => row[name]))];
        const where = { symbol: valuesOf('symbol'), date: valuesOf('date'), isOfficial: true };
        const official = new Set((await db.find(model, { where, transaction })).map(keyOf));
        const built = slice.filter((row) => !official.has(keyOf(row)));
        await db.saveAll(model, built.map(rowOf), transaction);
      });
    },

    async rescale(symbol, split, transaction) {
      const where = { symbol, date: { [Op.lt]: split.exDate } };
      const before = await db.find(model, { where, transaction });
      const after = before.map((candle) => rescaled(candle, split));
      await db.saveAll(model, after, transaction);
      await closes.announce(symbol, transaction);
    },
  };
}
