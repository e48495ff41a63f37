import { SERVER_URL } from '../api/server-address';
import { noteServerTime } from '../api/server-clock';
import { setHasNetwork, setServerReachable } from '../store/connection';
import { receiveQuotes } from '../store/quotes';
import { endSession } from '../store/session';
import { dispatch } from './events';

const BACKOFF_MS = { first: 1000, longest: 10_000 };
const READY_WITHIN_MS = 15_000;
const NOT_SIGNED_IN = 4401;

let socket = null;
let isReady = false;
let failures = 0;
let timer;

function receive({ data }) {
  const events = JSON.parse(data);
  receiveQuotes(events.filter(({ type }) => type === 'quote').map((event) => event.data));
  for (const event of events) {
    if (event.type === 'ready') {
      clearTimeout(timer);
      [isReady, failures] = [true, 0];
      noteServerTime(event.data.serverTime);
      setHasNetwork(true);
      setServerReachable(true);
    }
    dispatch(event);
  }
}

export function disconnect() {
  clearTimeout(timer);
  isReady = false;
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = null;
}

function retryLater(token) {
  disconnect();
  setServerReachable(false);
  const waitMs = Math.min(BACKOFF_MS.first * 2 ** failures, BACKOFF_MS.longest);
  failures += 1;
  // The jitter spreads out the phones that a restart dropped together.
  timer = setTimeout(() => connect(token), waitMs * (1 - Math.random() / 4));
}

/** Opens a new socket in place of any old one, and keeps one open until `disconnect`. */
export function connect(token) {
  disconnect();
  socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/ws`);
  socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
  socket.onmessage = receive;
  // A close follows every error, and handles it.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => (code === NOT_SIGNED_IN ? endSession() : retryLater(token));
  timer = setTimeout(() => retryLater(token), READY_WITHIN_MS);
}

/** Sends a message if the socket is signed in. Whoever needs it to arrive sends again on `ready`. */
export function send(message) {
  if (isReady) socket.send(JSON.stringify(message));
}
