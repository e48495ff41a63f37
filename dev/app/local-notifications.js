import { api } from '../../app/src/api/client';
import { alerts } from '../../app/src/services/notifications/alerts';

const POLL_MS = 2000;

let newestId;

const readInbox = () => api.get('/notifications');

/** The local NotificationService: it registers no device, and reads the inbox instead of the socket. */
export const NotificationService = {
  async register() {
    newestId ??= (await readInbox())[0]?.id ?? '';
    return { id: newestId };
  },

  onReceive(handler) {
    async function poll() {
      // The offline banner already tells of a failure, and the next poll makes up for it.
      const inbox = await readInbox().catch(() => []);
      for (const notification of inbox.filter(({ id }) => id > newestId).reverse()) {
        newestId = notification.id;
        handler(notification);
      }
    }
    const timer = setInterval(poll, POLL_MS);
    return () => {
      clearInterval(timer);
      newestId = undefined;
    };
  },

  show: alerts.show,
};
