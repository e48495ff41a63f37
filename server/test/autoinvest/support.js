import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

/** The New York open of a date in winter. */
export const openOn = (date) => `${date}T09:30:00-05:00`;

/** A Lite customer on Thursday 7 January 2027 at 11:00 in New York, with AAPL at 200. */
export async function investorFor(t, { price = '200', ...options } = {}) {
  const harness = await harnessFor(t, options);
  await harness.list(APPLE, price);
  const trader = await harness.trader({ mode: 'lite' });
  const terms = (more) => ({
    accountId: trader.accountId,
    symbol: 'AAPL',
    amountUsd: '10',
    frequency: 'weekly',
    startDate: '2027-01-08',
    ...more,
  });
  return {
    harness,
    trader,
    terms,
    start: (more) => trader.post('/autoinvest', terms(more)),
    latest: ({ id }) => trader.get(`/autoinvest/${id}`),
    change: ({ id }, changes) => trader.patch(`/autoinvest/${id}`, changes),
    inbox: async (kind) => (await trader.get('/notifications')).filter((row) => row.kind === kind),

    /** "date result" of each run, oldest first. */
    async history({ id }) {
      const runs = await trader.get(`/autoinvest/${id}/runs`);
      return runs.map(({ dueDate, result }) => `${dueDate} ${result}`).reverse();
    },

    async tradeAt(instant, at = '200') {
      await harness.travelTo(instant);
      await harness.quote('AAPL', at);
    },
  };
}
