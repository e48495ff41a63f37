import { dec } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { lotOf } from '@aliquot/core/orders/choices';
import { priceOrNull } from '@aliquot/core/quotes';
import { stepTicks, tickAbove, tickBelow, ticksFor } from '@aliquot/core/ticks';
import { dateIn } from '../../market/calendar/market-time.js';
import { toInstant } from '../../platform/clock.js';

function ticksOf({ market, clock }, instrument) {
  return ticksFor(instrument, market.rulebook.tickTables, dateIn(instrument.market, clock.now()));
}

/** A valid price up to so many thousandths from the last one, moved by `shift` more. */
export function priceNear(context, random, instrument, thousandths, shift = 0) {
  const first = () => dec(random.size(isOption(instrument) ? 50 : 1000)).times('0.3');
  const last = priceOrNull(context.market.quotes.held(instrument.symbol)?.last) ?? first();
  const moved = dec(last)
    .times(1000 + shift + random.int(-thousandths, thousandths))
    .div(1000);
  const ticks = ticksOf(context, instrument);
  const neighbours = [tickBelow(ticks, moved), tickAbove(ticks, moved)].filter(Boolean);
  return random.pick(neighbours).toString();
}

/** A feed row: mostly sound, and now and then a gap, or crossed, one-sided, late or early. */
export function randomQuote(context, random, instrument) {
  const last = priceNear(context, random, instrument, random.chance(0.02) ? 200 : 12);
  const away = (count) => stepTicks(ticksOf(context, instrument), last, count).toString();
  const size = () => String(random.size(40) * lotOf(instrument));
  const depth = (sign) => [1, 2, 4].map((count) => [away(sign * count), size()]);
  const shapes = {
    plain: () => ({ bid: away(-1), ask: away(1) }),
    sized: () => ({ ...shapes.plain(), bidSize: size(), askSize: size() }),
    deep: () => ({ bids: depth(-1), asks: depth(1) }),
    lastOnly: () => ({}),
    oneSided: () => ({ bid: '0', ask: away(1) }),
    crossed: () => ({ bid: away(1), ask: away(-1) }),
  };
  const shape = random.weighted({
    plain: 6,
    sized: 8,
    deep: 4,
    lastOnly: 1,
    oneSided: 1,
    crossed: 1,
  });
  const asOf = toInstant(
    context.clock.now() + (random.chance(0.05) ? random.int(-20, 6) * 1000 : 0),
  );
  return { symbol: instrument.symbol, last, volume: 0, asOf, ...shapes[shape]() };
}
