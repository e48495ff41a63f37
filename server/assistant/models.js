import { instant, json, key, optional, reference, text } from '../platform/database/columns.js';

export const AiQuestion = {
  table: 'ai_questions',
  columns: {
    id: key(),
    userId: reference('users'),
    accountId: optional(text()),
    /** The stock page that it was asked from. */
    symbol: optional(text()),
    parentId: optional(text()),
    question: text(),
    status: text(),
    answer: optional(text()),
    outcome: optional(text()),
    /** What the answer adds to its text: reading, cards, sources, follow-ups and actions. */
    extras: optional(json()),
    /** The last step of its plan, from which a follow-up inherits. */
    topic: optional(json()),
    createdAt: instant(),
  },
};
