import { toInstant } from '../../platform/clock.js';
import { findPage } from '../../platform/http/paging.js';
import { newId } from '../../platform/ids.js';
import { conflict, notFound } from '../../platform/refusal.js';
import { presentQuestion } from './present.js';

const UNANSWERED = { status: 'generating', answer: null, outcome: null, extras: null, topic: null };

/** What a customer does with questions. */
export function createQuestions({ db, accounts, market, clock }, accept) {
  const { AiQuestion } = db.models;

  async function findOwn(user, id) {
    const row = await db.findOne(AiQuestion, { where: { id, userId: user.id } });
    if (!row) throw notFound('Question');
    return row;
  }

  return {
    async ask(user, { question, accountId = null, symbol = null, parentId = null }, idempotency) {
      if (accountId) await accounts.owned(user, accountId);
      if (symbol) market.instruments.require(symbol);
      if (parentId) await findOwn(user, parentId);
      const asked = { id: newId(), userId: user.id, accountId, symbol, parentId, question };
      const row = { ...asked, ...UNANSWERED, createdAt: toInstant(clock.now()) };
      return accept({ row, idempotency });
    },

    async retry(user, id) {
      const row = await findOwn(user, id);
      if (row.status === 'done') throw conflict('answered', 'This question is already answered');
      if (row.status === 'generating') return presentQuestion(row);
      return accept({ row: { ...row, ...UNANSWERED } });
    },

    get: async (user, id) => presentQuestion(await findOwn(user, id)),

    async list(user, { accountId, ...page }) {
      if (accountId) await accounts.owned(user, accountId);
      const where = { userId: user.id, ...(accountId && { accountId }) };
      return (await findPage(db, AiQuestion, where, page)).map(presentQuestion);
    },
  };
}
