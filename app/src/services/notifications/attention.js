import { AppState } from 'react-native';
import { topicOf } from '@aliquot/core/notification-topics';
import { navigationRef } from '../../layout/navigation';

let sentFromTicket = null;

export const currentRoute = () =>
  (navigationRef.isReady() && navigationRef.getCurrentRoute()) || {};

/** An order can fill before its ticket has had the reply, so the ticket does not yet know its id. */
export function noteOrder({ id, revision, source, symbol }) {
  const { name, params } = currentRoute();
  const isNew = revision === 1 && source === 'manual';
  if (isNew && name === 'Ticket' && params.symbol === symbol) sentFromTicket = id;
}

/** Whether the customer is already looking at what a notification tells. */
export function isInView({ kind, target: { orderId, transferId, screen } }) {
  if (AppState.currentState === 'background') return false;
  const { name, params } = currentRoute();
  if (topicOf(kind) === 'assistant') return name === 'Assistant';
  if (transferId) return params?.transferId === transferId;
  if (screen === 'AccountOpening') return name === screen;
  if (topicOf(kind) !== 'orders' || !orderId) return false;
  return params?.orderId === orderId || (name === 'Ticket' && orderId === sentFromTicket);
}
