import { isOption } from '@aliquot/core/instruments';
import { LRUCache } from 'lru-cache';
import { notifyOwner } from '../notifications/notify.js';
import { toInstant } from '../platform/clock.js';
import { contractsIn, expiresOn, openOn } from './holdings.js';
import { closeOf, reminderTimeOf, settlementTimeOf } from './times.js';
import { reminderFor } from './wording.js';

const REMINDER_JOB = 'options.reminder';
const EXPIRY_JOB = 'options.expiry';
const RETRY_MS = 3_600_000;
// Where the close is also the start of an ex-date, contracts settle before the shares split.
const BEFORE_CORPORATE_ACTIONS = -20;

/** Gives each expiry date two jobs: one reminds its holders that morning, and one settles them. */
export function scheduleExpiries(context, { settlement, fixPrices }) {
  const { db, jobs, clock, log, books, market, trading } = context;
  const { instruments, calendar } = market;

  const jobOf = (kind, expiry, atMs) => ({
    kind,
    key: expiry,
    runAt: toInstant(atMs),
    payload: { expiry },
  });
  const jobsByExpiry = new LRUCache({
    max: 1000,
    memoMethod: (expiry) => [
      jobOf(REMINDER_JOB, expiry, reminderTimeOf(expiry)),
      jobOf(EXPIRY_JOB, expiry, settlementTimeOf(calendar, expiry)),
    ],
  });

  async function remind({ expiry }) {
    if (clock.now() >= closeOf(calendar, expiry)) return;
    const tell = (book) => {
      for (const { contract, qty } of contractsIn(book, instruments, expiresOn(expiry))) {
        notifyOwner(book, reminderFor(contract, qty));
      }
      return { remindedAt: book.now };
    };
    const once = ({ accountId }) => ({
      idempotency: { id: `${REMINDER_JOB}:${accountId}:${expiry}`, fingerprint: expiry },
    });
    await books.runEach((await openOn(context, expiry)).holders, tell, once);
  }

  async function settle({ expiry }) {
    const { contracts, holders } = await openOn(context, expiry);
    const underlyings = [...new Set(contracts.map(({ underlying }) => underlying))];
    const prices = await fixPrices(expiry, underlyings);
    // Those that wait for the operator are not judged again: a split may have rescaled them since.
    const isAsked = await settlement.askedOn(expiry);
    await books.runEach(holders, (book, { accountId }) => {
      // Orders that ended at the close may still hold the cash or shares that an exercise needs.
      for (const order of [...book.orders.values()]) {
        if (order.expiresAt <= book.now) trading.desk.advance(book, order);
      }
      settlement.settle(
        book,
        expiry,
        (symbol) => !isAsked(accountId, symbol) && prices.get(symbol),
      );
    });

    const unpriced = underlyings.filter((symbol) => !prices.has(symbol));
    if (unpriced.length === 0) return;
    log.error({ expiry, unpriced }, 'Expired options wait for a price of their underlying');
    const again = jobOf(EXPIRY_JOB, expiry, clock.now() + RETRY_MS);
    await db.write((transaction) => jobs.schedule([again], transaction));
  }

  jobs.define(REMINDER_JOB, remind);
  jobs.define(EXPIRY_JOB, settle, { rank: BEFORE_CORPORATE_ACTIONS });
  instruments.planJobs((instrument, before) =>
    isOption(instrument) && instrument.expiry !== before?.expiry
      ? jobsByExpiry.memo(instrument.expiry)
      : [],
  );
}
