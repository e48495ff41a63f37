// Stands in for expo-notifications. Tests look at the phone's side of it through `centre`.
const responseListeners = new Set();
const fresh = () => ({
  /** `granted`, `denied` or `undetermined`, and what the customer will answer when asked. */
  permission: 'granted',
  answer: 'granted',
  channels: new Map(),
  scheduled: new Map(),
  shown: [],
  lastResponse: null,
});

export const centre = {
  ...fresh(),
  reset: () => void Object.assign(centre, fresh()),

  /** Shows what was scheduled, as the phone does when its time comes. */
  fireScheduled() {
    centre.shown.push(...centre.scheduled.values());
    centre.scheduled.clear();
  },

  tap(request) {
    centre.lastResponse = { notification: { request } };
    responseListeners.forEach((listener) => listener(centre.lastResponse));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = (handler) => void (centre.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => centre.channels.set(id, channel);

export async function getPermissionsAsync() {
  const status = centre.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermissionsAsync() {
  if (centre.permission === 'undetermined') centre.permission = centre.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  if (request.trigger?.type) centre.scheduled.set(request.identifier, request);
  else centre.shown.push(request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void centre.shown.splice(0);

export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
