import { Op, QueryTypes } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';

export const MOST_KEPT = 1000;

// Only the rows that are kept are counted, so a burst between two trims costs no more.
const UNREAD_SQL = `SELECT kind, COUNT(*) AS count FROM (
    SELECT kind, "readAt" FROM notifications WHERE "userId" = $1 ORDER BY id DESC LIMIT ${MOST_KEPT}
  ) AS kept WHERE "readAt" IS NULL GROUP BY kind`;
const OVERFULL_SQL = `SELECT "userId" FROM notifications GROUP BY "userId" HAVING COUNT(*) > ${MOST_KEPT}`;

export function createInbox({ db, bus, clock }) {
  const { Notification } = db.models;
  const select = (sql, bind) => db.sequelize.query(sql, { bind, type: QueryTypes.SELECT });

  return {
    list: (user, page) => findPage(db, Notification, { userId: user.id }, page),

    /** `{kind: count}`. */
    async unread(user) {
      const rows = await select(UNREAD_SQL, [user.id]);
      return Object.fromEntries(rows.map(({ kind, count }) => [kind, Number(count)]));
    },

    async markRead({ id: userId }, { ids, kind }) {
      const where = { userId, readAt: null, ...(ids && { id: ids }), ...(kind && { kind }) };
      const read = { readAt: toInstant(clock.now()) };
      const [count] = await db.write((transaction) =>
        Notification.update(read, { where, transaction }),
      );
      if (count > 0) bus.publish('events', [{ userId, type: 'inbox.read', data: { count } }]);
    },

    /** Cuts each inbox down to its newest rows. */
    async trim() {
      for (const { userId } of await select(OVERFULL_SQL)) {
        const newestFirst = { where: { userId }, order: [['id', 'DESC']] };
        const last = await db.findOne(Notification, { ...newestFirst, offset: MOST_KEPT - 1 });
        const where = { userId, id: { [Op.lt]: last.id } };
        await db.write((transaction) => Notification.destroy({ where, transaction }));
      }
    },
  };
}
