import { showToast } from '../../components/kit/toast';

let tapHandler = null;

/** In a browser an alert is a toast, which needs no permission and cannot be scheduled. */
export const alerts = {
  canSchedule: false,
  permission: async () => ({ granted: true }),

  async show(notice) {
    const action = { label: 'View', onPress: () => tapHandler?.(notice) };
    showToast(`${notice.title}\n${notice.body}`, action);
  },

  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = null);
  },

  clear: async () => {},
};
