import { createActivity } from './activity.js';
import { createHistory, nextSnapshotAfter } from './history.js';
import { ClosedPosition, ValueSnapshot } from './models.js';
import { portfolioRoutes } from './routes.js';
import { createSummaries } from './summary.js';

export const models = { ClosedPosition, ValueSnapshot };

export function create(context) {
  const { db, accounts, jobs } = context;
  const summaries = createSummaries(context);
  const activity = createActivity(context);
  const history = createHistory(context, { summaries, activity });

  jobs.repeat('portfolio.snapshot', nextSnapshotAfter, history.closeDay);
  accounts.onReset(async (accountId, transaction) => {
    for (const name of Object.keys(models)) {
      await db.models[name].destroy({ where: { accountId }, transaction });
    }
  });

  return {
    service: { summary: summaries.summary, activity: activity.list, history: history.list },
    routes: portfolioRoutes(context, { summaries, history, activity }),
  };
}
