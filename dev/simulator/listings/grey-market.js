import { daysBetween } from '@aliquot/core/dates';
import { pick, seedOf, uniform } from '../noise.js';

// The exchange keeps these codes for bonds, so no company's shares have one.
const FIRST_CODE = 4000;
const CODES = 2000;

// prettier-ignore
const NAMES = [
  'Amber Heron', 'Brightquay', 'Cloudferry', 'Dawn Pagoda', 'Evertide', 'Foxglove Bay',
  'Glasswing', 'Harbour Finch', 'Inkstone Peak', 'Jade Kestrel', 'Kitewater', 'Lantern Reef',
  'Moonwharf',
];
const TRADES = [
  ['Robotics', 'Technology'],
  ['Biologics', 'Health care'],
  ['Tea House', 'Consumer staples'],
  ['Logistics', 'Industrials'],
  ['Photonics', 'Technology'],
  ['Outfitters', 'Consumer discretionary'],
  ['Solar', 'Utilities'],
];

/** The invented company whose grey market is on a date. */
export function greyListingOn(greyMarketDate, listingDate) {
  const day = daysBetween('1970-01-01', greyMarketDate);
  const seed = seedOf(`grey ${greyMarketDate}`);
  const [trade, sector] = TRADES[day % TRADES.length];
  const offerPrice = (6 + 34 * uniform(seed, 0)).toFixed(1);
  return {
    symbol: `0${FIRST_CODE + (day % CODES)}.HK`,
    name: `${NAMES[day % NAMES.length]} ${trade} (sample)`,
    market: 'HK_GREY',
    home: 'HK',
    type: 'stock',
    isPopular: true,
    sector,
    lotSize: pick([100, 500, 1000], seed, 1),
    greyMarketDate,
    listingDate,
    offerPrice,
    anchorDate: greyMarketDate,
    anchorPrice: offerPrice * (0.94 + 0.3 * uniform(seed, 2)),
    volatility: 0.7,
    growth: 0,
    shares: Math.round(2e8 + 6e8 * uniform(seed, 3)),
    earningsPerShare: null,
    dividendPerShare: 0,
  };
}
