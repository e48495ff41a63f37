import { markRead, refreshInbox } from '../../hooks/notifications';
import { receiveAlertSettings } from '../../hooks/notifications/useAlertSettings';
import { useSession } from '../../store/session';
import { onServerEvent } from '../../ws/events';
import { alerts } from './alerts';
import { announce, fetchUnread, markHandled } from './announce';
import { isInView, noteOrder } from './attention';
import { syncReminders } from './reminders';
import { NotificationService } from './service';
import { openTarget } from './targets';

const isSignedIn = () => Boolean(useSession.getState().token);

let line = Promise.resolve();
const inLine = new Set();

/** Steps run one at a time, so that no two show the same thing. One that is waiting joins only once. */
function inTurn(step) {
  if (inLine.has(step)) return;
  inLine.add(step);
  line = line
    .then(() => inLine.delete(step) && isSignedIn() && step())
    .catch((error) => {
      // A failed call is made up for when the socket next connects.
      if (isSignedIn() && !('isRefusal' in error)) console.error(error);
    });
}

export const rescheduleReminders = () => inTurn(syncReminders);

const read = (ids) => inTurn(() => markRead({ ids }));

function open({ id, target }) {
  openTarget(target);
  if (id) read([id]);
}

/** Turns the customer's notifications into alerts. Gives the function that stops. */
export function startDelivery() {
  const arrived = [];
  const announceArrived = () => announce(arrived.splice(0));

  function receive(notification) {
    if (isInView(notification)) {
      markHandled([notification.id]);
      return read([notification.id]);
    }
    if (!arrived.some(({ id }) => id === notification.id)) arrived.push(notification);
    inTurn(announceArrived);
    inTurn(refreshInbox);
  }

  const receiveMissed = async () => (await fetchUnread()).forEach(receive);
  function catchUp() {
    inTurn(receiveMissed);
    rescheduleReminders();
  }

  const stops = [
    NotificationService.onReceive(receive),
    alerts.onTap(open),
    onServerEvent('ready', catchUp),
    onServerEvent('inbox.read', () => inTurn(refreshInbox)),
    onServerEvent('order.update', noteOrder),
    onServerEvent('alerts.update', receiveAlertSettings),
    ...['order.update', 'account.reset', 'alerts.update'].map((type) =>
      onServerEvent(type, rescheduleReminders),
    ),
  ];
  catchUp();

  return () => {
    stops.forEach((stop) => stop());
    // Android also unmounts an app that is merely closed, and its reminders must outlive that.
    if (!isSignedIn()) line = line.then(alerts.clear).catch(console.error);
  };
}
