import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { id, symbol } from '../platform/http/shapes.js';
import { idempotencyOf } from '../platform/idempotency.js';
import { Amendment, Fill, Order, Preview, Ticket, TicketContext, stage } from './shapes.js';

const ORDER_RATE = { name: 'orders', most: 1200, perSeconds: 60 };
const LIST_QUERY = { accountId: id, symbol: symbol.optional(), ...PAGE_QUERY };

export const orderRoutes = (orders) =>
  [
    {
      method: 'post',
      path: '/orders',
      summary: 'Place an order. Takes an Idempotency-Key header',
      rate: ORDER_RATE,
      body: Ticket,
      status: 201,
      reply: Order,
      handle: (input) => orders.place(input.user, input.body, idempotencyOf(input)),
    },
    {
      method: 'post',
      path: '/orders/preview',
      summary: 'Check and price an order without placing it',
      body: Ticket,
      reply: Preview,
      handle: ({ user, body }) => orders.preview(user, body),
    },
    {
      method: 'get',
      path: '/orders/context',
      summary: 'All that a ticket needs to check and price an order while it is typed',
      query: z.object({ accountId: id, symbol, orderId: id.optional() }),
      reply: TicketContext,
      handle: ({ user, query }) => orders.contextFor(user, query),
    },
    {
      method: 'get',
      path: '/orders',
      summary: "An account's orders",
      query: z.object({ ...LIST_QUERY, stage: stage.optional() }),
      reply: z.array(Order),
      handle: ({ user, query }) => orders.list(user, query),
    },
    {
      method: 'get',
      path: '/orders/:id',
      summary: 'One order. A working one says why it waits',
      reply: Order,
      handle: ({ user, params }) => orders.get(user, params.id),
    },
    {
      method: 'post',
      path: '/orders/:id/preview',
      summary: 'Check and price an amendment without making it',
      body: Amendment,
      reply: Preview,
      handle: ({ user, params, body }) => orders.previewAmendment(user, params.id, body),
    },
    {
      method: 'patch',
      path: '/orders/:id',
      summary: 'Amend a working order, all or nothing',
      rate: ORDER_RATE,
      body: Amendment,
      reply: Order,
      handle: ({ user, params, body }) => orders.amend(user, params.id, body),
    },
    {
      method: 'delete',
      path: '/orders/:id',
      summary: 'Cancel a working order',
      reply: Order,
      handle: ({ user, params }) => orders.cancel(user, params.id),
    },
    {
      method: 'get',
      path: '/fills',
      summary: "An account's fills: the trade feed",
      query: z.object({ ...LIST_QUERY, orderId: id.optional() }),
      reply: z.array(Fill),
      handle: ({ user, query }) => orders.listFills(user, query),
    },
  ].map((route) => ({ ...route, access: 'customer' }));
