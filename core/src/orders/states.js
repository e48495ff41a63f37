const ENDINGS = { cancel: 'cancelled', expire: 'expired', reject: 'rejected' };
const FILLS = { fillPart: 'partially_filled', fillRest: 'filled' };
// An outside venue's execution can cross our ending on the wire, and is booked all the same.
const lateFills = (status) => ({ fillPart: status, fillRest: 'filled' });

/** Every legal move of an order: status, then event, gives the next status. */
const MOVES = {
  pending: { accept: 'open', ...ENDINGS },
  open: { ...FILLS, ...ENDINGS },
  partially_filled: { ...FILLS, ...ENDINGS },
  filled: {},
  cancelled: lateFills('cancelled'),
  rejected: lateFills('rejected'),
  expired: lateFills('expired'),
};

export const ORDER_STATUSES = Object.keys(MOVES);
export const WORKING_STATUSES = ['pending', 'open', 'partially_filled'];

export const isWorking = ({ status }) => WORKING_STATUSES.includes(status);

export function nextStatus(status, event) {
  const next = MOVES[status][event];
  if (!next) throw new Error(`An order that is ${status} cannot take "${event}"`);
  return next;
}
