import {
  INTRADAY_CANDLE_MS,
  addTrade,
  candleAt,
  dayCandleOf,
  rescaled,
} from '@aliquot/core/candles';
import { MARKETS, isOption } from '@aliquot/core/instruments';
import pLimit from 'p-limit';
import { Op } from 'sequelize';
import { dateIn } from '../market/calendar/market-time.js';
import { regularWindowAt } from '../market/next-quote.js';
import { lastOfEach } from '../market/slices.js';
import { toInstant } from '../platform/clock.js';
import { hourOf } from './intraday.js';

/** A quote's volume counts the whole day so far. */
function volumeSince(previous, quote) {
  if (!previous) return 0;
  const before = previous.tradeDate === quote.tradeDate ? previous.volume : 0;
  return Math.max(quote.volume - before, 0);
}

/** Things to be written. One that changes while it is being written, or fails to be, waits again. */
function createBacklog(write) {
  let waiting = new Set();
  let writing = new Set();
  return {
    add: (item) => waiting.add(item),
    all: () => [...writing, ...waiting],
    async flush() {
      [writing, waiting] = [new Set([...writing, ...waiting]), new Set()];
      await write([...writing]);
      writing.clear();
    },
  };
}

/**
 * Builds candles from quotes. Every server hears every quote and holds each instrument's current hour
 * in memory, so a quote costs no query, and any of them may store what all of them have built.
 */
export function createRecorder({ bus, clock, market }, { intraday, daily }) {
  const { instruments, quotes, calendar } = market;
  const previousQuotes = new Map();
  const currentHours = new Map();
  const changedHours = createBacklog(intraday.saveHours);
  const endedDays = createBacklog(daily.saveBuilt);
  const endDay = (quote) => endedDays.add({ symbol: quote.symbol, ...dayCandleOf(quote) });
  const inTurn = pLimit(1);

  function recordTrade({ symbol, market: marketName }, quote, volume) {
    const tradedMs = Date.parse(quote.asOf);
    const window = regularWindowAt(calendar, marketName, quote.tradeDate, tradedMs);
    if (!window) return;
    // The closing price belongs to the last candle, and begins no new one.
    const ms = Math.min(tradedMs, window.close - 1);
    const [hourMs, atMs] = [hourOf(ms), ms - (ms % INTRADAY_CANDLE_MS)];

    let hour = currentHours.get(symbol);
    if (hour?.candles.at(-1).atMs > atMs) return;
    if (hour?.hourMs !== hourMs) {
      hour = { symbol, market: marketName, date: quote.tradeDate, hourMs, candles: [] };
      currentHours.set(symbol, hour);
    }
    const latest = hour.candles.at(-1);
    if (latest?.atMs === atMs) addTrade(latest, quote.regularLast, volume);
    else hour.candles.push({ atMs, ...candleAt(quote.regularLast, volume) });
    changedHours.add(hour);
  }

  function record(quote) {
    const instrument = instruments.get(quote.symbol);
    if (!instrument || isOption(instrument)) return;
    const previous = previousQuotes.get(quote.symbol);
    if (previous?.sequence > quote.sequence) return;
    previousQuotes.set(quote.symbol, quote);
    if (previous?.open && previous.tradeDate < quote.tradeDate) endDay(previous);
    if (quote.open) recordTrade(instrument, quote, volumeSince(previous, quote));
  }

  const hoursInMemory = (symbol) =>
    [...new Set([...changedHours.all(), currentHours.get(symbol)])].filter(
      (hour) => hour?.symbol === symbol,
    );

  /** Takes up a symbol's backfilled hours. Of the candles built here in them, only later ones stay. */
  function takeUp(hours) {
    const latest = hours.at(-1);
    for (const built of hoursInMemory(latest.symbol)) {
      const candles = hours.find(({ hourMs }) => hourMs === built.hourMs)?.candles;
      if (!candles) continue;
      built.candles = [
        ...candles,
        ...built.candles.filter(({ atMs }) => atMs > candles.at(-1).atMs),
      ];
      changedHours.add(built);
    }
    if (!(currentHours.get(latest.symbol)?.hourMs >= latest.hourMs))
      currentHours.set(latest.symbol, latest);
  }

  function rescale({ symbol, split }) {
    if (previousQuotes.get(symbol)?.tradeDate < split.exDate) previousQuotes.delete(symbol);
    for (const day of endedDays.all()) {
      if (day.symbol === symbol && day.date < split.exDate)
        Object.assign(day, rescaled(day, split));
    }
    for (const hour of hoursInMemory(symbol).filter(({ date }) => date < split.exDate)) {
      hour.candles = hour.candles.map((candle) => rescaled(candle, split));
    }
  }

  bus.subscribe('quotes', (batch) => batch.forEach(record));
  bus.subscribe('intraday', takeUp);
  bus.subscribe('candles.rescaled', rescale);

  return {
    /** Has the day that this quote ends stored with the next `save`. */
    endDay,
    save: () => inTurn(() => endedDays.flush().then(changedHours.flush)),

    /** Some symbols' hours from a date on, stored or not, by symbol and then oldest first. */
    async hoursSince(symbols, from) {
      const wanted = new Set(symbols);
      const unsaved = changedHours.all().filter(({ symbol }) => wanted.has(symbol));
      const stored = await intraday.find({ symbol: symbols, date: { [Op.gte]: from } });
      const hours = [...stored, ...unsaved.filter(({ date }) => date >= from)];
      return lastOfEach(hours, ({ symbol, hourMs }) => `${symbol} ${hourMs}`);
    },

    /** Stores candles from before the feed's quotes began, replacing each hour that they touch. */
    async backfill(symbol, rows) {
      const candles = rows.filter(({ at }) => Date.parse(at) <= clock.now());
      if (!instruments.get(symbol) || candles.length === 0) return 0;
      const hours = intraday.hoursOf(symbol, candles);
      await intraday.saveHours(hours);
      bus.publish('intraday', hours);
      return candles.length;
    },

    async load() {
      for (const { symbol } of instruments.listed())
        previousQuotes.set(symbol, quotes.held(symbol));
      const hour = toInstant(hourOf(clock.now()));
      const date = MARKETS.map((name) => dateIn(name, clock.now()));
      for (const stored of await intraday.find({ market: MARKETS, date, hour })) {
        currentHours.set(stored.symbol, stored);
      }
    },
  };
}
