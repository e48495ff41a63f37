import { dec } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { notifyOwner } from '../notifications/notify.js';
import { conflict, forbidden, notFound } from '../platform/refusal.js';
import { isSameSecret } from '../platform/secrets.js';
import { signResult } from './card-protocol.js';
import { todayOf } from './settlement.js';

export const CARD_LAPSE_JOB = 'deposit.lapse';

const alreadyOver = () => conflict('transfer_ended', 'This transfer is no longer waiting');

function postCash(book, { id, kind, method, amount, currency, destination }) {
  const source = method === 'card' ? 'card' : 'bank transfer';
  const movement =
    kind === 'deposit'
      ? { amount, description: `Deposit by ${source}` }
      : { amount: dec(amount).neg(), description: `Withdrawal to ${destination}` };
  book.post({
    ...movement,
    kind,
    counterparty: method,
    currency,
    sourceId: id,
    settlesOn: todayOf(book, currency),
  });
}

function noticeOf({ kind, amount, currency, destination, failReason }) {
  const money = formatMoney(amount, currency);
  if (failReason) return { title: `Your ${kind} of ${money} did not go through`, body: failReason };
  return kind === 'deposit'
    ? { title: 'Deposit received', body: `${money} is ready to invest.` }
    : { title: 'Withdrawal sent', body: `${money} is on its way to ${destination}.` };
}

/** How a waiting transfer ends: by the operator, the card page, the customer or the clock. */
export function createOutcomes({ db, books, accounts }, { rails, record }) {
  /** Runs `decide(book, transfer)` on a transfer as it stands under its account's lock. */
  async function onTransfer(id, decide, { user, within } = {}) {
    const { accountId } = (await db.findOne(db.models.Transfer, { where: { id } })) ?? {};
    if (!accountId || (user && !(await accounts.isOwner(user, accountId))))
      throw notFound('Transfer');
    const prepare = within && ((_account, transaction) => within(transaction));
    return books.run(accountId, (book) => decide(book, book.find('Transfer', id)), {
      needs: [['Transfer', id]],
      prepare,
    });
  }

  function end(book, before, changes, { isSilent } = {}) {
    const status = changes.failReason ? 'failed' : 'completed';
    const transfer = record(
      book,
      { ...before, failReason: null, ...changes, status, heldCash: '0.00' },
      before,
    );
    if (status === 'completed') postCash(book, transfer);
    const notice = { kind: 'transfer', target: { transferId: transfer.id }, ...noticeOf(transfer) };
    if (!isSilent) notifyOwner(book, notice);
    return transfer;
  }

  function takeCardResult(book, transfer, { amount, currency, status, providerRef }) {
    if (
      transfer.method !== 'card' ||
      transfer.currency !== currency ||
      !dec(amount).eq(transfer.amount)
    ) {
      throw conflict('payment_mismatch', 'This payment is not the one that was asked for');
    }
    if (status === 'declined') {
      if (transfer.status === 'pending')
        end(book, transfer, { providerRef, failReason: 'The card was declined' });
    } else if (transfer.status !== 'completed') {
      // The card has been charged, so this holds even after a cancellation or a decline.
      end(book, transfer, { providerRef });
    } else if (transfer.providerRef !== providerRef) {
      throw conflict('already_paid', 'Another payment has already paid this deposit');
    }
  }

  function cancel(book, transfer) {
    if (transfer.status !== 'pending') throw alreadyOver();
    // The operator may already have sent a withdrawal.
    if (transfer.kind !== 'deposit')
      throw conflict('not_cancellable', 'A withdrawal cannot be cancelled');
    return end(book, transfer, { failReason: 'You cancelled it' }, { isSilent: true });
  }

  return {
    cancel: (user, id) => onTransfer(id, cancel, { user }),

    /** Completes a bank transfer, a deposit at the `amount` that arrived, or fails it for a reason. */
    decide(id, { amount, failReason, within }) {
      const decide = (book, transfer) => {
        if (transfer.status !== 'pending' || transfer.method !== 'bank') throw alreadyOver();
        const arrived =
          transfer.kind === 'deposit' && amount ? { amount: dec(amount).toFixed(2) } : {};
        return end(book, transfer, failReason ? { failReason } : arrived);
      };
      return onTransfer(id, decide, { within });
    },

    async receiveCardResult({ signature, ...result }) {
      if (!rails.card || !isSameSecret(signature, signResult(rails.card.secret, result))) {
        throw forbidden('wrong_signature', 'The signature does not match');
      }
      await onTransfer(result.transferId, (book, transfer) =>
        takeCardResult(book, transfer, result),
      );
    },

    lapse: ({ id }) =>
      onTransfer(id, (book, transfer) => {
        if (transfer.status !== 'pending') return;
        end(book, transfer, { failReason: 'It was not paid within a day' }, { isSilent: true });
      }),
  };
}
