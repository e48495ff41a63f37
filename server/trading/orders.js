import { STATUS_LABELS } from '@aliquot/core/orders/labels';
import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';
import { conflict, notFound } from '../platform/refusal.js';
import { INSUFFICIENT_FUNDS, amendedTicket, insufficientFunds } from './desk.js';
import { explainOrder, marketTimesOf, presentFill } from './present.js';

const definedOnly = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== undefined));

/** What a customer does with orders. Each change is one command on the account's book. */
export function createOrders(context, { desk, previews }) {
  const { db, books, accounts, market, clock } = context;
  const { Order, Fill } = db.models;
  const explain = (order) => explainOrder(context, order);

  async function findOwn(user, id, attributes) {
    const order = await db.findOne(Order, { attributes, where: { id } });
    if (!order || !(await accounts.isOwner(user, order.accountId))) throw notFound('Order');
    return order;
  }

  async function onWorkingOrder(user, id, decide) {
    const { accountId, stage, status } = await findOwn(user, id, ['accountId', 'stage', 'status']);
    const decideIfWorking = (book) => {
      const order = book.orders.get(id);
      if (order && order.expiresAt > book.now) return decide(book, order);
      const ending = stage === 'working' ? 'over' : STATUS_LABELS[status].toLowerCase();
      throw conflict('order_ended', `This order is already ${ending}`);
    };
    return books.run(accountId, decideIfWorking, { userId: user.id });
  }

  async function list(model, user, { accountId, limit, cursor, ...filters }) {
    await accounts.owned(user, accountId);
    return findPage(db, model, { accountId, ...definedOnly(filters) }, { limit, cursor });
  }

  return {
    contextFor: (user, query) =>
      books.run(query.accountId, (book) => previews.contextFor(book, user, query), {
        userId: user.id,
      }),

    preview: (user, ticket) =>
      books.run(ticket.accountId, (book) => previews.preview(book, user, ticket), {
        userId: user.id,
      }),

    async place(user, ticket, idempotency) {
      const place = (book) => explain(desk.place(book, user, ticket));
      const order = await books.run(ticket.accountId, place, { userId: user.id, idempotency });
      const isUnfunded = order.rejectReason === INSUFFICIENT_FUNDS && order.openedAt === null;
      if (isUnfunded) throw insufficientFunds();
      return order;
    },

    previewAmendment: (user, id, changes) =>
      onWorkingOrder(user, id, (book, order) =>
        previews.preview(book, user, amendedTicket(order, changes)),
      ),

    amend: (user, id, changes) =>
      onWorkingOrder(user, id, (book, order) => explain(desk.amend(book, user, order, changes))),

    cancel: (user, id) =>
      onWorkingOrder(user, id, (book, order) => explain(desk.cancel(book, order))),

    async get(user, id) {
      const order = await findOwn(user, id);
      const marketTimes = marketTimesOf(order, market.instruments.get(order.symbol));
      return { ...explain(order), marketTimes };
    },

    list: async (user, query) => (await list(Order, user, query)).map(explain),

    async listFills(user, query) {
      const page = await list(Fill, user, query);
      return page.map((fill) => presentFill(fill, market.instruments.get(fill.symbol)));
    },

    /** Opens and expires every order whose time has come, oldest first. */
    async advanceDue() {
      const where = { dueAt: { [Op.lte]: toInstant(clock.now()) } };
      const due = await db.find(Order, {
        attributes: ['id', 'accountId'],
        where,
        order: ['dueAt', 'id'],
      });
      await books.runEach(due, (book, { id }) => {
        if (book.orders.has(id)) desk.advance(book, book.orders.get(id));
      });
    },
  };
}
