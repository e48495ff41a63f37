import { higher, lower } from '@aliquot/core/candles';
import { addDays } from '@aliquot/core/dates';
import { dec, roundHalfUp } from '@aliquot/core/decimal';
import { priceOrNull } from '@aliquot/core/quotes';
import { valuationAt } from '@aliquot/core/ratios';
import { dateIn } from '../market/calendar/market-time.js';
import { lastOfEach, writeInSlices } from '../market/slices.js';

const YEAR_DAYS = 52 * 7;
const AVERAGE_VOLUME_DAYS = 30;
const UNKNOWN = {
  sector: null,
  about: null,
  sharesOutstanding: null,
  eps: null,
  dividendPerShare: null,
  isSample: false,
};

function yearFigures(candles, today) {
  const extreme = (name, pick) =>
    candles.length > 0 ? candles.map((candle) => candle[name]).reduce(pick) : null;
  const recent = candles.filter(({ date }) => date < today).slice(-AVERAGE_VOLUME_DAYS);
  const traded = recent.reduce((total, { volume }) => total + volume, 0);
  return {
    yearHigh: extreme('high', higher),
    yearLow: extreme('low', lower),
    averageVolume: traded > 0 ? Math.round(traded / recent.length) : null,
  };
}

/** Each company's reported figures, held in memory and kept current through the bus topic `figures`. */
export function createFigures({ db, bus, clock, market: { instruments, quotes } }, { daily }) {
  const bySymbol = new Map();
  const remember = (rows) => rows.forEach((row) => bySymbol.set(row.symbol, row));
  const reported = (symbol) => bySymbol.get(symbol) ?? UNKNOWN;
  bus.subscribe('figures', remember);

  async function write(rows, transaction) {
    await db.saveAll(db.models.KeyFigures, rows, transaction);
    transaction.afterCommit(() => bus.publish('figures', rows));
  }

  return {
    reported,
    load: async () => remember(await db.find(db.models.KeyFigures)),

    async keyFigures(symbol) {
      const instrument = instruments.require(symbol);
      const today = dateIn(instrument.market, clock.now());
      const candles = await daily.untilNow(instrument, addDays(today, -YEAR_DAYS));
      // Today alone is no year's range.
      const year = yearFigures(candles[0]?.date < today ? candles : [], today);
      const price = priceOrNull(quotes.get(symbol)?.last);
      return { ...reported(symbol), symbol, ...valuationAt(price, reported(symbol)), ...year };
    },

    async save(rows) {
      const known = rows.filter(({ symbol }) => instruments.get(symbol));
      const whole = known.map((row) => ({ ...UNKNOWN, ...row }));
      await writeInSlices(
        db,
        lastOfEach(whole, ({ symbol }) => symbol),
        write,
      );
      return known.length;
    },

    /** Restates the figures that count shares, so that a split changes no ratio. */
    async rescale(symbol, { from, to }, transaction) {
      const row = bySymbol.get(symbol);
      if (!row) return;
      const scale = (value, times, over) =>
        value && roundHalfUp(dec(value).times(times).div(over), 6).toString();
      const restated = {
        sharesOutstanding: scale(row.sharesOutstanding, to, from),
        eps: scale(row.eps, from, to),
        dividendPerShare: scale(row.dividendPerShare, from, to),
      };
      await write([{ ...row, ...restated }], transaction);
    },
  };
}
