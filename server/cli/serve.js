import { createServer, settingsOf } from '../create-server.js';
import { FEATURES } from '../features.js';
import { runServer } from '../run-server.js';

export const serve = () =>
  runServer(
    () => createServer({ env: process.env, origin: 'production' }),
    (url, { log, capabilities }) => log.info({ url, capabilities }, 'Aliquot is serving'),
  );

export function listSettings() {
  for (const [name, shape] of Object.entries(settingsOf(FEATURES))) {
    const { success, data: usual } = shape.safeParse(undefined);
    const note = success ? usual !== undefined && `default: ${usual}` : 'required';
    console.log(`${name.padEnd(24)} ${shape.description}${note ? ` (${note})` : ''}`);
  }
}
