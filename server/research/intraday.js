import { rescaled, widened } from '@aliquot/core/candles';
import { addDays } from '@aliquot/core/dates';
import { Op } from 'sequelize';
import { dateIn } from '../market/calendar/market-time.js';
import { lastOfEach, writeInSlices } from '../market/slices.js';
import { toInstant } from '../platform/clock.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAYS_KEPT = 5;
const PRUNED_AT_ONCE = 1000;

export const hourOf = (ms) => ms - (ms % HOUR_MS);

// In memory an hour is `{symbol, market, date, hourMs, candles}`, and each candle has its `atMs`.
function rowOf({ hourMs, candles, ...hour }) {
  const pack = ({ atMs, open, high, low, close, volume }) => [
    (atMs - hourMs) / MINUTE_MS,
    open,
    high,
    low,
    close,
    volume,
  ];
  return { ...hour, hour: toInstant(hourMs), candles: candles.map(pack) };
}

function hourFrom({ symbol, market, date, hour, candles }) {
  const hourMs = Date.parse(hour);
  const unpack = ([minute, open, high, low, close, volume]) => ({
    atMs: hourMs + minute * MINUTE_MS,
    open,
    high,
    low,
    close,
    volume,
  });
  return { symbol, market, date, hourMs, candles: candles.map(unpack) };
}

/** The stored five-minute candles of the last five trading days. */
export function createIntraday({ db, clock, market: { calendar, instruments } }) {
  const model = db.models.IntradayHour;
  const find = async (where, transaction) =>
    (await db.find(model, { where, order: ['symbol', 'hour'], transaction })).map(hourFrom);
  const write = (hours, transaction) => db.saveAll(model, hours.map(rowOf), transaction);

  function saveHours(hours) {
    const distinct = lastOfEach(hours, ({ symbol, hourMs }) => `${symbol} ${hourMs}`);
    return writeInSlices(db, distinct, write);
  }

  /** The earliest of the last `count` trading days that have opened. */
  function firstOfLastDays(market, count = DAYS_KEPT) {
    let date = addDays(dateIn(market, clock.now()), 1);
    for (let days = 0; days < count && calendar.knows(market, addDays(date, -1));) {
      date = addDays(date, -1);
      if (calendar.dayOf(market, date)?.open <= clock.now()) days += 1;
    }
    return date;
  }

  return {
    find,
    saveHours,
    firstOfLastDays,

    /** Gathers a symbol's `[{at, open, high, low, close, volume}]` into hours. */
    hoursOf(symbol, candles) {
      const { market } = instruments.require(symbol);
      const hours = new Map();
      for (const { at, ...candle } of lastOfEach(candles, ({ at }) => toInstant(at))) {
        const atMs = Date.parse(at);
        const hourMs = hourOf(atMs);
        if (!hours.has(hourMs)) {
          hours.set(hourMs, { symbol, market, date: dateIn(market, hourMs), hourMs, candles: [] });
        }
        hours.get(hourMs).candles.push(widened({ atMs, ...candle }));
      }
      return [...hours.values()];
    },

    async rescale(symbol, split, transaction) {
      const hours = await find({ symbol, date: { [Op.lt]: split.exDate } }, transaction);
      for (const hour of hours) hour.candles = hour.candles.map((each) => rescaled(each, split));
      await write(hours, transaction);
    },

    async prune(market) {
      const where = { market, date: { [Op.lt]: firstOfLastDays(market) } };
      const options = { attributes: ['symbol', 'hour'], where, limit: PRUNED_AT_ONCE };
      for (let old; (old = await db.find(model, options)).length > 0;) {
        await db.write((transaction) => db.removeAll(model, old, transaction));
      }
    },
  };
}
