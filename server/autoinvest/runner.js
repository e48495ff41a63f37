import { dec } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { checkPlanInstrument, ticketOf } from '@aliquot/core/plans';
import { notifyOwner } from '../notifications/notify.js';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { Refusal } from '../platform/refusal.js';
import { pauseNotice, skipNotice } from './notices.js';

export const PLANS_DUE_JOB = 'plans.due';

const DAY_LOST = 'Trading was not available that day';
// These last only until the next quote, so the run waits for it.
const PASSING_REFUSALS = ['no_quote', 'corporate_action'];

/** Stores a plan, and makes sure that a job will look at it when it is next due. */
export function savePlan(book, plan) {
  const { status, nextRunAt } = plan;
  if (status === 'active') book.schedule({ kind: PLANS_DUE_JOB, key: nextRunAt, runAt: nextRunAt });
  return book.save('Plan', plan);
}

export function pausePlan(book, plan, reason) {
  savePlan(book, { ...plan, status: 'paused' });
  notifyOwner(book, pauseNotice(plan, reason));
}

/** Gives `run(book, user, plan)`, the decision on a plan that is due. It is true while the plan lacks a price. */
export function createRunner({ market, trading }, schedule) {
  /** Records the due date, and gives the plan at its next one. */
  function record(book, plan, { orderId = null, reason = null }) {
    const { id: planId, dueDate, amountUsd } = plan;
    const run = { id: newId(), planId, dueDate, amountUsd, orderId, reason, at: book.now };
    book.save('PlanRun', run);
    return { ...plan, ...schedule.after(plan, dueDate), lastRunId: run.id };
  }

  const isLost = (plan, nowMs) => !(schedule.hoursOf(plan)?.close > nowMs);

  /** A run that is still in time is left to its own job, which follows all that fell due before it. */
  function passOverLostDays(book, before) {
    let [plan, runs] = [before, 0];
    for (; plan.nextRunAt <= book.now && isLost(plan, book.nowMs); runs += 1) {
      plan = record(book, plan, { reason: DAY_LOST });
    }
    notifyOwner(book, skipNotice(savePlan(book, plan), DAY_LOST, runs));
  }

  function tryOrder(book, user, plan) {
    const undo = book.savepoint();
    try {
      return { order: trading.desk.place(book, user, ticketOf(plan), 'auto_invest') };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      undo();
      return { refusal: error };
    }
  }

  function shortfallOf(book, { rejectReason, notionalUsd, fee }) {
    const needed = formatMoney(dec(notionalUsd).plus(fee), 'USD');
    const available = formatMoney(book.cash('USD').available, 'USD');
    return `${rejectReason}: it needed ${needed} with the fee, and you had ${available}`;
  }

  function buy(book, user, plan) {
    const { order, refusal } = tryOrder(book, user, plan);
    if (PASSING_REFUSALS.includes(refusal?.code)) return true;
    savePlan(book, record(book, plan, { orderId: order?.id, reason: refusal?.message }));
    const reason = order?.status === 'rejected' ? shortfallOf(book, order) : refusal?.message;
    if (reason) notifyOwner(book, skipNotice(plan, reason));
  }

  return (book, user, plan) => {
    const ineligible = checkPlanInstrument(market.instruments.get(plan.symbol));
    if (ineligible) return pausePlan(book, plan, ineligible.message);
    if (isLost(plan, book.nowMs)) return passOverLostDays(book, plan);

    const { open } = schedule.hoursOf(plan);
    if (open <= book.nowMs) return buy(book, user, plan);
    // The calendar has gained a holiday since this run was timed.
    savePlan(book, { ...plan, nextRunAt: toInstant(open) });
  };
}
