import { dateIn } from '../../market/calendar/market-time.js';
import { toInstant } from '../../platform/clock.js';

const ROWS_AT_ONCE = 500;
export const MOST_ROWS = 10_000;

/** A newest-first list back to a date, as `{rows, isWhole}`. */
async function rowsSince(first, listPage) {
  const rows = [];
  let cursor;
  do {
    const page = await listPage({ limit: ROWS_AT_ONCE, cursor });
    rows.push(...page.rows);
    const oldest = page.rows.at(-1);
    // No market's date is later than Hong Kong's.
    const isPast = oldest && dateIn('HK', Date.parse(oldest.at ?? oldest.createdAt)) < first;
    cursor = isPast ? undefined : page.cursor;
  } while (cursor && rows.length < MOST_ROWS);
  return { rows, isWhole: !cursor };
}

/** What tools may read of the market, at one moment. */
export function marketView({ market, research, corporate, options, clock }) {
  const nowMs = clock.now();
  const { instruments, quotes, rates, calendar, rulebook } = market;
  const { chart, dailyCandles, performance, keyFigures, earnings, filings, news } = research;
  const { movers, indices, screen } = research;
  return {
    nowMs,
    now: toInstant(nowMs),
    /** With no market, the date in UTC, which all three share during their regular hours. */
    today: (name) => (name ? dateIn(name, nowMs) : toInstant(nowMs).slice(0, 10)),
    instrumentOf: instruments.get,
    listed: instruments.listed,
    quoteOf: quotes.get,
    rateOf: rates.get,
    actionsOf: corporate.actionsOf,
    chainOf: options.chain,
    contractOf: options.contract,
    ...{ calendar, rulebook, chart, dailyCandles, performance, keyFigures },
    ...{ earnings, filings, news, movers, indices, screen },
  };
}

/** What tools may read of one account. It is bound here, so no question can name another. */
export function accountView(context, user, accountId) {
  const { portfolio, trading, autoinvest, funding, watchlist, accounts } = context;
  const query = (more) => ({ ...more, accountId });
  let summary;
  return {
    mode: user.mode,
    kyc: { state: user.kycState, reason: user.kycRejectReason },
    details: async () => (await accounts.list(user)).find(({ id }) => id === accountId),
    summary: () => (summary ??= portfolio.summary(user, accountId)),
    ticketContext: (symbol) => trading.orders.contextFor(user, query({ symbol })),
    orders: (filters) => trading.orders.list(user, query(filters)),
    fills: (first, symbol) =>
      rowsSince(first, (page) => trading.orders.listFills(user, query({ ...page, symbol }))),
    activity: (first) => rowsSince(first, (page) => portfolio.activity(user, query(page))),
    transfers: (first) => rowsSince(first, (page) => funding.list(user, query(page))),
    withdrawable: () => funding.overview(user, accountId),
    plans: () => autoinvest.list(user, accountId),
    watchlist: () => watchlist.list(user.id),
  };
}
