import { instant, integer, json, key, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('properties', { name: key(), value: text() });

  await schema.createTable('jobs', {
    id: key(),
    kind: text(),
    payload: json(),
    runAt: instant(),
    rank: integer(),
    attempts: integer(),
    leaseId: text(),
    leasedUntil: instant(),
  });
  await schema.addIndex('jobs', ['runAt']);

  await schema.createTable('leases', { name: key(), holder: text(), heldUntil: instant() });

  await schema.createTable('idempotency_keys', {
    id: key(),
    fingerprint: text(),
    result: json(),
    createdAt: instant(),
  });
}
