// Nothing can wake a suspended app, so the phone sets its own alarms for final trading days.
import { DAY_MS } from '@aliquot/core/dates';
import { api } from '../../api/client';
import { serverNow } from '../../api/server-clock';
import { readAlertSettings } from '../../hooks/notifications/useAlertSettings';
import { alerts } from './alerts';
import { recall, remember } from './memory';
import { labelled } from './targets';

const REMEMBER_FIRED_MS = 90 * DAY_MS;

/** Makes the phone's schedule match the server's list, and remembers which have gone off. */
export async function syncReminders() {
  if (!alerts.canSchedule) return;
  const isOn = (await readAlertSettings()).finalDay && (await alerts.permission()).granted;
  const wanted = isOn ? await api.get('/reminders') : [];
  const waiting = await alerts.scheduledNames();

  const hasFired = ([orderId, at]) =>
    !waiting.includes(orderId) && serverNow() - Date.parse(at) < REMEMBER_FIRED_MS;
  const remindAt = Object.fromEntries(Object.entries(recall().remindAt).filter(hasFired));
  for (const { at, ...notice } of wanted) {
    const { orderId } = notice.target;
    if (remindAt[orderId] === at) continue;
    const byPhoneClock = new Date(Date.now() + Date.parse(at) - serverNow());
    await alerts.schedule(orderId, labelled(notice), byPhoneClock);
    remindAt[orderId] = at;
  }
  await Promise.all(waiting.filter((orderId) => !remindAt[orderId]).map(alerts.unschedule));
  remember({ remindAt });
}

/** Whether the phone has already given this reminder. One that it has yet to give is called off. */
export async function wasGivenByPhone({ kind, target: { orderId } }) {
  const { [orderId]: at, ...others } = recall().remindAt;
  if (kind !== 'final_day' || !at) return false;
  const isWaiting = (await alerts.scheduledNames()).includes(orderId);
  if (isWaiting) await alerts.unschedule(orderId);
  remember({ remindAt: others });
  return !isWaiting;
}
