import { isOption } from '@aliquot/core/instruments';

function entryOf(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

function pairByStrike(contracts) {
  const rows = new Map();
  for (const { strike, right, symbol } of contracts) {
    entryOf(rows, Number(strike), () => ({ strike }))[right] = symbol;
  }
  return [...rows.keys()].sort((a, b) => a - b).map((strike) => rows.get(strike));
}

/** The listed contracts, by underlying and then by expiry. */
export class ContractIndex {
  #byUnderlying = new Map();
  #bySymbol = new Map();

  /** Takes any instruments that were added or replaced. */
  update(instruments) {
    for (const instrument of instruments) {
      const before = this.#bySymbol.get(instrument.symbol);
      if (before) this.#remove(before);
      if (isOption(instrument) && !instrument.delisted) this.#add(instrument);
    }
  }

  /** Earliest first, past ones too. */
  expiriesOf(underlying) {
    return [...(this.#byUnderlying.get(underlying)?.keys() ?? [])].sort();
  }

  contractsOf(underlying) {
    const series = [...(this.#byUnderlying.get(underlying)?.values() ?? [])];
    return series.flatMap(({ contracts }) => [...contracts]);
  }

  /** `[{strike, call?, put?}]` of a listed expiry, lowest first, with each contract's symbol. */
  strikesOf(underlying, expiry) {
    const series = this.#byUnderlying.get(underlying).get(expiry);
    series.rows ??= pairByStrike(series.contracts);
    return series.rows;
  }

  #add(contract) {
    const byExpiry = entryOf(this.#byUnderlying, contract.underlying, () => new Map());
    const series = entryOf(byExpiry, contract.expiry, () => ({ contracts: new Set() }));
    series.contracts.add(contract);
    series.rows = null;
    this.#bySymbol.set(contract.symbol, contract);
  }

  #remove(contract) {
    const byExpiry = this.#byUnderlying.get(contract.underlying);
    const series = byExpiry.get(contract.expiry);
    series.contracts.delete(contract);
    series.rows = null;
    if (series.contracts.size === 0) byExpiry.delete(contract.expiry);
    this.#bySymbol.delete(contract.symbol);
  }
}
