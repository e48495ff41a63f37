import { ZERO } from '@aliquot/core/decimal';

/** Exact sums by name. */
export class Tally {
  #sums = new Map();

  get(name) {
    return this.#sums.get(name) ?? ZERO;
  }

  add(name, amount) {
    this.#sums.set(name, this.get(name).plus(amount));
  }

  names() {
    return this.#sums.keys();
  }
}
