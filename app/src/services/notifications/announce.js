import { topicOf } from '@aliquot/core/notification-topics';
import { api } from '../../api/client';
import { readAlertSettings } from '../../hooks/notifications/useAlertSettings';
import { recall, remember } from './memory';
import { wasGivenByPhone } from './reminders';
import { NotificationService } from './service';
import { labelled } from './targets';

const MOST_SHOWN_SINGLY = 3;
// The phone looks this far back, and remembers as many.
const RECENT = 200;

const digestOf = (notifications) => ({
  title: `${notifications.length} new notifications`,
  body: `${notifications.at(-1).title}, and more in your inbox.`,
  target: { screen: 'Inbox' },
});

export function markHandled(ids) {
  const handledIds = [...new Set([...recall().handledIds, ...ids])].sort().slice(-RECENT);
  remember({ handledIds });
}

/** Alerts to those of these notifications that are new to this device and wanted. Oldest first. */
export async function announce(notifications) {
  const fresh = notifications.filter(({ id }) => !recall().handledIds.includes(id));
  if (fresh.length === 0) return;
  const isOn = await readAlertSettings();
  markHandled(fresh.map(({ id }) => id));

  const wanted = [];
  for (const each of fresh) {
    if (!(await wasGivenByPhone(each)) && isOn[topicOf(each.kind)]) wanted.push(each);
  }
  for (const notice of wanted.length > MOST_SHOWN_SINGLY ? [digestOf(wanted)] : wanted) {
    await NotificationService.show(labelled(notice));
  }
}

/** The unread notifications that have come since this device was registered, oldest first. */
export async function fetchUnread() {
  const device = await NotificationService.register();
  const recent = await api.get('/notifications', { limit: RECENT });
  return recent.filter(({ id, readAt }) => id > device.id && !readAt).reverse();
}
