import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { ORDER_TYPE_LABELS, SIDE_LABELS, STATUS_LABELS } from '@aliquot/core/orders/labels';
import { validate as isUuid } from 'uuid';
import { z } from 'zod';
import { PAGE_QUERY, findPage } from '../platform/http/paging.js';
import { withCustomers } from './customers.js';
import { formatUtc } from './html.js';
import { SEARCH_QUERY } from './queue-routes.js';

const ORDER_COLUMNS = {
  Placed: (order) => formatUtc(order.createdAt),
  Customer: (order) => order.customer,
  Account: (order) => (order.account.kind === 'live' ? 'Live' : 'Demo'),
  Order: ({ side, qty, symbol }) => `${SIDE_LABELS[side]} ${formatQty(qty)} ${symbol}`,
  Type: (order) => ORDER_TYPE_LABELS[order.orderType],
  Price: (order) => formatPrice(order.limitPrice ?? order.stopPrice),
  Filled: ({ filledQty, avgPrice }) =>
    formatQty(filledQty) + (avgPrice ? ` at ${formatPrice(avgPrice)}` : ''),
  Fees: (order) => formatMoney(order.feePaid, order.currency),
  Status: ({ status, rejectReason }) =>
    STATUS_LABELS[status] + (rejectReason ? `: ${rejectReason}` : ''),
  'Order id': (order) => order.id,
};

const AUDIT_COLUMNS = {
  When: (entry) => formatUtc(entry.at),
  Operator: (entry) => entry.operatorEmail,
  Action: (entry) => entry.action,
  Subject: (entry) => entry.subject,
  Detail: (entry) => entry.detail,
};

/** The orders that a search means: a customer's, an account's, a symbol's, or one by its id. */
async function ordersMeantBy(db, search) {
  const { User, Account } = db.models;
  const typed = search.toLowerCase();
  if (typed.includes('@')) {
    const user = await db.findOne(User, { where: { email: typed } });
    const accounts = user ? await db.find(Account, { where: { userId: user.id } }) : [];
    return { accountId: accounts.map(({ id }) => id) };
  }
  if (!isUuid(typed)) return typed ? { symbol: search.toUpperCase() } : {};
  return (await db.findOne(Account, { where: { id: typed } }))
    ? { accountId: typed }
    : { id: typed };
}

export const recordRoutes = ({ db }, desk, audit) => [
  desk.page({
    path: '/office/orders',
    summary: 'Search orders',
    query: SEARCH_QUERY,
    view: 'table',
    async load({ operator, query: { q, ...page } }) {
      const orders = await findPage(db, db.models.Order, await ordersMeantBy(db, q), page);
      if (!page.cursor) await audit.record(operator, 'Searched orders', { detail: q });
      const searchLabel = 'E-mail, symbol, order id or account id';
      return {
        title: 'Orders',
        searchLabel,
        columns: ORDER_COLUMNS,
        page: await withCustomers(db, orders),
      };
    },
  }),
  desk.page({
    path: '/office/audit',
    summary: 'What every operator has done',
    query: z.object(PAGE_QUERY),
    view: 'table',
    load: async ({ query }) => ({
      title: 'Audit log',
      columns: AUDIT_COLUMNS,
      page: await audit.list(query),
    }),
  }),
];
