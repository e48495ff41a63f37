import { isWeekend } from '@aliquot/core/dates';

const ALWAYS = '1900-01-01';

// Continuous trading only, in each market's own time. Auctions fill nothing.
// prettier-ignore
export const HOURS = [
  {
    market: 'US', from: ALWAYS,
    full: { regular: [['09:30', '16:00']], extended: [['04:00', '20:00']], overnight: [['eve 20:00', '20:00']] },
    half: { regular: [['09:30', '13:00']], extended: [['04:00', '17:00']], overnight: [['eve 20:00', '17:00']] },
  },
  {
    market: 'HK', from: ALWAYS,
    full: { regular: [['09:30', '12:00'], ['13:00', '16:00']] },
    half: { regular: [['09:30', '12:00']] },
  },
  {
    market: 'HK_GREY', from: ALWAYS,
    full: { regular: [['16:15', '18:30']] },
    half: { regular: [['14:15', '16:30']] },
  },
  {
    market: 'SG', from: ALWAYS,
    full: { regular: [['09:00', '12:00'], ['13:00', '17:00']] },
    half: { regular: [['09:00', '12:00']] },
  },
];

/**
 * The exchanges' own hours. `years` is `{market: {year: {holidays, halfDays}}}`, by date and name.
 * `hours` are oldest first.
 */
export function exchangeSchedule(years, hours = HOURS) {
  const yearOf = (market, date) => years[market === 'HK_GREY' ? 'HK' : market][date.slice(0, 4)];
  return {
    knows: (market, date) => yearOf(market, date) !== undefined,

    occasionOn(market, date) {
      const year = yearOf(market, date);
      return year?.holidays[date] ?? year?.halfDays[date] ?? null;
    },

    hoursOn(market, date) {
      const year = yearOf(market, date);
      if (!year || isWeekend(date) || year.holidays[date]) return null;
      const inForce = hours.findLast((row) => row.market === market && row.from <= date);
      return year.halfDays[date] ? inForce.half : inForce.full;
    },
  };
}
