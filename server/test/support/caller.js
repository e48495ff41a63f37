import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

/** Polls `condition` and returns its first truthy result. Throws after `timeoutMs`. */
export async function waitUntil(condition, timeoutMs = 120_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(10)) {
    const result = await condition();
    if (result) return result;
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${condition}`);
}

/** Someone who calls a server (`{url}`) over HTTP, with or without a bearer token. */
export class Caller {
  constructor(server, token) {
    Object.assign(this, { server, token });
  }

  /** Gives any reply as `{status, body, error, headers}`. Arrays and plain objects go as JSON. */
  async request(method, path, payload, moreHeaders) {
    const headers = new Headers(moreHeaders);
    const isJson = Array.isArray(payload) || payload?.constructor === Object;
    if (isJson) headers.set('content-type', 'application/json');
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);

    const options = {
      method,
      headers,
      body: isJson ? JSON.stringify(payload) : payload,
      redirect: 'manual',
    };
    const response = await fetch(this.server.url + path, options);
    const givesJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = await (givesJson ? response.json() : response.text());
    return { status: response.status, body, error: body?.error, headers: response.headers };
  }

  #succeeding =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await this.request(method, path, ...rest);
      if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };

  // These give the body, and throw on a refusal.
  get = this.#succeeding('GET');
  post = this.#succeeding('POST');
  put = this.#succeeding('PUT');
  patch = this.#succeeding('PATCH');
  delete = this.#succeeding('DELETE');

  /** Every row of a list, page after page. */
  async getAll(firstPage) {
    const rows = [];
    for (let path = firstPage; path;) {
      const { body, error, headers } = await this.request('GET', path);
      if (error) throw new Error(`GET ${path}: ${error.message}`);
      rows.push(...body);
      path = headers.get('link')?.match(/<(.+?)>/)[1];
    }
    return rows;
  }

  /** Opens a signed-in socket. `received(type, test?)` waits for an event and gives its data. */
  async connect(symbols) {
    const socket = new WebSocket(`${this.server.url.replace(/^http/, 'ws')}/ws`);
    const events = [];
    socket.on('message', (frame) => events.push(...JSON.parse(frame)));
    const send = (message) => socket.send(JSON.stringify(message));
    const received = async (type, test = () => true) =>
      (await waitUntil(() => events.find((event) => event.type === type && test(event.data)))).data;

    await once(socket, 'open');
    send({ type: 'auth', token: this.token });
    if (symbols) send({ type: 'subscribe', symbols });
    await received('ready');
    return { socket, events, send, received };
  }
}
