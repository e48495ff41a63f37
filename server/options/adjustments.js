import { splitContract } from '@aliquot/core/options/splits';
import { splitQuote } from '@aliquot/core/splits';
import { gainedSince } from '../corporate/holdings.js';
import { createPositionAdjuster } from './adjust-positions.js';
import { closeOf } from './times.js';

const NO_PRICES = { last: '0', bid: null, ask: null, volume: 0, prevClose: null, change: null };

/** Gives the handler that carries an underlying's split or delisting through to its options. */
export function createAdjustments(context, { index, settlement, fixPrices }) {
  const { db, market } = context;
  const { instruments, quotes, calendar } = market;
  const adjustPositions = createPositionAdjuster(context, settlement);

  /**
   * The contracts as they stand before anything changes, each with its `quote`, what accounts have
   * `gained` of it since the action took effect, and the price that it `settledAt` if it has expired
   * and still waits for the operator.
   */
  async function survey({ symbol: underlying, effectiveAt }) {
    const listed = index.contractsOf(underlying);
    const where = { symbol: listed.map(({ symbol }) => symbol) };
    const rows = await db.find(db.models.Position, {
      attributes: ['symbol'],
      where,
      group: 'symbol',
    });
    const held = new Set(rows.map(({ symbol }) => symbol));

    const found = [];
    for (const contract of listed) {
      const { symbol, expiry } = contract;
      const hasExpired = closeOf(calendar, expiry) <= Date.parse(effectiveAt);
      if (hasExpired && !held.has(symbol)) continue;
      const gains = held.has(symbol) ? await gainedSince(db, { symbol, effectiveAt }) : [];
      const settledAt = hasExpired ? (await fixPrices(expiry, [underlying])).get(underlying) : null;
      const quote = held.has(symbol) ? quotes.get(symbol) : quotes.held(symbol);
      found.push({ contract, quote, gained: Object.fromEntries(gains), settledAt });
    }
    return found;
  }

  /** A new symbol may be the old one of another strike, whose quote must not outlive the split. */
  function quotesAfter(split, { quote, successor }) {
    const held = quotes.held(successor.symbol);
    if (held?.asOf >= split.effectiveAt) return [];
    const carried =
      quote?.asOf < split.effectiveAt
        ? splitQuote(quote, split)
        : held && { ...held, ...NO_PRICES };
    const sequence = Math.max(carried?.sequence, held?.sequence ?? 0) + 1;
    return carried ? [{ ...carried, symbol: successor.symbol, sequence }] : [];
  }

  return async (action) => {
    const changes = (await action.remember('options', () => survey(action))).map((found) => ({
      ...found,
      successor: action.kind === 'split' ? splitContract(found.contract, action) : null,
    }));
    const bySymbol = new Map(changes.map((change) => [change.contract.symbol, change]));
    const rescaled = changes.filter(({ successor }) => successor);
    const successors = rescaled.map(({ successor }) => successor);
    await instruments.save(successors);

    async function finish() {
      const kept = new Set(successors.map(({ symbol }) => symbol));
      // Where a split is announced late, a contract quoted since is already one on the new shares.
      const livesOn = ({ contract, quote }) =>
        action.kind === 'split' && (kept.has(contract.symbol) || quote?.asOf >= action.effectiveAt);
      const retired = changes.filter((change) => !livesOn(change));
      await instruments.save(retired.map(({ contract }) => ({ ...contract, delisted: true })));
      quotes.publish(rescaled.flatMap((change) => quotesAfter(action, change)));
      await quotes.save();
    }

    return {
      symbols: [...bySymbol.keys()],
      adjust: (book) => adjustPositions(book, action, bySymbol),
      finish,
    };
  };
}
