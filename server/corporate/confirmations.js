import { SIMULATED } from '@aliquot/core/orders/matching';
import { findPage } from '../platform/http/paging.js';
import { conflict, notFound } from '../platform/refusal.js';
import { digest } from '../platform/secrets.js';

/** The same parts always give the same id, and ids sort by their date. */
export const datedId = (date, ...parts) => `${date}-${digest(JSON.stringify(parts)).slice(0, 24)}`;

/**
 * Bookings that rest on money or shares from outside. Where a live account trades on an outside
 * venue, each waits until the operator has seen it on the custodian's statement.
 */
export function createConfirmations({ db, books, trading }) {
  const { Confirmation } = db.models;
  const bookers = new Map();

  function needsOperator({ account }) {
    return account.kind === 'live' && trading.venues.live?.name !== SIMULATED;
  }

  return {
    needsOperator,

    /** Names the `book(book, payload)` of a kind. */
    define: (kind, booker) => void bookers.set(kind, booker),

    /** Inside a command: books at once and gives true, or leaves it for the operator. */
    bookOrAsk(book, { kind, key, date, payload, amount = null, currency = null, ...shown }) {
      if (!needsOperator(book)) {
        bookers.get(kind)(book, payload);
        return true;
      }
      const { id: accountId, userId } = book.account;
      const row = { id: datedId(date, accountId, kind, key), accountId, userId, kind, payload };
      const waiting = { confirmedAt: null, createdAt: book.now };
      book.save('Confirmation', { ...shown, ...row, amount, currency, ...waiting });
      return false;
    },

    /** Gives `isAsked(accountId, key)`, for what waits of one kind and date. */
    async askedOn(kind, date) {
      const where = { kind, confirmedAt: null };
      const rows = await db.find(Confirmation, { attributes: ['id'], where });
      const ids = new Set(rows.map(({ id }) => id));
      return (accountId, key) => ids.has(datedId(date, accountId, kind, key));
    },

    async pending(page) {
      const rows = await findPage(db, Confirmation, { confirmedAt: null }, page);
      return rows.map(({ payload, confirmedAt, ...shown }) => shown);
    },

    /** What `within(transaction)` writes is committed with the booking. */
    async confirm(id, { within } = {}) {
      const found = await db.findOne(Confirmation, { where: { id } });
      if (!found) throw notFound('Confirmation');
      const bookOnce = (book) => {
        const row = book.find('Confirmation', id);
        if (row.confirmedAt) throw conflict('already_confirmed', 'This is already confirmed');
        bookers.get(row.kind)(book, row.payload);
        book.save('Confirmation', { ...row, confirmedAt: book.now });
      };
      const prepare = within && ((_account, transaction) => within(transaction));
      await books.run(found.accountId, bookOnce, { needs: [['Confirmation', id]], prepare });
    },
  };
}
