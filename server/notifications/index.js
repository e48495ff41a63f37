import { createAlertSettings } from './alert-settings.js';
import { createInbox } from './inbox.js';
import { Device, MutedTopic, Notification } from './models.js';
import { createNotify } from './notify.js';
import { notificationRoutes } from './routes.js';

export const models = { Notification, Device, MutedTopic };

export function create(context) {
  const inbox = createInbox(context);
  const alertSettings = createAlertSettings(context);

  return {
    service: { notify: createNotify(context), inbox },
    routes: notificationRoutes(context, { inbox, alertSettings }),
  };
}
