// Installs Aliquot in an empty folder, from `npm pack` or (given "git") from this repository's last
// commit, and trades with it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { waitUntil } from '../server/test/support/caller.js';
import { spawnServer } from '../server/test/support/process.js';
import { Trader } from '../server/test/support/trader.js';

const folder = mkdtempSync(join(tmpdir(), 'aliquot-package-'));
const installed = (...path) => join(folder, 'node_modules', ...path);
// `npm run` passes this checkout's place on to any npm beneath it.
const { npm_config_local_prefix: _, ...env } = process.env;
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, stdio: 'inherit' });

function packed() {
  npm('.', 'pack', '--pack-destination', folder);
  return `./${readdirSync(folder)[0]}`;
}

async function withServer(command, settings, use) {
  const server = await spawnServer({ DATA_DIR: join(folder, command), ...settings }, [
    installed('.bin', 'aliquot'),
    command,
  ]);
  const trader = await Trader.register(server);
  trader.accountId = (await trader.post('/accounts', { kind: 'demo' })).id;
  const [, script] = (await trader.get('/app/')).match(/<script src="(.+?)"/);
  const [font] = (await trader.get(script)).match(/\/app\/assets\/[^"]+\.ttf/);
  assert.match((await trader.request('GET', font)).headers.get('content-type'), /font/);
  await use(trader);
  await server.stop();
}

const source = process.argv[2] === 'git' ? `git+${pathToFileURL('.')}` : packed();
writeFileSync(join(folder, 'package.json'), '{ "private": true }');
npm(folder, 'install', source);
for (const name of ['expo', 'react-native', 'jspurefix'])
  assert.ok(!existsSync(installed(name)), `${name} was installed`);

await withServer('sandbox', {}, async (trader) => {
  await waitUntil(async () => (await trader.get('/quotes?symbols=AAPL')).length);
  const order = await trader.place({ symbol: 'AAPL', notionalUsd: '1' });
  await waitUntil(async () => (await trader.order(order)).status === 'filled');
});

rmSync(installed('aliquot', 'dev'), { recursive: true });
await withServer('serve', { SECRET_KEY: randomUUID() }, async (trader) => {
  assert.equal((await trader.cash()).available, '100000.00');
});

rmSync(folder, { recursive: true });
console.log('The installed sandbox filled an order, and production ran with dev/ deleted.');
