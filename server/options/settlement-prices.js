import { addDays } from '@aliquot/core/dates';
import { priceOrNull } from '@aliquot/core/quotes';

const LOOK_BACK_DAYS = 366;

/** Gives `fix(expiry, underlyings)`: a Map of the prices that they settle at, where one is known. */
export function createSettlementPrices({ db, market, research }) {
  const { SettlementPrice } = db.models;

  /** After an outage the held quote may be of a later day, or of one long before. */
  async function lastRegularPrice(symbol, expiry) {
    const quote = market.quotes.get(symbol);
    if (quote?.tradeDate === expiry && quote.open) return quote.regularLast;

    const range = { from: addDays(expiry, -LOOK_BACK_DAYS), to: expiry };
    const candle = (await research.flushAndReadCandles(symbol, range)).at(-1);
    if (!quote || candle?.date === expiry) return candle?.close;
    if (quote.tradeDate > expiry) {
      const isDayAfter = quote.tradeDate === market.calendar.addTradingDays('US', expiry, 1);
      return (isDayAfter && quote.prevClose) || candle?.close;
    }
    if (candle?.date > quote.tradeDate) return candle.close;
    return quote.regularLast ?? priceOrNull(quote.prevClose) ?? candle?.close;
  }

  return async (expiry, underlyings) => {
    const rows = [];
    for (const underlying of [...underlyings].sort()) {
      const price =
        market.instruments.get(underlying) && (await lastRegularPrice(underlying, expiry));
      if (price) rows.push({ expiry, underlying, price });
    }
    const fixed = await db.write(async (transaction) => {
      await SettlementPrice.bulkCreate(rows, { ignoreDuplicates: true, transaction });
      return db.find(SettlementPrice, { where: { expiry }, transaction });
    });
    return new Map(fixed.map(({ underlying, price }) => [underlying, price]));
  };
}
