import { instant, key, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('operators', { id: key(), email: text(), passwordHash: text() });
  await schema.addIndex('operators', ['email'], { unique: true });

  await schema.createTable('operator_sign_ins', {
    tokenHash: key(),
    operatorId: reference('operators'),
    expiresAt: instant(),
  });

  await schema.createTable('audit_entries', {
    id: key(),
    operatorEmail: text(),
    action: text(),
    subject: text(),
    detail: text(),
    at: instant(),
  });
}
