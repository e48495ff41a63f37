import { DAY_MS } from '@aliquot/core/dates';
import { createAlertSettings } from './alert-settings.js';
import { createInbox } from './inbox.js';
import { Device, MutedTopic, Notification } from './models.js';
import { createNotifier } from './notify.js';
import { notificationRoutes } from './routes.js';

export const models = { Notification, Device, MutedTopic };

const nextMidnightAfter = (ms) => ms - (ms % DAY_MS) + DAY_MS;

export function create(context) {
  const { db, jobs, auth } = context;
  const inbox = createInbox(context);
  const alertSettings = createAlertSettings(context);

  jobs.repeat('inbox.trim', nextMidnightAfter, inbox.trim);
  auth.onClose(async (userId, transaction) => {
    for (const name of Object.keys(models)) {
      await db.models[name].destroy({ where: { userId }, transaction });
    }
  });

  return {
    service: { ...createNotifier(context), inbox },
    routes: notificationRoutes(context, { inbox, alertSettings }),
  };
}
