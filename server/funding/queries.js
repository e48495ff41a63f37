import { CURRENCIES } from '@aliquot/core/instruments';
import { findPage } from '../platform/http/paging.js';
import { notFound } from '../platform/refusal.js';
import { readUnsettled, withdrawableOf } from './settlement.js';
import { presentTransfer } from './transfer-rows.js';

export function createQueries(context, rails) {
  const { db, accounts, books } = context;
  const { Transfer } = db.models;
  const present = (transfer) => presentTransfer(rails, transfer);

  return {
    async list(user, { accountId, ...page }) {
      await accounts.owned(user, accountId);
      return (await findPage(db, Transfer, { accountId }, page)).map(present);
    },

    async get(user, id) {
      const transfer = await db.findOne(Transfer, { where: { id } });
      if (!transfer || !(await accounts.isOwner(user, transfer.accountId)))
        throw notFound('Transfer');
      return present(transfer);
    },

    /** For showing only: a withdrawal reads the ledger again under the account's lock. */
    async withdrawable(user, accountId) {
      await accounts.owned(user, accountId);
      const unsettled = await readUnsettled(context, accountId);
      const read = (book) =>
        CURRENCIES.map((currency) => withdrawableOf(book, unsettled, currency));
      return books.run(accountId, read, { userId: user.id });
    },

    /** The bank transfers that wait for the operator, or the one with a `reference`. */
    pending: (page, reference) =>
      findPage(
        db,
        Transfer,
        { status: 'pending', method: 'bank', ...(reference && { reference }) },
        page,
      ),
  };
}
