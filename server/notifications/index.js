import { Notification } from './models.js';
import { createNotify } from './notify.js';
import { notificationRoutes } from './routes.js';

export const models = { Notification };

export function create(context) {
  return { service: { notify: createNotify(context) }, routes: notificationRoutes(context) };
}
