import { MARKETS, currencyOf } from '@aliquot/core/instruments';

/**
 * The `limit` items that score highest, best first, without sorting them all. A NaN score excludes an
 * item. So does `predicate`, which is only evaluated for items whose score would qualify.
 */
export function topBy(items, limit, scoreOf, predicate = () => true) {
  const best = [];
  for (const item of items) {
    const score = scoreOf(item);
    if (Number.isNaN(score) || (best.length === limit && score <= best[limit - 1].score)) continue;
    if (!predicate(item)) continue;
    best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { item, score });
    if (best.length > limit) best.pop();
  }
  return best.map(({ item }) => item);
}

/** What a unit of each market's currency is worth in US dollars, as a float. */
export const getUsdRates = (rates) =>
  new Map(
    MARKETS.map((market) => [market, 1 / (rates.get(currencyOf({ market }))?.perUsd ?? NaN)]),
  );
