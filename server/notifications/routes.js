import { z } from 'zod';
import { toInstant } from '../platform/clock.js';
import { PAGE_QUERY, findPage } from '../platform/http/paging.js';
import { id, instant } from '../platform/http/shapes.js';

const Notification = z.strictObject({
  id,
  userId: id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  target: z.record(z.string(), z.string()),
  readAt: instant.nullable(),
  createdAt: instant,
});

export const notificationRoutes = ({ db, clock }) => [
  {
    method: 'get',
    path: '/notifications',
    access: 'customer',
    summary: 'The inbox',
    query: z.object(PAGE_QUERY),
    reply: z.array(Notification),
    handle: ({ user, query }) => findPage(db, db.models.Notification, { userId: user.id }, query),
  },
  {
    method: 'post',
    path: '/notifications/read',
    access: 'customer',
    summary: 'Mark some notifications as read, or all of them',
    body: z.object({ ids: z.array(id).max(200).optional() }),
    handle({ user, body }) {
      const where = { userId: user.id, readAt: null, ...(body.ids && { id: body.ids }) };
      const read = { readAt: toInstant(clock.now()) };
      return db.write((transaction) => db.models.Notification.update(read, { where, transaction }));
    },
  },
];
