import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { queryClient } from '../../api/query-client';
import { keyOf } from '../../hooks/useApi';
import { navigationRef } from '../../layout/navigation';
import { confirm } from '../../store/dialog';
import { alerts } from './alerts';
import { currentRoute } from './attention';
import { rescheduleReminders } from './delivery';
import { recall, remember } from './memory';

const queryKey = keyOf('alert-permission');

const SCREENS_THAT_WAIT = ['OrderStatus', 'Assistant'];
const OFFER = {
  title: 'Shall we keep you posted?',
  message:
    'Get an alert when an order fills, a plan is skipped or an answer is ready. Your inbox keeps them either way.',
  confirmLabel: 'Turn on alerts',
};

/** `{granted, canAskAgain}`. It is read again with everything else when the app comes back. */
export const useAlertPermission = () =>
  useQuery({ queryKey, queryFn: alerts.permission, staleTime: 0, meta: { isTransient: true } })
    .data;

/** Shows the system's prompt or, once that has been refused for good, its settings. */
export async function turnOnAlerts() {
  if (!(await alerts.permission()).canAskAgain) return Linking.openSettings();
  queryClient.setQueryData(queryKey, await alerts.askPermission());
  rescheduleReminders();
}

/** Explains alerts once, before the system's prompt, which iOS never shows a second time. */
export async function offerAlerts() {
  const { granted, canAskAgain } = await alerts.permission();
  if (granted || !canAskAgain || recall().hasOffered) return;
  remember({ hasOffered: true });
  if (await confirm(OFFER)) await turnOnAlerts();
}

/** Makes the offer as the customer first walks away from an order or a question. */
export function offerAlertsOnLeaving() {
  let wasWaiting = false;
  return navigationRef.addListener('state', () => {
    const { name } = currentRoute();
    if (name === 'Ticket') return;
    const isWaiting = SCREENS_THAT_WAIT.includes(name);
    if (wasWaiting && !isWaiting) offerAlerts();
    wasWaiting = isWaiting;
  });
}
