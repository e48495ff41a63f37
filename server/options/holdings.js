import { dec } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { newId } from '../platform/ids.js';

/** An account's `[{contract, qty}]` among the instruments that pass a test, by symbol. */
export function contractsIn(book, instruments, passes) {
  return [...book.positions.keys()]
    .sort()
    .map(instruments.get)
    .filter(passes)
    .map((contract) => ({ contract, qty: dec(book.positions.get(contract.symbol).qty) }));
}

/** The `contracts` of an expiry that anyone holds or has written, and those `holders`. */
export async function openOn({ db, market }, expiry) {
  const distinct = (column, where) =>
    db.find(db.models.Position, { attributes: [column], where, group: column });
  const contracts = (await distinct('symbol'))
    .map(({ symbol }) => market.instruments.get(symbol))
    .filter(expiresOn(expiry));
  const holders = await distinct('accountId', { symbol: contracts.map(({ symbol }) => symbol) });
  return { contracts, holders };
}

export const expiresOn = (expiry) => (instrument) =>
  isOption(instrument) && instrument.expiry === expiry;

/** Records a change of a position that is no fill. `cause` is `{kind, sourceId, at}`. */
export function noteMovement(book, symbol, qty, cause) {
  const row = { id: newId(), accountId: book.account.id, symbol, qty: String(qty) };
  book.save('ShareMovement', { ...row, ...cause });
}
