import { randomBytes } from 'node:crypto';
import { identityFields, termFields } from './order-fields.js';

export const FIX = 'fix';

/** A row for the outbox. Its id has 20 characters, the most that many venues take. */
export const newRequest = ({ id: orderId, accountId, revision }, kind, fields = {}) => ({
  id: randomBytes(10).toString('hex'),
  orderId,
  accountId,
  revision,
  kind,
  state: 'queued',
  fields,
});

/** The venue as the desk sees it. Each request joins the outbox and waits for its answer. */
export function createFixVenue({ market, settings, trading: { reports } }) {
  function enqueue(book, order, kind, fieldsOf) {
    const fields = fieldsOf(order, market.instruments.get(order.symbol));
    book.save('FixRequest', newRequest(order, kind, { ...fields, Account: settings.FIX_ACCOUNT }));
  }

  function askToEnd(book, before, why) {
    if (before.request?.kind === 'cancel') return before;
    // An unanswered amendment keeps its terms here, and with them its hold.
    const order = reports.changed(book, before, {
      request: { ...before.request, kind: 'cancel', ...why },
    });
    enqueue(book, order, 'cancel', identityFields);
    return order;
  }

  return {
    name: FIX,
    priceMargin: '0.05',

    submit(book, before) {
      // A venue that sold by amount could sell more shares than were reserved.
      const isSaleByAmount = before.side === 'sell' && before.notionalUsd !== null;
      const order = isSaleByAmount ? reports.changed(book, before, { notionalUsd: null }) : before;
      enqueue(book, order, 'new', termFields);
      return order;
    },

    amend(book, before, terms) {
      const order = reports.changed(book, before, { request: { kind: 'amend', terms } });
      enqueue(book, { ...order, ...terms }, 'amend', termFields);
      return order;
    },

    cancel: (book, order, reason) => askToEnd(book, order, { reason }),
    expire: (book, order) => askToEnd(book, order, { isExpiry: true }),
  };
}
