import { randomInt } from 'node:crypto';
import { dec } from '@aliquot/core/decimal';
import { newId } from '../platform/ids.js';
import { paymentUrlOf } from './card-protocol.js';

// No two of these look alike on a bank statement.
const REFERENCE_MARKS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const BLANK = {
  method: null,
  toCurrency: null,
  toAmount: null,
  rate: null,
  reference: null,
  bankAccountId: null,
  destination: null,
  heldCash: '0.00',
  status: 'pending',
  failReason: null,
  providerRef: null,
};

export function newReference() {
  const mark = () => REFERENCE_MARKS[randomInt(REFERENCE_MARKS.length)];
  return `AQ${Array.from({ length: 8 }, mark).join('')}`;
}

export const newTransfer = (book, { amount, ...fields }) => ({
  ...BLANK,
  ...fields,
  id: newId(),
  accountId: book.account.id,
  amount: dec(amount).toFixed(2),
  createdAt: book.now,
});

/** A deposit that is still awaited also says how to pay it. */
export function presentTransfer(rails, { heldCash, ...transfer }) {
  const awaits = (method) =>
    transfer.kind === 'deposit' &&
    transfer.status === 'pending' &&
    transfer.method === method &&
    rails[method];
  return {
    ...transfer,
    payTo: awaits('bank') ? rails.bank : null,
    paymentUrl: awaits('card') ? paymentUrlOf(rails.card, transfer) : null,
  };
}

/** Gives `record(book, transfer, before?)`, which stores a Transfer, tells its owner and presents it. */
export const recorderFor = (rails) => (book, transfer, before) => {
  const shown = presentTransfer(rails, book.saveTransfer(before, transfer));
  book.emit('transfer.update', shown);
  return shown;
};
