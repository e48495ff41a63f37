import { instant, key, reference } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('watchlist_items', {
    userId: key(reference('users')),
    symbol: key(),
    addedAt: instant(),
  });
}
