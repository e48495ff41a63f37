import { toInstant } from '../platform/clock.js';

/** Each currency's `{currency, perUsd, asOf}`, kept current through the bus topic `rates`. */
export function createRates({ db, bus, clock }) {
  const byCurrency = new Map();
  const remember = (rates) => rates.forEach((rate) => byCurrency.set(rate.currency, rate));
  bus.subscribe('rates', remember);

  return {
    get: (currency) =>
      currency === 'USD'
        ? { currency, perUsd: '1', asOf: toInstant(clock.now()) }
        : byCurrency.get(currency),

    async save(rows) {
      const asOf = toInstant(clock.now());
      const rates = [...new Map(rows.map((row) => [row.currency, { ...row, asOf }])).values()];
      await db.write((transaction) => db.saveAll(db.models.ExchangeRate, rates, transaction));
      bus.publish('rates', rates);
    },

    load: async () => remember(await db.find(db.models.ExchangeRate)),
  };
}
