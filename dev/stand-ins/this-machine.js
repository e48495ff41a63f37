import { forbidden } from '../../server/platform/refusal.js';

const LOOPBACK_ADDRESS = /^(127\.|::1$|::ffff:127\.)/;
const LOOPBACK_NAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Admits this machine only. The name and origin keep out other sites open in its browser. */
export function onlyThisMachine({ socket, hostname, headers }) {
  const isOwnPage = !headers.origin || headers.origin === `http://${headers.host}`;
  if (LOOPBACK_ADDRESS.test(socket.remoteAddress) && LOOPBACK_NAME.test(hostname) && isOwnPage) {
    return {};
  }
  throw forbidden('not_local', 'This answers only on the machine that runs the sandbox');
}

/** Where this machine reaches a server, which may listen on every address. */
export const localUrlOf = (url) => url.replace(/\/\/(0\.0\.0\.0|\[::\])/, '//127.0.0.1');
