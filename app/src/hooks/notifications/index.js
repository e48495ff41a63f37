import { api } from '../../api/client';
import { useAction } from '../useAction';
import { refresh, useApi } from '../useApi';

export const refreshInbox = () => refresh('/notifications');

/** Takes `{ids}`, `{kind}`, or nothing for all. */
export const markRead = (which = {}) => api.post('/notifications/read', which).then(refreshInbox);

export const useMarkRead = (options) => useAction(markRead, options);

/** How many notifications are unread: of one kind, or in all. */
export function useUnreadCount(kind) {
  const { data: counts = {} } = useApi('/notifications/unread');
  return kind ? (counts[kind] ?? 0) : Object.values(counts).reduce((all, count) => all + count, 0);
}
