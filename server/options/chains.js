import { daysBetween } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { dateIn, instantIn } from '../market/calendar/market-time.js';
import { notFound } from '../platform/refusal.js';
import { hasEnded } from '../trading/hours.js';
import { closeOf } from './times.js';

function presentSide(symbol, quote = {}) {
  const { bid = null, ask = null, volume = null, openInterest = null, sequence = 0 } = quote;
  return symbol ? { symbol, bid, ask, volume, openInterest, sequence } : null;
}

export function createChains({ market, research, settings, clock }, index) {
  const { instruments, quotes, calendar } = market;
  const listers = [];
  const daysUntil = (expiry) => daysBetween(dateIn('US', clock.now()), expiry);

  function openExpiriesOf(underlying) {
    return index
      .expiriesOf(underlying)
      .map((date) => ({ date, daysLeft: daysUntil(date) }))
      .filter(({ date, daysLeft }) => daysLeft > 0 || clock.now() < closeOf(calendar, date));
  }

  function quotedStrikesOf(underlying, expiry) {
    const rows = index.strikesOf(underlying, expiry);
    const symbols = rows.flatMap(({ call, put }) => [call, put]).filter(Boolean);
    const bySymbol = new Map(quotes.getMany(symbols).map((quote) => [quote.symbol, quote]));
    const side = (symbol) => presentSide(symbol, bySymbol.get(symbol));
    return rows.map(({ strike, call, put }) => ({ strike, call: side(call), put: side(put) }));
  }

  return {
    /** Adds `list(underlying)`, which may list contracts on an instrument before its chain is read. */
    onDemand: (list) => void listers.push(list),

    /** An underlying's expiries, and the strikes of one of them: the nearest, unless it is named. */
    async chain(symbol, chosenExpiry) {
      const underlying = instruments.require(symbol);
      for (const list of listers) await list(underlying);

      const expiries = openExpiriesOf(symbol);
      const expiry = chosenExpiry ?? expiries[0]?.date ?? null;
      if (expiry && !expiries.some(({ date }) => date === expiry)) throw notFound('Expiry');
      return {
        underlying: symbol,
        spot: quotes.get(symbol)?.last ?? null,
        expiries,
        expiry,
        strikes: expiry ? quotedStrikesOf(symbol, expiry) : [],
      };
    },

    /** A contract, with what the model needs beside the prices. */
    async contract(symbol) {
      const instrument = instruments.get(symbol);
      if (!instrument || !isOption(instrument)) throw notFound('Contract');
      const { underlying, expiry } = instrument;
      const figures = instruments.get(underlying) && (await research.keyFigures(underlying));
      return {
        instrument,
        closesAt: instantIn('US', closeOf(calendar, expiry)),
        daysLeft: Math.max(daysUntil(expiry), 0),
        hasEnded: hasEnded(calendar, instrument, 'regular', clock.now()),
        rate: settings.RISK_FREE_RATE,
        dividendYield: dec(figures?.dividendYieldPct ?? 0)
          .div(100)
          .toString(),
      };
    },
  };
}
