import { dec } from '@aliquot/core/decimal';
import { checkPlanAmount, checkPlanInstrument, checkStartDate } from '@aliquot/core/plans';
import { dateIn } from '../market/calendar/market-time.js';
import { againstRule, forbidden } from '../platform/refusal.js';
import { lockOf } from '../trading/terms.js';

function enforce(problem) {
  if (problem) throw againstRule(problem);
}

/** What a plan becomes with some changes. A new plan is one that has only an identity so far. */
export function createTerms({ market, trading }, schedule) {
  /** A plan keeps its next run until its dates change or it resumes. Time gone by is never bought back. */
  function timed(before, changes, nowMs) {
    const plan = { ...before, ...changes };
    if (plan.startDate !== before.startDate) {
      enforce(checkStartDate(plan.startDate, dateIn('US', nowMs)));
      plan.startDate = schedule.startFrom(plan.startDate, nowMs);
    }
    const isMoved = ['startDate', 'frequency', 'status'].some(
      (name) => plan[name] !== before[name],
    );
    return isMoved ? { ...plan, ...schedule.upcoming(plan, nowMs) } : plan;
  }

  function checked(book, user, before, changes) {
    const { symbol, amountUsd, status } = { ...before, ...changes };
    if (status === 'active') {
      const lock = lockOf(trading.venues, book.account, user);
      if (lock) throw forbidden(lock.code, lock.message);
      enforce(checkPlanInstrument(market.instruments.require(symbol)));
    }
    enforce(checkPlanAmount(amountUsd));
    return timed(before, { ...changes, amountUsd: dec(amountUsd).toFixed(2) }, book.nowMs);
  }

  return { timed, checked };
}
