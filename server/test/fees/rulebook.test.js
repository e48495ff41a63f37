import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { loadRulebook } from '../../market/rulebook.js';
import { asia, assertHas, assertRefused, inAsia, inNewYork, newYork } from '../trading/scenes.js';

const US_STOCK = { market: 'US', types: ['stock', 'etf'] };
const FROM = { from: '2027-01-08' };

async function settingFor(t, contents) {
  const folder = await mkdtemp(join(tmpdir(), 'aliquot-'));
  t.after(() => rm(folder, { recursive: true }));
  const RULEBOOK_FILE = join(folder, 'rulebook.json');
  await writeFile(
    RULEBOOK_FILE,
    typeof contents === 'string' ? contents : JSON.stringify(contents),
  );
  return { RULEBOOK_FILE };
}

async function feePageOf(harness) {
  return (await harness.visitor.get('/fees')).replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test('the public fee page shows each rule, and examples that a preview agrees with', async (t) => {
  const { harness, trader } = await inAsia(t);
  const page = await feePageOf(harness);
  assert.match(page, /Orders under USD 100.00 Commission 1% of the value At least USD 0.01/);
  assert.match(page, /Stamp duty 0.1% of the value Rounded up to a dollar. Not on ETFs/);
  assert.match(page, /USD 0.000195 a share At least USD 0.01. At most USD 9.79. Sales only/);

  const { feeLines, fee } = await trader.preview({ symbol: '00941.HK', qty: '500' });
  const lines = feeLines.map(({ name, amount }) => `${name} HKD ${amount}`).join(' ');
  assert.ok(page.includes(`${lines} Total fees HKD ${fee}`));
  const { headers } = await harness.visitor.request('GET', '/fees');
  assert.match(headers.get('content-security-policy'), /frame-ancestors 'self'/);
});

test('a new schedule is announced, starts on its date and spares confirmed orders', async (t) => {
  const rules = [{ ...US_STOCK, name: 'Flat <fee>', min: '3' }];
  const env = await settingFor(t, { fees: [{ ...FROM, replacesAll: true, rules }] });
  const { harness, trader } = await inNewYork(t, { env });
  assert.match(await feePageOf(harness), /From 8 Jan 2027 Flat &lt;fee&gt; USD 3.00 an order/);
  const order = await trader.buy('AAPL', '1', { limitPrice: '190', tif: 'gtc' });

  await harness.travelTo(newYork('08 10:00'));
  await harness.quote('AAPL', '190');
  assertHas(await trader.order(order), { feePaid: '1.00' });
  assertHas(await trader.sell('AAPL', '1'), { feeLines: [{ name: 'Flat <fee>', amount: '3.00' }] });
  assert.doesNotMatch(await feePageOf(harness), /Commission/);
});

test('a fee row replaces the one of its name, and leaves the others', async (t) => {
  const rules = [{ ...US_STOCK, name: 'SEC fee', side: 'sell', valueFrom: '100', pct: '0.001' }];
  const env = await settingFor(t, { fees: [{ from: '2027-01-01', rules }] });
  const { trader } = await inNewYork(t, { env });
  await trader.buy('AAPL', '10');
  const { feeLines } = await trader.sell('AAPL', '10');
  assert.deepEqual(
    feeLines.map(({ amount }) => amount),
    ['1.00', '2.00', '0.01'],
  );
});

test('an operator adds years, corrects holidays, and dates new hours and ticks', async (t) => {
  const allDay = { regular: [['09:00', '18:00']] };
  const env = await settingFor(t, {
    calendars: {
      SG: {
        2027: { holidays: { '2027-02-08': null, '2027-02-09': 'Polling Day' } },
        2029: { holidays: { '2029-01-01': "New Year's Day" } },
      },
    },
    hours: [{ market: 'SG', ...FROM, full: allDay, half: allDay }],
    tickTables: [{ name: 'sg_stock', ...FROM, bands: [[null, '0.02']] }],
  });
  const { harness, trader } = await inAsia(t, { env });
  const days = async (from, to) =>
    (await trader.get(`/markets/SG/days?from=${from}&to=${to}`)).map(({ date }) => date);
  assert.deepEqual(await days('2027-02-08', '2027-02-09'), ['2027-02-08']);
  assert.deepEqual(await days('2027-03-10', '2027-03-10'), []);
  assert.deepEqual(await days('2029-01-01', '2029-01-02'), ['2029-01-02']);

  const ticket = { symbol: 'D05.SI', qty: '10', limitPrice: '39.99' };
  assertHas(await trader.preview(ticket), { expiresAt: asia('07 17:00') });
  await harness.travelTo(asia('08 12:30'));
  assertRefused(await trader.tryPlacing(ticket), /Try 39.98 or 40.00/);
  const order = await trader.place({ ...ticket, limitPrice: '39' });
  assertHas(order, { status: 'open', expiresAt: asia('08 18:00') });
});

test('a bad rulebook stops the start and names its fault', async (t) => {
  const fee = (more) => ({ fees: [{ ...FROM, rules: [{ ...US_STOCK, name: 'Fee', ...more }] }] });
  const backwards = { regular: [['12:00', '09:00']] };
  const faults = [
    ['{"fees": [}', /RULEBOOK_FILE: .*JSON/],
    [{ holidays: {} }, /it cannot have "holidays"/],
    [fee({ pct: 0.01 }), /fees.0.rules.0.pct must be a decimal/],
    [fee({ pct: '1' }), /must be a fraction/],
    [fee({ min: 'one', max: '1' }), /min must be a decimal/],
    [fee({ min: '2', max: '1' }), /min above its max/],
    [{ calendars: { HK: { 2029: { holidays: { '2030-01-01': 'New Year' } } } } }, /2030-01-01/],
    [{ hours: [{ market: 'HK', ...FROM, full: backwards, half: backwards }] }, /order of time/],
    [{ tickTables: [{ name: 'us_stock', ...FROM, bands: [['1', '0.3']] }] }, /its own tick/],
    [{ tickTables: [{ name: 'us_stock', ...FROM, bands: [['1', '0']] }] }, /above zero/],
  ];
  for (const [contents, message] of faults) {
    const setting = await settingFor(t, contents);
    assert.throws(() => loadRulebook(setting), message);
  }
});

test("the manual's example loads, also when saved with a byte order mark", async (t) => {
  const manual = await readFile(new URL('../../../docs/trading.md', import.meta.url), 'utf8');
  const [, example] = manual.match(/```json\n([^`]+)```/);
  const { holidays } = loadRulebook(await settingFor(t, `\uFEFF${example}`));
  assert.equal(holidays.SG[2028].holidays['2028-10-17'], 'Deepavali');
});
