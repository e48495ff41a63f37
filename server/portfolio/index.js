import { z } from 'zod';
import { currency, date, figure, id, symbol } from '../platform/http/shapes.js';
import { presentPositions } from './positions.js';

const Position = z.strictObject({
  accountId: id,
  symbol,
  title: z.string(),
  currency,
  qty: figure,
  avgCost: figure,
  heldCash: figure,
  lastDay: z.strictObject({ date, openingQty: figure, netCost: figure }),
});

export const create = ({ books, market }) => ({
  routes: [
    {
      method: 'get',
      path: '/positions',
      access: 'customer',
      summary: "An account's positions",
      query: z.object({ accountId: id }),
      reply: z.array(Position),
      handle: ({ user, query }) =>
        books.run(query.accountId, (book) => presentPositions(market, book), { userId: user.id }),
    },
  ],
});
