import { runServer } from '../server/run-server.js';
import { createSandbox } from './sandbox.js';
import { localUrlOf } from './stand-ins/this-machine.js';

function greet(address) {
  const url = localUrlOf(address);
  console.log(`
Aliquot is running with simulated prices.

  The app                  ${url}/app/
  Logins, codes, controls  ${url}/dev
  Back office              ${url}/office
`);
}

await runServer(() => createSandbox(process.env), greet);
