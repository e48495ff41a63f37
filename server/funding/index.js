import { roundDown } from '@aliquot/core/decimal';
import { z } from 'zod';
import { currency, decimal, figure, id, instant, ruled } from '../platform/http/shapes.js';
import { idempotencyOf } from '../platform/idempotency.js';
import { convertCash } from './conversion.js';
import { Transfer } from './models.js';

export const models = { Transfer };

const checkCents = (amount) => (roundDown(amount, 2).eq(amount) ? undefined : 'Use whole cents');

export const create = ({ books, market }) => ({
  routes: [
    {
      method: 'post',
      path: '/transfers',
      access: 'customer',
      summary: 'Convert currency. Takes an Idempotency-Key header',
      body: z.object({
        accountId: id,
        kind: z.literal('fx'),
        amount: ruled(decimal, checkCents),
        currency,
        toCurrency: currency,
        rate: decimal.nullish(),
      }),
      status: 201,
      reply: z.looseObject({ id, amount: figure, currency, createdAt: instant }),
      handle: (input) =>
        books.run(input.body.accountId, (book) => convertCash(book, market.rates, input.body), {
          userId: input.user.id,
          idempotency: idempotencyOf(input),
        }),
    },
  ],
});
