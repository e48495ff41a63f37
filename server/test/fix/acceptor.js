import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitUntil } from '../support/caller.js';

const SOH = '\x01';
const MESSAGE_END = new RegExp(`(?<=${SOH}10=\\d{3}${SOH})`);
const SESSION_TYPES = ['0', '1', '2', '4', '5', 'A'];

export const TAG = {
  account: 1,
  avgPx: 6,
  beginSeqNo: 7,
  clOrdId: 11,
  cumQty: 14,
  endSeqNo: 16,
  execId: 17,
  lastPx: 31,
  lastQty: 32,
  seqNum: 34,
  type: 35,
  newSeqNo: 36,
  orderQty: 38,
  ordStatus: 39,
  ordType: 40,
  origClOrdId: 41,
  possDup: 43,
  price: 44,
  refSeqNum: 45,
  sender: 49,
  side: 54,
  symbol: 55,
  target: 56,
  text: 58,
  timeInForce: 59,
  positionEffect: 77,
  stopPx: 99,
  ordRejReason: 103,
  heartBtInt: 108,
  maxFloor: 111,
  gapFill: 123,
  expireTime: 126,
  reset: 141,
  execType: 150,
  cashOrderQty: 152,
  strikePrice: 202,
  covered: 203,
  exchange: 207,
  tradingSession: 336,
  cfiCode: 461,
  maturityDate: 541,
  username: 553,
  password: 554,
  ownField: 9730,
};
const NAMES = Object.fromEntries(Object.entries(TAG).map(([name, tag]) => [tag, name]));

function encode({ type, seqNum, possDup, ...fields }) {
  const body = Object.entries({
    type,
    sender: 'VENUE',
    target: 'ALIQUOT',
    seqNum,
    possDup,
    ...fields,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${TAG[name]}=${value}${SOH}`)
    .join('');
  const text = `8=FIX.4.4${SOH}9=${body.length}${SOH}${body}`;
  const checksum = Buffer.from(text).reduce((sum, byte) => sum + byte) % 256;
  return `${text}10=${String(checksum).padStart(3, '0')}${SOH}`;
}

const decode = (text) =>
  Object.fromEntries(
    text
      .split(SOH)
      .map((pair) => pair.split('='))
      .map(([tag, value]) => [NAMES[tag] ?? tag, value]),
  );

/**
 * A venue on loopback that keeps a FIX session's rules and says of orders only what a test tells it to.
 * While `isDeaf` or `isMute`, messages are lost on the wire.
 */
export class Acceptor {
  nextIn = 1;
  /** What it has sent, in sequence. */
  sent = [];
  /** What it has taken in turn, the session's own messages aside. */
  requests = [];
  logons = [];
  /** Breaches of the session's rules by the other side. */
  faults = [];
  isDeaf = false;
  isMute = false;
  isClosed = false;
  #socket;
  #awaitedUpTo = 0;
  #server = createServer((socket) => this.#accept(socket));

  async start() {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    const FIX_URL = `tcp://desk:p%40ss@127.0.0.1:${this.#server.address().port}`;
    this.env = {
      FIX_URL,
      FIX_SENDER_COMP_ID: 'ALIQUOT',
      FIX_TARGET_COMP_ID: 'VENUE',
      FIX_ACCOUNT: 'OMNI1',
    };
    return this;
  }

  stop() {
    this.hangUp();
    this.#server.close();
  }

  hangUp() {
    this.#socket?.destroy();
    this.#socket = null;
    this.isDeaf = this.isMute = false;
  }

  send(fields) {
    this.sent.push({ ...fields, seqNum: this.sent.length + 1 });
    this.write(this.sent.at(-1));
  }

  write(message) {
    if (!this.isMute) this.#socket?.write(encode(message));
  }

  /** Waits for the request at an index. */
  request = (index) => waitUntil(() => this.requests[index]);

  report({ clOrdId, origClOrdId, symbol, side }, fields) {
    const execId = `E${this.sent.length}`;
    this.send({
      type: '8',
      clOrdId,
      origClOrdId,
      execId,
      symbol,
      side,
      cumQty: '0',
      avgPx: '0',
      ...fields,
    });
  }

  accept = (request) => this.report(request, { execType: '0', ordStatus: '0' });
  /** `more` holds the running totals where they differ from this fill's own. */
  fill = (request, lastQty, lastPx, more) =>
    this.report(request, {
      execType: 'F',
      ordStatus: '2',
      lastQty,
      lastPx,
      cumQty: lastQty,
      avgPx: lastPx,
      ...more,
    });

  #accept(socket) {
    socket.on('error', () => {});
    if (this.isClosed) return socket.destroy();
    let rest = '';
    socket.setEncoding('latin1').on('data', (chunk) => {
      const texts = `${rest}${chunk} `.split(MESSAGE_END);
      rest = texts.pop().slice(0, -1);
      for (const text of texts)
        if (!this.isDeaf && !socket.destroyed) this.#receive(decode(text), socket);
    });
  }

  #logOn(logon, socket) {
    this.hangUp();
    this.#socket = socket;
    this.#awaitedUpTo = 0;
    if (logon.reset === 'Y') Object.assign(this, { nextIn: 1, sent: [] });
    this.logons.push(logon);
    this.send({ type: 'A', heartBtInt: logon.heartBtInt, reset: logon.reset });
  }

  #receive(message, socket) {
    const seqNum = Number(message.seqNum);
    if (message.type === 'A') this.#logOn(message, socket);
    if (message.type === '2') this.#resendFrom(Number(message.beginSeqNo));

    if (seqNum < this.nextIn) {
      if (message.possDup !== 'Y') this.faults.push(`Number ${seqNum} was used twice`);
    } else if (seqNum > this.nextIn) {
      if (this.nextIn > this.#awaitedUpTo)
        this.send({ type: '2', beginSeqNo: this.nextIn, endSeqNo: 0 });
      this.#awaitedUpTo = seqNum;
    } else {
      this.nextIn = Number(message.newSeqNo ?? seqNum + 1);
      if (message.type === '5') this.send({ type: '5' });
      if (SESSION_TYPES.includes(message.type)) return;
      this.requests.push(message);
      this.onRequest?.(message);
    }
  }

  #resendFrom(first) {
    for (const message of this.sent.slice(first - 1)) {
      const { seqNum, type } = message;
      const skip = { type: '4', seqNum, gapFill: 'Y', newSeqNo: seqNum + 1 };
      this.write({ ...(SESSION_TYPES.includes(type) ? skip : message), possDup: 'Y' });
    }
  }
}
