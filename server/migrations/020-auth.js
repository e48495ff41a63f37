import { instant, integer, key, optional, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('users', {
    id: key(),
    email: optional(text()),
    phone: optional(text()),
    passwordHash: optional(text()),
    displayName: text(),
    mode: text(),
    kycState: text(),
    kycRejectReason: optional(text()),
    emailVerifiedAt: optional(instant()),
    closedAt: optional(instant()),
    createdAt: instant(),
  });
  await schema.addIndex('users', ['email'], { unique: true });
  await schema.addIndex('users', ['phone'], { unique: true });

  await schema.createTable('sign_ins', {
    tokenHash: key(),
    userId: reference('users'),
    expiresAt: instant(),
  });
  await schema.addIndex('sign_ins', ['userId']);

  await schema.createTable('codes', {
    id: key(),
    hash: text(),
    tries: integer(),
    expiresAt: instant(),
  });
  await schema.addIndex('codes', ['expiresAt']);
}
