import { setTimeout as sleep } from 'node:timers/promises';
import { createInbox } from './inbox.js';
import { createOutbox } from './outbox.js';
import { claimSequence } from './sequence.js';
import { FIX } from './venue.js';

// Covers a wake-up that the bus lost.
const POLL_MS = 1000;
const RECONNECT_MS = 1000;

/** The duty of carrying the outbox to the venue, and its reports back. */
export function createLink(context, peer, connect) {
  const { bus, log } = context;
  const outbox = createOutbox(context);
  const inbox = createInbox(context);
  let session, stopping, running;

  const withdrawUnsent = async () => Promise.all((await outbox.withdrawn()).map(inbox.withdraw));

  /**
   * A report is booked before its number is recorded, and a message leaves only after its number
   * is. So after a crash either side can ask again for what it lacks, and nothing is taken for new.
   */
  async function exchange(sequence) {
    const { reports, nextIn, resendRanges, wasReset, isLoggedOn } = session.takeReceived();
    const record = (more) =>
      sequence.record({ numbers: { nextIn, nextOut: session.nextOut }, ...more });
    if (wasReset) await record({ wasReset });
    await inbox.book(reports);
    for (const range of resendRanges) session.resend(range, await outbox.sentBetween(...range));

    await withdrawUnsent();
    const sent = isLoggedOn ? await session.number(await outbox.next()) : [];
    const bytes = session.takeOutgoing();
    if (bytes.length > 0 || reports.length > 0 || sent.length > 0) await record({ sent });
    session.transmit(bytes);
  }

  async function holdSession(signal) {
    await withdrawUnsent();
    const sequence = await claimSequence(context, peer, outbox);
    signal.throwIfAborted();
    session = connect(sequence.start, signal);
    try {
      while (await session.stirs(POLL_MS)) await exchange(sequence);
    } finally {
      session.close();
    }
    throw session.ending;
  }

  async function keepConnected(signal) {
    let lastComplaint;
    do {
      await holdSession(signal).catch((error) => {
        const isNews = session?.hasLoggedOn || error.message !== lastComplaint;
        if (isNews && !signal.aborted) log.warn({ err: error }, 'The FIX link is down');
        lastComplaint = error.message;
      });
      session = null;
    } while (await sleep(RECONNECT_MS, true, { signal }).catch(() => false));
  }

  bus.subscribe('events', (events) => {
    if (events.some(({ type, data }) => type === 'order.update' && data.venue === FIX))
      session?.stir();
  });

  return {
    isUp: () => Boolean(session?.isLoggedOn),
    begin() {
      stopping = new AbortController();
      running = keepConnected(stopping.signal);
    },
    end() {
      stopping?.abort();
      return running;
    },
  };
}
