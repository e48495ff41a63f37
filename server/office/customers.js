const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Adds `account`, the approved `identity` and the `customer` in words to each of a page's rows, by its `accountId`. */
export async function withCustomers(db, page) {
  const { Account, User, KycSubmission } = db.models;
  const id = page.rows.map(({ accountId }) => accountId);
  const accounts = byId(await db.find(Account, { where: { id } }));
  const userId = [...accounts.values()].map((account) => account.userId);
  const users = byId(await db.find(User, { where: { id: userId } }));
  const approved = await db
    .find(KycSubmission, { where: { userId } })
    .then((rows) => rows.filter(({ state }) => state === 'approved'));

  return page.map((row) => {
    const account = accounts.get(row.accountId);
    const { displayName, email } = users.get(account.userId);
    const identity = approved.find((submission) => submission.userId === account.userId);
    const customer = `${identity?.legalName ?? displayName} (${email ?? 'closed'})`;
    return { ...row, account, identity, customer };
  });
}
