import { isOption } from '@aliquot/core/instruments';
import { yearsUntil } from '@aliquot/core/options/analysis';
import { ticksFor } from '@aliquot/core/ticks';
import { closeOf } from '../../server/options/times.js';
import { toInstant } from '../../server/platform/clock.js';
import { createTimeline } from '../simulator/timeline.js';
import { activityOf, fairValue, nearestTick, pricesAround } from './pricing.js';

/** Gives `quote(symbols)`, which publishes those options whose underlying has moved since. */
export function createQuoting({ market, settings }, listings) {
  const { instruments, quotes, calendar, rulebook } = market;
  const timeline = createTimeline(calendar);
  const scenes = new Map();

  /** What an underlying's contracts are priced from: its latest regular-hours price and time. */
  function sceneOf(underlying) {
    const quote = quotes.held(underlying);
    const before = scenes.get(underlying);
    if (!quote?.regularLast || before?.quote === quote) return before;

    const quotedMs = Date.parse(quote.asOf);
    const lastCloseMs = timeline.lastClosedWindow('US', quotedMs)?.close ?? quotedMs;
    const atMs = calendar.windowAt('US', 'regular', quotedMs) ? quotedMs : lastCloseMs - 1;
    const spot = Number(quote.regularLast);
    const isSame = before?.atMs === atMs && before.spot === spot;
    const moment = timeline.momentAt('US', atMs);
    const scene = {
      ...listings.get(underlying),
      ...moment,
      quote,
      atMs,
      spot,
      dayBefore: {
        spot: Number(quote.prevClose ?? spot),
        atMs: closeOf(calendar, timeline.dayBefore('US', moment.date)),
      },
      quoted: isSame ? before.quoted : new Set(),
    };
    scenes.set(underlying, scene);
    return scene;
  }

  function rowOf(contract, scene) {
    const { symbol, right, strike, expiry } = contract;
    const inputsAt = ({ spot, atMs }) => ({
      right,
      spot,
      strike: Number(strike),
      years: yearsUntil(closeOf(calendar, expiry), atMs),
      rate: Number(settings.RISK_FREE_RATE),
      dividendYield: Number(scene.dividendPerShare ?? 0) / spot,
      volatility: scene.volatility,
    });
    const [now, dayBefore] = [inputsAt(scene), inputsAt(scene.dayBefore)];
    const ticks = ticksFor(contract, rulebook.tickTables, scene.date);
    return {
      symbol,
      ...pricesAround(ticks, fairValue(now)),
      ...activityOf(symbol, dayBefore, scene),
      prevClose: nearestTick(ticks, fairValue(dayBefore)),
      asOf: toInstant(scene.atMs),
    };
  }

  const isSimulated = (contract) =>
    contract && isOption(contract) && listings.has(contract.underlying) && !contract.delisted;

  return (symbols) => {
    const rows = [];
    for (const contract of symbols.map(instruments.get).filter(isSimulated)) {
      const scene = sceneOf(contract.underlying);
      if (!scene || scene.quoted.has(contract.symbol) || scene.date > contract.expiry) continue;
      scene.quoted.add(contract.symbol);
      rows.push(rowOf(contract, scene));
    }
    if (rows.length > 0) quotes.ingest(rows);
  };
}
