import { QueryTypes } from 'sequelize';
import { dateIn } from '../market/calendar/market-time.js';

// Each of these is one seek in the key, however long the history.
const latest = (column, offset) => `(SELECT "${column}" FROM daily_candles
  WHERE symbol = i.symbol AND "date" <= $1 ORDER BY "date" DESC LIMIT 1 OFFSET ${offset})`;
const LAST_TWO_CLOSES = `SELECT symbol, ${latest('date', 0)} AS "date", ${latest('close', 0)} AS "close",
  ${latest('date', 1)} AS "dateBefore", ${latest('close', 1)} AS "closeBefore"
  FROM instruments AS i WHERE type <> 'option'`;

/** Keeps each server's quotes told of the last two closes, through the bus topic `closes`. */
export function createCloses({ db, bus, clock, market }) {
  async function read(symbol, transaction) {
    const bind = [dateIn('HK', clock.now()), ...(symbol ? [symbol] : [])];
    const sql = symbol ? `${LAST_TWO_CLOSES} AND symbol = $2` : LAST_TWO_CLOSES;
    return db.sequelize.query(sql, { bind, type: QueryTypes.SELECT, transaction });
  }

  function note(rows) {
    for (const { symbol, date, close, dateBefore, closeBefore } of rows) {
      const earlier = dateBefore ? [{ date: dateBefore, close: closeBefore }] : [];
      if (date) market.quotes.noteCloses(symbol, [{ date, close }, ...earlier]);
    }
  }
  bus.subscribe('closes', note);

  return {
    load: async () => note(await read()),
    async announce(symbol, transaction) {
      const rows = await read(symbol, transaction);
      transaction.afterCommit(() => bus.publish('closes', rows));
    },
  };
}
