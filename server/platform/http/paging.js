import { Op } from 'sequelize';
import { z } from 'zod';
import { text } from './shapes.js';

const MOST_ROWS = 200;

export const PAGE_QUERY = {
  limit: z.coerce.number().int().min(1).max(MOST_ROWS).default(50),
  cursor: text(200).optional(),
};

/** A handler's reply that goes out as a bare array, with a link to the rows after `cursor`. */
export class Page {
  constructor(rows, cursor) {
    Object.assign(this, { rows, cursor });
  }

  map(present) {
    return new Page(this.rows.map(present), this.cursor);
  }
}

/** One page of a model's rows, newest first. It reads by key, so late pages cost what the first does. */
export async function findPage(db, model, where, { limit, cursor }) {
  const rows = await db.find(model, {
    where: cursor ? { [Op.and]: [where, { id: { [Op.lt]: cursor } }] } : where,
    order: [['id', 'DESC']],
    limit: limit + 1,
  });
  return new Page(rows.slice(0, limit), rows.length > limit ? rows[limit - 1].id : undefined);
}
