import { dec, isMultipleOf } from '../decimal.js';
import { titleOf } from '../instruments.js';
import { splitPrice } from '../splits.js';
import { optionSymbol } from '../symbols.js';

/** An OCC symbol has five digits for the dollars of its strike. */
export const STRIKE_LIMIT = 100_000;

/** The contract that this one becomes in a split, or null if its strike would not fall on a cent. */
export function splitContract(contract, split) {
  const strike = splitPrice(contract.strike, split, 2);
  const isExact = strike.times(split.to).eq(dec(contract.strike).times(split.from));
  if (!isExact || strike.gte(STRIKE_LIMIT)) return null;
  const terms = { ...contract, strike: strike.toString() };
  return { ...terms, symbol: optionSymbol(terms), name: titleOf(terms) };
}

export const staysWhole = (contracts, { from, to }) => isMultipleOf(dec(contracts).times(to), from);
