import { Plan, PlanRun } from './models.js';
import { createPlans } from './plans.js';
import { planRoutes } from './routes.js';
import { createSchedule } from './schedule.js';
import { createScheduler } from './scheduler.js';

export const models = { Plan, PlanRun };

export function create(context) {
  const { auth, market, accounts, corporate } = context;
  const schedule = createSchedule(market.calendar);
  const scheduler = createScheduler(context, schedule);
  const plans = createPlans(context, schedule);

  accounts.onReset((accountId, transaction) => plans.erase({ accountId }, transaction));
  auth.onClose((userId, transaction) => plans.erase({ userId }, transaction));
  corporate.onAction(async ({ kind, symbol }) => {
    if (kind === 'delisting') await scheduler.pauseAllIn(symbol, `${symbol} has been delisted`);
  });

  return {
    service: plans,
    routes: planRoutes(plans),
    settle: scheduler.settle,
    stop: scheduler.settle,
  };
}
