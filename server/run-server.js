import { OperatorError } from './platform/operator-error.js';
import { Refusal } from './platform/refusal.js';

/** Ends the process: in plain words for what the operator can mend, else with the stack. */
export function exitWith(error) {
  if (error.code === 'EADDRINUSE') console.error(`Port ${error.port} is in use. Set another PORT`);
  else if (error instanceof OperatorError || error instanceof Refusal || error.syscall)
    console.error(error.message);
  else console.error(error.message, error.stack);
  process.exit(1);
}

/** Runs a server as this process until it is told to stop. */
export async function runServer(build, onReady) {
  try {
    const server = await build();
    const url = await server.start();
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => server.stop().then(() => process.exit(0), exitWith));
    }
    onReady(url, server.context);
  } catch (error) {
    exitWith(error);
  }
}
