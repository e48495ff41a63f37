import { MARKETS, currencyOf } from '@aliquot/core/instruments';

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

/** Copies a quote's figures into `rough` as floats, which are for ranking and are never shown. */
export function roughen(rough, quote) {
  rough.tradeDate = quote?.tradeDate ?? '';
  rough.last = Number(quote?.last ?? 0);
  rough.changePct = (100 * (quote?.change ?? NaN)) / quote?.prevClose;
  rough.turnover = rough.last * (quote?.volume ?? 0);
  return rough;
}

/** What a unit of each market's currency is worth in US dollars, as a float. */
export const roughDollars = (rates) =>
  new Map(
    MARKETS.map((market) => [market, 1 / (rates.get(currencyOf({ market }))?.perUsd ?? NaN)]),
  );
