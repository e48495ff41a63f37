import { dec, floorToStep } from '@aliquot/core/decimal';
import { isFractionable, isOption } from '@aliquot/core/instruments';
import {
  FIELDS_OF_TYPE,
  durationsFor,
  lotOf,
  orderTypesFor,
  sessionsFor,
  sizingOf,
} from '@aliquot/core/orders/choices';
import { priceNear } from './prices.js';

const STOP_SHIFT = { buy: 18, sell: -18 };
const BLANK = { qty: null, notionalUsd: null, limitPrice: null, stopPrice: null, displayQty: null };

export const randomAmount = (random, most) =>
  dec(random.size(most * 100) + 99)
    .div(100)
    .toString();

function randomSize(random, instrument, position) {
  if (position && random.chance(0.7)) {
    const held = dec(position.qty).abs();
    const half = floorToStep(held.div(2), lotOf(instrument));
    return { qty: (half.gt(0) && random.chance(0.6) ? half : held).toString() };
  }
  if (isFractionable(instrument) && random.chance(0.5)) {
    return random.chance(0.6)
      ? { notionalUsd: randomAmount(random, 20_000) }
      : { qty: dec(random.int(1, 9_000_000)).div(1e6).toString() };
  }
  return { qty: String(random.size(isOption(instrument) ? 6 : 400) * lotOf(instrument)) };
}

/** A ticket of any type, which the rules more often take than refuse. */
export function randomTicket({ context, exchange, random, view }) {
  const isInHours = exchange.open.length > 0 && random.chance(0.85);
  const instrument = random.pick(isInHours ? exchange.open : exchange.tradable);
  const position = view.positions.get(instrument.symbol);
  const side = random.chance(position || isOption(instrument) ? 0.5 : 0.02) ? 'sell' : 'buy';
  const closes = position?.qty.startsWith('-') === (side === 'buy');

  const size = randomSize(random, instrument, closes && position);
  const sizing = sizingOf(size);
  const orderType = random.pick(orderTypesFor(instrument, { sizing }));
  const valueOf = (field) =>
    field === 'displayQty'
      ? String(random.size(10) * lotOf(instrument))
      : priceNear(context, random, instrument, 20, field === 'stopPrice' ? STOP_SHIFT[side] : 0);
  return {
    ...BLANK,
    ...size,
    ...Object.fromEntries(FIELDS_OF_TYPE[orderType].map((field) => [field, valueOf(field)])),
    accountId: view.accountId,
    symbol: instrument.symbol,
    side,
    orderType,
    session: random.pick(sessionsFor(instrument, { orderType, sizing })),
    tif: random.pick(durationsFor(instrument, { orderType })),
  };
}

export function randomAmendment({ context, random }, order) {
  const instrument = context.market.instruments.get(order.symbol);
  const sizeField = order.notionalUsd ? 'notionalUsd' : 'qty';
  const lots = (most) => random.size(most) * lotOf(instrument);
  const field = random.pick([...FIELDS_OF_TYPE[order.orderType], sizeField, 'tif']);
  const values = {
    qty: () => dec(order.filledQty).plus(lots(50)),
    notionalUsd: () => randomAmount(random, 20_000),
    displayQty: () => lots(10),
    tif: () => random.pick(['day', 'gtc']),
  };
  return { [field]: String(values[field]?.() ?? priceNear(context, random, instrument, 20)) };
}
