// What may be ordered. The ticket offers these lists, and validation refuses whatever they lack.
import { isWhole } from '../decimal.js';
import { isGrey, isOption } from '../instruments.js';

const BASIC_TYPES = ['market', 'limit', 'stop', 'stop_limit'];

const US_SESSION_TYPES = {
  regular: [...BASIC_TYPES, 'iceberg'],
  extended: ['limit', 'stop_limit', 'iceberg'],
  overnight: ['limit', 'iceberg'],
};

/** The fields that each type needs beside its size. It takes no others. */
export const FIELDS_OF_TYPE = {
  market: [],
  limit: ['limitPrice'],
  stop: ['stopPrice'],
  stop_limit: ['stopPrice', 'limitPrice'],
  iceberg: ['limitPrice', 'displayQty'],
  enhanced_limit: ['limitPrice'],
};

/** The step of a whole order. US shares and contracts trade singly, whatever their round lot. */
export const lotOf = ({ market, lotSize }) => (market === 'US' ? 1 : lotSize);

/** How a ticket gives its size: `amount`, `fraction` or `whole`. */
export function sizingOf({ qty, notionalUsd }) {
  if (notionalUsd != null) return 'amount';
  return qty == null || isWhole(qty) ? 'whole' : 'fraction';
}

export function orderTypesFor(instrument, { mode = 'pro', sizing = 'whole' } = {}) {
  if (isGrey(instrument)) return ['limit', 'enhanced_limit'];
  if (sizing === 'amount') return ['market', 'limit'];
  const takesIceberg = mode === 'pro' && sizing === 'whole' && !isOption(instrument);
  return takesIceberg ? [...BASIC_TYPES, 'iceberg'] : BASIC_TYPES;
}

export function sessionsFor(instrument, { orderType, sizing = 'whole' }) {
  if (instrument.market !== 'US' || isOption(instrument) || sizing !== 'whole') return ['regular'];
  return Object.keys(US_SESSION_TYPES).filter((name) => US_SESSION_TYPES[name].includes(orderType));
}

export function durationsFor(instrument, { orderType }) {
  return orderType === 'market' || isGrey(instrument) ? ['day'] : ['day', 'gtc'];
}
