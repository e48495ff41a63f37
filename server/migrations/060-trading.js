import { Op } from 'sequelize';
import {
  decimal,
  flag,
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('orders', {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    currency: text(),
    side: text(),
    effect: text(),
    orderType: text(),
    session: text(),
    tif: text(),
    source: text(),
    venue: text(),
    qty: decimal(),
    notionalUsd: optional(decimal()),
    limitPrice: optional(decimal()),
    stopPrice: optional(decimal()),
    displayQty: optional(decimal()),
    expectedPrice: decimal(),
    ceilingPrice: optional(decimal()),
    fee: decimal(),
    feeLines: json(),
    feeFormulas: json(),
    feePaid: decimal(),
    heldCash: decimal(),
    filledQty: decimal(),
    filledValue: decimal(),
    avgPrice: optional(decimal()),
    status: text(),
    stage: text(),
    rejectReason: optional(text()),
    request: optional(json()),
    lastSliceQuote: optional(integer()),
    revision: integer(),
    dueAt: optional(instant()),
    expiresAt: instant(),
    openedAt: optional(instant()),
    triggeredAt: optional(instant()),
    amendedAt: optional(instant()),
    remindedAt: optional(instant()),
    createdAt: instant(),
    updatedAt: instant(),
  });
  await schema.addIndex('orders', ['accountId', 'id']);
  await schema.addIndex('orders', ['accountId', 'symbol', 'id']);
  await schema.addIndex('orders', ['accountId', 'stage', 'id']);
  await schema.addIndex('orders', ['symbol', 'id']);
  await schema.addIndex('orders', ['symbol'], { where: { stage: 'working' } });
  await schema.addIndex('orders', ['dueAt', 'id'], { where: { dueAt: { [Op.not]: null } } });

  await schema.createTable('fills', {
    id: key(),
    orderId: reference('orders'),
    accountId: text(),
    symbol: text(),
    side: text(),
    currency: text(),
    qty: decimal(),
    price: decimal(),
    amount: decimal(),
    fee: decimal(),
    realised: decimal(),
    isPartial: flag(),
    isIcebergSlice: flag(),
    at: instant(),
  });
  await schema.addIndex('fills', ['accountId', 'id']);
  await schema.addIndex('fills', ['accountId', 'symbol', 'id']);
  await schema.addIndex('fills', ['orderId', 'accountId', 'id']);

  await schema.createTable('taken_sizes', {
    accountId: key(),
    symbol: key(),
    sequence: integer(),
    buy: decimal(),
    sell: decimal(),
  });
}
