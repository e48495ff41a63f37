import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readInstrumentFile } from '../../price-files/read.js';
import { harnessFor } from '../support/harness.js';

const HEADER = 'symbol,market,type,name,lotSize,fractionable';
const read = (...lines) => readInstrumentFile(Buffer.from(lines.join('\n')));

test("a spreadsheet's list becomes rows that the feed takes", async (t) => {
  const harness = await harnessFor(t);
  const rows = read(
    'Our listings',
    'Code;Market;Type;Name;Board lot;Fractionable;Tick size;Grey market date;Listing date',
    'brk-b;us;Stock;"Berkshire; Class B";1;TRUE;;;',
    '1398;HK;Stock;工商银行;1.000;no;;;',
    'ES3;SG;ETF;STI ETF;1;;0,001;;',
    '4001;HK grey;Stock;Acme;500;;;14/01/2027;15/01/2027',
  );
  await harness.feed('instruments', rows);
  const customer = await harness.register();
  for (const [symbol, expected] of Object.entries({
    'BRK.B': { name: 'Berkshire; Class B', fractionable: true },
    '01398.HK': { name: '工商银行', lotSize: 1000, fractionable: false },
    'ES3.SI': { type: 'etf', tickSize: '0.001' },
    '04001.HK': { market: 'HK_GREY', greyMarketDate: '2027-01-14' },
  })) {
    const instrument = await customer.get(`/instruments/${symbol}`);
    assert.deepEqual(instrument, { ...instrument, ...expected });
  }
});

for (const [lines, message] of [
  [['AAPL,US,stock,Apple,1,maybe'], /^Line 2: fractionable "maybe" is not yes or no/],
  [['AAPL,US,stock,Apple,1.5,'], /^Line 2: lotSize "1.5" is not a whole number/],
  [['AAPL,UK,stock,Apple,1,'], /^Line 2: market must be one of/],
  [['AAPL,US,stock,,1,'], /^Line 2: name is required/],
  [['NSRGY,US,stock,Nestl\uFFFD,1,'], /^Line 2: name is not UTF-8/],
  [['AAPL,US,stock,Apple,1,', 'aapl,US,stock,Apple,100,'], /^Line 3: AAPL appears again/],
]) {
  test(`refuses a list with ${message}`, () =>
    assert.throws(() => read(HEADER, ...lines), { message }));
}
