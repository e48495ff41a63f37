import { instant, json, key, optional, reference, text } from '../platform/database/columns.js';

export const Notification = {
  table: 'notifications',
  appendOnly: true,
  columns: {
    id: key(),
    userId: reference('users'),
    kind: text(),
    title: text(),
    body: text(),
    /** What a tap opens: ids such as `accountId`, `orderId`, `questionId` or `symbol`. */
    target: json(),
    readAt: optional(instant()),
    createdAt: instant(),
  },
};
