import { Platform } from 'react-native';
import { api } from '../../api/client';
import { onServerEvent } from '../../ws/events';
import { alerts } from './alerts';
import { installationId } from './memory';

/** How notifications reach this device. Metro can put another in its place during development. */
export const NotificationService = {
  /** Gives `{id}`. Notifications with a higher id are this device's to show. */
  register: () => api.post('/devices', { installationId: installationId(), platform: Platform.OS }),

  /** Calls `handler` with each new notification. Gives the function that stops it. */
  onReceive: (handler) => onServerEvent('notification', handler),

  show: alerts.show,
};
