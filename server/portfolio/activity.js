import { pipeline } from 'node:stream/promises';
import { Op } from 'sequelize';
import { findPage } from '../platform/http/paging.js';

const ROWS_AT_ONCE = 1000;

const CSV_HEADINGS = {
  at: 'Time (UTC)',
  kind: 'Type',
  description: 'Description',
  symbol: 'Symbol',
  currency: 'Currency',
  amount: 'Amount',
  balanceAfter: 'Balance',
  settlesOn: 'Settles on',
  id: 'Reference',
};

// The library's own escaping would also turn every negative amount into text.
const FORMULA_START = /^(?=[=+\-@\t\r＝＋－＠])/;
const withoutFormula = (entry) => ({
  ...entry,
  description: entry.description.replace(FORMULA_START, "'"),
});

const presentEntry = ({ counterparty, sourceId, ...entry }) => entry;

/** An account's ledger entries since its last demo reset. */
export function createActivity({ db, accounts }) {
  const { Account, LedgerEntry } = db.models;

  async function accountOf(user, id) {
    await accounts.owned(user, id);
    return db.findOne(Account, { where: { id } });
  }

  const after = (accountId, id) => ({ accountId, id: { [Op.gt]: id ?? '' } });
  const oldestAfter = (accountId, id, limit) =>
    db.find(LedgerEntry, { where: after(accountId, id), order: ['id'], limit });

  async function* csvOf({ id, resetMark }) {
    const { stringify } = await import('csv-stringify/sync');
    const options = { columns: CSV_HEADINGS, record_delimiter: 'windows' };
    // Excel reads UTF-8 only after a byte-order mark.
    yield stringify([], { ...options, header: true, bom: true });
    let entries = await oldestAfter(id, resetMark, ROWS_AT_ONCE);
    while (entries.length > 0) {
      yield stringify(entries.map(withoutFormula), options);
      entries = await oldestAfter(id, entries.at(-1).id, ROWS_AT_ONCE);
    }
  }

  return {
    async list(user, { accountId, ...page }) {
      const { resetMark } = await accountOf(user, accountId);
      return (await findPage(db, LedgerEntry, after(accountId, resetMark), page)).map(presentEntry);
    },

    async first(user, accountId) {
      const { resetMark } = await accountOf(user, accountId);
      return (await oldestAfter(accountId, resetMark, 1))[0];
    },

    /** Sends all of it, oldest first, as fast as the reader takes it. */
    async sendCsv(user, accountId, response) {
      const account = await accountOf(user, accountId);
      response.attachment(`aliquot-${account.kind}-activity.csv`).set('Cache-Control', 'no-store');
      await pipeline(csvOf(account), response).catch((error) => {
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
      });
    },
  };
}
