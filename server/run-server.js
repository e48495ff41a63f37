import { SettingsError } from './platform/settings.js';

/** Runs a server as this process until it is told to stop. A bad setting ends it in plain words. */
export async function runServer(build, onReady) {
  try {
    const server = await build();
    const url = await server.start();
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => server.stop().then(() => process.exit(0)));
    }
    onReady(url, server.context);
  } catch (error) {
    if (error.code === 'EADDRINUSE')
      console.error(`Port ${error.port} is in use. Set another PORT`);
    else console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}
