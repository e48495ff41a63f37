import { dateIn, instantIn } from './market-time.js';

/** A market's regular hours as they stand: the window that it is in, or else its next. */
export function statusOf(calendar, market, nowMs) {
  const today = dateIn(market, nowMs);
  const window = calendar.nextWindow(market, 'regular', nowMs);
  return {
    market,
    today,
    occasion: calendar.occasionOn(market, today),
    isOpen: window !== null && window.open <= nowMs,
    opensAt: window && instantIn(market, window.open),
    closesAt: window && instantIn(market, window.close),
  };
}
