import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { compose } from './compose.js';
import { topicOf } from './plan/planner.js';
import { TOOLS } from './tools/index.js';
import { accountView, marketView } from './tools/view.js';
import { loadUnderstanding } from './understanding.js';

// Orders go first, but a steady stream of them must not starve the questions.
const MAX_YIELD_MS = 100;

/** The pipeline: question, plan, read-only tools, facts, answer, check. */
export async function createEngine(context) {
  const { db, books, auth, settings } = context;
  const { planner, content, learnNames, resync } = await loadUnderstanding(context);
  const model =
    settings.AI_BASE_URL && (await import('./model/index.js')).createModel(context, content);

  /** A question that names no account reads the customer's only one, and never guesses among two. */
  async function viewFor({ userId, accountId }) {
    const user = await auth.users.get(userId);
    const owned = accountId
      ? [{ id: accountId }]
      : await db.find(db.models.Account, { where: { userId } });
    const account = owned.length === 1 ? accountView(context, user, owned[0].id) : undefined;
    return { ...marketView(context), explainers: content.explainers, account };
  }

  /** "Tomorrow" is read again once the market is known, if its date is another. */
  function plan({ question, symbol }, topic, view) {
    const asked = { symbol, topic, today: view.today() };
    const steps = planner.plan(question, asked);
    const [{ symbols, markets }] = steps;
    const today = view.today(markets?.[0] ?? view.instrumentOf(symbols[0])?.market);
    return today === asked.today ? steps : planner.plan(question, { ...asked, today });
  }

  async function topicBefore({ parentId }, view) {
    const parent =
      parentId && (await db.findOne(db.models.AiQuestion, { where: { id: parentId } }));
    if (parent?.status !== 'generating') return parent?.topic;
    return topicOf(plan(parent, await topicBefore(parent, view), view).at(-1));
  }

  async function findAndWrite(steps, view) {
    const findings = await Promise.all(steps.map((step) => TOOLS[step.intent](step, view)));
    return { ...compose(steps, findings, content), topic: topicOf(steps.at(-1)) };
  }

  /** The model plans what the classifier could not, and may reword an answer. It overrules no refusal. */
  async function withModel(row, topic, steps, view) {
    const session = model.begin(row.question);
    const asked = { symbol: row.symbol, topic, today: view.today() };
    const calls = await session.plan(steps, asked);
    const draft = await findAndWrite(
      (calls && planner.adopt(calls, row.question, asked)) ?? steps,
      view,
    );
    const text = draft.outcome === 'answered' && (await session.write(draft.text));
    return text ? { ...draft, text, writer: 'model' } : draft;
  }

  return {
    resync,

    /** Gives the fields that answer a question's row. */
    async answer(row) {
      await learnNames();
      const view = await viewFor(row);
      const before = await topicBefore(row, view);
      await nextTurn();
      if (books.isBusy()) await Promise.race([books.settle(), sleep(MAX_YIELD_MS)]);

      const steps = plan(row, before, view);
      const written = await (model
        ? withModel(row, before, steps, view)
        : findAndWrite(steps, view));
      const { text, outcome, topic, ...extras } = written;
      const answer = [text, extras.reading].filter(Boolean).join('\n\n');
      return { answer, outcome, topic, extras: { writer: 'built_in', ...extras } };
    },
  };
}
