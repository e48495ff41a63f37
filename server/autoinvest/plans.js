import { dateIn, instantIn } from '../market/calendar/market-time.js';
import { Page, findPage } from '../platform/http/paging.js';
import { newId } from '../platform/ids.js';
import { againstRule, notFound } from '../platform/refusal.js';
import { createPresenter } from './present.js';
import { savePlan } from './runner.js';
import { createTerms } from './terms.js';

const MOST_PLANS = 100;
const RUNS_PREVIEWED = 3;

/** What a customer does with plans. Each change is a command, so it never races with a run. */
export function createPlans(context, schedule) {
  const { db, books, accounts, clock } = context;
  const { Plan, PlanRun } = db.models;
  const present = createPresenter(context, schedule);
  const terms = createTerms(context, schedule);

  async function findOwn(user, id) {
    const plan = await db.findOne(Plan, { where: { id, userId: user.id } });
    if (!plan) throw notFound('Plan');
    return plan;
  }

  async function erase(where, transaction) {
    const ids = (await db.find(Plan, { where, transaction })).map(({ id }) => id);
    await PlanRun.destroy({ where: { planId: ids }, transaction });
    await Plan.destroy({ where: { id: ids }, transaction });
  }

  async function page(user, { accountId, ...paging }) {
    await accounts.owned(user, accountId);
    const { rows, cursor } = await findPage(db, Plan, { accountId }, paging);
    return new Page(await present.plans(rows), cursor);
  }

  return {
    erase,
    page,
    list: async (user, accountId) => (await page(user, { accountId, limit: MOST_PLANS })).rows,
    get: async (user, id) => present.plan(await findOwn(user, id)),

    async create(user, fields, idempotency) {
      const { accountId } = fields;
      const count = await Plan.count({ where: { accountId } });
      const add = (book) => {
        const message = `An account can have ${MOST_PLANS} plans. Delete one first`;
        if (count >= MOST_PLANS) throw againstRule({ code: 'too_many_plans', message });
        const identity = { id: newId(), userId: user.id, lastRunId: null, createdAt: book.now };
        return savePlan(book, terms.checked(book, user, identity, { ...fields, status: 'active' }));
      };
      return present.plan(await books.run(accountId, add, { userId: user.id, idempotency }));
    },

    async change(user, id, changes) {
      const { accountId } = await findOwn(user, id);
      const change = (book) => {
        const before = book.find('Plan', id);
        if (!before) throw notFound('Plan');
        return savePlan(book, terms.checked(book, user, before, changes));
      };
      const options = { userId: user.id, needs: [['Plan', id]] };
      return present.plan(await books.run(accountId, change, options));
    },

    async remove(user, id) {
      const { accountId } = await findOwn(user, id);
      const prepare = (_account, transaction) => erase({ id }, transaction);
      await books.run(accountId, () => {}, { userId: user.id, prepare });
    },

    async runs(user, planId, paging) {
      await findOwn(user, planId);
      const { rows, cursor } = await findPage(db, PlanRun, { planId }, paging);
      return new Page(await present.runs(rows), cursor);
    },

    /** The next runs of a new plan, or of an old one with these dates. */
    async preview(user, { planId, frequency, startDate = dateIn('US', clock.now()) }) {
      const dates = { frequency, startDate };
      const plan = terms.timed(planId ? await findOwn(user, planId) : {}, dates, clock.now());
      const runs = [schedule.upcoming(plan, clock.now())];
      while (runs.length < RUNS_PREVIEWED) runs.push(schedule.after(plan, runs.at(-1).dueDate));
      return runs.map(({ dueDate, nextRunAt }) => ({
        dueDate,
        runAt: instantIn('US', Date.parse(nextRunAt)),
      }));
    },
  };
}
