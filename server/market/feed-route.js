import express from 'express';
import { z } from 'zod';
import { FeedReply } from './shapes.js';

const MOST_ROWS = 100_000;
const parser = express.json({ limit: '32mb' });

/** Declares `POST /feed/<name>`. `take(rows)` stores them and gives how many it kept. */
export const feedRoute = (name, summary, rowShape, take) => ({
  method: 'post',
  path: `/feed/${name}`,
  access: 'feed',
  summary,
  parser,
  body: z.array(rowShape).max(MOST_ROWS),
  reply: FeedReply,
  async handle({ body }) {
    const accepted = await take(body);
    return { accepted, skipped: body.length - accepted };
  },
});
