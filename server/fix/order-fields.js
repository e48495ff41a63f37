// An order in the fields of FIX 4.4. Decimals stay strings, which the engine writes as they are.
import { isGrey, isOption } from '@aliquot/core/instruments';
import { isWriting } from '@aliquot/core/orders/holdings';

const SIDES = { buy: '1', sell: '2' };
const TYPES = { market: '1', limit: '2', stop: '3', stopLimit: '4' };
const DURATIONS = { day: '0', tillTime: '6' };
const EFFECTS = { open: 'O', close: 'C' };
const EXCHANGES = { HK: 'XHKG', SG: 'XSES' };
const COVERED = '0';

const timestampOf = (instant) => instant.replaceAll('-', '').replace('T', '-').replace('Z', '');

function instrumentFields(instrument) {
  const { symbol, market, underlying, expiry, strike, right } = instrument;
  if (!isOption(instrument)) return { Symbol: symbol, SecurityExchange: EXCHANGES[market] };
  return {
    Symbol: underlying,
    SecurityType: 'OPT',
    CFICode: right === 'call' ? 'OCXXXX' : 'OPXXXX',
    MaturityDate: expiry.replaceAll('-', ''),
    StrikePrice: strike,
  };
}

function priceFields({ limitPrice, ceilingPrice, stopPrice }) {
  const Price = limitPrice ?? ceilingPrice;
  if (stopPrice) return { OrdType: Price ? TYPES.stopLimit : TYPES.stop, Price, StopPx: stopPrice };
  return { OrdType: Price ? TYPES.limit : TYPES.market, Price };
}

function hoursFields({ session, tif, expiresAt }, instrument) {
  const name = isGrey(instrument) ? 'grey' : session;
  const duration =
    name === 'regular' && tif === 'day'
      ? { TimeInForce: DURATIONS.day }
      : { TimeInForce: DURATIONS.tillTime, ExpireTime: timestampOf(expiresAt) };
  if (name === 'regular') return duration;
  return {
    ...duration,
    TrdgSesGrp: { NoTradingSessions: [{ TradingSessionID: name.toUpperCase() }] },
  };
}

/** What a cancellation says of its order. */
export const identityFields = (order, instrument) => ({
  Instrument: instrumentFields(instrument),
  Side: SIDES[order.side],
  OrderQtyData: order.notionalUsd ? { CashOrderQty: order.notionalUsd } : { OrderQty: order.qty },
  TransactTime: timestampOf(order.updatedAt),
});

/** What a new order and a replacement say. */
export const termFields = (order, instrument) => ({
  ...identityFields(order, instrument),
  ...priceFields(order),
  ...hoursFields(order, instrument),
  Currency: order.currency,
  MaxFloor: order.displayQty,
  PositionEffect: isOption(instrument) ? EFFECTS[order.effect] : null,
  CoveredOrUncovered: isWriting(order) ? COVERED : null,
});
