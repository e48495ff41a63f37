import { latestOf } from '@aliquot/core/ticket/timeline';
import { queryClient } from '../../api/query-client';
import { keyOf, useApi } from '../useApi';
import { useServerEvent } from '../useServerEvent';

// A lunch break or a halt changes why an order waits, and brings no event.
const RECHECK_MS = 30_000;

/** Keeps an order from a reply or an event, unless a later state of it is already held. */
export const receiveOrder = (order) =>
  queryClient.setQueryData(keyOf(`/orders/${order.id}`), (held) => latestOf(held, order));

/** One order, kept live. */
export function useOrder(id) {
  const query = useApi(`/orders/${id}`, undefined, {
    staleTime: 0,
    structuralSharing: latestOf,
    refetchInterval: ({ state }) => state.data?.stage === 'working' && RECHECK_MS,
  });
  useServerEvent('order.update', (order) => {
    if (order.id !== id) return;
    receiveOrder(order);
    // An event leaves out the market's hours.
    query.refetch();
  });
  return query;
}
