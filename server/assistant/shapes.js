import { LONGEST_QUESTION, checkQuestion } from '@aliquot/core/questions';
import { z } from 'zod';
import { Instrument } from '../market/shapes.js';
import { date, figure, id, instant, market, ruled, symbol, text } from '../platform/http/shapes.js';

export const NewQuestion = z.object({
  question: ruled(z.string().trim(), checkQuestion).pipe(text(LONGEST_QUESTION)),
  accountId: id.nullish(),
  symbol: symbol.nullish(),
  parentId: id.nullish(),
});

const Card = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('quote'), instrument: Instrument }),
  z.strictObject({
    kind: z.literal('chart'),
    title: z.string(),
    points: z.array(z.strictObject({ at: date, value: figure })),
  }),
  z.strictObject({
    kind: z.literal('table'),
    title: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string())),
  }),
]);

export const AiQuestion = z.strictObject({
  id,
  userId: id,
  accountId: id.nullable(),
  symbol: symbol.nullable(),
  parentId: id.nullable(),
  question: z.string(),
  status: z.enum(['generating', 'done', 'failed']),
  answer: z.string().nullable(),
  outcome: z.enum(['answered', 'declined', 'unsure']).nullable(),
  writer: z.enum(['built_in', 'model']).nullable(),
  reading: z.string().nullable().describe('How the question was read. It also ends the answer'),
  cards: z.array(Card),
  sources: z.array(z.strictObject({ name: z.string(), asOf: instant.or(date).nullable() })),
  followUps: z.array(z.string()),
  actions: z.array(
    z.strictObject({ label: z.string(), screen: z.string(), params: z.looseObject({}).optional() }),
  ),
  createdAt: instant,
});

export const DailyBrief = z.strictObject({
  symbol: symbol.nullable(),
  market,
  date,
  bullets: z.array(z.string()).max(5).describe('Empty with nothing from the last 24 hours'),
  generatedAt: instant,
});
