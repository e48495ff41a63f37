import { Op } from 'sequelize';

const PAGE_ROWS = 1000;

/** Yields the rows that a query finds, a page at a time in order of id. */
export async function* pagesOf(db, model, { where, ...query }) {
  for (let after = ''; after !== undefined;) {
    const page = { where: { ...where, id: { [Op.gt]: after } }, order: ['id'], limit: PAGE_ROWS };
    const rows = await db.find(db.models[model], { ...query, ...page });
    if (rows.length > 0) yield rows;
    after = rows[PAGE_ROWS - 1]?.id;
  }
}
