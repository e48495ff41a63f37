import { addDays } from '@aliquot/core/dates';
import { Op } from 'sequelize';
import { dateIn, timeIn } from '../market/calendar/market-time.js';

// New York time. All three markets have closed, and none has opened again.
const SNAPSHOT_TIME = '17:30';
const ACCOUNTS_AT_ONCE = 200;
// Longer than any run of holidays, through which a market's latest trade date stays the same.
const CLOSED_POSITION_DAYS = 10;

export function nextSnapshotAfter(ms) {
  const today = dateIn('US', ms);
  const time = timeIn('US', today, SNAPSHOT_TIME);
  return time > ms ? time : timeIn('US', addDays(today, 1), SNAPSHOT_TIME);
}

/** Each account's value, day by day. */
export function createHistory({ db, books, clock }, { summaries, activity }) {
  const { Account, ClosedPosition, ValueSnapshot } = db.models;

  const accountsAfter = (id) =>
    db.find(Account, {
      attributes: [['id', 'accountId']],
      where: { id: { [Op.gt]: id } },
      order: ['id'],
      limit: ACCOUNTS_AT_ONCE,
    });

  /** An account that has never had money, or that cannot be valued, gets no point. */
  function snapshot(book, date) {
    const valueUsd = book.balances.size > 0 ? summaries.worthOf(book) : null;
    if (valueUsd === null) return;
    book.save('ValueSnapshot', { accountId: book.account.id, date, valueUsd, at: book.now });
  }

  return {
    async closeDay() {
      const date = dateIn('US', clock.now());
      let some = await accountsAfter('');
      while (some.length > 0) {
        await books.runEach(some, (book) => snapshot(book, date));
        some = await accountsAfter(some.at(-1).accountId);
      }
      const where = { date: { [Op.lt]: addDays(date, -CLOSED_POSITION_DAYS) } };
      await db.write((transaction) => ClosedPosition.destroy({ where, transaction }));
    },

    /** `[{at, valueUsd}]`, oldest first. It begins with the first money, if that was in USD. */
    async list(user, { accountId, from }) {
      const first = await activity.first(user, accountId);
      const days = await db.find(ValueSnapshot, {
        attributes: ['at', 'valueUsd'],
        where: { accountId, ...(from && { date: { [Op.gte]: from } }) },
        order: ['date'],
      });
      const hasOpening = first?.currency === 'USD' && (!from || first.at >= from);
      return hasOpening ? [{ at: first.at, valueUsd: first.balanceAfter }, ...days] : days;
    },
  };
}
