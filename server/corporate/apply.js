import { DAY_MS } from '@aliquot/core/dates';
import { ZERO } from '@aliquot/core/decimal';
import { describeSplit } from '@aliquot/core/splits';
import { newId } from '../platform/ids.js';
import { accountsWith, gainedSince, holdersGoingInto } from './holdings.js';
import { rescalePrices } from './split-prices.js';

// By then the feed has long listed contracts on the new shares, which must not split again.
const SPLIT_IS_HISTORY_MS = 7 * DAY_MS;

const isHistory = ({ kind, announcedAt, effectiveAt }) =>
  kind === 'split' && Date.parse(announcedAt) - Date.parse(effectiveAt) > SPLIT_IS_HISTORY_MS;

/** Gives `apply(action)`. Every step is done once however often it runs, so a crash loses nothing. */
export function createApply(context, { register, effects, handlers }) {
  const { db, books, market, trading } = context;

  function applyOnce(action, items, effect, options) {
    const idOf = ({ accountId }) => `${action.id} ${accountId}`;
    const decide = (book, item) => {
      if (book.find('CorporateEffect', idOf(item))) return;
      book.save('CorporateEffect', { id: idOf(item), at: book.now });
      effect(book, item);
    };
    const optionsOf = (item) => ({ needs: [['CorporateEffect', idOf(item)]], ...options?.(item) });
    return books.runEach(items, decide, optionsOf);
  }

  async function partsOf(action) {
    if (isHistory(action)) return [];
    const remember = async (name, find) => {
      const found = await find();
      return register.once(action, name, () => found);
    };
    const parts = [];
    for (const handler of handlers) parts.push((await handler({ ...action, remember })) ?? {});
    return parts;
  }

  /** Cancels working orders for a `reason`, and lets `effect` and then other features change each account. */
  async function restructure(action, { reason, effect, spares, accountIds = [], options }) {
    const parts = await partsOf(action);
    const symbols = new Set([action.symbol, ...parts.flatMap((part) => part.symbols ?? [])]);
    const change = (book, item) => {
      for (const order of [...book.orders.values()]) {
        if (symbols.has(order.symbol) && !spares?.(book, order)) {
          trading.desk.cancel(book, order, reason);
        }
      }
      effect(book, item);
      for (const part of parts) part.adjust?.(book);
    };

    // Orders are read first, so one that fills meanwhile is found as a position.
    const touched = new Set([
      ...accountIds,
      ...(await accountsWith(db, 'Order', { symbol: [...symbols], stage: 'working' })),
      ...(await accountsWith(db, 'Position', { symbol: [...symbols] })),
    ]);
    const items = [...touched].map((accountId) => ({ accountId }));
    await applyOnce(action, items, change, options);
    for (const part of parts) await part.finish?.();
  }

  const retire = ({ instrument }) => market.instruments.save([{ ...instrument, delisted: true }]);

  const kinds = {
    async dividend(action) {
      const countedAt = newId();
      await applyOnce(action, await holdersGoingInto(db, action), (book, { qty }) => {
        const isResetSince = book.account.resetMark > countedAt;
        if (!isResetSince) effects.dividend(book, action, qty);
      });
    },

    async split(action) {
      const lastPrice = await rescalePrices(context, register, action);
      const countedAt = newId();
      const gains = await gainedSince(db, action);
      const gainOf = ({ account }) =>
        account.resetMark > countedAt ? ZERO : (gains.get(account.id) ?? ZERO);
      await restructure(action, {
        reason: `${action.symbol} split ${describeSplit(action)}`,
        effect: (book) => effects.split(book, action, { gained: gainOf(book), lastPrice }),
        // Where the split is announced late, this account has only ever dealt in the new shares.
        spares: (book, { symbol, createdAt }) =>
          symbol === action.symbol &&
          createdAt >= action.effectiveAt &&
          gainOf(book).eq(book.positions.get(symbol)?.qty ?? ZERO),
        accountIds: [...gains.keys()],
      });
    },

    async delisting(action) {
      await retire(action);
      await restructure(action, {
        reason: `${action.symbol} was delisted`,
        effect: (book) => effects.delisting(book, action),
      });
    },

    async listing_cancelled(action) {
      const { symbol } = action;
      await retire(action);
      await restructure(action, {
        reason: `The listing of ${symbol} was cancelled`,
        effect: (book, { fills }) => effects.cancelledListing(book, action, fills),
        accountIds: await accountsWith(db, 'Fill', { symbol }),
        options: (item) => ({
          async prepare({ id: accountId }, transaction) {
            item.fills = await db.find(db.models.Fill, {
              where: { accountId, symbol },
              transaction,
            });
          },
        }),
      });
    },
  };

  return (action) =>
    kinds[action.kind]({ ...action, instrument: market.instruments.get(action.symbol) });
}
