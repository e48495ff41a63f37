import { once } from 'node:events';
import { Writable } from 'node:stream';
import {
  AsciiSession,
  FixDuplex,
  MemorySessionStore,
  MsgTag,
  MsgTransport,
  MsgType,
} from 'jspurefix';
import { readReport } from './report.js';

export const HEARTBEAT_SECONDS = 30;
const PATIENCE_MS = 2 * HEARTBEAT_SECONDS * 1000;
const LOGOUT_MS = 1000;

const REQUEST_TYPES = {
  new: MsgType.NewOrderSingle,
  amend: MsgType.OrderCancelReplaceRequest,
  cancel: MsgType.OrderCancelRequest,
  status: MsgType.OrderStatusRequest,
};

/** Hands the engine its numbers. It keeps no messages, since the outbox has them. */
class NumberStore extends MemorySessionStore {
  async put() {}
}

/**
 * One connection. The engine logs on, keeps the heartbeat and asks for what it missed. This adds what
 * a crash calls for: reports are passed on strictly in turn, and bytes wait for `transmit`.
 */
export class VenueSession extends AsciiSession {
  hasLoggedOn = false;
  /** Why the session is over, once it is. */
  ending = null;
  #socket;
  #nextIn;
  #text;
  #gapSince = null;
  #isLeaving = false;
  #isStirred = true;
  #wasReset = false;
  #reports = [];
  #resendRanges = [];
  #outgoing = [];

  static over(socket, { config, start, signal }) {
    const numbers = { senderSeqNum: start.nextOut, targetSeqNum: start.nextIn };
    config.sessionStoreFactory = { create: (id) => Object.assign(new NumberStore(id), numbers) };
    config.description.ResetSeqNumFlag = start.asksReset;
    return new VenueSession(config).#open(socket, start, signal);
  }

  #open(socket, { nextIn, nextOut }, signal) {
    this.#socket = socket.setTimeout(PATIENCE_MS, () => this.requestStop('The venue is silent'));
    this.#nextIn = nextIn;
    this.nextOut = nextOut;
    const write = (bytes, _encoding, done) => {
      this.#outgoing.push(bytes);
      this.stir();
      done();
    };
    // The socket is ours to close, after the last bytes.
    const duplex = Object.assign(new FixDuplex(), {
      readable: socket,
      writable: new Writable({ write }),
      end() {},
    });
    const leave = () => {
      this.#isLeaving = true;
      this.done();
      setTimeout(() => this.stop(), LOGOUT_MS).unref();
    };
    signal.addEventListener('abort', leave);
    const transport = new MsgTransport(0, this.config, duplex);
    // The engine stops listening when it stops, which may be before the socket fails.
    transport.receiver.on('error', (error) => this.onStopped(error));
    this.run(transport)
      .catch((error) => this.onStopped(error))
      .finally(() => signal.removeEventListener('abort', leave));
    return this;
  }

  get isLoggedOn() {
    return this.hasLoggedOn && !this.ending && !this.#isLeaving;
  }

  stir() {
    this.#isStirred = true;
    this.emit('stir');
  }

  /** Waits a while for something to do. Gives false once the session has ended and none is left. */
  async stirs(waitMs) {
    if (!this.#isStirred) {
      if (this.ending) return false;
      await once(this, 'stir', { signal: AbortSignal.timeout(waitMs) }).catch(() => {});
    }
    this.#isStirred = false;
    return true;
  }

  takeReceived() {
    const wasReset = this.#wasReset;
    this.#wasReset = false;
    const [reports, resendRanges] = [this.#reports.splice(0), this.#resendRanges.splice(0)];
    return { reports, resendRanges, wasReset, nextIn: this.#nextIn, isLoggedOn: this.isLoggedOn };
  }

  /** Encodes requests, and gives them back as sent. */
  number(requests) {
    const numberOne = (request) =>
      new Promise((resolve, reject) => {
        this.send(REQUEST_TYPES[request.kind], request.fields, (error, { header }) => {
          if (error) return reject(error);
          resolve({
            ...request,
            state: 'sent',
            seqNum: header.MsgSeqNum,
            sentAt: header.SendingTime.toISOString(),
          });
        });
      });
    return Promise.all(this.isLoggedOn ? requests.map(numberOne) : []);
  }

  /** Answers a resend request with the `requests` of its range, skipping the session's own messages. */
  resend([first, last], requests) {
    const repeat = (type, fields, MsgSeqNum, SendingTime) =>
      this.send(type, { ...fields, StandardHeader: { PossDupFlag: true, MsgSeqNum, SendingTime } });
    let next = first;
    const skipTo = (NewSeqNo) =>
      next < NewSeqNo &&
      repeat(MsgType.SequenceReset, { GapFillFlag: true, NewSeqNo }, next, new Date());

    for (const { kind, fields, seqNum, sentAt } of requests) {
      skipTo(seqNum);
      repeat(REQUEST_TYPES[kind], fields, seqNum, new Date(sentAt));
      next = seqNum + 1;
    }
    skipTo(last + 1);
  }

  takeOutgoing = () => Buffer.concat(this.#outgoing.splice(0));

  transmit(bytes) {
    if (bytes.length > 0 && this.#socket.writable) this.#socket.write(bytes);
  }

  close() {
    this.stop();
    this.#socket.end();
    setTimeout(() => this.#socket.destroy(), LOGOUT_MS).unref();
  }

  /** The engine passes on a message that comes early. It will come again, after those before it. */
  #takeInTurn(type, view) {
    const seqNum = view.getTyped(MsgTag.MsgSeqNum);
    const isSkip = type === MsgType.SequenceReset;
    const isEarly = seqNum > this.#nextIn && (!isSkip || view.getTyped(MsgTag.GapFillFlag));
    this.#gapSince = isEarly ? (this.#gapSince ?? Date.now()) : null;
    if (isEarly) {
      if (Date.now() - this.#gapSince > PATIENCE_MS)
        this.requestStop('The venue left a gap unfilled');
    } else if (isSkip) {
      this.#nextIn = Math.max(this.#nextIn, view.getTyped(MsgTag.NewSeqNo));
    } else if (seqNum === this.#nextIn) {
      this.#nextIn += 1;
      const report = readReport(type, (tag) => view.getString(tag));
      if (report) this.#reports.push({ ...report, text: this.#text });
    }
  }

  // The engine calls the rest.

  onMsg(type, view) {
    if (type === MsgType.Logon) {
      this.#wasReset =
        this.config.description.ResetSeqNumFlag || view.getTyped(MsgTag.ResetSeqNumFlag);
      if (this.#wasReset) this.#nextIn = 1;
    }
    if (type === MsgType.Logout)
      this.ending ??= new Error(`The venue logged out. ${view.getString(MsgTag.Text) ?? ''}`);
    this.#takeInTurn(type, view);
    super.onMsg(type, view);
    this.stir();
  }

  onResendRequest(view) {
    const [first, last] = view.getTypedTags([MsgTag.BeginSeqNo, MsgTag.EndSeqNo]);
    this.#resendRanges.push([first, Math.min(last || Infinity, this.nextOut - 1)]);
  }

  onEncoded() {
    this.nextOut = this.transport.transmitter.msgSeqNum;
  }

  onDecoded(_type, text) {
    this.#text = text;
  }

  onLogon(view) {
    return view.getString(MsgTag.SenderCompID) === this.config.description.TargetCompID;
  }

  onReady() {
    this.hasLoggedOn = true;
  }

  onStopped(error) {
    this.ending ??=
      error ?? new Error('The session ended, perhaps on a sequence number that was too low');
    this.stir();
  }

  onApplicationMsg() {}
}
