import { ZERO } from '@aliquot/core/decimal';
import { conflict } from '../platform/refusal.js';

export const notEmpty = (message) => conflict('account_not_empty', message);

function refuseUnlessEmpty({ orders, positions, balances }) {
  if (orders.size > 0) throw notEmpty('Cancel your open live orders before you close your account');
  if (positions.size > 0) throw notEmpty('Sell your live positions before you close your account');
  const hasCash = ({ available, held }) => !ZERO.eq(available) || !ZERO.eq(held);
  if ([...balances.values()].some(hasCash)) {
    throw notEmpty('Withdraw your live cash before you close your account');
  }
}

/** Closes a user for good, once nothing real is left in the live account. */
export async function closeUser({ db, auth, books, accounts }, user, proof) {
  await auth.security.demandProof(user, proof);
  const owned = await accounts.list(user);
  const [live, demo] = ['live', 'demo'].map((name) => owned.find(({ kind }) => kind === name));
  const close = (transaction) => auth.close(user.id, transaction);

  // Under the account's lock, so that no money arrives between the check and the closing.
  const prepare = (_account, transaction) => close(transaction);
  await (live ? books.run(live.id, refuseUnlessEmpty, { prepare }) : db.write(close));
  if (demo) await accounts.reset(user, demo.id);
}
