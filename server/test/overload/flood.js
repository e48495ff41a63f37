import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

export const openTo = ({ server }) => connect(new URL(server.url).port, '127.0.0.1');

export function headOf({ token }, path, headers) {
  const all = { Host: 'localhost', Authorization: `Bearer ${token}`, ...headers };
  const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}\r\n`);
  return `POST ${path} HTTP/1.1\r\n${lines.join('')}\r\n`;
}

/**
 * Posts a body `count` times on one connection, waiting for no reply. Gives `{outcome: count}`,
 * where an outcome is a status, followed by " later" if it came with Retry-After.
 */
export async function flood(caller, path, body, count) {
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json', 'Content-Length': json.length };
  const request = (Connection) => headOf(caller, path, { ...headers, Connection }) + json;
  const socket = openTo(caller);
  socket.write(request('keep-alive').repeat(count - 1) + request('close'));

  const outcomes = {};
  for (const reply of (await text(socket)).split('HTTP/1.1 ').slice(1)) {
    const outcome = reply.slice(0, 3) + (/^Retry-After: \d+/m.test(reply) ? ' later' : '');
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
  return outcomes;
}
