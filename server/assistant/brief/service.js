import { LRUCache } from 'lru-cache';
import { marketView } from '../tools/view.js';
import { observeInstrument } from './instrument.js';
import { observeMarket } from './market.js';

const MOST_BULLETS = 5;
// Everyone on a busy stock's page shares one brief, which is never far behind the price above it.
const SHARED_FOR_MS = 2000;

/** Daily briefs, worked out when they are read. */
export function createBriefs(context) {
  const recent = new LRUCache({
    max: 2000,
    ttl: SHARED_FOR_MS,
    fetchMethod: (_key, _old, { context: write }) => write(),
  });

  function briefOf({ symbol = null, market }, observe) {
    const view = marketView(context);
    async function write() {
      const observations = await observe(view);
      const told = observations.some(({ isNew }) => isNew)
        ? observations.slice(0, MOST_BULLETS)
        : [];
      const bullets = told.map(({ fact }) => fact);
      return { symbol, market, date: view.today(market), bullets, generatedAt: view.now };
    }
    const moment = Math.floor(view.nowMs / SHARED_FOR_MS);
    return recent.fetch(`${market} ${symbol} ${moment}`, { context: write });
  }

  return {
    ofInstrument(symbol) {
      const instrument = context.market.instruments.require(symbol);
      return briefOf(instrument, (view) => observeInstrument(instrument, view));
    },
    ofMarket: (market) => briefOf({ market }, (view) => observeMarket(market, view)),
  };
}
