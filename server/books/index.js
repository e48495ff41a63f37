import { Account, CashBalance, LedgerEntry, Position, ShareMovement } from './models.js';
import { createBooks } from './queue.js';

export const models = { Account, CashBalance, LedgerEntry, Position, ShareMovement };

export function create(context) {
  const service = createBooks(context);
  return { service, stop: service.settle };
}
