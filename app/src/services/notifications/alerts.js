// The phone's own alerts. A notice is `{id, title, body, target}`.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'alerts';
const isAndroid = Platform.OS === 'android';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither an alert nor its permission prompt until there is a channel. */
async function ensureChannel() {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Orders, reminders and answers',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post(identifier, { id, title, body, target }, trigger) {
  await ensureChannel();
  const content = { title, body, sound: true, data: { target, ...(id && { id }) } };
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

export const alerts = {
  canSchedule: true,

  /** `{granted, canAskAgain}`. */
  permission: () => Notifications.getPermissionsAsync(),
  askPermission: () => ensureChannel().then(() => Notifications.requestPermissionsAsync()),

  async show(notice) {
    if (!(await alerts.permission()).granted) return;
    await post(notice.id, notice, isAndroid ? { channelId } : null);
  },

  /** Replaces whatever is scheduled under the same name. */
  schedule: (name, notice, date) =>
    post(name, notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }),
  unschedule: (name) => Notifications.cancelScheduledNotificationAsync(name),
  scheduledNames: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  /** Calls `handler({id?, target})` for each tap, the one that started the app included. */
  onTap(handler) {
    function respond({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data);
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) respond(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
