import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './caller.js';
import { unusedPort } from './services.js';

const SANDBOX = fileURLToPath(new URL('../../../dev/start.js', import.meta.url));

/** Runs a server in a process of its own, by default the sandbox. Gives `{url, child, stop(signal?)}`. */
export async function spawnServer(env, args = [SANDBOX]) {
  const PORT = env.PORT ?? (await unusedPort());
  const url = `http://127.0.0.1:${PORT}`;
  const options = {
    env: { PATH: process.env.PATH, ...env, PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  };
  const child = spawn(process.execPath, args, options);
  const killNow = () => child.kill('SIGKILL');
  process.once('exit', killNow);
  child.once('exit', () => process.off('exit', killNow));

  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`${args[0]} stopped with ${child.exitCode}`);
    return fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  });

  async function stop(signal = 'SIGTERM') {
    if (child.kill(signal)) await once(child, 'exit');
  }
  return { url, child, stop };
}
