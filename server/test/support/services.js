// Throwaway PostgreSQL and Redis servers on loopback. Each is `{url, start, stop, remove}`.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from './caller.js';

const outputOf = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

export async function unusedPort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

async function supervise({ url, folder, command, args, user, readyText, stopSignal }) {
  let child;
  const service = {
    url,
    async start() {
      let output = '';
      child = spawn(command, args, { cwd: folder, ...user });
      for (const stream of [child.stdout, child.stderr])
        stream.on('data', (text) => (output += text));
      await waitUntil(() => output.includes(readyText));
    },
    async stop(signal = stopSignal) {
      if (child.kill(signal)) await once(child, 'exit');
    },
    remove: () => service.stop().then(() => rm(folder, { recursive: true, force: true })),
  };
  await service.start();
  return service;
}

export async function startPostgres() {
  const programs = outputOf('pg_config', '--bindir');
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'aliquot-postgres-')), await unusedPort()];
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(outputOf('id', flag, 'postgres'));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const setUp = [
    '-D',
    folder,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C',
    '--no-sync',
  ];
  execFileSync(join(programs, 'initdb'), setUp, { cwd: folder, ...user });

  return supervise({
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    user,
    command: join(programs, 'postgres'),
    args: ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder, '-N', 300],
    readyText: 'ready to accept connections',
    stopSignal: 'SIGINT',
  });
}

export async function startRedis() {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'aliquot-redis-')), await unusedPort()];
  return supervise({
    url: `redis://127.0.0.1:${port}`,
    folder,
    command: 'redis-server',
    args: ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    readyText: 'Ready to accept connections',
    stopSignal: 'SIGTERM',
  });
}
