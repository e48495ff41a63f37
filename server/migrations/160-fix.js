import { Op } from 'sequelize';
import {
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('fix_sessions', {
    name: key(),
    connectionId: text(),
    nextOut: integer(),
    nextIn: integer(),
    resetAt: instant(),
  });

  await schema.createTable('fix_requests', {
    id: key(),
    orderId: reference('orders'),
    accountId: text(),
    revision: integer(),
    kind: text(),
    state: text(),
    fields: json(),
    seqNum: optional(integer()),
    sentAt: optional(instant()),
  });
  await schema.addIndex('fix_requests', ['orderId', 'revision']);
  await schema.addIndex('fix_requests', ['state', 'orderId', 'revision'], {
    where: { state: 'queued' },
  });
  await schema.addIndex('fix_requests', ['seqNum'], { where: { seqNum: { [Op.not]: null } } });

  await schema.createTable('fix_reports', {
    id: key(),
    orderId: optional(text()),
    text: text(),
    receivedAt: instant(),
  });
  await schema.addIndex('fix_reports', ['orderId']);
}
