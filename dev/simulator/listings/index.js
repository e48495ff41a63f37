// Real names, codes and board lots. Every other figure is a rough level that seeds the simulation.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { InstrumentRow } from '../../../server/market/shapes.js';

export const HOME_MARKETS = ['US', 'HK', 'SG'];

/** The date on which each simulated price passes through the level in its file. */
const ANCHOR_DATE = '2027-01-04';

function listingFrom(market, row) {
  const isPopular = row.popular === 'yes';
  const isUsSecurity = market === 'US' && row.type !== 'index';
  return {
    symbol: row.symbol,
    name: row.name,
    market,
    home: market,
    type: row.type,
    sector: row.sector || null,
    lotSize: Number(row.lotSize),
    fractionable: isUsSecurity,
    autoInvestEligible: isUsSecurity && isPopular,
    isOptionable: isUsSecurity,
    isPopular,
    anchorDate: ANCHOR_DATE,
    anchorPrice: Number(row.price),
    volatility: row.volatilityPct / 100,
    growth: row.growthPct / 100,
    shares: Math.round((row.billions * 1e9) / row.price),
    earningsPerShare: row.peRatio ? row.price / row.peRatio : null,
    dividendPerShare: (row.price * row.yieldPct) / 100,
  };
}

/** The established listings. Volatility, growth, earnings and dividends are yearly. */
export const readListings = () =>
  HOME_MARKETS.flatMap((market) =>
    parse(readFileSync(new URL(`${market}.csv`, import.meta.url)), { columns: true }).map((row) =>
      listingFrom(market, row),
    ),
  );

export const instrumentOf = (listing) => InstrumentRow.parse(listing);
