import { addDays } from '@aliquot/core/dates';
import { TZDate, tzOffset } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { LRUCache } from 'lru-cache';

const HOUR_MS = 3_600_000;

const TIME_ZONES = {
  US: 'America/New_York',
  SG: 'Asia/Singapore',
  HK: 'Asia/Hong_Kong',
  HK_GREY: 'Asia/Hong_Kong',
};

/** Remembers the latest answers of `compute(market, key)`: every order and quote asks about time. */
export function memoByMarket(compute) {
  const cacheOf = (market) =>
    new LRUCache({ max: 4000, memoMethod: (key) => compute(market, key) });
  const caches = new Map(Object.keys(TIME_ZONES).map((market) => [market, cacheOf(market)]));
  return (market, key) => caches.get(market).memo(key);
}

// These zones' dates change only on the hour.
const dateInHour = memoByMarket((market, hour) => {
  const offsetMs = tzOffset(TIME_ZONES[market], new Date(hour * HOUR_MS)) * 60_000;
  return new Date(hour * HOUR_MS + offsetMs).toISOString().slice(0, 10);
});

/** The date in a market at a time in milliseconds. */
export const dateIn = (market, ms) => dateInHour(market, Math.floor(ms / HOUR_MS));

/** The time in milliseconds of "09:30", "24:00" or "eve 20:00" on a market's date. */
export function timeIn(market, date, time) {
  if (time.startsWith('eve ')) return timeIn(market, addDays(date, -1), time.slice(4));
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, TIME_ZONES[market]).getTime();
}

/** A time as an instant with the market's offset, from which the app reads the market's wall time. */
export const instantIn = (market, ms) => formatISO(new TZDate(ms, TIME_ZONES[market]));
