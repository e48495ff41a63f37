import express from 'express';
import { z } from 'zod';
import { FeedReply } from './shapes.js';

const MOST_ROWS = 100_000;
export const MOST_BYTES = '32mb';
const parser = express.json({ limit: MOST_BYTES });

/** Declares `POST /feed/<name>`. `take(rows, query)` stores them and gives how many it kept. */
export const feedRoute = (name, summary, rowShape, take) => ({
  method: 'post',
  path: `/feed/${name}`,
  access: 'feed',
  summary,
  parser,
  body: z.array(rowShape).max(MOST_ROWS),
  reply: FeedReply,
  async handle({ body, query }) {
    const accepted = await take(body, query);
    return { accepted, skipped: body.length - accepted };
  },
});
