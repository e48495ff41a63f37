import { instant, json, key, optional, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('notifications', {
    id: key(),
    userId: reference('users'),
    kind: text(),
    title: text(),
    body: text(),
    target: json(),
    readAt: optional(instant()),
    createdAt: instant(),
  });
  await schema.addIndex('notifications', ['userId', 'id']);

  await schema.createTable('devices', {
    id: key(),
    userId: reference('users'),
    installationId: text(),
    platform: text(),
    createdAt: instant(),
  });
  await schema.addIndex('devices', ['userId', 'installationId'], { unique: true });

  await schema.createTable('muted_topics', { userId: key(reference('users')), topic: key() });
}
