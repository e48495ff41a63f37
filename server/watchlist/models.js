import { instant, key, reference } from '../platform/database/columns.js';

export const WatchlistItem = {
  table: 'watchlist_items',
  columns: { userId: key(reference('users')), symbol: key(), addedAt: instant() },
};
