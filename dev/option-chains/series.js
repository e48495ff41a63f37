// Which contracts the sandbox lists on a date, with their underlying at a price.
import { addDays, weekdayOf } from '@aliquot/core/dates';
import { STRIKE_LIMIT } from '@aliquot/core/options/splits';

const WEEKLIES = 5;
const WEEKS_OF_MONTHLIES = 27;
const STRIKE_STEPS = [0.5, 1, 2.5, 5, 10, 25, 50, 100, 250, 500, 1000];
const WIDEST_STEP_OF_PRICE = 0.018;

const isThirdOfMonth = (friday) => Math.ceil(Number(friday.slice(8)) / 7) === 3;

/** `[{expiry, cycle}]`. A Friday that is a holiday gives way to the trading day before it. */
export function expiriesFrom(calendar, today) {
  let firstFriday = today;
  while (weekdayOf(firstFriday) !== 'Fri') firstFriday = addDays(firstFriday, 1);

  return Array.from({ length: WEEKS_OF_MONTHLIES }, (_, week) => addDays(firstFriday, week * 7))
    .filter((friday, week) => week < WEEKLIES || isThirdOfMonth(friday))
    .filter((friday) => calendar.knows('US', friday))
    .map((friday) => ({
      expiry: calendar.isTradingDay('US', friday) ? friday : addDays(friday, -1),
      cycle: isThirdOfMonth(friday) ? 'monthly' : 'weekly',
    }))
    .filter(({ expiry }) => expiry >= today);
}

/** The strike nearest to `spot`, and `reach` more on each side. */
export function strikesAround(spot, reach) {
  const step =
    STRIKE_STEPS.findLast((size) => size <= spot * WIDEST_STEP_OF_PRICE) ?? STRIKE_STEPS[0];
  const lowest = Math.round(spot / step) - reach;
  return Array.from({ length: 2 * reach + 1 }, (_, place) => (lowest + place) * step)
    .filter((strike) => strike > 0 && strike < STRIKE_LIMIT)
    .map(String);
}
