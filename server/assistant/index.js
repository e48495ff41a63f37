import { SettingsError } from '../platform/settings.js';
import { createBriefs } from './brief/service.js';
import { AiQuestion } from './models.js';
import { createAnswering } from './questions/answering.js';
import { createIntake } from './questions/intake.js';
import { createQuestions } from './questions/service.js';
import { briefRoutes, questionRoutes } from './routes.js';
import { createSuggestions } from './suggestions.js';

export { settings } from './settings.js';
export const models = { AiQuestion };

const BUILT_IN_DEADLINE_MS = 60_000;

/** Built-in answers take this server's time, so they go in turn. A model's take another's. */
function paceOf({ AI_BASE_URL, AI_TIMEOUT_SECONDS }) {
  if (!AI_BASE_URL) return { perJob: 8, concurrency: 1, deadlineMs: BUILT_IN_DEADLINE_MS };
  return {
    perJob: 1,
    concurrency: 4,
    deadlineMs: BUILT_IN_DEADLINE_MS + AI_TIMEOUT_SECONDS * 1000,
  };
}

export function create(context) {
  const { db, auth, settings } = context;
  if (Boolean(settings.AI_BASE_URL) !== Boolean(settings.AI_MODEL)) {
    throw new SettingsError('AI_BASE_URL and AI_MODEL must be set together');
  }

  // Loaded with the first question, to keep it off the start-up path.
  let engine = null;
  const loadEngine = () =>
    (engine ??= import('./engine.js')
      .then(({ createEngine }) => createEngine(context))
      .catch((error) => {
        engine = null;
        throw error;
      }));

  const answer = async (row) => (await loadEngine()).answer(row);
  const scheduleAnswers = createAnswering(context, answer, paceOf(settings));
  const questions = createQuestions(context, createIntake(context, scheduleAnswers));
  const briefs = createBriefs(context);
  auth.onClose((userId, transaction) =>
    db.models.AiQuestion.destroy({ where: { userId }, transaction }),
  );

  return {
    service: { questions, briefs },
    routes: [...questionRoutes(questions, createSuggestions(context)), ...briefRoutes(briefs)],
    resync: async () => (await engine)?.resync(),
  };
}
