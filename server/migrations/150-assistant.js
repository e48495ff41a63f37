import { instant, json, key, optional, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('ai_questions', {
    id: key(),
    userId: reference('users'),
    accountId: optional(text()),
    symbol: optional(text()),
    parentId: optional(text()),
    question: text(),
    status: text(),
    answer: optional(text()),
    outcome: optional(text()),
    extras: optional(json()),
    topic: optional(json()),
    createdAt: instant(),
  });
  await schema.addIndex('ai_questions', ['userId', 'id']);
  await schema.addIndex('ai_questions', ['userId', 'status']);
}
