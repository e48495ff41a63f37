import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import { formatDate } from '@aliquot/core/dates';
import { DISCLOSURE } from '@aliquot/core/orders/labels';
import { Eta } from 'eta';
import { dateIn } from '../market/calendar/market-time.js';
import { describeSchedule } from './schedule.js';

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

const HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'self' 'unsafe-inline'; font-src 'self'; frame-ancestors 'self'",
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-cache',
};

/** Today's fees for each product, with the `next` that the operator has announced, if any. */
function productsAt(schedule, nowMs) {
  const dates = [
    ...new Set(schedule.flatMap(({ from, replacedOn }) => [from, replacedOn ?? from])),
  ];
  return describeSchedule(schedule, (market) => dateIn(market, nowMs)).map((product, index) => {
    const next = dates
      .filter((date) => date > dateIn(product.market, nowMs))
      .sort()
      .map((date) => ({ ...describeSchedule(schedule, () => date)[index], from: formatDate(date) }))
      .find(({ tiers }) => !isDeepStrictEqual(tiers, product.tiers));
    return { ...product, next };
  });
}

export const create = ({ market, clock }) => ({
  routes: [
    {
      method: 'get',
      path: '/fees',
      access: 'public',
      summary: 'The fee schedule, with worked examples',
      produces: 'text/html',
      handle({ response }) {
        const products = productsAt(market.rulebook.feeSchedule, clock.now());
        response.set(HEADERS).send(templates.render('page', { products, disclosure: DISCLOSURE }));
      },
    },
  ],
});
