import { currencyOf } from '@aliquot/core/instruments';

/** The `limit` items that score highest, best first, without sorting them all. NaN leaves one out. */
export function topBy(items, limit, scoreOf) {
  const best = [];
  for (const item of items) {
    const score = scoreOf(item);
    if (Number.isNaN(score) || (best.length === limit && score <= best.at(-1).score)) continue;
    best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { item, score });
    if (best.length > limit) best.pop();
  }
  return best.map(({ item }) => item);
}

/** A float in an instrument's currency, in US dollars. It is for ranking, and is never shown. */
export const roughUsd = (rates, instrument, amount) =>
  amount / (rates.perUsd(currencyOf(instrument)) ?? 1);

/** Roughly what has traded today, in US dollars. */
export function turnoverOf({ quotes, rates }, instrument) {
  const quote = quotes.held(instrument.symbol);
  return quote ? roughUsd(rates, instrument, quote.last * quote.volume) : 0;
}
