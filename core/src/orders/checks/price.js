import { dec } from '../../decimal.js';
import { formatPrice } from '../../format.js';
import { isGrey, titleOf } from '../../instruments.js';
import { oppositePrice, priceOrNull } from '../../quotes.js';
import { isOnTick, stepTicks, tickAbove, tickAt, tickBelow } from '../../ticks.js';
import { awaitsTrigger } from '../matching.js';
import { reachesStop, withinLimit } from '../prices.js';
import { either, problem } from './problem.js';

const HK_PRICE_MULTIPLE = 5;
const ENHANCED_LIMIT_TICKS = 9;

/** A broken rule with the nearest valid prices. There is none past a tick table's end. */
function withNearest(code, field, rule, prices) {
  const nearest = prices.filter(Boolean);
  const advice = either(nearest.map((price) => formatPrice(price)));
  return problem(code, field, advice ? `${rule}. Try ${advice}` : rule, nearest);
}

export function checkTicks(ticket, { ticks }) {
  for (const field of ['stopPrice', 'limitPrice']) {
    const price = ticket[field];
    if (price == null || isOnTick(ticks, price)) continue;
    const nearest = [tickBelow(ticks, price), tickAbove(ticks, price)].filter(Boolean);
    const rule =
      nearest.length === 2
        ? `The tick size at this price is ${tickAt(ticks, price)}`
        : 'That price is outside the tick table';
    return withNearest('tick_size', field, rule, nearest);
  }
}

export function checkHasPrice(_ticket, { instrument, expectedPrice }) {
  if (expectedPrice !== null) return;
  const message = `${titleOf(instrument)} has no price quote yet. Use a limit order`;
  return problem('no_quote', 'orderType', message, ['limit']);
}

export function checkHongKongBand({ limitPrice }, { instrument, quote, ticks }) {
  if (instrument.market !== 'HK' || limitPrice == null || !priceOrNull(quote?.last)) return;
  const last = dec(quote.last);
  const refuse = (bound, nearest) => {
    const rule = `Hong Kong refuses a price of ${bound} the last price, ${formatPrice(last)}`;
    return withNearest('price_band', 'limitPrice', rule, [nearest]);
  };
  const [ceiling, floor] = [last.times(HK_PRICE_MULTIPLE), last.div(HK_PRICE_MULTIPLE)];
  if (ceiling.lte(limitPrice)) return refuse('five or more times', tickBelow(ticks, ceiling));
  if (floor.gte(limitPrice)) return refuse('a fifth or less of', tickAbove(ticks, floor));
}

export function checkGreyReach({ side, orderType, limitPrice }, { instrument, quote, ticks }) {
  const best = oppositePrice(quote, side);
  if (!isGrey(instrument) || best === null) return;
  const reach = orderType === 'enhanced_limit' ? ENHANCED_LIMIT_TICKS : 0;
  const furthest = stepTicks(ticks, best, side === 'buy' ? reach : -reach);
  if (withinLimit(side, limitPrice, furthest)) return;

  const beyond = side === 'buy' ? 'above the best ask' : 'below the best bid';
  const message = reach
    ? `An enhanced limit is at most nine ticks ${beyond}. Try ${formatPrice(furthest)}`
    : `A grey-market limit cannot be ${beyond}. Try ${formatPrice(best)}, or an enhanced limit`;
  return problem('beyond_best_price', 'limitPrice', message, [furthest]);
}

export function checkStop(ticket, { quote, ticks }) {
  if (!awaitsTrigger(ticket)) return;
  const last = priceOrNull(quote?.last);
  if (last === null || !reachesStop(ticket.side, last, ticket.stopPrice)) return;
  const isBuy = ticket.side === 'buy';
  const nearest = (isBuy ? tickAbove : tickBelow)(ticks, last);
  const rule = `A ${ticket.side} stop must be ${isBuy ? 'above' : 'below'} the last price, ${formatPrice(last)}`;
  return withNearest('stop_reached', 'stopPrice', rule, [nearest]);
}

const isLiveLimit = (order) => order.limitPrice != null && !awaitsTrigger(order);

export function checkSelfCross(ticket, { workingOrders }) {
  if (!isLiveLimit(ticket)) return;
  const crossed = workingOrders.find(
    (order) =>
      order.side !== ticket.side &&
      isLiveLimit(order) &&
      withinLimit(ticket.side, order.limitPrice, ticket.limitPrice),
  );
  if (!crossed) return;
  const own = `your own ${crossed.side} order at ${formatPrice(crossed.limitPrice)}`;
  return problem(
    'self_cross',
    'limitPrice',
    `This would cross ${own}. Change or cancel that first`,
  );
}
