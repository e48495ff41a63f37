// The rules of auto-invest plans that need no calendar.
import { addDays, daysBetween } from './dates.js';
import { dec } from './decimal.js';
import { formatQty } from './format.js';
import { isFractionable, titleOf } from './instruments.js';
import { problem } from './orders/checks/problem.js';
import { checkUsdAmount } from './orders/checks/quantity.js';

const MOST_USD = '1000000';
export const FURTHEST_START_DAYS = 366;

export const FREQUENCY_LABELS = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' };

export function checkPlanInstrument(instrument) {
  const refuse = (why) => problem('not_eligible', 'symbol', `${titleOf(instrument)} ${why}`);
  if (instrument.delisted) return refuse('has stopped trading');
  if (!instrument.autoInvestEligible || !isFractionable(instrument)) {
    return refuse('is not available for auto-invest');
  }
}

export function checkPlanAmount(amountUsd) {
  if (dec(amountUsd).lte(MOST_USD)) return checkUsdAmount(amountUsd, 'amountUsd');
  return problem('above_maximum', 'amountUsd', `Maximum USD ${formatQty(MOST_USD)}`, [MOST_USD]);
}

export function checkStartDate(startDate, today) {
  if (daysBetween(today, startDate) <= FURTHEST_START_DAYS) return;
  return problem('too_far', 'startDate', 'Choose a start date within a year');
}

const monthsIn = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** The same day so many months on, or the last day of a shorter month. */
function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const ms = Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0));
  return new Date(ms).toISOString().slice(0, 10);
}

/**
 * A plan's first due date on or after a date. Each counts from the start date, so neither a holiday
 * nor a short month moves a later one. For a daily plan, the caller passes over closed days.
 */
export function dueDateFrom({ startDate, frequency }, date) {
  if (date <= startDate) return startDate;
  if (frequency === 'daily') return date;
  if (frequency === 'weekly') {
    return addDays(startDate, Math.ceil(daysBetween(startDate, date) / 7) * 7);
  }
  const months = monthsIn(date) - monthsIn(startDate);
  const inThatMonth = addMonths(startDate, months);
  return inThatMonth >= date ? inThatMonth : addMonths(startDate, months + 1);
}

/** The order that each run places. */
export const ticketOf = ({ accountId, symbol, amountUsd }) => ({
  accountId,
  symbol,
  side: 'buy',
  orderType: 'market',
  qty: null,
  notionalUsd: dec(amountUsd).toString(),
  limitPrice: null,
  stopPrice: null,
  displayQty: null,
  session: 'regular',
  tif: 'day',
});
