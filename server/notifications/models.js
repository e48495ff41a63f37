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

/** One installation of the app, from sign-in to sign-out. */
export const Device = {
  table: 'devices',
  columns: {
    id: key(),
    userId: reference('users'),
    installationId: text(),
    platform: text(),
    createdAt: instant(),
  },
};

export const MutedTopic = {
  table: 'muted_topics',
  columns: { userId: key(reference('users')), topic: key() },
};
