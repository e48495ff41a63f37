import { z } from 'zod';
import { Instrument } from '../market/shapes.js';
import { id, instant, symbol } from '../platform/http/shapes.js';

const WatchlistItem = z.strictObject({
  userId: id,
  symbol,
  addedAt: instant,
  instrument: Instrument,
});
const params = z.object({ symbol });

export const watchlistRoutes = (watchlist) =>
  [
    {
      method: 'get',
      path: '/watchlist',
      summary: 'The whole watchlist, newest first',
      reply: z.array(WatchlistItem),
      handle: ({ user }) => watchlist.list(user.id),
    },
    {
      method: 'put',
      path: '/watchlist/:symbol',
      summary: 'Watch an instrument. Its earlier `addedAt` undoes a removal',
      params,
      body: z.object({ addedAt: instant.optional() }),
      reply: WatchlistItem,
      handle: ({ user, params, body }) => watchlist.add(user.id, params.symbol, body.addedAt),
    },
    {
      method: 'delete',
      path: '/watchlist/:symbol',
      summary: 'Stop watching an instrument',
      params,
      handle: ({ user, params }) => watchlist.remove(user.id, params.symbol),
    },
  ].map((route) => ({ ...route, access: 'customer' }));
