import { replay } from '../platform/idempotency.js';
import { notFound } from '../platform/refusal.js';
import { BatchRows } from './batch-rows.js';
import { Book } from './book.js';

const needsOf = ({ needs = [], idempotency }) =>
  idempotency ? [...needs, ['IdempotencyKey', idempotency.id]] : needs;

function decideOnce(book, { decide, idempotency }, prepared) {
  const stored = idempotency && book.find('IdempotencyKey', idempotency.id);
  if (stored) return replay(stored, idempotency);
  const result = decide(book, prepared);
  if (idempotency) book.save('IdempotencyKey', { ...idempotency, result, createdAt: book.now });
  return result;
}

/** Runs a command. One that throws, or that would overdraw the account, leaves no trace. */
function decideWhole(book, command, prepared) {
  const undo = book.savepoint();
  const mayOverdraw = command.mayOverdraw || book.isOverdrawn();
  try {
    const result = decideOnce(book, command, prepared);
    if (!mayOverdraw && book.isOverdrawn())
      throw new Error('A command spent cash that is not there');
    if (book.writes.length > 0) book.updateAccount({ version: book.account.version + 1 });
    return { result };
  } catch (error) {
    undo();
    // Only the transaction's own rollback can take back what `prepare` wrote.
    if (command.prepare) throw error;
    return { error };
  }
}

/** Decides commands in order on their locked accounts, and writes all that they changed. */
export async function runBatch({ db, jobs, clock }, commands, states, transaction) {
  const rows = new BatchRows(db);
  await rows.load(commands.flatMap(needsOf), transaction);

  const outcomes = [];
  const books = [];
  for (const command of commands) {
    const state = states.get(command.accountId);
    if (!state || (command.userId && command.userId !== state.account.userId)) {
      outcomes.push({ error: notFound('Account') });
      continue;
    }
    const prepared = command.prepare && (await command.prepare(state.account, transaction));
    const book = new Book(state, clock.now(), rows);
    outcomes.push(decideWhole(book, command, prepared));
    rows.add(book.writes);
    books.push(book);
  }

  await rows.flush(transaction);
  await jobs.schedule(
    books.flatMap((book) => book.jobs),
    transaction,
  );
  return { outcomes, events: books.flatMap((book) => book.events) };
}
