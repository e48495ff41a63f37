import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { aliquot } from '../support/command.js';
import { harnessFor, startHarness } from '../support/harness.js';
import { APPLE } from '../support/listings.js';
import { createStorage } from '../support/storage.js';

const skip = process.env.TEST_DATABASE_URL === 'memory';

test(
  'a backup taken under load restores whole, passes the audit, and overwrites nothing',
  { skip },
  async (t) => {
    const harness = await harnessFor(t);
    await harness.list(APPLE, '2');
    const trader = await harness.trader();
    const first = await trader.order(await trader.buy('AAPL', '1'));

    let isBackingUp = true;
    const load = Array.from({ length: 4 }, async () => {
      while (isBackingUp) await trader.buy('AAPL', '1');
    });
    const file = join(harness.storage.env.DATA_DIR, 'backup');
    const backup = await aliquot(['backup', file], harness.storage.env);
    isBackingUp = false;
    await Promise.all(load);
    assert.equal(backup.status, 0, backup.output);

    const { env, remove } = await createStorage();
    assert.equal((await aliquot(['restore', import.meta.filename], env)).status, 1);
    assert.equal((await aliquot(['restore', file], env)).output, `Restored ${file}.`);
    assert.match((await aliquot(['restore', file], env)).output, /never overwrites/);
    assert.deepEqual(await aliquot(['audit'], env), { status: 0, output: 'The books add up.' });

    trader.server = await startHarness({ env });
    t.after(() => trader.server.stop().then(remove));
    assert.deepEqual(await trader.order(first), first);
  },
);

test('instruments and prices are imported through a running server', async (t) => {
  const harness = await harnessFor(t);
  async function importing(kind, text, ...options) {
    const file = join(harness.storage.env.DATA_DIR, 'upload.csv');
    await writeFile(file, text);
    return aliquot(['import', kind, file, '--url', harness.url, ...options], {
      FEED_TOKEN: harness.feeder.token,
    });
  }
  const prices = 'Date;Open;High;Low;Close;Volume\n2027-01-04;10,5;11;9;10,25;500\n';

  const listed = await importing(
    'instruments',
    'symbol,name,market,type,lotSize\n00700.HK,Tencent,HK,stock,100\n',
  );
  assert.equal(listed.output, 'Imported 1 instrument.');
  assert.match((await importing('prices', prices)).output, /give --symbol/);
  assert.equal((await importing('prices', prices, '--symbol', 'NONE')).status, 1);
  assert.match(
    (await importing('prices', `${prices}2027-01-05;1;1;1;one;5\n`, '--symbol', '00700.HK')).output,
    /^Line 3/,
  );
  assert.equal((await importing('prices', prices, '--symbol', '00700.HK')).status, 0);

  const candles = await (
    await harness.trader()
  ).get('/instruments/00700.HK/candles?from=2027-01-01&to=2027-01-06');
  assert.deepEqual(candles, [
    { date: '2027-01-04', open: '10.5', high: '11', low: '9', close: '10.25', volume: 500 },
  ]);
});
