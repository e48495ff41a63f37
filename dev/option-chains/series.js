// Which contracts the sandbox lists on a date, with their underlying at a price.
import { addDays, weekdayOf } from '@aliquot/core/dates';
import { titleOf } from '@aliquot/core/instruments';
import { STRIKE_LIMIT } from '@aliquot/core/options/splits';
import { optionSymbol } from '@aliquot/core/symbols';
import { InstrumentRow } from '../../server/market/shapes.js';

const WEEKLIES = 5;
const WEEKS_OF_MONTHLIES = 27;
const STRIKES_EACH_SIDE = { weekly: 12, monthly: 20 };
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

export function strikesAround(spot, cycle) {
  const step =
    STRIKE_STEPS.findLast((size) => size <= spot * WIDEST_STEP_OF_PRICE) ?? STRIKE_STEPS[0];
  const reach = STRIKES_EACH_SIDE[cycle];
  const lowest = Math.round(spot / step) - reach;
  return Array.from({ length: 2 * reach + 1 }, (_, place) => (lowest + place) * step)
    .filter((strike) => strike > 0 && strike < STRIKE_LIMIT)
    .map(String);
}

/** The terms of each contract: `{symbol, underlying, expiry, strike, right}`. */
export function contractsOn(underlying, { calendar, today, spot }) {
  return expiriesFrom(calendar, today).flatMap(({ expiry, cycle }) =>
    strikesAround(spot, cycle).flatMap((strike) =>
      ['call', 'put'].map((right) => {
        const terms = { underlying, expiry, strike, right };
        return { symbol: optionSymbol(terms), ...terms };
      }),
    ),
  );
}

export const instrumentOf = (terms, pennyProgram) =>
  InstrumentRow.parse({
    ...terms,
    market: 'US',
    type: 'option',
    name: titleOf({ ...terms, type: 'option' }),
    lotSize: 1,
    pennyProgram,
  });
