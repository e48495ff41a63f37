import { runServer } from '../server/run-server.js';
import { createSandbox } from './sandbox.js';

await runServer(
  () => createSandbox(process.env),
  (url) => console.log(`\nAliquot is running with simulated prices. Open ${url}/app/\n`),
);
