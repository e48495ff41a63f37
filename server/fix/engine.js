import 'reflect-metadata';
import { connect as connectTcp, isIP } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { DITokens, EmptyLogFactory, SessionContainer } from 'jspurefix';
import { HEARTBEAT_SECONDS, VenueSession } from './session.js';

const decoded = (text) => decodeURIComponent(text) || undefined;

/** Loads the FIX 4.4 dictionary. Gives `connect(start, signal)`, which opens one session. */
export async function createConnector({ url, sender, target }) {
  const description = {
    application: { name: 'aliquot', type: 'initiator', protocol: 'ascii', dictionary: 'qf44' },
    BeginString: 'FIX.4.4',
    SenderCompId: sender,
    TargetCompID: target,
    Username: decoded(url.username),
    Password: decoded(url.password),
    HeartBtInt: HEARTBEAT_SECONDS,
  };
  const container = new SessionContainer();
  container.registerGlobal(new EmptyLogFactory());
  const config = (await container.makeSystem(description)).resolve(DITokens.IJsFixConfig);
  const { hostname: host, port } = urlToHttpOptions(url);
  const address = { host, port, servername: isIP(host) ? undefined : host, noDelay: true };
  const dial = url.protocol === 'tls:' ? connectTls : connectTcp;

  return (start, signal) => VenueSession.over(dial(address), { config, start, signal });
}
