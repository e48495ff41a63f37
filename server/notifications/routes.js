import { TOPICS } from '@aliquot/core/notification-topics';
import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { id, instant, text } from '../platform/http/shapes.js';
import { registerDevice } from './devices.js';
import { upcomingReminders } from './reminders.js';

const NOTICE = {
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  target: z.record(z.string(), z.string()),
};
const Notification = z.strictObject({
  id,
  userId: id,
  ...NOTICE,
  readAt: instant.nullable(),
  createdAt: instant,
});
const AlertSettings = z.strictObject(
  Object.fromEntries(TOPICS.map((topic) => [topic, z.boolean()])),
);
const INSTALLATION = { installationId: id, platform: z.enum(['ios', 'android', 'web']) };

const inboxRoutes = (inbox) => [
  {
    method: 'get',
    path: '/notifications',
    access: 'customer',
    summary: 'The inbox',
    query: z.object(PAGE_QUERY),
    reply: z.array(Notification),
    handle: ({ user, query }) => inbox.list(user, query),
  },
  {
    method: 'get',
    path: '/notifications/unread',
    access: 'customer',
    summary: 'How many notifications of each kind are unread',
    reply: z.record(z.string(), z.int()),
    handle: ({ user }) => inbox.unread(user),
  },
  {
    method: 'post',
    path: '/notifications/read',
    access: 'customer',
    summary: 'Mark notifications as read: some, those of a kind, or all',
    body: z.strictObject({ ids: z.array(id).max(200), kind: text(60).min(1) }).partial(),
    handle: ({ user, body }) => inbox.markRead(user, body),
  },
];

const alertRoutes = (context, alertSettings) => [
  {
    method: 'post',
    path: '/devices',
    access: 'customer',
    summary: 'Register an installation of the app. A repeat gives the same device',
    body: z.object(INSTALLATION),
    reply: z.strictObject({
      id: id.describe('Notifications with a higher id came after the device was registered'),
      userId: id,
      ...INSTALLATION,
      createdAt: instant,
    }),
    handle: ({ user, body }) => registerDevice(context, user, body),
  },
  {
    method: 'get',
    path: '/alert-settings',
    access: 'customer',
    summary: 'Which topics of notification raise an alert',
    reply: AlertSettings,
    handle: ({ user }) => alertSettings.get(user),
  },
  {
    method: 'patch',
    path: '/alert-settings',
    access: 'customer',
    summary: "Turn topics' alerts on or off. The inbox keeps everything",
    body: AlertSettings.partial(),
    reply: AlertSettings,
    handle: ({ user, body }) => alertSettings.change(user, body),
  },
  {
    method: 'get',
    path: '/reminders',
    access: 'customer',
    summary: 'The next final-day reminders, soonest first, for a phone to schedule',
    reply: z.array(z.strictObject({ ...NOTICE, at: instant })),
    handle: ({ user }) => upcomingReminders(context, user),
  },
];

export const notificationRoutes = (context, { inbox, alertSettings }) => [
  ...inboxRoutes(inbox),
  ...alertRoutes(context, alertSettings),
];
