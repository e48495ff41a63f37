import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { toInstant } from '../clock.js';
import { symbol } from '../http/shapes.js';
import { createQuoteFanout } from './quote-fanout.js';

const MOST_SYMBOLS = 1000;
const MOST_SOCKETS_A_USER = 50;
const SIGN_IN_MS = 10_000;
const PING_MS = 30_000;
const SLOW_BYTES = 256 * 1024;
const DROP_BYTES = 4 * 1024 * 1024;
const MESSAGE_RATE = { name: 'socket', most: 1200, perSeconds: 60 };

const CLOSE = { failed: 1011, busy: 1013, malformed: 4400, notSignedIn: 4401, tooMany: 4429 };

export const Message = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({ type: z.literal('subscribe'), symbols: z.array(symbol).max(MOST_SYMBOLS) }),
]);

const closeCodeFor = (error) => {
  if (error instanceof SyntaxError || error instanceof z.ZodError) return CLOSE.malformed;
  return { 429: CLOSE.tooMany, 503: CLOSE.busy }[error.status] ?? CLOSE.failed;
};

/** The socket at `/ws`. It relays the bus topics `quotes` and `events` (`[{userId, type, data}]`). */
export function createSocket(httpServer, { auth, market, bus, clock, log, rateLimits }) {
  const server = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: 64 * 1024 });
  const fanout = createQuoteFanout(market.quotes.getMany);
  const clientsByUser = new Map();

  const sendReady = (client) =>
    client.send(JSON.stringify([{ type: 'ready', data: { serverTime: toInstant(clock.now()) } }]));

  const dropIfSignedOut = ({ socket, token }) =>
    auth.sessions.find(token).then(
      (session) => session || socket.close(CLOSE.notSignedIn),
      () => socket.close(CLOSE.failed),
    );

  async function signIn(client, token) {
    const session = await auth.sessions.find(token);
    const { socket } = client;
    if (socket.readyState !== socket.OPEN) return;
    if (!session) return socket.close(CLOSE.notSignedIn);

    const siblings = clientsByUser.get(session.user.id) ?? new Set();
    if (siblings.size >= MOST_SOCKETS_A_USER) return socket.close(CLOSE.tooMany);
    Object.assign(client, { token, userId: session.user.id });
    clientsByUser.set(client.userId, siblings.add(client));
    sendReady(client);
    // A sign-out during the look-up did not yet know of this socket.
    await dropIfSignedOut(client);
  }

  async function receive(client, frame) {
    if (client.socket.readyState !== client.socket.OPEN) return;
    const message = Message.parse(JSON.parse(frame));
    if (!client.userId) {
      return message.type === 'auth'
        ? signIn(client, message.token)
        : client.socket.close(CLOSE.notSignedIn);
    }
    if (message.type === 'subscribe') fanout.watch(client, message.symbols);
    await rateLimits.take(MESSAGE_RATE, client.userId);
  }

  function closeFor(error, socket) {
    const code = closeCodeFor(error);
    if (code === CLOSE.failed) log.error({ err: error }, 'Socket message failed');
    socket.close(code);
  }

  function accept(socket) {
    const isStuck = () => socket.bufferedAmount > DROP_BYTES;
    const client = {
      socket,
      isSlow: () => socket.bufferedAmount > SLOW_BYTES,
      send: (frame) => (isStuck() ? socket.terminate() : socket.send(frame)),
    };
    let hasAnswered = true;
    const deadline = setTimeout(() => client.userId || socket.terminate(), SIGN_IN_MS);
    const heartbeat = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
    }, PING_MS);

    // A subscription may follow its sign-in at once, so messages are handled in order. No more is
    // read meanwhile, which leaves a flood waiting at its sender.
    const waiting = [];
    socket.on('message', async (frame) => {
      if (waiting.push(frame) > 1) return;
      socket.pause();
      for (; waiting.length > 0; waiting.shift()) {
        await receive(client, waiting[0]).catch((error) => closeFor(error, socket));
      }
      socket.resume();
    });
    socket.on('ping', () => isStuck() && socket.terminate());
    socket.on('pong', () => (hasAnswered = true));
    socket.on('error', (error) => log.debug({ err: error }, 'Socket broke'));
    socket.on('close', () => {
      clearTimeout(deadline);
      clearInterval(heartbeat);
      fanout.watch(client, []);
      const siblings = clientsByUser.get(client.userId);
      if (siblings?.delete(client) && siblings.size === 0) clientsByUser.delete(client.userId);
    });
  }

  function deliver(events) {
    const frames = new Map();
    for (const { userId, type, data } of events) {
      if (!clientsByUser.has(userId)) continue;
      if (!frames.has(userId)) frames.set(userId, []);
      frames.get(userId).push({ type, data });
    }
    for (const [userId, frame] of frames) {
      const json = JSON.stringify(frame);
      for (const client of clientsByUser.get(userId)) client.send(json);
    }
  }

  /** Events and sign-outs may have been lost. A second `ready` has each client refetch. */
  async function announceGap() {
    for (const client of [...clientsByUser.values()].flatMap((clients) => [...clients])) {
      await dropIfSignedOut(client);
      sendReady(client);
    }
  }

  httpServer.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, accept),
  );
  bus.subscribe('quotes', fanout.publish);
  bus.subscribe('events', deliver);
  bus.subscribe('user.changed', ({ userId }) =>
    clientsByUser.get(userId)?.forEach(dropIfSignedOut),
  );

  return {
    watchedSymbols: fanout.watchedSymbols,
    announceGap,
    stop() {
      fanout.stop();
      server.close();
      for (const socket of server.clients) socket.terminate();
    },
  };
}
