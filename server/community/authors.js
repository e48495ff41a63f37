/** Maps ids to all that is public of a person. */
export async function publicPeople(db, ids) {
  const where = { id: [...new Set(ids)] };
  const people = await db.find(db.models.User, { attributes: ['id', 'displayName'], where });
  return new Map(people.map((person) => [person.id, person]));
}

/** Adds the `author` to each row of a page. */
export async function withAuthors(db, page) {
  const authors = await publicPeople(
    db,
    page.rows.map(({ authorId }) => authorId),
  );
  return page.map((row) => ({ ...row, author: authors.get(row.authorId) }));
}

/** SQL for the people whom a viewer has blocked, or who have blocked the viewer. */
export const estrangedFrom = (viewerSql) => `(
  SELECT "blockedId" FROM blocks WHERE "blockerId" = ${viewerSql}
  UNION ALL SELECT "blockerId" FROM blocks WHERE "blockedId" = ${viewerSql})`;

/** The blocks between two people, in either direction. */
export function blocksBetween(db, oneId, otherId, transaction) {
  const pair = [oneId, otherId];
  return db.find(db.models.Block, { where: { blockerId: pair, blockedId: pair }, transaction });
}

/** Makes the changes of these people take turns, on every server. */
export const lockPeople = (db, ids, transaction) =>
  db.find(db.models.User, {
    attributes: ['id', 'closedAt'],
    where: { id: ids },
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
