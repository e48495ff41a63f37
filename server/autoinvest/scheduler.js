import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { PLANS_DUE_JOB, createRunner, pausePlan } from './runner.js';

const PLANS_AT_ONCE = 2000;
// In case the server that waits for a first quote stops.
const LOOK_AGAIN_MS = 5 * 60_000;

const needsOf = ({ id }) => ({ needs: [['Plan', id]] });

/** Runs plans as they fall due. Each decision reads its plan under the account's lock, so none runs twice. */
export function createScheduler(context, schedule) {
  const { db, books, jobs, bus, clock, log } = context;
  const { Plan, User } = db.models;
  const run = createRunner(context, schedule);
  const unpriced = new Set();
  let waking;

  const activePlans = (where, limit) =>
    db.find(Plan, {
      attributes: ['id', 'accountId', 'userId'],
      where: { ...where, status: 'active' },
      order: ['id'],
      limit,
    });

  async function runSome(plans, dueBy) {
    const where = { id: plans.map(({ userId }) => userId) };
    const owners = await db.find(User, { attributes: ['id', 'mode', 'kycState'], where });
    const users = new Map(owners.map((user) => [user.id, user]));
    const runIfDue = (book, { id, userId }) => {
      const plan = book.find('Plan', id);
      if (plan?.status !== 'active' || plan.nextRunAt > dueBy) return false;
      const isWaiting = run(book, users.get(userId), plan);
      if (isWaiting) unpriced.add(plan.symbol);
      return isWaiting;
    };
    return (await books.runEach(plans, runIfDue, needsOf)).includes(true);
  }

  /** Oldest plan first, which is the one that gets the cash when there is not enough for all. */
  async function runDueBy(dueBy) {
    const dueAfter = (id) =>
      activePlans({ nextRunAt: { [Op.lte]: dueBy }, id: { [Op.gt]: id } }, PLANS_AT_ONCE);
    let isAnyWaiting = false;
    for (let some = await dueAfter(''); some.length > 0; some = await dueAfter(some.at(-1).id)) {
      if (await runSome(some, dueBy)) isAnyWaiting = true;
    }
    if (!isAnyWaiting) return;
    const again = {
      kind: PLANS_DUE_JOB,
      key: 'again',
      runAt: toInstant(clock.now() + LOOK_AGAIN_MS),
    };
    await db.write((transaction) => jobs.schedule([again], transaction));
  }

  function onQuotes(quotes) {
    if (unpriced.size === 0 || !quotes.some(({ symbol }) => unpriced.has(symbol))) return;
    unpriced.clear();
    waking = Promise.resolve(waking)
      .then(() => runDueBy(toInstant(clock.now())))
      .catch((error) => log.error({ err: error }, 'Plans did not run. They wait for their job'));
  }

  // After the expiries and corporate actions of the same instant, which free cash and change prices.
  jobs.define(PLANS_DUE_JOB, (_payload, { runAt }) => runDueBy(runAt), { rank: 50 });
  bus.subscribe('quotes', onQuotes);

  return {
    settle: () => waking,

    async pauseAllIn(symbol, reason) {
      const pauseIfActive = (book, { id }) => {
        const plan = book.find('Plan', id);
        if (plan?.status === 'active') pausePlan(book, plan, reason);
      };
      await books.runEach(await activePlans({ symbol }), pauseIfActive, needsOf);
    },
  };
}
