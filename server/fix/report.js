import { z } from 'zod';

const TAGS = {
  clOrdId: 11,
  origClOrdId: 41,
  refSeqNum: 45,
  execType: 150,
  status: 39,
  cumQty: 14,
  avgPrice: 6,
  lastQty: 32,
  lastPrice: 31,
  rejectCode: 103,
  reason: 58,
};

const EXECUTION_REPORT = '8';
/** A session's reject, a cancel reject and a business reject. */
const REFUSALS = ['3', '9', 'j'];
const DUPLICATE_ORDER = '6';

const EVENTS = { 5: 'replaced', 8: 'refused', I: 'status', G: 'correction', H: 'correction' };
const STATUSES = {
  2: 'filled',
  3: 'doneForDay',
  4: 'cancelled',
  8: 'rejected',
  A: 'pendingNew',
  C: 'expired',
  E: 'pendingReplace',
};

const figure = z
  .string()
  .regex(/^(\d{1,15}\.?|\d{0,15}\.\d{1,20})$/)
  .nullable();
const Figures = z.object({ cumQty: figure, avgPrice: figure, lastQty: figure, lastPrice: figure });

function eventOf(type, fields) {
  if (type !== EXECUTION_REPORT) return 'refused';
  if (!Figures.safeParse(fields).success) return 'unreadable';
  // The venue has the order already, so this refusal must not end it.
  if (fields.rejectCode === DUPLICATE_ORDER) return 'duplicate';
  return EVENTS[fields.execType] ?? 'progress';
}

/** What a message says of an order, in our words, or undefined if it is about none. */
export function readReport(type, valueOf) {
  if (type !== EXECUTION_REPORT && !REFUSALS.includes(type)) return undefined;
  const fields = Object.fromEntries(
    Object.entries(TAGS).map(([name, tag]) => [name, valueOf(tag)]),
  );
  return { ...fields, event: eventOf(type, fields), status: STATUSES[fields.status] ?? 'working' };
}
