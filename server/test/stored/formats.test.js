import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { PASSWORD as password, SECRET_KEY } from '../../../dev/stored-secrets.js';
import { modelsOf } from '../../create-server.js';
import { FEATURES } from '../../features.js';
import { openDatabase } from '../../platform/database/index.js';
import { migrate } from '../../platform/database/migrate.js';
import { sqliteFileIn } from '../../platform/database/sqlite.js';
import { Operator } from '../identity/people.js';
import { createStorage } from '../support/storage.js';
import { Trader } from '../support/trader.js';
import { auditedHarness, newYork } from '../trading/scenes.js';
import { emptyModels } from './tables.js';

const FOLDER = join(import.meta.dirname, 'formats');
const FORMATS = [...new Set(readdirSync(FOLDER).map((file) => parseInt(file)))];

async function unpack(format) {
  const storage = await createStorage('');
  const bytes = gunzipSync(readFileSync(join(FOLDER, `${format}.sqlite.gz`)));
  writeFileSync(sqliteFileIn(storage.env.DATA_DIR), bytes);
  return storage;
}

/** A server on a copy of a stored database, at the time when that was made. */
async function serve(t, format) {
  const notes = JSON.parse(readFileSync(join(FOLDER, `${format}.json`)));
  const { env, remove } = await unpack(format);
  const harness = await auditedHarness(t, { at: notes.now, env: { ...env, SECRET_KEY } });
  t.after(remove);
  const { token } = await harness.visitor.post('/auth/login', { email: notes.customer, password });
  const customer = new Trader(harness, token);
  customer.accountId = notes.replies['/accounts'].find(({ kind }) => kind === 'demo').id;
  return { harness, notes, customer };
}

/** A reply without the fields that were added after the `old` one was given. */
function asOf(old, reply) {
  if (!(old instanceof Object && reply instanceof Object)) return reply;
  if (Array.isArray(reply)) return reply.map((item, index) => asOf(old[index], item));
  return Object.fromEntries(Object.keys(old).map((name) => [name, asOf(old[name], reply[name])]));
}

test("the newest stored database has today's format, and a row in every table", async (t) => {
  const { env, remove } = await unpack(Math.max(...FORMATS));
  const db = await openDatabase(env, modelsOf(FEATURES));
  t.after(() => db.close().then(remove));
  assert.deepEqual(await migrate(db), [], 'The format has changed: see docs/reliability.md');
  assert.deepEqual(await emptyModels(db), []);
});

for (const format of FORMATS) {
  test(`format ${format}: the customer reads what they read then`, async (t) => {
    const { notes, customer } = await serve(t, format);
    for (const [path, old] of Object.entries(notes.replies)) {
      assert.deepEqual({ [path]: asOf(old, await customer.get(path)) }, { [path]: old });
    }
    const [{ id, imageKeys }] = await customer.get('/posts?symbol=AAPL');
    const { headers } = await customer.request('GET', `/posts/${id}/images/${imageKeys[0]}`);
    assert.match(headers.get('content-type'), /^image/);
  });

  test(`format ${format}: the operator reads the sealed records and the queues`, async (t) => {
    const { harness, notes } = await serve(t, format);
    const operator = new Operator(harness);
    await operator.open('/office/sign-in');
    await operator.submit('/office/sign-in', { email: notes.operator, password });
    const pages = {
      [`identity/${notes.applicationId}`]: /S1234567D[^]*data:image/,
      transfers: /012-?345678-?9/,
      options: /Enable options/,
      confirmations: /Dividend on 10 shares of AAPL/,
      posts: /Off topic/,
      audit: /Approved an identity check/,
    };
    for (const [page, words] of Object.entries(pages)) {
      assert.match(await operator.get(`/office/${page}`), words);
    }
  });

  test(`format ${format}: the work that was waiting gets done`, async (t) => {
    const { harness, customer } = await serve(t, format);
    const first = (await customer.list('orders')).at(-1);
    const ticket = { symbol: 'AAPL', notionalUsd: '12.34' };
    const { body } = await customer.tryPlacing(ticket, { 'idempotency-key': 'first' });
    assert.equal(body.id, first.id);

    await harness.travelTo(newYork('22 09:30'));
    const [dividend] = await customer.list('activity');
    assert.deepEqual([dividend.kind, dividend.amount], ['dividend', '0.06']);
    await harness.quote('AAPL', '125');
    const [planned, resting] = await customer.list('fills');
    assert.deepEqual([planned.qty, resting.qty], ['0.2', '2']);
  });
}
