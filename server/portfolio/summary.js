import { addDays } from '@aliquot/core/dates';
import { dec, sum } from '@aliquot/core/decimal';
import { CURRENCIES, MARKETS, currencyOf } from '@aliquot/core/instruments';
import { figuresOf, totalsOf } from '@aliquot/core/portfolio';
import { Op } from 'sequelize';
import { dateIn } from '../market/calendar/market-time.js';
import { reservationsOf } from '../trading/ticket-context.js';
import { newestFirst, presentPosition } from './positions.js';

const NOTHING_RESERVED = { byOrders: '0', byCalls: '0' };

/** A book's rows as they stand, so that they can be valued once its lock is released. */
const copyOf = (book) => ({
  account: book.account,
  now: book.now,
  balances: CURRENCIES.map((currency) => book.cash(currency)),
  positions: new Map(book.positions),
  orders: [...book.orders.values()],
});

/** The trade date that a market is in or, while it is shut, the one that it last had. */
function latestTradeDate(calendar, market, nowMs) {
  let date = calendar.tradeDateAt(market, nowMs) ?? dateIn(market, nowMs);
  while (calendar.knows(market, date) && !calendar.isTradingDay(market, date)) {
    date = addDays(date, -1);
  }
  return date;
}

/** For each symbol that something may claim, the working orders in it and in its options. */
function claimsOf({ instruments }, { positions, orders }) {
  const claims = new Map();
  const claimsOn = (symbol) => claims.get(symbol) ?? claims.set(symbol, []).get(symbol);
  for (const order of orders) {
    const { underlying } = instruments.get(order.symbol);
    claimsOn(order.symbol).push(order);
    if (underlying) claimsOn(underlying).push(order);
  }
  for (const { symbol, qty } of positions.values()) {
    if (qty.startsWith('-')) claimsOn(instruments.get(symbol).underlying);
  }
  return claims;
}

function cashOf({ rates }, { balances, positions, orders }) {
  return balances.map(({ currency, available, held, realised, feesPaid }) => {
    const heldBy = (rows) =>
      sum(rows.filter((row) => row.currency === currency).map(({ heldCash }) => heldCash));
    const [byOrders, byPuts] = [heldBy(orders), heldBy([...positions.values()])];
    const holds = {
      orders: byOrders.toFixed(2),
      writtenPuts: byPuts.toFixed(2),
      // Nothing else holds cash.
      withdrawals: dec(held).minus(byOrders).minus(byPuts).toFixed(2),
    };
    const total = dec(available).plus(held).toFixed(2);
    const perUsd = rates.get(currency)?.perUsd ?? null;
    return { currency, available, held, total, holds, realised, feesPaid, perUsd };
  });
}

/** As much of a quote as the app needs to value a position until a newer one comes. */
function markingQuote(quote) {
  if (!quote) return null;
  const { last, bid, ask, prevClose, tradeDate, asOf, sequence } = quote;
  return { last, bid, ask, prevClose, tradeDate, asOf, sequence };
}

export function createSummaries({ db, books, market }) {
  const { instruments, quotes, calendar } = market;

  const tradeDatesAt = (now) =>
    Object.fromEntries(
      MARKETS.map((name) => [name, latestTradeDate(calendar, name, Date.parse(now))]),
    );

  function valued(row, tradeDates) {
    const instrument = instruments.get(row.symbol);
    const position = Object.assign(presentPosition(row, instrument), {
      // Unrounded, or a large holding's gain would be out by cents.
      avgCost: row.avgCost,
      name: instrument.name,
      market: instrument.market,
      type: instrument.type,
      tradeDate: tradeDates[instrument.market],
      quote: markingQuote(quotes.get(row.symbol)),
      reserved: NOTHING_RESERVED,
    });
    return Object.assign(position, figuresOf(position, position.quote));
  }

  function positionsOf(holdings, tradeDates) {
    const claims = claimsOf(market, holdings);
    return newestFirst(holdings.positions).map((row) => {
      const position = valued(row, tradeDates);
      const orders = claims.get(row.symbol);
      if (!orders) return position;
      const { byOrders, byCalls } = reservationsOf(market, holdings, row.symbol, orders);
      return { ...position, reserved: { byOrders: String(byOrders), byCalls: String(byCalls) } };
    });
  }

  /** What was closed on the latest trade date, as one position of nothing for each symbol. */
  async function closedOf(accountId, tradeDates) {
    const [earliest] = Object.values(tradeDates).sort();
    const where = { accountId, date: { [Op.gte]: earliest } };
    const days = new Map();
    for (const { symbol, date, ...row } of await db.find(db.models.ClosedPosition, { where })) {
      if (date < tradeDates[instruments.get(symbol).market]) continue;
      const add = (field) => sum([row[field], days.get(symbol)?.[field] ?? 0]).toString();
      days.set(symbol, { date, openingQty: add('openingQty'), netCost: add('netCost') });
    }
    return [...days].map(([symbol, lastDay]) => {
      const currency = currencyOf(instruments.get(symbol));
      const nothing = { qty: '0', avgCost: '0', heldCash: '0.00' };
      return valued({ accountId, symbol, currency, lastDay, ...nothing }, tradeDates);
    });
  }

  return {
    /** An account's positions, cash and totals, as the `Summary` shape describes them. */
    async summary(user, accountId) {
      const holdings = await books.run(accountId, copyOf, { userId: user.id });
      const tradeDates = tradeDatesAt(holdings.now);
      const parts = {
        closed: await closedOf(accountId, tradeDates),
        positions: positionsOf(holdings, tradeDates),
        cash: cashOf(market, holdings),
      };
      const { kind } = holdings.account;
      return { accountId, kind, asOf: holdings.now, ...parts, totals: totalsOf(parts) };
    },

    /** A book's worth in USD, or null. */
    worthOf(book) {
      const holdings = copyOf(book);
      const tradeDates = tradeDatesAt(book.now);
      const positions = [...book.positions.values()].map((row) => valued(row, tradeDates));
      return totalsOf({ positions, closed: [], cash: cashOf(market, holdings) }).valueUsd;
    },
  };
}
