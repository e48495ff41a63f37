import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { Caller, waitUntil } from '../support/caller.js';
import { ALIQUOT, aliquot } from '../support/command.js';
import { harnessFor } from '../support/harness.js';
import { spawnServer } from '../support/process.js';
import { createStorage } from '../support/storage.js';
import { Trader } from '../support/trader.js';

async function production(t) {
  const storage = await createStorage('');
  const server = await spawnServer({ ...storage.env, SECRET_KEY: randomUUID() }, [
    ALIQUOT,
    'serve',
  ]);
  t.after(() => server.stop().then(storage.remove));
  return { server, env: storage.env };
}

test('a bad setting stops the start, with its name and what it takes', async () => {
  assert.deepEqual(await aliquot(['serve'], { PORT: 'eighty' }), {
    status: 1,
    output:
      'PORT must be a port, 0 to 65535\nSECRET_KEY must be a random secret of at least 32 characters',
  });
});

test("production refuses the sandbox's database", async (t) => {
  const { storage } = await harnessFor(t, { database: '' });
  const { status, output } = await aliquot(['serve'], { ...storage.env, SECRET_KEY: randomUUID() });
  assert.equal(status, 1);
  assert.match(output, /^This is a sandbox database/);
});

test('production has no stand-in, no prices and no open door', async (t) => {
  const { server } = await production(t);
  const trader = await Trader.register(server);
  const { paths } = await trader.get('/openapi.json');

  assert.deepEqual(
    Object.keys(paths).filter((path) => /^\/dev\b/.test(path)),
    [],
  );
  assert.deepEqual(
    Object.entries(await trader.get('/capabilities')).filter(([, isOn]) => isOn),
    [],
  );
  assert.deepEqual(await trader.get('/instruments?q=apple'), []);
  for (const token of [undefined, 'undefined']) {
    assert.equal((await new Caller(server, token).request('POST', '/feed/quotes', [])).status, 401);
    assert.equal((await new Caller(server, token).request('GET', '/metrics')).status, 401);
  }
});

test('on SIGTERM, a request under way is still answered', async (t) => {
  const { server } = await production(t);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/auth/register`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  slow.end(
    JSON.stringify({ email: 'mei@example.com', password: randomUUID(), displayName: 'Mei' }),
  );
  assert.equal((await once(slow, 'response'))[0].resume().statusCode, 201);
  await stopped;
  assert.equal(server.child.exitCode, 0);
});

test('an operator is added with a new password, and removed', async (t) => {
  const { env, remove } = await createStorage('');
  t.after(remove);
  assert.match((await aliquot(['operator', 'add', 'ana@example.com'], env)).output, /\n[\w-]{24}$/);
  assert.equal((await aliquot(['migrate'], env)).output, 'The database is up to date.');
  assert.equal((await aliquot(['operator', 'remove', 'ana@example.com'], env)).status, 0);
  assert.equal((await aliquot(['operator', 'remove', 'ana@example.com'], env)).status, 1);
});
