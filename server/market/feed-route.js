import { z } from 'zod';
import { MB, MOST_ITEMS, jsonParser } from '../platform/http/body.js';
import { FeedReply } from './shapes.js';

export const MOST_BYTES = 32 * MB;
const parser = jsonParser(MOST_BYTES);

/** Declares `POST /feed/<name>`. `take(rows, query)` stores them and gives how many it kept. */
export const feedRoute = (name, summary, rowShape, take) => ({
  method: 'post',
  path: `/feed/${name}`,
  access: 'feed',
  summary,
  parser,
  body: z.array(rowShape).max(MOST_ITEMS),
  reply: FeedReply,
  async handle({ body, query }) {
    const accepted = await take(body, query);
    return { accepted, skipped: body.length - accepted };
  },
});
